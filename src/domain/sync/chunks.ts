import type { EventContent } from '../events/careEvent';
import { EVENT_LIMITS } from '../events/eventLimits';
import { containsInstant, type TimeInterval } from '../time/interval';
import { DAY_MS } from '../time/units';

/** Events are grouped by `startAt` into chunks of this length, counted from the epoch. */
const CHUNK_MS = 7 * DAY_MS;

export const ALL_TIME: TimeInterval = { startAt: 0, endAt: EVENT_LIMITS.maxInstant + 1 };

export function getChunkIndex(instant: number): number {
  return Math.floor(instant / CHUNK_MS);
}

export function getChunkStart(chunkIndex: number): number {
  return chunkIndex * CHUNK_MS;
}

/** Returns the whole chunks in which an event that overlaps `interval` can start. */
export function getSearchInterval({ startAt, endAt }: TimeInterval): TimeInterval {
  const earliestStart = Math.max(startAt - EVENT_LIMITS.maxSpanDays * DAY_MS, 0);
  return {
    startAt: getChunkStart(getChunkIndex(earliestStart)),
    endAt: getChunkStart(getChunkIndex(endAt - 1) + 1),
  };
}

export function overlapsInterval(
  { startAt, endAt }: EventContent,
  interval: TimeInterval,
): boolean {
  if (endAt === null) return containsInstant(interval, startAt);
  return startAt < interval.endAt && endAt > interval.startAt;
}
