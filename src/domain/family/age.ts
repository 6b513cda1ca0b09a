import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { formatCount } from '../text/plural';
import { type DayKey, getDayStart, toDayKey } from '../time/calendarDay';

/** A month is complete on the birth day of the month, or on the last day of a shorter month. */
function countCompleteMonths(birthDate: DayKey, today: DayKey): number {
  const monthCount = differenceInCalendarMonths(getDayStart(today), getDayStart(birthDate));
  const isComplete = toDayKey(addMonths(getDayStart(birthDate), monthCount)) <= today;
  return isComplete ? monthCount : monthCount - 1;
}

/** Formats an age as "73 days · 10 weeks · 2 months", leaving out units that are still zero. */
export function formatAge(birthDate: DayKey, today: DayKey): string {
  const dayCount = differenceInCalendarDays(getDayStart(today), getDayStart(birthDate));
  if (dayCount <= 0) return 'Born today';
  const counts = {
    day: dayCount,
    week: Math.floor(dayCount / 7),
    month: countCompleteMonths(birthDate, today),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' · ');
}
