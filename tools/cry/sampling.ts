import { createRandom } from '../../src/domain/math/random';
import { getSum } from '../../src/domain/math/statistics';
import { sampleLogUniform, sampleUniform } from '../sounds/dsp/noise';

export interface Sampler {
  drawUniform(minimum: number, maximum: number): number;
  drawLogUniform(minimum: number, maximum: number): number;
  /** Returns an integer in [0, `count`). */
  drawIndex(count: number): number;
  drawWeightedIndex(weights: readonly number[]): number;
  drawBoolean(probability: number): boolean;
}

export function createSampler(seed: number): Sampler {
  const random = createRandom(seed);
  return {
    drawUniform: (minimum, maximum) => sampleUniform(random, minimum, maximum),
    drawLogUniform: (minimum, maximum) => sampleLogUniform(random, minimum, maximum),
    drawIndex: (count) => Math.floor(random() * count),
    drawWeightedIndex: (weights) => {
      let remainder = random() * getSum(weights);
      return weights.findIndex((weight) => (remainder -= weight) < 0);
    },
    drawBoolean: (probability) => random() < probability,
  };
}
