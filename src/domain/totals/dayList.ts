import { type DayKey, shiftDay } from '../time/calendarDay';

export const WEEK_DAY_COUNT = 7;

/** Returns `dayCount` consecutive days, starting with `firstDay`. */
export function listDays(firstDay: DayKey, dayCount: number): DayKey[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDay(firstDay, index));
}
