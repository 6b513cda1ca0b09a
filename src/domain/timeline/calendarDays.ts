import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { EventContent } from '../events/careEvent';
import { type DayKey, getDayInterval, getDayStart, shiftDay, toDayKey } from '../time/calendarDay';
import { listDays } from '../totals/dayList';
import { isEventOnDay } from '../totals/dayTotals';

const DAYS_PER_WEEK = 7;

export type DayMark = 'none' | 'records' | 'doctor';

/** `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function listWeekDays(day: DayKey, firstWeekday: number): DayKey[] {
  const weekday = new Date(getDayStart(day)).getDay();
  const offset = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return listDays(shiftDay(day, -offset), DAYS_PER_WEEK);
}

/** Moves `day` by `weekCount` weeks, but stops at `today` when coming from the past. */
export function shiftWeek(day: DayKey, weekCount: number, today: DayKey): DayKey {
  const shiftedDay = shiftDay(day, weekCount * DAYS_PER_WEEK);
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
