import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  assertNoDevelopmentSources,
  assertPhoneFirebasePackages,
  assertPhoneStylesheets,
  STYLESHEET_MARKER,
} from '../../tools/runtime/releaseCheck';

const outputDirectory = mkdtempSync(join(tmpdir(), 'hushwren-release-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function checkSources(sources: string[]) {
  writeFileSync(join(outputDirectory, 'bundle.js.map'), JSON.stringify({ sources }));
  assertNoDevelopmentSources(outputDirectory);
}

test('a release of app and library sources passes', () => {
  expect(() =>
    checkSources(['/index.ts', '/src/ui/Sky.tsx', '/node_modules/expo/dev/a.js']),
  ).not.toThrow();
});

test('a source from dev/ fails the release', () => {
  expect(() => checkSources(['/index.ts', '/dev/seed/testLogins.ts'])).toThrow(
    'dev/seed/testLogins.ts',
  );
});

test('source maps without the release entry fail the release', () => {
  expect(() => checkSources([])).toThrow('index.ts');
});

describe('the check of the phone bundles', () => {
  function writeBundleFile(platform: string, fileName: string, content: string) {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    mkdirSync(bundleDirectory, { recursive: true });
    writeFileSync(join(bundleDirectory, fileName), content);
  }

  beforeEach(() => {
    writeBundleFile('ios', 'index.hbc', STYLESHEET_MARKER);
    writeBundleFile('android', 'index.hbc', STYLESHEET_MARKER);
  });
  afterEach(() => rmSync(join(outputDirectory, '_expo'), { recursive: true }));

  test('passes when both phone bundles contain the stylesheet', () => {
    expect(() => assertPhoneStylesheets(outputDirectory)).not.toThrow();
  });

  test.each(['ios', 'android'])('fails when the %s bundle lacks the stylesheet', (platform) => {
    writeBundleFile(platform, 'index.hbc', 'injectData({})');
    expect(() => assertPhoneStylesheets(outputDirectory)).toThrow(`The ${platform} bundle lacks`);
  });

  test('fails when a bundle lacks Firestore', () => {
    const sources = ['auth', 'functions'].map((name) => `/node_modules/@firebase/${name}/index.js`);
    writeBundleFile('ios', 'index.hbc.map', JSON.stringify({ sources }));
    expect(() => assertPhoneFirebasePackages(outputDirectory)).toThrow(
      'The ios bundle lacks @firebase/firestore',
    );
  });

  test('fails when only the source map contains the stylesheet', () => {
    writeBundleFile('ios', 'index.hbc', 'injectData({})');
    writeBundleFile('ios', 'index.hbc.map', STYLESHEET_MARKER);
    expect(() => assertPhoneStylesheets(outputDirectory)).toThrow('The ios bundle lacks');
  });
});
