import {
  type Checkpoint,
  EMPTY_DIGEST,
  getHistoryCursor,
  HISTORY_START,
  isCheckpointExpired,
  OVERLAP_MICROSECONDS,
} from '../../domain/sync/checkpoint';
import type { Unsubscribe } from '../../ports/subscription';
import { type ChangeTracker, createChangeTracker } from './changeTracker';
import type { Replica } from './replica';
import { startRetryLoop } from './retryLoop';
import { combineCleanups } from '../subscriptions';
import { PAGE_SIZE } from './syncContext';

/**
 * Replaces the copy with the newest page of events; the backfill adds the rest. The checkpoint is
 * taken first, so a write that the pages miss comes after it or changes its digest.
 */
async function reloadCopy({
  cache,
  server,
  connection,
  clock,
  babyId,
}: Replica): Promise<Checkpoint> {
  const discardOldCopy = cache.beginReload();
  const maxSyncedAt = await server.fetchLatestSyncedAt(babyId);
  connection.reportProgress();
  const verifiedUntil = Math.max(maxSyncedAt - OVERLAP_MICROSECONDS, 0);
  const checkpoint: Checkpoint = {
    cursor: { value: maxSyncedAt, eventId: null },
    verifiedUntil,
    digest:
      maxSyncedAt === 0
        ? EMPTY_DIGEST
        : await server.fetchDigest({ babyId, afterSyncedAt: verifiedUntil, maxSyncedAt }),
    confirmedAt: clock.getTime(),
  };
  const page = await server.fetchHistory({
    babyId,
    after: HISTORY_START,
    minStartAt: 0,
    limit: PAGE_SIZE,
  });
  cache.merge(page, { checkpoint, historyCursor: getHistoryCursor(page), hasPinnedEvents: false });
  discardOldCopy();
  connection.reportProgress();
  return checkpoint;
}

/** Keeps the cache current: one listener at a time, each for one page of changes. */
export function startChangeFeed(replica: Replica): Unsubscribe {
  const { cache, server, clock, connection, babyId, isDisposed } = replica;
  let tracker: ChangeTracker | null = null;
  let stopListener: Unsubscribe | null = null;

  function findValidCheckpoint(): Checkpoint | null {
    const { checkpoint } = cache.getProgress();
    return checkpoint && !isCheckpointExpired(checkpoint, clock.getTime()) ? checkpoint : null;
  }

  /** Resolves when the page is full, or when the checkpoint expired while the app was suspended. */
  function watchPage(activeTracker: ChangeTracker): Promise<void> {
    const after = activeTracker.getCursor();
    return new Promise<void>((resolve, reject) => {
      stopListener = server.watchChanges(
        { babyId, after, limit: PAGE_SIZE },
        {
          onChanges(changes, isPageFull, lastCursor) {
            if (!findValidCheckpoint()) return resolve();
            activeTracker.receiveSnapshot(changes, isPageFull, lastCursor);
            connection.reportConfirmed();
            if (isPageFull && activeTracker.getCursor() !== after) resolve();
          },
          onInterrupted: connection.reportInterrupted,
          onError(error) {
            connection.reportInterrupted();
            reject(error);
          },
        },
      );
    }).finally(() => stopListener?.());
  }

  async function receiveNextPage(): Promise<boolean> {
    let checkpoint = findValidCheckpoint();
    if (!checkpoint) {
      tracker?.stop();
      tracker = null;
      checkpoint = await reloadCopy(replica);
    }
    if (isDisposed()) return false;
    tracker ??= createChangeTracker(replica, checkpoint);
    await watchPage(tracker);
    return true;
  }

  return combineCleanups([
    startRetryLoop(replica, {
      description: 'receive changes',
      runStep: receiveNextPage,
      triggers: [],
    }),
    () => stopListener?.(),
    () => tracker?.stop(),
  ]);
}
