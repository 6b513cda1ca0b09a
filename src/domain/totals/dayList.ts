import { type DayKey, shiftDay } from '../time/calendarDay';

/** Returns `dayCount` consecutive days, starting with `firstDay`. */
export function listDays(firstDay: DayKey, dayCount: number): DayKey[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDay(firstDay, index));
}
