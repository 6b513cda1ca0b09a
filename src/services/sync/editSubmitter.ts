import type { CareEvent } from '../../domain/events/careEvent';
import { EVENT_LIMITS } from '../../domain/events/eventLimits';
import { getNextUpdatedAt } from '../../domain/events/eventVersion';
import { clampValue } from '../../domain/math/clamp';
import { RefusalError } from '../../domain/server/refusal';
import { SECOND_MS } from '../../domain/time/units';
import type { Edit } from '../../ports/eventServer';
import type { ConnectionMonitor } from './connectionMonitor';
import type { EventCache } from './eventCache';
import type { RefusedEdit } from './eventLog';
import type { SyncContext } from './syncContext';

/** A longer round trip, as when the app was suspended, says nothing about the clock offset. */
const MAX_ROUND_TRIP_MS = 10 * SECOND_MS;

/** Calls `applyEdit`, and corrects edit stamps by the server time in its responses. */
export interface EditSubmitter {
  /** Merges the server's version into the cache. Resolves to the reason of a refusal, or null. */
  submitEdit(edit: Edit): Promise<RefusedEdit['reason'] | null>;
  /** Returns the `updatedAt` for an edit that replaces `previous` now. */
  createStamp(previous: CareEvent | undefined): number;
}

export function createEditSubmitter(
  { server, clock }: SyncContext,
  cache: EventCache,
  connection: ConnectionMonitor,
): EditSubmitter {
  // Not stored: it would be wrong, undetectably, once the user has corrected the clock.
  let clockOffsetMs = 0;
  let offsetMeasuredAt = 0;

  return {
    async submitEdit(edit) {
      const sentAt = clock.getTime();
      try {
        const result = await connection.watchRequest(server.applyEdit(edit));
        if (Math.abs(clock.getTime() - sentAt) <= MAX_ROUND_TRIP_MS) {
          offsetMeasuredAt = clock.getTime();
          clockOffsetMs = result.serverTime - offsetMeasuredAt;
        }
        if (result.outcome === 'gone' && edit.event.deleted) return null;
        if (result.event === null) return result.outcome;
        cache.merge([result.event]);
        return null;
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        return error.reason === 'account-deleted' ? 'not-member' : 'invalid';
      }
    },
    createStamp(previous) {
      // The clock was set back, so the offset no longer describes it.
      if (clock.getTime() < offsetMeasuredAt) clockOffsetMs = 0;
      const updatedAt = getNextUpdatedAt(Math.round(clock.getTime() + clockOffsetMs), previous);
      return clampValue(updatedAt, EVENT_LIMITS.minInstant + 1, EVENT_LIMITS.maxInstant);
    },
  };
}
