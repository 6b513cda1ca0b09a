import { getSum } from '../math/statistics';

export const ANALYSIS_SAMPLE_RATE = 16_000;
export const FRAMES_PER_SECOND = 10;
export const FRAME_SAMPLE_COUNT = ANALYSIS_SAMPLE_RATE / FRAMES_PER_SECOND;
export const WINDOW_FRAME_COUNT = 3 * FRAMES_PER_SECOND;

/** The lowest level reported. It is below any microphone's own noise. */
export const DIGITAL_SILENCE_DB = -120;

/** Returns the RMS level of `samples` in dBFS, at least `DIGITAL_SILENCE_DB`. */
export function measureLevelDb(samples: Float32Array): number {
  const sampleCount = samples.length;
  let energy = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  const levelDb = 10 * Math.log10(energy / sampleCount);
  // Non-finite samples count as silence, which keeps them out of the baseline.
  return Number.isFinite(levelDb) ? Math.max(levelDb, DIGITAL_SILENCE_DB) : DIGITAL_SILENCE_DB;
}

export function joinSamples(parts: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(getSum(parts.map((part) => part.length)));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}
