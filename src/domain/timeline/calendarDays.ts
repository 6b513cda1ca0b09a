import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { EventContent } from '../events/careEvent';
import { type DayKey, getDayInterval, getDayStart, shiftDay, toDayKey } from '../time/calendarDay';
import type { DateFormatter } from '../time/dateFormatter';
import { listDays, WEEK_DAY_COUNT } from '../totals/dayList';
import { isEventOnDay } from '../totals/dayTotals';
import { joinDetails } from '../totals/displayFormat';

export type DayMark = 'none' | 'records' | 'doctor';

/** `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function listWeekDays(day: DayKey, firstWeekday: number): DayKey[] {
  const weekday = new Date(getDayStart(day)).getDay();
  const offset = (weekday - firstWeekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  return listDays(shiftDay(day, -offset), WEEK_DAY_COUNT);
}

/** Moves `day` by `weekCount` weeks, but stops at `today` when coming from the past. */
export function shiftWeek(day: DayKey, weekCount: number, today: DayKey): DayKey {
  const shiftedDay = shiftDay(day, weekCount * WEEK_DAY_COUNT);
  return day < today && shiftedDay > today ? today : shiftedDay;
}

/** Returns the first day of the month that is `monthOffset` months from `day`. */
export function getMonthStart(day: DayKey, monthOffset = 0): DayKey {
  return toDayKey(addMonths(startOfMonth(getDayStart(day)), monthOffset));
}

export function listMonthDays(day: DayKey): DayKey[] {
  return listDays(getMonthStart(day), getDaysInMonth(getDayStart(day)));
}

export function getDayMark(events: readonly EventContent[], day: DayKey): DayMark {
  const interval = getDayInterval(day);
  const dayEvents = events.filter((event) => isEventOnDay(event, interval));
  if (dayEvents.length === 0) return 'none';
  return dayEvents.some(({ type }) => type === 'doctor') ? 'doctor' : 'records';
}

/** Another year than that of `today` goes in the subtitle, as the title has no room for it. */
export function describeSelectedDay(
  day: DayKey,
  today: DayKey,
  { formatDay, formatRelativeDay }: DateFormatter,
): { title: string; subtitle: string } {
  const isNearToday = day >= shiftDay(today, -1) && day <= shiftDay(today, 1);
  const year = day.slice(0, 4);
  return {
    title: isNearToday ? formatRelativeDay(day, getDayStart(today)) : formatDay(day, 'short'),
    subtitle: joinDetails([formatDay(day, 'long'), !today.startsWith(year) && year]),
  };
}
