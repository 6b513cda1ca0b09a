import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './paths';
import { PrerequisiteError } from './prerequisites';

/** Keeps Expo, the Firebase CLI and the Admin SDK from contacting any outside host. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
const STOP_TIMEOUT_MS = 60_000;

type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

export class ProcessError extends Error {}

const runningProcesses = new Set<ChildProcess>();

/** Starts `command` in its own process group, so that it and its children stop together. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new ProcessError(`"${child.spawnargs.join(' ')}" exited with code ${exitCode}.`);
}

export function runProcess(
  command: string,
  args: string[],
  options?: ProcessOptions,
): Promise<void> {
  return waitForSuccess(startProcess(command, args, options));
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined) return;
  const groupId = -child.pid;
  process.kill(groupId, 'SIGINT');
  const timer = setTimeout(() => process.kill(groupId, 'SIGKILL'), STOP_TIMEOUT_MS);
  await once(child, 'exit');
  clearTimeout(timer);
}

/** Runs `main`, then stops every process that it started, also after a failure or Ctrl-C. */
export function runCommand(main: () => Promise<void>): void {
  let isExiting = false;

  async function exitWithCode(exitCode: number): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    await Promise.all([...runningProcesses].map(stopProcess));
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitWithCode(130));

  main().then(
    () => exitWithCode(0),
    (error: unknown) => {
      const isExpected = error instanceof PrerequisiteError || error instanceof ProcessError;
      if (!isExiting) console.error(isExpected ? error.message : error);
      return exitWithCode(1);
    },
  );
}
