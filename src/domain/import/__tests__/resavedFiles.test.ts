import { readdirSync } from 'node:fs';

import { parse, unparse } from 'papaparse';

import {
  buildHuckleberryCsv,
  FIXTURE_DIRECTORY,
  loadFixture,
  previewText,
  readIds,
} from '../../../../test/support/importFixtures';
import { runInTimeZone } from '../../../../test/support/timeZone';

type Rows = string[][];

const mapValues = (rows: Rows, mapValue: (value: string) => string) =>
  rows.map((row) => row.map(mapValue));
const toDecimalComma = (value: string) => value.replace(/(\d)\.(\d)/, '$1,$2');

function loadRows(name: string): Rows {
  const rows = parse<string[]>(loadFixture(name).trim(), { delimiter: ',' }).data;
  return rows.map((row) => rows[0].map((_, index) => row[index] ?? ''));
}

const WRITERS: Record<string, (rows: Rows) => string> = {
  'semicolons and decimal commas': (rows) =>
    unparse(mapValues(rows, toDecimalComma), { delimiter: ';' }),
  tabs: (rows) => unparse(rows, { delimiter: '\t' }),
  'a byte-order mark': (rows) => `\ufeff${unparse(rows, { quotes: true })}`,
  'title rows': (rows) => `sep=,\nOur log; spring\n\n${unparse(rows)}`,
  'empty rows': (rows) => unparse(rows.flatMap((row) => [row, ['', ' ', '']])),
  'carriage returns as line ends': (rows) => unparse(rows, { newline: '\r' }),
  'a header in capitals': ([header, ...rows]) =>
    unparse([header.map((heading) => heading.toUpperCase()), ...rows]),
  'padded values': (rows) => unparse(mapValues(rows, (value) => ` ${value} `)),
  'a space after each comma': (rows) => unparse(rows, { delimiter: ', ', quotes: true }),
  'reversed columns': (rows) => unparse(rows.map((row) => [...row].reverse())),
  'a trailing delimiter': (rows) => unparse(rows.map((row) => [...row, ''])),
};

test.each(Object.entries(WRITERS))(
  'every format gives the same records with %s',
  (_, writeRows) => {
    for (const name of readdirSync(FIXTURE_DIRECTORY)) {
      const expected = previewText(loadFixture(name), { name }).records;
      expect(previewText(writeRows(loadRows(name)), { name }).records).toEqual(expected);
    }
  },
);

const readRecords = (row: string) => previewText(buildHuckleberryCsv(row)).records;

test.each([
  '2021-03-18T20:05:00',
  '2021/3/18 20:05',
  '18.03.2021 20.05',
  '18/3/21 8:05 p.m.',
  '3/18/2021, 8:05PM',
  '18-Mar-21 20:05',
  'March 18, 2021 at 8:05 PM',
  '２０２１-０３-１８ ２０:０５',
  '44273.83681',
  '44273,83681',
])('reads the time %s like 2021-03-18 20:05', (start) => {
  const [expected] = readRecords('Bath,2021-03-18 20:05');
  expect(readRecords(`Bath,"${start}"`)).toEqual([expected]);
});

test.each(['1:20', '01:20:00', '1:20:00 AM', '80 min', '1h 20m', '0.0555556'])(
  'reads the duration %s like an end 80 minutes later',
  (duration) => {
    const [expected] = readRecords('Sleep,2021-03-18 13:00,2021-03-18 14:20');
    expect(readRecords(`Sleep,2021-03-18 13:00,,${duration}`)).toEqual([expected]);
  },
);

test('reads keywords and units in any letter case', () => {
  const [expected] = readRecords('Feed,2021-03-18 10:30,,,Breast Milk,Bottle,3oz');
  expect(readRecords('FEED,2021-03-18 10:30,,,breast milk,BOTTLE,3.0 Fl Oz')).toEqual([expected]);
});

test('ids survive the loss of seconds', () => {
  const text = loadFixture('glow-bottle.csv');
  expect(readIds(text.replace('7:41:36 PM', '19:41'))).toEqual(readIds(text));
});

test('ids are the same in every time zone', () => {
  const text = loadFixture('huckleberry.csv');
  expect(runInTimeZone('Asia/Kolkata', () => readIds(text))).toEqual(
    runInTimeZone('America/Denver', () => readIds(text)),
  );
});

test('ids equal those that earlier imports stored', () => {
  expect(readIds(loadFixture('huckleberry.csv')).slice(0, 3)).toEqual([
    'import-g1b66-qq1sdx',
    'import-g1b5h-6mbnpj',
    'import-g1b2a-17rk9qo',
  ]);
});
