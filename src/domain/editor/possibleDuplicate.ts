import type { CareEvent, EventType } from '../events/careEvent';
import { DAY_MS, MINUTE_MS } from '../time/units';

const DUPLICATE_WINDOW_MS = 5 * MINUTE_MS;

/** Finds an event of `type` that someone other than `userId` logged under five minutes ago. */
export function findPossibleDuplicate(
  events: readonly CareEvent[],
  { type, userId, now }: { type: EventType; userId: string; now: number },
): CareEvent | undefined {
  return events.findLast(
    (event) =>
      event.type === type &&
      event.createdBy !== userId &&
      Math.abs(now - event.updatedAt) < DUPLICATE_WINDOW_MS &&
      // `updatedAt` also changes when an old event is corrected or imported.
      now - (event.endAt ?? event.startAt) < DAY_MS,
  );
}
