import { parentPort, workerData } from 'node:worker_threads';
import type { NetworkWeights } from '../../src/domain/cry/architecture';
import { advanceNetwork, createActivations } from '../../src/domain/cry/network';
import { createExampleRenderer } from './augmentation';
import { accumulateGradients } from './backpropagation';
import type { Clip } from './clips';

/** The weight of naming a sound's category, relative to telling it from a cry. */
const CATEGORY_LOSS_WEIGHT = 0.25;
/** Bounds the loss of a window that is labelled as a cry but holds only a breath or a rustle. */
const LABEL_NOISE = 0.03;

export interface Example {
  clipIndex: number;
  classIndex: number;
  seed: number;
}

export interface WorkerSetup {
  clips: readonly Clip[];
  weights: NetworkWeights;
  shardGradients: readonly NetworkWeights[];
}

/** The worker fills the shard's gradients and replies with each example's cry probability. */
export interface ShardRequest {
  shardIndex: number;
  examples: readonly Example[];
}

function getLogitGradient(logits: Float32Array, score: number, classIndex: number): Float32Array {
  const probability = getProbability(score);
  const isCry = classIndex === 0;
  const scoreGradient = isCry
    ? ((probability - 1) * probability) / (probability + LABEL_NOISE)
    : probability;
  return logits.map((logit, index) => {
    if (index === 0) return scoreGradient;
    const shareOfOthers = Math.exp(logit - (logits[0] - score));
    const categoryGradient = isCry ? 0 : shareOfOthers - Number(index === classIndex);
    return CATEGORY_LOSS_WEIGHT * categoryGradient - scoreGradient * shareOfOthers;
  });
}

function getProbability(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

const { clips, weights, shardGradients } = workerData as WorkerSetup;
const renderExample = createExampleRenderer(clips);

parentPort?.on('message', ({ shardIndex, examples }: ShardRequest) => {
  const gradients = shardGradients[shardIndex];
  gradients.forEach((layer) => layer.fill(0));
  const probabilities = examples.map(({ clipIndex, classIndex, seed }) => {
    const activations = createActivations();
    const score = advanceNetwork(weights, activations, renderExample(clipIndex, seed));
    const logitGradient = getLogitGradient(activations.logits, score, classIndex);
    accumulateGradients(weights, activations, logitGradient, gradients);
    return getProbability(score);
  });
  parentPort?.postMessage(probabilities);
});
