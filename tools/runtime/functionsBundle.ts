import type { BuildOptions } from 'esbuild';

import { ROOT_DIRECTORY } from './paths';

const COMMON_OPTIONS: BuildOptions = {
  absWorkingDir: ROOT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'warning',
};

export const RELEASE_FUNCTIONS_BUNDLE: BuildOptions = {
  ...COMMON_OPTIONS,
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
};

export const DEV_FUNCTIONS_BUNDLE: BuildOptions = {
  ...COMMON_OPTIONS,
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
  // Function discovery does not inherit the environment, and would probe the cloud metadata server.
  banner: { js: "process.env.METADATA_SERVER_DETECTION = 'none';" },
};
