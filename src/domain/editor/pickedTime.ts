import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';

import { HOUR_MS, MINUTE_MS } from '../time/units';
import { floorToMinute } from '../time/minutes';

/** A smaller gap is treated as an input error, not as a time on the adjacent day. */
const MIN_DAY_CHANGE_GAP_MS = 6 * HOUR_MS;

interface TimePick {
  pickedAt: number;
  /** The instant on which the picker opened. */
  shownAt: number;
  now: number;
}

function toWallClockMinute(instant: number): number {
  return Math.floor(instant / MINUTE_MS) - new Date(instant).getTimezoneOffset();
}

/** Returns the repeat of the wall-clock time of `instant` when clocks go back, else `instant`. */
function getLaterOccurrence(instant: number): number {
  const offsetChange =
    new Date(instant + 2 * HOUR_MS).getTimezoneOffset() - new Date(instant).getTimezoneOffset();
  const later = instant + offsetChange * MINUTE_MS;
  return toWallClockMinute(later) === toWallClockMinute(instant) ? later : instant;
}

/** Pickers return the first occurrence of a repeated time, even when opened in the second. */
function resolveOccurrence({ pickedAt, shownAt, now }: TimePick): number {
  const isShownInRepeat = getLaterOccurrence(shownAt - HOUR_MS) === shownAt;
  const laterAt = getLaterOccurrence(pickedAt);
  return isShownInRepeat && laterAt <= now ? laterAt : pickedAt;
}

/** Returns the past instant that a pick means: 23:40, picked at 00:20, is yesterday's. */
export function resolvePickedTime({ pickedAt, shownAt, now }: TimePick): number {
  // Pickers drop seconds, so confirming the shown time must not move it.
  if (toWallClockMinute(pickedAt) === toWallClockMinute(shownAt)) return shownAt;
  const isLaterToday = isSameDay(pickedAt, now) && pickedAt - now >= MIN_DAY_CHANGE_GAP_MS;
  return isLaterToday && isSameDay(pickedAt, shownAt)
    ? addDays(pickedAt, -1).getTime()
    : resolveOccurrence({ pickedAt, shownAt, now });
}

/** Like `resolvePickedTime`; an end before `startAt` can also mean the repeated hour or the next day. */
export function resolvePickedEnd(pick: TimePick, startAt: number): number {
  const endAt = resolvePickedTime(pick);
  if (endAt > startAt) return endAt;
  const mayBeNextDay = isSameDay(endAt, pick.shownAt) && startAt - endAt >= MIN_DAY_CHANGE_GAP_MS;
  const laterEndAt = mayBeNextDay ? addDays(endAt, 1).getTime() : getLaterOccurrence(endAt);
  return laterEndAt > startAt && laterEndAt <= pick.now ? laterEndAt : endAt;
}

/** Returns the instant on which the picker opens for an event that has no end yet. */
export function suggestEnd(startAt: number, now: number): number {
  const isRecent = isSameDay(startAt, now) || now - startAt < 12 * HOUR_MS;
  return floorToMinute(isRecent ? now : startAt);
}
