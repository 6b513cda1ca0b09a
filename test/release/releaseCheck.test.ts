import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { assertNoDevelopmentSources } from '../../tools/runtime/releaseCheck';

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
