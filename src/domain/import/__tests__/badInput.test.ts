import { readdirSync } from 'node:fs';

import fc from 'fast-check';
import { parse, unparse } from 'papaparse';
import * as v from 'valibot';

import {
  buildHuckleberryCsv,
  FIXTURE_DIRECTORY,
  loadFixture,
  previewText,
  readIds,
  readResults,
} from '../../../../test/support/importFixtures';
import { careEventSchema } from '../../events/eventSchema';
import { idSchema } from '../../server/id';
import { previewFiles } from '../importPreview';
import { parseImportTable } from '../importTable';
import { buildEvent } from '../../../../test/support/buildEvent';

const BATH_ROW = 'Bath,2021-03-18 09:00,,,,,,';
const BOTTLE_PREFIX = 'Feed,2021-03-18 10:00,,,Formula,Bottle,';

test.each([
  ['Bath,,,,,,,', 'Start is empty.'],
  [',2021-03-18 10:00', 'Type is empty.'],
  ['Bath,2021-02-30 10:00', 'Start “2021-02-30 10:00” is not a date.'],
  ['Bath,2021-03-18 25:00', 'has no valid time of day'],
  ['Bath,2021-03-18', 'has no valid time of day'],
  ['Bath,1921-03-18 10:00', 'Check the year'],
  ['Bath,2031-03-18 10:00', 'in the future'],
  ['Sleep,2021-03-18 10:00,2021-03-18 10:00,00:00', 'has no length'],
  ['Sleep,2021-03-18 10:00,2021-03-18 07:00', 'ends before it starts'],
  ['Sleep,2021-03-18 10:00,2021-04-18 10:00', 'more than 7 days'],
  ['Sleep,2021-03-18 10:00,,90', 'needs a unit'],
  [`${BOTTLE_PREFIX}90`, 'needs the unit ml or oz'],
  [`${BOTTLE_PREFIX}-90ml`, 'is negative'],
  [`${BOTTLE_PREFIX}#REF!`, 'is not a number'],
  [`${BOTTLE_PREFIX}900ml`, 'not between 1 and 500 ml'],
  [`${BOTTLE_PREFIX}"1,200ml"`, 'decimal or thousands'],
  [`${BOTTLE_PREFIX}2,5oz,hungry`, 'more values than the file has columns'],
  [`${BOTTLE_PREFIX}"9`, 'ends in the middle of this row'],
  [BATH_ROW, 'Duplicate of row 2.'],
])('skips only the row %s, saying "%s"', (row, reason) => {
  const { records, skippedRows } = previewText(buildHuckleberryCsv(BATH_ROW, row));
  expect(records).toHaveLength(1);
  expect(skippedRows).toEqual([{ rowNumber: 3, reason: expect.stringContaining(reason) }]);
});

test('numbers rows as a spreadsheet does', () => {
  const text = `Title\n\n${buildHuckleberryCsv(`${BATH_ROW}"two\nlines"`, '', 'Bath,never')}`;
  expect(previewText(text).skippedRows).toMatchObject([{ rowNumber: 6 }]);
});

test('keeps rows that differ only in their seconds', () => {
  const text = 'Diaper time,In the diaper\n3/18/21 10:00:05,pee\n3/18/21 10:00:50,pee';
  expect(new Set(readIds(text)).size).toBe(2);
});

test('skips the rows that an earlier file also has', () => {
  const files = ['first.csv', 'second.csv'].map((name) =>
    readResults(buildHuckleberryCsv(BATH_ROW), { name }),
  );
  expect(previewFiles(files, '')[1]).toMatchObject({
    records: [],
    skippedRows: [{ rowNumber: 2, reason: 'Duplicate of a row in first.csv.' }],
  });
});

test.each([
  ['an empty file', Buffer.from(' \n'), 'is empty'],
  ['Latin-1', Buffer.from(buildHuckleberryCsv(`${BATH_ROW}très bien`), 'latin1'), 'not UTF-8'],
  ['UTF-16', Buffer.from(`\ufeff${buildHuckleberryCsv(BATH_ROW)}`, 'utf16le'), 'not UTF-8'],
  ['another table', Buffer.from('Date,Payee,Amount\n2021-03-18,Shop,5'), 'column names'],
  [
    'a quote that hides rows',
    Buffer.from(buildHuckleberryCsv(`${BATH_ROW}"oops`, BATH_ROW)),
    'Row 2 has a stray',
  ],
])('refuses %s', (_, bytes, message) => {
  expect(() => parseImportTable(bytes)).toThrow(message);
});

test('any damaged row is either a storable record or a skipped row', () => {
  const damagedValue = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 12 }),
    fc.constantFrom(
      '',
      '0',
      '1e999',
      '0e999',
      '1e-9',
      '99999',
      '999:59',
      '0.0000001e2',
      'constructor',
    ),
    fc.constantFrom('x'.repeat(600), '9'.repeat(400), `${'9'.repeat(30)}e1`, '0001-01-01 00:00'),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(), damagedValue), { minLength: 1 });
  fc.assert(
    fc.property(fc.constantFrom(...readdirSync(FIXTURE_DIRECTORY)), edits, (name, cellEdits) => {
      const [header, ...rows] = parse<string[]>(loadFixture(name).trim(), { delimiter: ',' }).data;
      for (const [rowIndex, columnIndex, value] of cellEdits)
        rows[rowIndex % rows.length][columnIndex % header.length] = value;

      const { records, skippedRows } = previewText(unparse([header, ...rows]), {
        name,
        dateOrder: 'day-first',
      });

      const filledRows = rows.filter((row) => row.join('').trim() !== '');
      expect(records.length + skippedRows.length).toBe(filledRows.length);
      for (const { id, content } of records) {
        expect(v.safeParse(idSchema, id).issues).toBeUndefined();
        expect(v.safeParse(careEventSchema, buildEvent(content)).issues).toBeUndefined();
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
