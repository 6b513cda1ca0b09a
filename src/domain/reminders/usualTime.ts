import { getMedian } from '../math/statistics';
import { getMinuteOfDay, MINUTES_PER_DAY } from '../time/minutes';

const NOON_MINUTE = 12 * 60;
/** Wider spreads, such as 08:00 and 20:00, are several doses a day and take the plain median. */
const MAX_OVERNIGHT_SPREAD_MIN = 8 * 60;
/** A dose this close to the usual time counts for it, even from the other side of midnight. */
export const MIDNIGHT_MARGIN_MIN = 2 * 60;

/** Returns the median wall-clock minute of `instants`: 23:50 and 00:10 give 0, not noon. */
export function getUsualMinute(instants: readonly number[]): number {
  const minutes = instants.map(getMinuteOfDay);
  const overnight = minutes.map((minute) =>
    minute < NOON_MINUTE ? minute + MINUTES_PER_DAY : minute,
  );
  const spreadMin = Math.max(...overnight) - Math.min(...overnight);
  const median = getMedian(spreadMin <= MAX_OVERNIGHT_SPREAD_MIN ? overnight : minutes);
  return Math.round(median) % MINUTES_PER_DAY;
}

/**
 * Returns the minutes from midnight to the start of a medicine's day: 0, unless `usualMinute` is
 * within the margin of midnight. For 00:00 the day starts at 22:00; for 23:50, at 01:50.
 */
export function getDayOffsetMin(usualMinute: number): number {
  if (usualMinute < MIDNIGHT_MARGIN_MIN) return usualMinute - MIDNIGHT_MARGIN_MIN;
  return Math.max(0, usualMinute + MIDNIGHT_MARGIN_MIN - MINUTES_PER_DAY);
}
