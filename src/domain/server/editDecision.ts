import type { CareEvent } from '../events/careEvent';
import { getNextUpdatedAt, isNewerVersion, MAX_CLOCK_LEAD_MS } from '../events/eventVersion';
import type { CallableRequests, EditResult } from './callables';

/**
 * Resolves a member's edit against the `stored` version at server time `now`. The caller stores
 * the result's event when the outcome is `applied`.
 */
export function decideEdit(
  { operation, event }: CallableRequests['applyEdit'],
  stored: CareEvent | null,
  now: number,
): EditResult {
  if (!stored && operation === 'update') return { outcome: 'gone', event: null };
  if (stored?.opId === event.opId) return { outcome: 'duplicate', event: stored };

  // Without the clamp, a version from a fast clock would win every conflict until that time came.
  const isTooFarAhead = event.updatedAt > now + MAX_CLOCK_LEAD_MS;
  const edited = isTooFarAhead ? { ...event, updatedAt: getNextUpdatedAt(now, stored) } : event;

  if (!stored) return { outcome: 'applied', event: edited };
  if (!isNewerVersion(edited, stored)) return { outcome: 'superseded', event: stored };
  return { outcome: 'applied', event: { ...edited, createdBy: stored.createdBy } };
}
