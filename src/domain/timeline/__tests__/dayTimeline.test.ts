import { buildEvent } from '../../../../test/support/buildEvent';
import type { CareEvent } from '../../events/careEvent';
import { getEventKind } from '../../events/eventKinds';
import { MINUTE_MS } from '../../time/units';
import {
  buildBottle,
  buildSleep,
  FORMAT,
  getInstant,
  TODAY,
  YESTERDAY,
} from '../../totals/__tests__/fixtures';
import { buildDayTimeline } from '../dayTimeline';
import { describeEntry } from '../entryText';
import { filterEntries, listFilterKinds, type TimelineFilter } from '../timelineFilter';

const listEntries = (events: CareEvent[], day = TODAY) => buildDayTimeline(events, day).entries;
const listTexts = (events: CareEvent[], day = TODAY) =>
  listEntries(events, day).map((entry) => describeEntry(entry, FORMAT));
const listOverlaps = (events: CareEvent[]) =>
  listEntries(events).map(({ overlapsOtherSleep }) => overlapsOtherSleep);

test('lists only the day’s events, newest first', () => {
  const events = [getInstant('23:59', -1), getInstant('00:00'), getInstant('09:00')].map(
    (startAt) => buildBottle(startAt),
  );
  expect(listTexts(events).map(({ time }) => time)).toEqual(['09:00', '00:00']);
});

test.each([
  [YESTERDAY, '22:00', '2 h of it on this day'],
  [TODAY, 'Wed 22:00', '6 h of it on this day'],
])('a sleep across midnight is listed on %s with that day’s share', (day, time, context) => {
  const events = [buildSleep(getInstant('22:00', -1), getInstant('06:00'))];
  expect(listTexts(events, day)).toEqual([
    { title: 'Sleep', time, details: '8 h · until 06:00', context },
  ]);
});

test('the first feed of a day gives the gap since yesterday’s last', () => {
  const events = [
    buildBottle(getInstant('23:00', -1)),
    buildEvent({ type: 'pumping', startAt: getInstant('01:00') }),
    buildBottle(getInstant('02:00')),
  ];
  expect(listTexts(events)[0].context).toBe('3 h after the last feed');
});

describe('overlap', () => {
  const sleep = buildSleep(getInstant('13:00'), getInstant('14:00'));

  test('marks and keeps both sleeps', () => {
    expect(listOverlaps([sleep, buildSleep(getInstant('13:30'), getInstant('14:30'))])).toEqual([
      true,
      true,
    ]);
  });

  test('does not mark consecutive sleeps', () => {
    expect(listOverlaps([sleep, buildSleep(getInstant('14:00'), getInstant('14:30'))])).toEqual([
      false,
      false,
    ]);
  });

  test('does not mark a sleep inside another’s pause', () => {
    const pause = { startAt: getInstant('13:20'), endAt: getInstant('13:40') };
    expect(
      listOverlaps([{ ...sleep, pauses: [pause] }, buildSleep(pause.startAt, pause.endAt)]),
    ).toEqual([false, false]);
  });
});

test.each<[Pick<CareEvent, 'type'> & Partial<CareEvent>, string, string]>([
  [{ type: 'formula', amountMl: 120 }, 'Formula', '120 ml'],
  [
    { type: 'breastMilk', breastSide: 'left', endAt: getInstant('09:12') },
    'Nursing',
    'Left · 12 min',
  ],
  [
    { type: 'breastMilk', leftMs: 8 * MINUTE_MS, rightMs: 4 * MINUTE_MS },
    'Nursing',
    'Left 8 min · right 4 min',
  ],
  [{ type: 'pumping', amountMl: 90, breastSide: 'both' }, 'Pumping', '90 ml · Both sides'],
  [{ type: 'diaper', diaperKind: 'mixed' }, 'Diaper', 'Mixed'],
  [{ type: 'medication', medicineName: 'Vitamin D', dose: '1 drop' }, 'Vitamin D', '1 drop'],
  [
    { type: 'development', weightKg: 5.2, headCm: 39 },
    'Development',
    'Weight 5.2 kg · Head size 39 cm',
  ],
  [{ type: 'tummyTime', endAt: getInstant('09:08') }, 'Tummy time', '8 min'],
  [{ type: 'memo' }, 'Memo', ''],
])('describes %j', (fields, title, details) => {
  expect(listTexts([buildEvent({ startAt: getInstant('09:00'), ...fields })])).toMatchObject([
    { title, details },
  ]);
});

describe('filters', () => {
  const types = ['formula', 'breastMilk', 'pumping', 'diaper', 'bath'] as const;
  const entries = listEntries(
    types.map((type) => buildEvent({ type, startAt: getInstant('09:00') })),
  );

  test.each<[TimelineFilter, string[]]>([
    [{ group: 'feed', kind: null }, ['nursing', 'formula']],
    [{ group: 'sleep', kind: null }, []],
    [{ group: 'other', kind: null }, ['bath', 'pumping']],
    [{ group: 'other', kind: 'bath' }, ['bath']],
  ])('%j keeps %j', (filter, expectedKinds) => {
    expect(filterEntries(entries, filter).map(({ event }) => getEventKind(event))).toEqual(
      expectedKinds,
    );
  });

  test('offer the selected kind on a day without it, so that it can be turned off', () => {
    expect(listFilterKinds(entries, { group: 'other', kind: 'memo' })).toEqual([
      'pumping',
      'bath',
      'memo',
    ]);
  });
});
