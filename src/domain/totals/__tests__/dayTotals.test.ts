import { buildEvent } from '../../../../test/support/buildEvent';
import { runInTimeZone } from '../../../../test/support/timeZone';
import { HOUR_MS, MINUTE_MS } from '../../time/units';
import { getDayRhythm } from '../dayRhythm';
import { computeDayTotals } from '../dayTotals';
import { describeSleep } from '../totalsText';
import { buildBottle, buildSleep, getInstant, TODAY, YESTERDAY } from './fixtures';

const listSleepHours = (events: Parameters<typeof computeDayTotals>[0], days: string[]) =>
  days.map((day) => computeDayTotals(events, day).sleepMs / HOUR_MS);

describe('sleep', () => {
  test('is split at midnight', () => {
    const events = [buildSleep(getInstant('22:00', -1), getInstant('06:00'))];
    expect(listSleepHours(events, [YESTERDAY, TODAY])).toEqual([2, 6]);
  });

  test('leaves out pauses', () => {
    const pauses = [{ startAt: getInstant('02:00'), endAt: getInstant('03:00') }];
    const events = [buildSleep(getInstant('22:00', -1), getInstant('06:00'), { pauses })];
    expect(listSleepHours(events, [YESTERDAY, TODAY])).toEqual([2, 5]);
  });

  test('counts overlapping records once', () => {
    const events = [
      buildSleep(getInstant('13:00'), getInstant('14:00')),
      buildSleep(getInstant('13:30'), getInstant('14:30')),
    ];
    expect(listSleepHours(events, [TODAY])).toEqual([1.5]);
  });

  test('that ends at midnight is not on the next day', () => {
    const events = [buildSleep(getInstant('22:00', -1), getInstant('00:00'))];
    expect(computeDayTotals(events, TODAY).eventCount).toBe(0);
  });

  test('is night from 19:00 to 07:00', () => {
    const events = [
      buildSleep(getInstant('05:00'), getInstant('08:00')),
      buildSleep(getInstant('18:30'), getInstant('20:00')),
    ];
    expect(computeDayTotals(events, TODAY)).toMatchObject({
      nightSleepMs: 3 * HOUR_MS,
      daySleepMs: 1.5 * HOUR_MS,
    });
  });

  test('from 22:00 to 06:00 lasts 9 h when the clocks go back in Berlin', () => {
    const hours = runInTimeZone('Europe/Berlin', () => {
      const events = [buildSleep(Date.parse('2024-10-26T22:00'), Date.parse('2024-10-27T06:00'))];
      return listSleepHours(events, ['2024-10-26', '2024-10-27']);
    });
    expect(hours).toEqual([2, 7]);
  });

  test('is described with a night and a day that add up to the total', () => {
    const events = [buildSleep(getInstant('06:29:20'), getInstant('07:30:40'))];
    expect(describeSleep(computeDayTotals(events, TODAY))).toBe(
      '1 h 1 min sleep\nNight 30 min · day 31 min',
    );
  });
});

describe('feeds', () => {
  test('stay on their own days when the clocks go forward in New York', () => {
    const amounts = runInTimeZone('America/New_York', () => {
      const events = [
        buildBottle(Date.parse('2023-03-12T23:30-04:00')),
        buildBottle(Date.parse('2023-03-13T00:30-04:00')),
      ];
      return ['2023-03-12', '2023-03-13'].map((day) => computeDayTotals(events, day).bottleMl);
    });
    expect(amounts).toEqual([100, 100]);
  });

  test('exclude pumping and solid food', () => {
    const types = ['formula', 'breastMilk', 'pumping', 'weaning'] as const;
    const events = types.map((type) =>
      buildEvent({ type, startAt: getInstant('09:00'), amountMl: 60 }),
    );
    expect(computeDayTotals(events, TODAY)).toMatchObject({
      feedCount: 2,
      bottleMl: 120,
      pumpingMl: 60,
    });
  });

  test('count nursing time without its pauses', () => {
    const pauses = [{ startAt: getInstant('09:10'), endAt: getInstant('09:12') }];
    const events = [
      buildEvent({
        type: 'breastMilk',
        startAt: getInstant('09:00'),
        endAt: getInstant('09:22'),
        pauses,
      }),
    ];
    expect(computeDayTotals(events, TODAY)).toMatchObject({
      nursingCount: 1,
      bottleCount: 0,
      nursingMs: 20 * MINUTE_MS,
    });
  });

  test('that cross midnight count on the day they start', () => {
    const events = [
      buildEvent({
        type: 'breastMilk',
        startAt: getInstant('23:50', -1),
        endAt: getInstant('00:10'),
      }),
    ];
    expect([YESTERDAY, TODAY].map((day) => computeDayTotals(events, day).feedCount)).toEqual([
      1, 0,
    ]);
  });
});

test('diapers are counted by kind', () => {
  const kinds = ['wet', 'wet', 'mixed', null] as const;
  const events = kinds.map((diaperKind) =>
    buildEvent({ type: 'diaper', startAt: getInstant('09:00'), diaperKind }),
  );
  expect(computeDayTotals(events, TODAY).diaperCountByKind).toEqual({
    wet: 2,
    dirty: 0,
    mixed: 1,
    dry: 0,
    unspecified: 1,
  });
});

test('the rhythm of a 25-hour day follows the local clock', () => {
  const rhythm = runInTimeZone('Europe/Berlin', () => {
    const events = [
      buildBottle(Date.parse('2024-10-27T12:00')),
      buildSleep(Date.parse('2024-10-27T18:00'), Date.parse('2024-10-28T02:00')),
    ];
    return getDayRhythm(computeDayTotals(events, '2024-10-27'));
  });
  expect(rhythm).toEqual({ feeds: [0.5], sleeps: [{ start: 0.75, length: 0.25 }] });
});
