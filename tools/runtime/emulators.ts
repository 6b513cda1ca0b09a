import type { ChildProcess } from 'node:child_process';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulators';
import releaseConfig from '../../firebase.json';
import { DEV_FUNCTIONS_BUNDLE } from './functionsBundle';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { assertExecutableExists, assertPortIsFree } from './prerequisites';
import { ProcessError, startProcess } from './processes';

/** In the root, because the Firebase CLI accepts no path outside the directory of its config. */
const CONFIG_PATH = join(ROOT_DIRECTORY, '.firebase-emulators.json');
const CLI_HOME_DIRECTORY = join(CACHE_DIRECTORY, 'firebase-cli');
const LOG_PATH = join(CACHE_DIRECTORY, 'emulators.log');

interface EmulatorOptions {
  /** The address on which the emulators listen. */
  host?: string;
  /** Where data is kept between runs. Without it, the emulators start empty. */
  dataDirectory?: string;
}

function writeEmulatorConfig(host: string): void {
  const { auth, firestore, functions, hub, logging } = EMULATOR_PORTS;
  const config = {
    firestore: releaseConfig.firestore,
    functions: { source: 'dev/functions', runtime: releaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: auth },
      firestore: { host, port: firestore },
      functions: { host, port: functions },
      hub: { host: LOOPBACK_HOST, port: hub },
      logging: { host: LOOPBACK_HOST, port: logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(CONFIG_PATH, JSON.stringify(config));
}

/** The CLI downloads a message of the day unless its store says that it did so recently. */
function writeCliStore(): void {
  const storeDirectory = join(CLI_HOME_DIRECTORY, 'configstore');
  mkdirSync(storeDirectory, { recursive: true });
  writeFileSync(
    join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

function waitUntilReady(child: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    child.stdout?.on('data', (output: Buffer) => {
      if (output.includes('All emulators ready')) resolve();
    });
    child.once('exit', () => reject(new ProcessError(`The emulators stopped. See ${LOG_PATH}.`)));
  });
}

export async function assertEmulatorsCanStart(): Promise<void> {
  assertExecutableExists('java', 'Install Java 17 or later (21 for Firebase CLI 15).');
  assertExecutableExists('firebase', 'Install it with "npm install -g firebase-tools@14".');
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await assertPortIsFree(port, `the ${name} emulator`);
  }
}

/** Builds the dev functions and resolves when Auth, Firestore and Functions accept requests. */
export async function startEmulators({
  host = LOOPBACK_HOST,
  dataDirectory,
}: EmulatorOptions = {}): Promise<ChildProcess> {
  await build(DEV_FUNCTIONS_BUNDLE);
  writeEmulatorConfig(host);
  writeCliStore();

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${CONFIG_PATH}`,
  ];
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
    args.push(`--import=${dataDirectory}`, '--export-on-exit');
  }
  const child = startProcess('firebase', args, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { XDG_CONFIG_HOME: CLI_HOME_DIRECTORY },
  });
  const log = createWriteStream(LOG_PATH);
  child.stdout?.pipe(log, { end: false });
  child.stderr?.pipe(log, { end: false });
  await waitUntilReady(child);
  return child;
}
