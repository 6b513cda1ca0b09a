import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

/** A problem with the developer's environment. Commands print its message without a stack trace. */
export class PrerequisiteError extends Error {}

export function findExecutable(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(delimiter)
    .map((directory) => join(directory, name))
    .find((path) => existsSync(path));
}

export function assertExecutableExists(name: string, advice: string): void {
  if (!findExecutable(name)) throw new PrerequisiteError(`"${name}" is not on PATH. ${advice}`);
}

export function assertPortIsFree(port: number, serverName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(new PrerequisiteError(`Port ${port} is in use; ${serverName} needs it.`)),
    );
    server.listen(port, '127.0.0.1', () => server.close(() => resolve()));
  });
}
