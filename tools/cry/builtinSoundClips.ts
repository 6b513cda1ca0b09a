import { ANALYSIS_SAMPLE_RATE } from '../../src/domain/cry/frames';
import { BUILTIN_SOUNDS } from '../../src/domain/sounds/builtinSounds';
import { getSoundPath } from '../sounds/soundPath';
import { decodeAudioFiles, type Clip } from './clips';

const CLIP_SAMPLE_COUNT = 8 * ANALYSIS_SAMPLE_RATE;

/** Cuts the app's own sounds into clips: a second phone may be playing them in the room. */
export function loadBuiltinSoundClips(): Clip[] {
  const recordings = decodeAudioFiles(BUILTIN_SOUNDS.map(({ id }) => getSoundPath(id)));
  return BUILTIN_SOUNDS.flatMap(({ id, category }, soundIndex) => {
    const samples = recordings[soundIndex];
    return Array.from({ length: Math.floor(samples.length / CLIP_SAMPLE_COUNT) }, (_, index) => ({
      isCry: false,
      category: `builtin_${category}`,
      sourceId: id,
      samples: samples.subarray(index * CLIP_SAMPLE_COUNT, (index + 1) * CLIP_SAMPLE_COUNT),
    }));
  });
}
