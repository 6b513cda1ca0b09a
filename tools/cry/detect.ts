import { parseArgs } from 'node:util';
import { SENSITIVITIES } from '../../src/domain/cry/sensitivity';
import { readWav } from '../audio/wav';
import { reportCommandError } from '../runtime/commandError';
import { findTriggers } from './findTriggers';

const USAGE = `Usage: npm run -s cry:detect -- [--sensitivity ${SENSITIVITIES.join('|')}] [--loudness-only] FILE.wav...`;

function printTriggers(): void {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      sensitivity: { type: 'string', default: 'medium' },
      'loudness-only': { type: 'boolean' },
    },
  });
  const sensitivity = SENSITIVITIES.find(
    (candidate) => candidate === values.sensitivity.toLowerCase(),
  );
  if (!sensitivity) throw new Error(`Unknown sensitivity "${values.sensitivity}"\n${USAGE}`);
  if (files.length === 0) throw new Error(USAGE);

  for (const file of files) {
    try {
      const triggers = findTriggers(readWav(file), {
        sensitivity,
        useRecogniser: !values['loudness-only'],
      });
      console.log(JSON.stringify({ file, triggers }));
    } catch (error) {
      reportCommandError(error, file);
    }
  }
}

try {
  printTriggers();
} catch (error) {
  reportCommandError(error);
}
