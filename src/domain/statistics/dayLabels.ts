import type { DayKey } from '../time/calendarDay';
import type { DateFormatter } from '../time/dateFormatter';
import { WEEK_DAY_COUNT } from '../totals/dayList';

const DAYS_PER_DATE_LABEL = 10;

/** Labels each of `days`, which end today: weekdays for a week, or else a few dates. */
export function listDayLabels(
  days: readonly { day: DayKey }[],
  { formatDay }: DateFormatter,
): (string | undefined)[] {
  return days.map(({ day }, index) => {
    const daysAgo = days.length - 1 - index;
    if (daysAgo === 0) return 'Today';
    if (days.length <= WEEK_DAY_COUNT) return formatDay(day, 'weekday');
    return index === 0 || daysAgo % DAYS_PER_DATE_LABEL === 0 ? formatDay(day, 'short') : undefined;
  });
}
