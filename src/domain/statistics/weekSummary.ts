import type { EventContent } from '../events/careEvent';
import { roundDecimal } from '../text/decimal';
import type { DayKey } from '../time/calendarDay';
import { HOUR_MS } from '../time/units';
import { WEEK_DAY_COUNT } from '../totals/dayList';
import {
  computePeriodStatistics,
  type DayStatistics,
  getDailyAverage,
  getFirstDay,
  type Period,
} from './periodStatistics';

/** A daily average, to one decimal place. */
export interface WeekFigure {
  average: number;
  /** Null when the week before has no such records to compare with. */
  change: number | null;
}

interface WeekSummary {
  feeds: WeekFigure;
  sleepHours: WeekFigure;
  diapers: WeekFigure;
}

/** The last seven days and the week before them. */
export function getComparisonPeriod(today: DayKey): Period {
  return { today, dayCount: 2 * WEEK_DAY_COUNT };
}

/** Returns null until a day of logging has ended. `events` must cover the comparison period. */
export function computeWeekSummary(
  events: readonly EventContent[],
  today: DayKey,
  firstEventAt: number | null,
): WeekSummary | null {
  const { averagedDays } = computePeriodStatistics(
    events,
    getComparisonPeriod(today),
    firstEventAt,
  );
  const weekStart = getFirstDay({ today, dayCount: WEEK_DAY_COUNT });
  const currentDays = averagedDays.filter(({ day }) => day >= weekStart);
  const previousDays = averagedDays.filter(({ day }) => day < weekStart);
  if (currentDays.length === 0) return null;

  function compareWeeks(getValue: (day: DayStatistics) => number): WeekFigure {
    const average = roundDecimal(getDailyAverage(currentDays, getValue) ?? 0, 1);
    const previousAverage = roundDecimal(getDailyAverage(previousDays, getValue) ?? 0, 1);
    return {
      average,
      change: previousAverage > 0 ? roundDecimal(average - previousAverage, 1) : null,
    };
  }

  return {
    feeds: compareWeeks(({ feedCount }) => feedCount),
    sleepHours: compareWeeks(({ sleepMs }) => sleepMs / HOUR_MS),
    diapers: compareWeeks(({ diaperCount }) => diaperCount),
  };
}
