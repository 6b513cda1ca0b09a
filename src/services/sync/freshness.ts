import { createStore } from 'zustand/vanilla';

import type { CareEvent } from '../../domain/events/careEvent';
import { isCheckpointExpired } from '../../domain/sync/checkpoint';
import { getSearchInterval } from '../../domain/sync/chunks';
import type { TimeInterval } from '../../domain/time/interval';
import { SECOND_MS } from '../../domain/time/units';
import { hasRecentCoverage } from './backfill';
import { loadNextPart } from './ranges';
import type { Replica } from './replica';
import { startRetryLoop } from './retryLoop';
import { combineCleanups, subscribeToAll } from '../subscriptions';

const CONFIRMATION_TIMEOUT_MS = 8 * SECOND_MS;
const EXPORT_PAGE_SIZE = 500;
const MAX_PAGE_ATTEMPTS = 3;

/** Asks the server for its latest change, and waits until the change feed has reached it. */
export function confirmUpToDate(replica: Replica): Promise<boolean> {
  const { cache, server, clock, babyId } = replica;
  const latestSyncedAt = createStore(() => Infinity);

  function isUpToDate(): boolean {
    const { checkpoint } = cache.getProgress();
    if (!checkpoint || isCheckpointExpired(checkpoint, clock.getTime())) return false;
    return checkpoint.cursor.value >= latestSyncedAt.getState() && hasRecentCoverage(replica);
  }

  async function runStep(): Promise<boolean> {
    latestSyncedAt.setState(await server.fetchLatestSyncedAt(babyId));
    return false;
  }

  return new Promise((resolve) => {
    const cleanUp = combineCleanups([
      startRetryLoop(replica, { description: 'fetch the latest change', runStep, triggers: [] }),
      subscribeToAll([cache, latestSyncedAt], () => {
        if (isUpToDate()) resolveConfirmation(true);
      }),
      clock.setTimer(() => resolveConfirmation(false), CONFIRMATION_TIMEOUT_MS),
    ]);
    function resolveConfirmation(isConfirmed: boolean): void {
      cleanUp();
      resolve(isConfirmed);
    }
  });
}

async function requireUpToDate(replica: Replica): Promise<void> {
  if (await confirmUpToDate(replica)) return;
  throw new Error(`The server did not confirm the event log within ${CONFIRMATION_TIMEOUT_MS} ms`);
}

/** A connection reset, as on returning to the foreground, fails the request in flight. */
async function loadNextPartWithRetry(replica: Replica, interval: TimeInterval): Promise<boolean> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await loadNextPart(replica, interval, EXPORT_PAGE_SIZE);
    } catch (error) {
      if (attempt === MAX_PAGE_ATTEMPTS) throw error;
      await requireUpToDate(replica);
    }
  }
}

/** Includes unsent edits and imports. Rejects rather than leave an event out. */
export async function fetchAllEvents(
  replica: Replica,
  interval: TimeInterval,
): Promise<CareEvent[]> {
  await requireUpToDate(replica);
  await replica.outbox.load();
  const searchInterval = getSearchInterval(interval);
  let hasMore = true;
  while (hasMore) hasMore = await loadNextPartWithRetry(replica, searchInterval);
  return replica.view.listOverlapping(interval);
}
