import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MAX_FILE_BYTES } from '../../../src/services/transfer/importFiles';
import { FIXTURE_DIRECTORY } from '../../../test/support/importFixtures';
import { generateHuckleberryCsv } from '../../bench/importFile';
import { checkFile } from '../checkFile';

const directory = mkdtempSync(join(tmpdir(), 'import-check-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeCsv(text: string) {
  const path = join(directory, 'export.csv');
  writeFileSync(path, text);
  return path;
}

test('reports counts, sleep minutes and skipped rows', async () => {
  const file = join(FIXTURE_DIRECTORY, 'baby-tracker-sleep.csv');
  expect((await checkFile(file, {})).report).toEqual({
    file,
    rows: 3,
    events: 2,
    byType: { sleep: 2 },
    sleepMinutes: 265,
    skipped: [{ row: 3, reason: 'The sleep has no length.' }],
  });
});

describe.each([
  ['--date-order', 'Baby,Time,Status\nMina,3/4/21 10:00,Wet', { dateOrder: 'day-first' }],
  ['--milk', 'Baby,Time,Amount (ml)\nMina,3/18/21 10:00,90', { milkType: 'formula' }],
  [
    '--baby',
    'Baby,Time,Status\nMina,3/18/21 10:00,Wet\nLeo,3/18/21 11:00,Wet',
    { babyName: 'leo' },
  ],
] as const)('a file that needs %s', (optionName, text, options) => {
  test('names the option in its error', async () => {
    const { report } = await checkFile(writeCsv(text), {});
    expect(report).toMatchObject({ events: 0, error: expect.stringContaining(optionName) });
  });

  test('is read with the option', async () => {
    expect((await checkFile(writeCsv(text), options)).report.events).toBe(1);
  });
});

test('reads every row of a file with several batches', async () => {
  const { report } = await checkFile(writeCsv(generateHuckleberryCsv(2500)), {});
  expect(report).toMatchObject({ rows: 2500, events: 2500 });
});

test('refuses a file over 20 MB', async () => {
  const path = writeCsv('');
  truncateSync(path, MAX_FILE_BYTES + 1);
  expect((await checkFile(path, {})).report.error).toContain('larger than 20 MB');
});

test('reports a missing file', async () => {
  expect((await checkFile(join(directory, 'missing.csv'), {})).report.error).toContain('ENOENT');
});
