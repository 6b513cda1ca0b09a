import type { LaunchOptions } from '@playwright/test';

import { findExecutable, PrerequisiteError } from './prerequisites';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--disable-gpu',
  '--no-first-run',
  // After a transport error, Firestore's client probes a public host to test the connection.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new PrerequisiteError('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  }
  return { executablePath, args: [...OFFLINE_ARGUMENTS, ...extraArguments] };
}
