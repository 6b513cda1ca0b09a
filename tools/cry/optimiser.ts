import type { NetworkWeights } from '../../src/domain/cry/architecture';
import { createSampler } from './sampling';
import { createZeroWeights, LAYERS } from './sharedArrays';

const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.99;
const WEIGHT_DECAY = 0.08;
const EPSILON = 1e-6;

/** Updates the weights from the sum of `shardGradients`. */
type Optimiser = (shardGradients: readonly NetworkWeights[], learningRate: number) => void;

/** He initialisation, with zero biases, in memory that worker threads share. */
export function createInitialWeights(seed: number): NetworkWeights {
  const sampler = createSampler(seed);
  return createZeroWeights().map((layer, layerIndex) => {
    const { outputChannels } = LAYERS[layerIndex];
    const limit = Math.sqrt((6 * outputChannels) / layer.length);
    for (let index = outputChannels; index < layer.length; index++) {
      layer[index] = sampler.drawUniform(-limit, limit);
    }
    return layer;
  });
}

/** AdamW. */
export function createOptimiser(weights: NetworkWeights): Optimiser {
  const means = weights.map((layer) => new Float64Array(layer.length));
  const variances = weights.map((layer) => new Float64Array(layer.length));
  let stepCount = 0;
  return (shardGradients, learningRate) => {
    stepCount++;
    const correction = Math.sqrt(1 - VARIANCE_DECAY ** stepCount) / (1 - MEAN_DECAY ** stepCount);
    weights.forEach((layer, layerIndex) => {
      const gradient = sumArrays(shardGradients.map((shard) => shard[layerIndex]));
      const mean = means[layerIndex];
      const variance = variances[layerIndex];
      for (let index = 0; index < layer.length; index++) {
        mean[index] += (1 - MEAN_DECAY) * (gradient[index] - mean[index]);
        variance[index] +=
          (1 - VARIANCE_DECAY) * (gradient[index] * gradient[index] - variance[index]);
        const direction = (correction * mean[index]) / (Math.sqrt(variance[index]) + EPSILON);
        layer[index] -= learningRate * (direction + WEIGHT_DECAY * layer[index]);
      }
    });
  };
}

function sumArrays(arrays: readonly Float32Array[]): Float32Array {
  const sums = new Float32Array(arrays[0].length);
  for (const values of arrays) {
    for (let index = 0; index < sums.length; index++) sums[index] += values[index];
  }
  return sums;
}
