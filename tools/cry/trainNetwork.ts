import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { CLASS_COUNT, type NetworkWeights } from '../../src/domain/cry/architecture';
import type { Clip } from './clips';
import type { Example, ShardRequest, WorkerSetup } from './gradientWorker';
import { createOptimiser } from './optimiser';
import { createSampler } from './sampling';
import { createZeroWeights } from './sharedArrays';

// A batch has a fixed number of shards, so the result does not depend on the worker count.
const SHARD_COUNT = 6;
const SHARD_SIZE = 6;
const CRIES_PER_SHARD = 2;
/** A sound that is always taken for a cry is drawn this much more often than one that never is. */
const HARD_NEGATIVE_BOOST = 25;
const ERROR_SMOOTHING = 0.15;
const WARM_UP_STEP_COUNT = 100;

export interface TrainingOptions {
  clips: readonly Clip[];
  initialWeights: NetworkWeights;
  stepCount: number;
  peakLearningRate: number;
  seed: number;
  workerCount: number;
  onStep(step: number, weights: NetworkWeights): void;
}

interface BatchSource {
  drawShard(): Example[];
  recordResult(example: Example, cryProbability: number): void;
}

export async function trainNetwork(options: TrainingOptions): Promise<NetworkWeights> {
  const weights = createZeroWeights();
  weights.forEach((layer, index) => layer.set(options.initialWeights[index]));
  const shardGradients = Array.from({ length: SHARD_COUNT }, createZeroWeights);
  const workerData: WorkerSetup = { clips: options.clips, weights, shardGradients };
  const workerOptions = { workerData, execArgv: ['--require', 'tsx/cjs'] };
  const workers = Array.from(
    { length: Math.min(options.workerCount, SHARD_COUNT) },
    () => new Worker(join(__dirname, 'gradientWorker.ts'), workerOptions),
  );
  const batchSource = createBatchSource(options.clips, options.seed);
  const updateWeights = createOptimiser(weights);
  try {
    for (let step = 1; step <= options.stepCount; step++) {
      const shards = shardGradients.map(() => batchSource.drawShard());
      const probabilities = await computeShards(workers, shards);
      shards
        .flat()
        .forEach((example, index) => batchSource.recordResult(example, probabilities[index]));
      updateWeights(shardGradients, getLearningRate(options, step));
      options.onStep(step, weights);
    }
    return weights;
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}

function getLearningRate({ peakLearningRate, stepCount }: TrainingOptions, step: number): number {
  return peakLearningRate * Math.min(step / WARM_UP_STEP_COUNT, 1 - step / stepCount);
}

async function computeShards(workers: readonly Worker[], shards: Example[][]): Promise<number[]> {
  const probabilities: number[][] = [];
  const queue = shards.entries();
  await Promise.all(
    workers.map(async (worker) => {
      for (const [shardIndex, examples] of queue) {
        worker.postMessage({ shardIndex, examples } satisfies ShardRequest);
        [probabilities[shardIndex]] = await once(worker, 'message');
      }
    }),
  );
  return probabilities.flat();
}

function createBatchSource(clips: readonly Clip[], seed: number): BatchSource {
  const sampler = createSampler(seed);
  const categories = [...new Set(clips.filter((clip) => !clip.isCry).map((clip) => clip.category))];
  if (categories.length >= CLASS_COUNT) {
    throw new RangeError(
      `Expected fewer than ${CLASS_COUNT} categories, found ${categories.length}`,
    );
  }
  // A baby with many recordings must not dominate.
  const cryWeights = clips.map(({ isCry, sourceId }) =>
    isCry ? clips.filter((clip) => clip.sourceId === sourceId).length ** -0.5 : 0,
  );
  const otherWeights = clips.map(({ isCry }): number => (isCry ? 0 : 2));
  return {
    drawShard: () =>
      Array.from({ length: SHARD_SIZE }, (_, index) => {
        const isCry = index < CRIES_PER_SHARD;
        const clipIndex = sampler.drawWeightedIndex(isCry ? cryWeights : otherWeights);
        const classIndex = isCry ? 0 : 1 + categories.indexOf(clips[clipIndex].category);
        return { clipIndex, classIndex, seed: sampler.drawIndex(2 ** 32) };
      }),
    recordResult: ({ clipIndex }, cryProbability) => {
      if (clips[clipIndex].isCry) return;
      const targetWeight = 1 + HARD_NEGATIVE_BOOST * cryProbability;
      otherWeights[clipIndex] += ERROR_SMOOTHING * (targetWeight - otherWeights[clipIndex]);
    },
  };
}
