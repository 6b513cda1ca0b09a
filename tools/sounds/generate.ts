/** Usage: npm run sounds [-- ID...]. Writes the named sounds, or all of them, to assets/sounds. */
import { BUILTIN_SOUNDS, type BuiltinSound } from '../../src/domain/sounds/builtinSounds';
import { writeWav } from '../audio/wav';
import { SAMPLE_RATE } from './dsp/loop';
import { renderSound } from './renderSound';
import { getSoundPath } from './soundPath';

function getSound(id: string): BuiltinSound {
  const match = BUILTIN_SOUNDS.find((sound) => sound.id === id);
  if (!match) {
    const knownIds = BUILTIN_SOUNDS.map((sound) => sound.id).join(', ');
    throw new Error(`Unknown sound id "${id}": expected one of ${knownIds}`);
  }
  return match;
}

const requestedIds = process.argv.slice(2);
for (const sound of requestedIds.length > 0 ? requestedIds.map(getSound) : BUILTIN_SOUNDS) {
  writeWav(getSoundPath(sound.id), renderSound(sound), SAMPLE_RATE);
  console.log(`Wrote ${sound.id}.wav (${sound.durationSec} s)`);
}
