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
];

export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new PrerequisiteError('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  }
  return { executablePath, args: [...OFFLINE_ARGUMENTS, ...extraArguments] };
}
