import { createStore } from 'zustand/vanilla';

import { createChangeWindow } from '../../domain/sync/changeWindow';
import {
  areDigestsEqual,
  type Checkpoint,
  type Cursor,
  type EventChange,
  getChangeCursor,
  getLaterCursor,
  OVERLAP_MICROSECONDS,
  OVERLAP_MS,
} from '../../domain/sync/checkpoint';
import type { ChangeObserver } from '../../ports/eventServer';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { Replica } from './replica';
import { startRetryLoop } from './retryLoop';
import { combineCleanups } from '../subscriptions';
import { PAGE_SIZE } from './syncContext';

/** A window up to this size is read again; a larger one is first compared by its digest. */
const MAX_REREAD_COUNT = 10;

/**
 * Advances the checkpoint. A listener starts exactly at the cursor, so it misses a write that was
 * stamped before the cursor and committed later. The tracker finds such writes by checking the
 * window behind the cursor: once when the listener has caught up, and again when the overlap has
 * passed and nothing more can appear in it.
 */
export interface ChangeTracker {
  getCursor(): Cursor;
  receiveSnapshot: ChangeObserver['onChanges'];
  stop: Unsubscribe;
}

export function createChangeTracker(replica: Replica, checkpoint: Checkpoint): ChangeTracker {
  const { cache, server, clock, babyId } = replica;
  const changeWindow = createChangeWindow(checkpoint);
  /** The `syncedAt` up to which the next check is final, or null when no check is due. */
  const dueCheck = createStore<number | null>(() => null);
  let { cursor, confirmedAt } = checkpoint;
  let hasCaughtUp = false;
  let isStopped = false;
  let cancelTimer: Unsubscribe | null = null;

  function commitChanges(changes: readonly EventChange[]): void {
    if (isStopped) return;
    changeWindow.addChanges(changes);
    const verifiedUntil = changeWindow.getVerifiedUntil();
    cache.merge(
      changes.map(({ event }) => event),
      { checkpoint: { cursor, confirmedAt, verifiedUntil, digest: changeWindow.getDigest() } },
    );
    runInBackground('store received events', cache.flush());
  }

  function scheduleFinalCheck(): void {
    const syncedAt = cursor.value;
    if (isStopped || cancelTimer || changeWindow.getVerifiedUntil() >= syncedAt) return;
    cancelTimer = clock.setTimer(() => {
      cancelTimer = null;
      dueCheck.setState(syncedAt);
    }, OVERLAP_MS);
  }

  async function isDigestConfirmed(afterSyncedAt: number, maxSyncedAt: number): Promise<boolean> {
    const digest = changeWindow.getDigest();
    if (digest.count <= MAX_REREAD_COUNT) return false;
    return areDigestsEqual(
      digest,
      await server.fetchDigest({ babyId, afterSyncedAt, maxSyncedAt }),
    );
  }

  async function rereadChanges(after: Cursor, maxSyncedAt: number): Promise<void> {
    const page = await server.fetchChanges({ babyId, after, maxSyncedAt, limit: PAGE_SIZE });
    const lastChange = page.at(-1);
    if (!lastChange || isStopped) return changeWindow.dropStoredDigest();
    commitChanges(page);
    return rereadChanges(getChangeCursor(lastChange), maxSyncedAt);
  }

  async function checkWindow(): Promise<boolean> {
    const finalUntil = dueCheck.getState();
    const verifiedUntil = changeWindow.getVerifiedUntil();
    const maxSyncedAt = cursor.value;
    if (finalUntil === null) return false;
    if (verifiedUntil < maxSyncedAt && !(await isDigestConfirmed(verifiedUntil, maxSyncedAt))) {
      await rereadChanges({ value: verifiedUntil, eventId: null }, maxSyncedAt);
    }
    changeWindow.advanceTo(finalUntil);
    commitChanges([]);
    if (dueCheck.getState() === finalUntil) dueCheck.setState(null);
    scheduleFinalCheck();
    return false;
  }

  return {
    getCursor: () => cursor,
    receiveSnapshot(changes, isPageFull, lastCursor) {
      if (lastCursor) cursor = getLaterCursor(cursor, lastCursor);
      confirmedAt = clock.getTime();
      commitChanges(changes);
      if (isPageFull) return;
      if (!hasCaughtUp) dueCheck.setState(cursor.value - OVERLAP_MICROSECONDS);
      hasCaughtUp = true;
      scheduleFinalCheck();
    },
    stop: combineCleanups([
      startRetryLoop(replica, {
        description: 'check for late writes',
        runStep: checkWindow,
        triggers: [dueCheck],
      }),
      () => {
        isStopped = true;
        cancelTimer?.();
      },
    ]),
  };
}
