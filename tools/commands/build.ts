import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../runtime/paths';
import { runCommand } from '../runtime/processes';
import {
  assertNoDevelopmentSources,
  assertPhoneFirebasePackages,
  assertPhoneStylesheets,
} from '../runtime/releaseCheck';
import { exportApp } from '../runtime/webApp';

runCommand(async () => {
  // The Hermes compiler has no binary for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await exportApp(ROOT_DIRECTORY, [
    '--platform=all',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
  const outputDirectory = join(ROOT_DIRECTORY, 'dist');
  assertPhoneStylesheets(outputDirectory);
  assertPhoneFirebasePackages(outputDirectory);
  assertNoDevelopmentSources(outputDirectory);
  console.log('dist/ contains nothing from dev/, test/ or tools/.');
});
