import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { TimeInterval } from './interval';

/** A calendar date as `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type DayKey = string;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toDayKey(instant: number | Date): DayKey {
  return formatISO(instant, { representation: 'date' });
}

export function shiftDay(day: DayKey, dayCount: number): DayKey {
  return toDayKey(addDays(parseISO(day), dayCount));
}

/** Returns the first instant of `day` in the device's time zone. */
export function getDayStart(day: DayKey): number {
  return parseISO(day).getTime();
}

/** Returns the span from the start of `firstDay` to the end of `lastDay`. */
export function getDayInterval(firstDay: DayKey, lastDay: DayKey = firstDay): TimeInterval {
  return { startAt: getDayStart(firstDay), endAt: getDayStart(shiftDay(lastDay, 1)) };
}
