import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../../dev/emulators';
import { DEV_DIRECTORY } from './paths';
import { runProcess } from './processes';

export const DEV_SERVER_PORT = 8081;

/** Exports a minified build of the Expo project in `projectDirectory` to its `dist/`. */
export function exportApp(projectDirectory: string, args: string[]): Promise<void> {
  return runProcess('expo', ['export', '--source-maps', ...args], { cwd: projectDirectory });
}

/** Exports the dev entry for the web, serves it until this process exits, and returns its URL. */
export async function serveDevBuild(): Promise<string> {
  await exportApp(DEV_DIRECTORY, ['--platform=web']);
  const server = createServer(sirv(join(DEV_DIRECTORY, 'dist'), { etag: true }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

export function runBrowserProject(
  project: string,
  appUrl: string,
  args: string[] = [],
): Promise<void> {
  return runProcess('playwright', ['test', `--project=${project}`, ...args], {
    env: { APP_URL: appUrl },
  });
}
