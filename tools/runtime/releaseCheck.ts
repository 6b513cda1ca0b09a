import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const DEVELOPMENT_SOURCE = /^(dev|test|tools)\//;

function toProjectPath(source: string): string {
  return source.replace(ROOT_DIRECTORY, '').replace(/^\//, '');
}

/** Returns the project-relative path of every source in the source maps under `outputDirectory`. */
function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap(
      (path): string[] => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources,
    )
    .map(toProjectPath);
}

export function assertNoDevelopmentSources(outputDirectory: string): void {
  const sources = listBundledSources(outputDirectory);
  if (!sources.includes('index.ts')) {
    throw new Error(
      `The source maps in ${outputDirectory} do not list the release entry, index.ts`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The release contains development code: ${[...new Set(developmentSources)].join(', ')}`,
    );
  }
}
