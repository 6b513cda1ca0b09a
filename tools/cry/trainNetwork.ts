import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { CLASS_COUNT, type NetworkWeights } from '../../src/domain/cry/architecture';
import type { Clip } from './clips';
import type { Example, ShardRequest, WorkerSetup } from './gradientWorker';
import { createInitialWeights, createOptimiser } from './optimiser';
import { createSampler } from './sampling';
import { createZeroWeights } from './sharedArrays';

// A batch has a fixed number of shards, so the result does not depend on the worker count.
const SHARD_COUNT = 6;
const SHARD_SIZE = 6;
const CRIES_PER_SHARD = 2;
/** A sound that is always taken for a cry is drawn this much more often than one that never is. */
const HARD_NEGATIVE_BOOST = 25;
const ERROR_SMOOTHING = 0.15;

const STEP_COUNT = 3000;
const WARM_UP_STEP_COUNT = 100;
const PROGRESS_STEP_COUNT = 250;
const PEAK_LEARNING_RATE = 0.003;

interface TrainingOptions {
  clips: readonly Clip[];
  seed: number;
  workerCount: number;
}

interface BatchSource {
  drawShard(): Example[];
  recordResult(example: Example, cryProbability: number): void;
}

export async function trainNetwork({
  clips,
  seed,
  workerCount,
}: TrainingOptions): Promise<NetworkWeights> {
  const weights = createInitialWeights(seed);
  const shardGradients = Array.from({ length: SHARD_COUNT }, createZeroWeights);
  const workerData: WorkerSetup = { clips, weights, shardGradients };
  const workerOptions = { workerData, execArgv: ['--require', 'tsx/cjs'] };
  const workers = Array.from(
    { length: Math.min(workerCount, SHARD_COUNT) },
    () => new Worker(join(__dirname, 'gradientWorker.ts'), workerOptions),
  );
  const batchSource = createBatchSource(clips, seed);
  const updateWeights = createOptimiser(weights);
  try {
    for (let step = 1; step <= STEP_COUNT; step++) {
      const shards = shardGradients.map(() => batchSource.drawShard());
      const probabilities = await computeShards(workers, shards);
      shards
        .flat()
        .forEach((example, index) => batchSource.recordResult(example, probabilities[index]));
      updateWeights(shardGradients, getLearningRate(step));
      if (step % PROGRESS_STEP_COUNT === 0) console.log(`Step ${step} of ${STEP_COUNT}`);
    }
    return weights;
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}

function getLearningRate(step: number): number {
  return PEAK_LEARNING_RATE * Math.min(step / WARM_UP_STEP_COUNT, 1 - step / STEP_COUNT);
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
