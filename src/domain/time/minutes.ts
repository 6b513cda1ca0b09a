import { MINUTE_MS } from './units';

export const MINUTES_PER_DAY = 24 * 60;

/** Rounds an instant or a duration down to a whole minute. */
export function floorToMinute(milliseconds: number): number {
  return milliseconds - (milliseconds % MINUTE_MS);
}

/** Returns the wall-clock time of `instant`, in the device's time zone, as minutes from 00:00. */
export function getMinuteOfDay(instant: number): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}
