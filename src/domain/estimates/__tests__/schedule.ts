import { DAY_MS, HOUR_MS } from '../../time/units';

export const FEED_HOURS = [7, 10, 13, 16, 19];

export function getTime(dayIndex: number, hour: number): number {
  return Date.UTC(2025, 0, 1) + dayIndex * DAY_MS + hour * HOUR_MS;
}

/** Returns `hours` on each of the days from 0 to `lastDayIndex`. */
export function repeatDaily(hours: readonly number[], lastDayIndex: number): number[] {
  return Array.from({ length: lastDayIndex + 1 }, (_, day) =>
    hours.map((hour) => getTime(day, hour)),
  ).flat();
}
