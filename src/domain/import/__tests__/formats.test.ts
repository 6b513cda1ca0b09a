import {
  buildHuckleberryCsv,
  HUCKLEBERRY_HEADER,
  loadFixture,
  previewText,
  readContents,
} from '../../../../test/support/importFixtures';
import { runInTimeZone } from '../../../../test/support/timeZone';
import { getActiveDuration } from '../../events/careEvent';
import { MINUTE_MS } from '../../time/units';

const getInstant = (time: string, day = '2021-03-18') => new Date(`${day}T${time}`).getTime();
const readFixture = (name: string) => readContents(loadFixture(name), { name });

describe('Huckleberry', () => {
  test.each([
    [
      '20:30',
      { type: 'sleep', endAt: getInstant('01:10', '2021-03-19'), note: 'On own in bed, Swaddled' },
    ],
    ['20:05', { type: 'formula', amountMl: 103.495, endAt: null, note: 'before bed' }],
    ['18:10', { type: 'breastMilk', breastSide: 'both', leftMs: 600_000, rightMs: 900_000 }],
    ['17:30', { type: 'bath', endAt: getInstant('17:42') }],
    ['17:15', { diaperKind: 'mixed', note: 'Pee: large, poo: small · Diaper rash · Yellow' }],
    ['15:20', { type: 'breastMilk', breastSide: 'right', lastSide: 'right', note: null }],
    ['12:30', { type: 'pumping', amountMl: 107.5 }],
    ['11:45', { type: 'weaning', note: 'Squash, oats · Loved' }],
    ['10:30', { type: 'breastMilk', amountMl: 110 }],
    ['09:40', { type: 'tummyTime', endAt: getInstant('09:47') }],
    ['09:15', { type: 'development', weightKg: 6.85, lengthCm: 64.5, headCm: 42 }],
    ['08:50', { type: 'memo', note: 'Potty · Pee' }],
    ['08:10', { type: 'medication', medicineName: 'Paracetamol', dose: '2.5 ml' }],
  ])('reads the row at %s as %j', (time, expected) => {
    const contents = readFixture('huckleberry.csv');
    expect(contents.find(({ startAt }) => startAt === getInstant(time))).toMatchObject(expected);
  });

  test('keeps a measurement in an unclear unit in the note, with a warning', () => {
    const preview = previewText(
      buildHuckleberryCsv('Growth,2021-03-18 09:00,,,14.11lbs.oz,,16in,'),
    );
    expect(preview.records[0].content).toMatchObject({
      weightKg: null,
      headCm: 40.64,
      note: 'Weight 14.11 lbs.oz',
    });
    expect(preview.changedRows).toEqual([
      { rowNumber: 2, reason: expect.stringContaining('unit is unclear') },
    ]);
  });

  test('keeps a bottle of another milk as a memo', () => {
    const text = buildHuckleberryCsv('Feed,2021-03-18 09:00,,,Goat Milk,Bottle,90ml,');
    expect(readContents(text)).toMatchObject([
      { type: 'memo', note: 'Bottle · goat milk · 90 ml' },
    ]);
  });

  test('keeps a pumped amount above the limit in the note', () => {
    const text = buildHuckleberryCsv('Pump,2021-03-18 09:00,,,540ml,,,');
    expect(readContents(text)).toMatchObject([{ type: 'pumping', amountMl: null, note: '540 ml' }]);
  });

  test('keeps an unknown column in the note', () => {
    const text = `${HUCKLEBERRY_HEADER},Logged By\nDiaper,2021-03-18 09:00,,,,,Pee,,Nana`;
    expect(readContents(text)).toMatchObject([{ note: 'Logged By: Nana' }]);
  });

  test('truncates a long note, with a warning', () => {
    const preview = previewText(
      buildHuckleberryCsv(`Bath,2021-03-18 09:00,,,,,,${'🛁'.repeat(501)}`),
    );
    expect(preview.records[0].content.note).toBe(`${'🛁'.repeat(499)}…`);
    expect(preview.changedRows).toHaveLength(1);
  });

  test.each([
    ['2021-11-07 01:40,2021-11-07 01:10,00:30', 30],
    ['2021-11-06 23:00,2021-11-07 01:30,03:30', 210],
    ['2021-03-13 23:00,2021-03-14 06:00,06:00', 360],
  ])('keeps the true length of the sleep %s across a clock change', (times, expectedMinutes) => {
    const text = buildHuckleberryCsv(`Sleep,${times},,,,`);
    const [sleep] = runInTimeZone('America/New_York', () => readContents(text));
    expect(getActiveDuration(sleep)).toBe(expectedMinutes * MINUTE_MS);
  });

  test('uses the end, with a warning, when the duration contradicts it', () => {
    const preview = previewText(
      buildHuckleberryCsv('Sleep,2021-03-18 13:00,2021-03-18 14:00,02:00'),
    );
    expect(preview.records[0].content.endAt).toBe(getInstant('14:00'));
    expect(preview.changedRows[0].reason).toContain('duration says 2 h');
  });

  test('reads times in the device’s time zone', () => {
    const text = buildHuckleberryCsv('Bath,2021-07-01 09:00,,,,,,');
    const [bath] = runInTimeZone('Europe/Berlin', () => readContents(text));
    expect(bath.startAt).toBe(Date.parse('2021-07-01T07:00Z'));
  });
});

