import { createRandom } from '../../src/domain/math/random';
import type { BuiltinSound, BuiltinSoundId } from '../../src/domain/sounds/builtinSounds';
import { normalizeLoudness } from './dsp/loudness';
import type { Random } from './dsp/noise';
import { renderLullaby, type Lullaby } from './music/lullaby';
import { renderAirConditioner } from './recipes/airConditioner';
import { ALL_THROUGH_THE_NIGHT } from './recipes/allThroughTheNight';
import { CRADLE_SONG } from './recipes/cradleSong';
import { renderOcean } from './recipes/ocean';
import { renderRain } from './recipes/rain';
import { TWINKLE_TWINKLE } from './recipes/twinkleTwinkle';
import { renderVacuumCleaner } from './recipes/vacuumCleaner';
import { renderSoftWhiteNoise } from './recipes/whiteNoise';
import { renderWomb } from './recipes/womb';
import { WREN_SONG } from './recipes/wrenSong';

type LullabyId = Extract<BuiltinSound, { category: 'lullaby' }>['id'];
type SteadyRecipe = (durationSec: number, random: Random) => Float32Array;

const SEED = 1;
const TARGET_LUFS = -20;

const STEADY_RECIPES: Record<Exclude<BuiltinSoundId, LullabyId>, SteadyRecipe> = {
  rain: renderRain,
  ocean: renderOcean,
  womb: renderWomb,
  'white-noise': renderSoftWhiteNoise,
  'vacuum-cleaner': renderVacuumCleaner,
  'air-conditioner': renderAirConditioner,
};

export const LULLABIES: Record<LullabyId, Lullaby> = {
  'cradle-song': CRADLE_SONG,
  'twinkle-twinkle': TWINKLE_TWINKLE,
  'all-through-the-night': ALL_THROUGH_THE_NIGHT,
  'wren-song': WREN_SONG,
};

/** Renders one loop of `sound`. Each call has its own generator, so sounds do not affect each other. */
export function renderSound(sound: BuiltinSound): Float32Array {
  const random = createRandom(SEED);
  const samples =
    sound.category === 'lullaby'
      ? renderLullaby(LULLABIES[sound.id], sound.durationSec, random)
      : STEADY_RECIPES[sound.id](sound.durationSec, random);
  return normalizeLoudness(samples, TARGET_LUFS);
}
