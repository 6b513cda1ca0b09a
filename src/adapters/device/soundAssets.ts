import airConditioner from '../../../assets/sounds/air-conditioner.wav';
import allThroughTheNight from '../../../assets/sounds/all-through-the-night.wav';
import cradleSong from '../../../assets/sounds/cradle-song.wav';
import ocean from '../../../assets/sounds/ocean.wav';
import rain from '../../../assets/sounds/rain.wav';
import twinkleTwinkle from '../../../assets/sounds/twinkle-twinkle.wav';
import vacuumCleaner from '../../../assets/sounds/vacuum-cleaner.wav';
import whiteNoise from '../../../assets/sounds/white-noise.wav';
import womb from '../../../assets/sounds/womb.wav';
import wrenSong from '../../../assets/sounds/wren-song.wav';
import type { BuiltinSoundId } from '../../domain/sounds/builtinSounds';

/** Metro asset ids. Importing one loads no audio. */
export const SOUND_ASSETS: Record<BuiltinSoundId, number> = {
  'air-conditioner': airConditioner,
  'all-through-the-night': allThroughTheNight,
  'cradle-song': cradleSong,
  ocean,
  rain,
  'twinkle-twinkle': twinkleTwinkle,
  'vacuum-cleaner': vacuumCleaner,
  'white-noise': whiteNoise,
  womb,
  'wren-song': wrenSong,
};