test.each(
  Object.entries({
    'baby-tracker-nursing.csv': [
      { endAt: getInstant('03:42'), leftMs: 660_000, rightMs: 360_000, note: 'Started left' },
      { type: 'breastMilk', breastSide: 'right', note: 'sleepy' },
      { startAt: getInstant('22:05', '2021-03-09'), breastSide: 'left' },
    ],
    'baby-tracker-sleep.csv': [
      { type: 'sleep', startAt: getInstant('21:45'), endAt: getInstant('00:55', '2021-03-19') },
      { startAt: getInstant('00:20', '2021-04-02'), note: 'in the pram' },
    ],
    'baby-tracker-diaper.csv': ['wet', 'dirty', 'mixed', 'dry'].map((diaperKind) => ({
      diaperKind,
    })),
    'baby-tracker-expressed.csv': [{ type: 'breastMilk', amountMl: 66.532 }, { amountMl: 118.28 }],
    'baby-tracker-pump.csv': [
      { type: 'pumping', amountMl: 110, note: 'Left 45 ml · right 65 ml' },
      { amountMl: null, breastSide: 'right', endAt: getInstant('21:55') },
    ],
    'baby-tracker-medication.csv': [
      { medicineName: 'Vitamin D' },
      { dose: '2.5 ml', note: 'after the jab' },
    ],
    'baby-tracker-other-activity.csv': [
      { type: 'tummyTime', endAt: getInstant('10:26') },
      { type: 'memo', endAt: getInstant('15:40'), note: 'Walk · round the pond' },
    ],
    'glow-bottle.csv': [
      { type: 'formula', startAt: getInstant('00:20', '2021-03-19'), amountMl: 118.294 },
      { type: 'breastMilk', startAt: getInstant('19:41:36'), amountMl: 75 },
    ],
    'glow-sleep.csv': [
      { type: 'sleep', startAt: getInstant('22:05'), endAt: getInstant('00:15', '2021-03-19') },
      { startAt: getInstant('12:30'), endAt: getInstant('13:25') },
    ],
    'glow-diaper.csv': [
      { diaperKind: 'mixed', note: 'Green · Mushy' },
      { diaperKind: 'wet' },
      { diaperKind: 'dry' },
    ],
    'glow-solids.csv': [{ type: 'weaning', note: 'Carrot,Rice · 35 g · Like it!' }],
    'glow-growth.csv': [
      { startAt: getInstant('12:00'), weightKg: 6.125, lengthCm: 62, headCm: 41.5 },
      { type: 'development', weightKg: 5.4, lengthCm: null },
    ],
  }),
)('reads %s', (name, expected) => {
  expect(readFixture(name)).toMatchObject(expected);
});

test('reads an unknown Baby Tracker file as memos', () => {
  const text = 'Baby,Time,Food,Amount,Note\nMina,"3/18/21, 12:00",Pear,2 spoons,liked it';
  expect(readContents(text)).toMatchObject([
    { type: 'memo', note: 'Amount: 2 spoons · Food: Pear · liked it' },
  ]);
});
