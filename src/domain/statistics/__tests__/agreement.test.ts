import fc from 'fast-check';

import { buildEvent } from '../../../../test/support/buildEvent';
import { runInTimeZone } from '../../../../test/support/timeZone';
import { type CareEvent, DIAPER_KINDS, isFeed } from '../../events/careEvent';
import type { TimeInterval } from '../../time/interval';
import { DAY_MS, MINUTE_MS } from '../../time/units';
import { buildDayTimeline, getTimelineInterval } from '../../timeline/dayTimeline';
import {
  computePeriodStatistics,
  type DayStatistics,
  getPeriodInterval,
} from '../periodStatistics';

/** Every generated instant, zone offset and clock change is a multiple of this. */
const SLOT_MS = 15 * MINUTE_MS;
const SLOT_COUNT = (10 * DAY_MS) / SLOT_MS;

/** Except in Kathmandu, each week has a clock change: at midnight in Santiago, of 30 min on Lord Howe. */
const WEEKS = [
  ['Europe/Berlin', '2024-04-02'],
  ['Europe/Berlin', '2024-10-29'],
  ['America/New_York', '2023-03-14'],
  ['America/New_York', '2023-11-05'],
  ['America/Santiago', '2024-04-09'],
  ['America/Santiago', '2024-09-10'],
  ['Australia/Lord_Howe', '2024-10-08'],
  ['Asia/Kathmandu', '2025-01-02'],
];

const slotsArbitrary = fc.record({
  type: fc.constantFrom('sleep', 'sleep', 'sleep', 'formula', 'breastMilk', 'pumping', 'diaper'),
  start: fc.noBias(fc.nat(SLOT_COUNT)),
  length: fc.integer({ min: 1, max: 120 }),
  pauses: fc.array(fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 8 })), { maxLength: 2 }),
  amountMl: fc.option(fc.integer({ min: 1, max: 500 })),
  diaperKind: fc.constantFrom(...DIAPER_KINDS),
});

function createEventsArbitrary(originAt: number) {
  const toInterval = (start: number, length: number) => ({
    startAt: originAt + start * SLOT_MS,
    endAt: originAt + (start + length) * SLOT_MS,
  });
  const eventArbitrary = slotsArbitrary.map(({ start, length, pauses, ...fields }) =>
    buildEvent({
      ...fields,
      ...toInterval(start, length),
      pauses: pauses.map(([offset, pauseLength]) => toInterval(start + offset, pauseLength)),
    }),
  );
  return fc
    .array(eventArbitrary, { maxLength: 40, size: 'max' })
    .map((events) => events.sort((first, second) => first.startAt - second.startAt));
}

/** Reads each slot's date and hour from Intl, independently of the code under test. */
function listSlots(originAt: number, timeZone: string) {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return Array.from({ length: SLOT_COUNT + 1 }, (_, index) => {
    const instant = originAt + index * SLOT_MS;
    const [day, time] = format.format(instant).split(' ');
    return { instant, day, isNight: time < '07:00' || time >= '19:00' };
  });
}

function isAsleepAt(events: CareEvent[], instant: number) {
  const coversInstant = ({ startAt, endAt }: Pick<CareEvent, 'startAt' | 'endAt'>) =>
    startAt <= instant && instant < (endAt ?? 0);
  return events.some(
    (event) => event.type === 'sleep' && coversInstant(event) && !event.pauses.some(coversInstant),
  );
}

/** Returns what the event log gives a screen that asks for `interval`. */
const queryEvents = (events: CareEvent[], interval: TimeInterval) =>
  events.filter(
    ({ startAt, endAt }) => startAt < interval.endAt && (endAt ?? startAt) > interval.startAt,
  );

describe.each(WEEKS)('%s, the week to %s', (timeZone, today) => {
  const period = { today, dayCount: 7 };
  const originAt = Date.parse(today) - 8 * DAY_MS;
  const slots = listSlots(originAt, timeZone);

  function assertForEveryDay(assertDay: (statistics: DayStatistics, events: CareEvent[]) => void) {
    const property = fc.property(createEventsArbitrary(originAt), (events) => {
      const { days } = computePeriodStatistics(
        queryEvents(events, getPeriodInterval(period)),
        period,
        null,
      );
      expect(new Set(days.map(({ day }) => day)).size).toBe(7);
      for (const statistics of days) assertDay(statistics, events);
    });
    runInTimeZone(timeZone, () => fc.assert(property, { seed: 12, numRuns: 25 }));
  }

  test('Statistics equals Timeline', () => {
    assertForEveryDay(({ longestSleep, longestSleepMs, ...totals }, events) => {
      const timeline = buildDayTimeline(
        queryEvents(events, getTimelineInterval(totals.day)),
        totals.day,
      );
      expect(totals).toEqual(timeline.totals);
      expect(totals.eventCount).toBe(timeline.entries.length);
    });
  });

  test('day plus night equals the total, each as counted slot by slot', () => {
    assertForEveryDay(({ day, daySleepMs, nightSleepMs, sleepMs }, events) => {
      const sleepSlots = slots.filter(
        (slot) => slot.day === day && isAsleepAt(events, slot.instant),
      );
      expect(nightSleepMs).toBe(sleepSlots.filter(({ isNight }) => isNight).length * SLOT_MS);
      expect(daySleepMs).toBe(sleepSlots.filter(({ isNight }) => !isNight).length * SLOT_MS);
      expect(daySleepMs + nightSleepMs).toBe(sleepMs);
    });
  });

  test('each feed counts on its local date', () => {
    const dayByInstant = new Map(slots.map(({ instant, day }) => [instant, day]));
    assertForEveryDay(({ day, feedCount }, events) => {
      expect(feedCount).toBe(
        events.filter((event) => isFeed(event) && dayByInstant.get(event.startAt) === day).length,
      );
    });
  });
});
