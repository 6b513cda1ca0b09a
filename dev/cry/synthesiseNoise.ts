import { convertDbToGain } from '../../src/domain/math/decibels';
import { createRandom } from '../../src/domain/math/random';

interface NoiseOptions {
  durationSec: number;
  sampleRate: number;
  levelDb: number;
}

/** Returns white noise with an RMS level of `levelDb` dBFS. */
export function synthesiseNoise({ durationSec, sampleRate, levelDb }: NoiseOptions): Float32Array {
  const random = createRandom(1);
  const peak = Math.sqrt(3) * convertDbToGain(levelDb);
  return new Float32Array(Math.round(durationSec * sampleRate)).map(
    () => peak * (2 * random() - 1),
  );
}
