import { MINUTE_MS } from '../time/units';
import type { CareEvent } from './careEvent';

/** How far `updatedAt` may be ahead of server time. `firestore.rules` states the same value. */
export const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

type EventVersion = Pick<CareEvent, 'updatedAt' | 'opId'>;

/** Last write wins by `updatedAt`; `opId` breaks ties so that every replica picks the same winner. */
export function isNewerVersion(candidate: EventVersion, current: EventVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.opId > current.opId
    : candidate.updatedAt > current.updatedAt;
}

/** Returns the `updatedAt` of an edit that must supersede `previous`, even if `now` is behind it. */
export function getNextUpdatedAt(now: number, previous?: EventVersion | null): number {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}
