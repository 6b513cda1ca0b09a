import { createHighShelf } from './filters';
import { processLoop, renderCurve } from './loop';

/** A seeded source of values in [0, 1). */
export type Random = () => number;

/** A 6 dB shelf every two octaves approximates a slope of -3 dB per octave. */
const PINK_SHELF_CORNERS_HZ = [40, 160, 640, 2560, 8000];

export function sampleUniform(random: Random, minimum: number, maximum: number): number {
  return minimum + (maximum - minimum) * random();
}

export function sampleLogUniform(random: Random, minimum: number, maximum: number): number {
  return minimum * (maximum / minimum) ** random();
}

/** The sum of four uniform values is close to Gaussian, but has bounded peaks. */
export function renderWhiteNoise(durationSec: number, random: Random): Float32Array {
  return renderCurve(durationSec, () => random() + random() + random() + random() - 2);
}

export function renderPinkNoise(durationSec: number, random: Random): Float32Array {
  const shelves = PINK_SHELF_CORNERS_HZ.map((cornerHz) => createHighShelf(cornerHz, -6));
  return processLoop(renderWhiteNoise(durationSec, random), shelves);
}
