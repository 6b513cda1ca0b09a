import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { reportCommandError } from '../runtime/commandError';
import { loadBuiltinSoundClips } from './builtinSoundClips';
import { loadClips } from './clips';
import { readManifest, selectSplit } from './manifest';
import { synthesiseToneClips } from './syntheticTones';
import { trainNetwork } from './trainNetwork';
import { buildTuningReport } from './tuningReport';
import { WEIGHTS_PATH, writeWeights } from './weightsFile';

const USAGE = 'Usage: npm run cry:train -- [--tune] [--workers COUNT] CLIP_DIRECTORY';
const SEED = 1;

/** With `--tune`, holds the tuning split out and reports on it instead of writing the weights. */
async function trainRecogniser(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { tune: { type: 'boolean' }, workers: { type: 'string' } },
  });
  const workerCount = Number(values.workers ?? availableParallelism());
  if (positionals.length !== 1 || !(workerCount >= 1)) throw new Error(USAGE);

  const rows = readManifest(positionals[0]);
  const tuningClips = loadClips(selectSplit(rows, 'tuning'));
  const clips = [
    ...loadClips(selectSplit(rows, 'train')),
    ...loadBuiltinSoundClips(),
    ...synthesiseToneClips(SEED),
    ...(values.tune ? [] : tuningClips),
  ];
  const weights = await trainNetwork({ clips, seed: SEED, workerCount });

  if (values.tune) {
    console.table(buildTuningReport(weights, tuningClips));
  } else {
    writeWeights(weights);
    console.log(`Wrote ${WEIGHTS_PATH}`);
  }
}

trainRecogniser().catch(reportCommandError);
