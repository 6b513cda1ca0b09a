import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { ALL_TIME } from '../../domain/sync/chunks';
import { DAY_MS } from '../../domain/time/units';
import type { Backend } from '../../ports/backend';
import { runInBackground } from '../background';
import type { ReadonlyStore } from '../store';
import { isBackfilling, startBackfill } from './backfill';
import { type CacheBudget, createCacheBudget } from './cacheBudget';
import { startChangeFeed } from './changeFeed';
import { deleteEvent, saveEvent, startEditSender } from './edits';
import type { EventLog, SyncStatus } from './eventLog';
import { confirmUpToDate, fetchAllEvents } from './freshness';
import { importEvents, startImportSender } from './imports';
import { createRangeQuery } from './ranges';
import { openReplica, type Replica } from './replica';
import { combineCleanups, subscribeToAll } from '../subscriptions';
import type { SyncContext } from './syncContext';

/** Read from disk after start-up: 30 days of statistics, and the events that reach into them. */
const PRELOADED_DAY_COUNT = 39;

interface EventLogDependencies extends Omit<SyncContext, 'server' | 'cacheBudget' | 'isDisposed'> {
  backend: Pick<Backend, 'events'>;
  /** Pass the same budget to the logs of all babies of an account. */
  cacheBudget?: CacheBudget;
}

function getStatus(replica: Replica): SyncStatus {
  const { cache, queue, outbox, connection } = replica;
  return {
    connection: connection.state.getState(),
    hasRecentEvents: cache.getProgress().hasRecentEvents,
    isBackfilling: isBackfilling(replica),
    pendingEditCount: queue.getState().edits.length,
    pendingImportCount: outbox.getPendingCount(),
    wasImportInterrupted: outbox.wasInterrupted(),
    refusedEdits: queue.getState().refusals,
  };
}

function createStatusStore(replica: Replica): ReadonlyStore<SyncStatus> {
  const { cache, queue, outbox, connection } = replica;
  const store = createStore(() => getStatus(replica));
  subscribeToAll([cache, queue, outbox, connection.state], () => {
    const status = getStatus(replica);
    if (!shallow(status, store.getState())) store.setState(status);
  });
  return store;
}

export async function openEventLog({
  backend,
  cacheBudget = createCacheBudget(),
  ...scope
}: EventLogDependencies): Promise<EventLog> {
  let isDisposed = false;
  const replica = await openReplica({
    ...scope,
    server: backend.events,
    cacheBudget,
    isDisposed: () => isDisposed,
  });
  const { cache, queue, outbox, view, connection, clock } = replica;
  const cleanups = [cacheBudget.register(cache)];

  return {
    recentEvents: view.recentEvents,
    growthEvents: view.growthEvents,
    firstEventAt: view.firstEventAt,
    status: createStatusStore(replica),
    findEvent: view.findEvent,
    queryRange: (interval) => createRangeQuery(replica, interval),
    saveEvent: (eventId, content) => saveEvent(replica, eventId, content),
    deleteEvent: (eventId) => deleteEvent(replica, eventId),
    dismissRefusal: queue.dismissRefusal,
    confirmUpToDate: () => confirmUpToDate(replica),
    fetchAllEvents: (interval = ALL_TIME) => fetchAllEvents(replica, interval),
    importEvents: (records) => importEvents(replica, records),
    dismissImportInterruption: outbox.dismissInterruption,
    start() {
      if (isDisposed) return;
      cleanups.push(
        connection.start(),
        startChangeFeed(replica),
        startEditSender(replica),
        startImportSender(replica),
        startBackfill(replica),
      );
      runInBackground(
        'load stored events',
        cache.loadFrom(clock.getTime() - PRELOADED_DAY_COUNT * DAY_MS),
      );
    },
    dispose() {
      isDisposed = true;
      combineCleanups(cleanups)();
    },
  };
}
