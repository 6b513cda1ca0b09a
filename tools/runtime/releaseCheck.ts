import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { COLORS } from '../../src/constants/tokens';
import { ROOT_DIRECTORY } from './paths';

const DEVELOPMENT_SOURCE = /^(dev|test|tools)\//;
const PHONE_PLATFORMS = ['ios', 'android'];
const FIREBASE_PACKAGES = ['@firebase/auth', '@firebase/firestore', '@firebase/functions'];

/** The compiled colour of the class `border-accent/40`. No source file contains this string. */
export const STYLESHEET_MARKER = `${COLORS.accent.toLowerCase()}66`;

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

/** Phones get their styles from a generated module, whose loss no browser test would show. */
export function assertPhoneStylesheets(outputDirectory: string): void {
  for (const platform of PHONE_PLATFORMS) {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    const hasStylesheet = readdirSync(bundleDirectory)
      .filter((fileName) => !fileName.endsWith('.map'))
      .some((fileName) =>
        readFileSync(join(bundleDirectory, fileName)).includes(STYLESHEET_MARKER),
      );
    if (!hasStylesheet) {
      throw new Error(
        `The ${platform} bundle lacks the compiled stylesheet: ${STYLESHEET_MARKER} (border-accent/40) is not in ${bundleDirectory}`,
      );
    }
  }
}

/** These are reached only through `export *`, which a wrong tree shaking exclusion removes silently. */
export function assertPhoneFirebasePackages(outputDirectory: string): void {
  for (const platform of PHONE_PLATFORMS) {
    const sources = listBundledSources(join(outputDirectory, '_expo/static/js', platform));
    const missingPackages = FIREBASE_PACKAGES.filter(
      (name) => !sources.some((source) => source.includes(`node_modules/${name}/`)),
    );
    if (missingPackages.length > 0)
      throw new Error(`The ${platform} bundle lacks ${missingPackages.join(', ')}`);
  }
}
