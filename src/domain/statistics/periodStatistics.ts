import type { EventContent } from '../events/careEvent';
import { getMean } from '../math/statistics';
import { formatCount } from '../text/plural';
import { type DayKey, getDayInterval, shiftDay } from '../time/calendarDay';
import { sumDurations, type TimeInterval } from '../time/interval';
import { listDays, WEEK_DAY_COUNT } from '../totals/dayList';
import { computeDayTotals, type DayTotals, listSleepStretches } from '../totals/dayTotals';

export const PERIOD_DAY_COUNTS = [WEEK_DAY_COUNT, 30];

/** The last `dayCount` days, `today` included. */
export interface Period {
  today: DayKey;
  dayCount: number;
}

export interface DayStatistics extends DayTotals {
  /** The longest unbroken sleep that ended on this day. It is not cut at midnight. */
  longestSleep: TimeInterval | null;
  longestSleepMs: number;
}

export interface PeriodStatistics {
  /** Oldest first; the last is today. */
  days: DayStatistics[];
  /** `days` without today and the days before logging began. */
  averagedDays: DayStatistics[];
}

export function getFirstDay({ today, dayCount }: Period): DayKey {
  return shiftDay(today, 1 - dayCount);
}

export function getPeriodInterval(period: Period): TimeInterval {
  return getDayInterval(getFirstDay(period), period.today);
}

function addLongestSleep(totals: DayTotals, stretches: readonly TimeInterval[]): DayStatistics {
  const { startAt, endAt } = totals.interval;
  const longestSleep = stretches
    .filter((stretch) => stretch.endAt > startAt && stretch.endAt <= endAt)
    .sort((first, second) => sumDurations([first]) - sumDurations([second]))
    .at(-1);
  return longestSleep
    ? { ...totals, longestSleep, longestSleepMs: sumDurations([longestSleep]) }
    : { ...totals, longestSleep: null, longestSleepMs: 0 };
}

/** `firstEventAt` is when logging began, or null for an empty log. */
export function computePeriodStatistics(
  events: readonly EventContent[],
  period: Period,
  firstEventAt: number | null,
): PeriodStatistics {
  const stretches = listSleepStretches(events);
  const days = listDays(getFirstDay(period), period.dayCount).map((day) =>
    addLongestSleep(computeDayTotals(events, day), stretches),
  );
  const averagedDays = days.filter(
    ({ day, interval }) =>
      day !== period.today && firstEventAt !== null && firstEventAt < interval.endAt,
  );
  return { days, averagedDays };
}

/** Returns null when `days` is empty. */
export function getDailyAverage(
  days: readonly DayStatistics[],
  getValue: (day: DayStatistics) => number,
): number | null {
  return days.length > 0 ? getMean(days.map(getValue)) : null;
}

/** Says which days the averages that follow the text cover. */
export function describeAveraging(averagedDays: readonly DayStatistics[]): string {
  const emptyDayCount = averagedDays.filter(({ eventCount }) => eventCount === 0).length;
  const emptyDaysText = emptyDayCount > 0 ? `, ${emptyDayCount} without records` : '';
  const coverage = `Those below cover ${formatCount(averagedDays.length, 'day')}${emptyDaysText}.`;
  return `Averages leave out today and days before logging began. ${coverage}`;
}
