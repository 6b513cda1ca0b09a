import fc from 'fast-check';
import { parse } from 'papaparse';

import { buildEvent } from '../../../../test/support/buildEvent';
import {
  IMPORT_TIME,
  loadFixture,
  previewText,
  readIds,
} from '../../../../test/support/importFixtures';
import { runInTimeZone } from '../../../../test/support/timeZone';
import {
  BREAST_SIDES,
  type CareEvent,
  DIAPER_KINDS,
  EVENT_TYPES,
  type EventContent,
  NURSING_SIDES,
} from '../../events/careEvent';
import { EVENT_LIMITS } from '../../events/eventLimits';
import { DAY_MS } from '../../time/units';
import { formatExportHeader, formatExportRows, getExportFileName } from '../exportCsv';

const TIME_ZONES = [
  'UTC',
  'America/St_Johns',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Chatham',
];

const formatCsv = (events: CareEvent[], displayName = 'Mom') =>
  formatExportHeader() +
  formatExportRows(events, { babyName: 'Mina', members: [{ userId: 'user-1', displayName }] });

const parseFirstRow = (csv: string) => parse<Record<string, string>>(csv, { header: true }).data[0];
const buildMemo = (note: string) => buildEvent({ type: 'memo', startAt: IMPORT_TIME, note });

const textUnit = fc.oneof(
  fc.constantFrom(...'=+-@\'",;\t\r\n '),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const storedText = fc.string({ unit: textUnit, maxLength: 20 }).map((text) => text.trim() || null);
const generateNumber = (min: number, max: number) =>
  fc.option(fc.double({ min, max, noNaN: true }));
const interval = fc
  .tuple(
    fc.integer({ min: EVENT_LIMITS.minInstant, max: EVENT_LIMITS.maxInstant - DAY_MS }),
    fc.integer({ min: 1, max: DAY_MS }),
  )
  .map(([startAt, durationMs]) => ({ startAt, endAt: startAt + durationMs }));

const eventContent: fc.Arbitrary<EventContent> = fc
  .record({
    span: interval,
    hasEnd: fc.boolean(),
    type: fc.constantFrom(...EVENT_TYPES),
    pauses: fc.array(interval, { maxLength: 3 }),
    amountMl: generateNumber(1, 500),
    breastSide: fc.option(fc.constantFrom(...BREAST_SIDES)),
    leftMs: fc.option(fc.nat(DAY_MS)),
    rightMs: fc.option(fc.nat(DAY_MS)),
    lastSide: fc.option(fc.constantFrom(...NURSING_SIDES)),
    diaperKind: fc.option(fc.constantFrom(...DIAPER_KINDS)),
    medicineName: storedText,
    dose: storedText,
    note: storedText,
    weightKg: generateNumber(0.2, 50),
    lengthCm: generateNumber(20, 150),
    headCm: generateNumber(15, 65),
  })
  .map(({ span, hasEnd, ...fields }) => ({
    ...fields,
    startAt: span.startAt,
    endAt: hasEnd || fields.type === 'sleep' ? span.endAt : null,
  }));

test('any events import back with the same ids and content, between any time zones', () => {
  const timeZone = fc.constantFrom(...TIME_ZONES);
  fc.assert(
    fc.property(
      fc.array(eventContent, { minLength: 1 }),
      timeZone,
      timeZone,
      (contents, exportZone, importZone) => {
        const events = contents.map(buildEvent);
        const csv = runInTimeZone(exportZone, () => formatCsv(events));
        const { records } = runInTimeZone(importZone, () => previewText(csv));
        expect(records).toEqual(events.map(({ id }, index) => ({ id, content: contents[index] })));
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line', "'quoted"])(
  'the note %j stays text in a spreadsheet',
  (note) => {
    expect(parseFirstRow(formatCsv([buildMemo(note)])).Note).toBe(`'${note}`);
  },
);

test('a member’s name stays text in a spreadsheet', () => {
  expect(parseFirstRow(formatCsv([buildMemo('Hello')], '=A1'))['Logged by']).toBe("'=A1");
});

test('times are local, with their offset', () => {
  const csv = runInTimeZone('Asia/Kolkata', () => formatCsv([buildMemo('Hello')]));
  expect(parseFirstRow(csv).Start).toBe('2026-01-01T05:30:00+05:30');
});

test('a row added in a spreadsheet gets a derived id', () => {
  const ids = readIds(`${loadFixture('hushwren.csv')}Mina,Bath,2021-03-18 18:00`);
  expect(ids.slice(-2)).toEqual(['event-5', expect.stringMatching(/^import-/)]);
});

test('the file name has no path characters', () => {
  const now = new Date(2026, 0, 7, 12).getTime();
  expect(getExportFileName('../Zoë #2', now)).toBe('Hushwren-Zoë-2-2026-01-07.csv');
});
