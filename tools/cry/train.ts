import { availableParallelism } from 'node:os';
import { decodeWeights } from '../../src/domain/cry/weightEncoding';
import { reportCommandError } from '../runtime/commandError';
import { loadBuiltinSoundClips } from './builtinSoundClips';
import { loadClips } from './clips';
import { readManifest, selectSplit } from './manifest';
import { createInitialWeights } from './optimiser';
import { synthesiseToneClips } from './syntheticTones';
import { trainNetwork } from './trainNetwork';
import { buildTuningReport } from './tuningReport';
import { encodeLayer, WEIGHTS_PATH, writeWeights } from './weightsFile';

const USAGE = 'Usage: npm run cry:train -- CLIP_DIRECTORY';
const SEED = 1;
const STEP_COUNT = 4000;
const PEAK_LEARNING_RATE = 0.003;
const PROGRESS_STEP_COUNT = 250;

async function trainRecogniser(clipDirectories: readonly string[]): Promise<void> {
  if (clipDirectories.length !== 1) throw new Error(USAGE);
  const rows = readManifest(clipDirectories[0]);
  const clips = [
    ...loadClips(selectSplit(rows, 'train')),
    ...loadBuiltinSoundClips(),
    ...synthesiseToneClips(SEED),
  ];
  const weights = await trainNetwork({
    clips,
    initialWeights: createInitialWeights(SEED),
    stepCount: STEP_COUNT,
    peakLearningRate: PEAK_LEARNING_RATE,
    seed: SEED,
    workerCount: availableParallelism(),
    onStep: (step) => {
      if (step % PROGRESS_STEP_COUNT === 0) console.log(`Step ${step} of ${STEP_COUNT}`);
    },
  });

  const layers = weights.map(encodeLayer);
  writeWeights(layers);
  console.log(`Wrote ${WEIGHTS_PATH}. Choose MINIMUM_CRY_SCORE from the tuning split:`);
  console.table(buildTuningReport(decodeWeights(layers), loadClips(selectSplit(rows, 'tuning'))));
}

trainRecogniser(process.argv.slice(2)).catch(reportCommandError);
