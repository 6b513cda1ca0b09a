import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { context } from 'esbuild';

import { LOOPBACK_HOST } from '../../dev/emulators';
import { assertEmulatorsCanStart, startEmulators } from '../runtime/emulators';
import { DEV_FUNCTIONS_BUNDLE } from '../runtime/functionsBundle';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../runtime/paths';
import { assertPortIsFree } from '../runtime/prerequisites';
import { runCommand, startProcess, waitForSuccess } from '../runtime/processes';
import { DEV_SERVER_PORT } from '../runtime/webApp';

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  await assertEmulatorsCanStart();
  await assertPortIsFree(DEV_SERVER_PORT, 'the Expo dev server');

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators({
    host: values.lan ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: join(ROOT_DIRECTORY, '.emulator-data'),
  });
  await (await context(DEV_FUNCTIONS_BUNDLE)).watch();

  const expo = startProcess(
    'expo',
    ['start', '--web', `--port=${DEV_SERVER_PORT}`, values.lan ? '--lan' : '--localhost'],
    { cwd: DEV_DIRECTORY, env: { BROWSER: 'none' } },
  );
  console.log(
    `\nOpen http://localhost:${DEV_SERVER_PORT} (the first load takes a minute). Ctrl-C stops everything.\n`,
  );
  await Promise.race([emulators, expo].map(waitForSuccess));
});
