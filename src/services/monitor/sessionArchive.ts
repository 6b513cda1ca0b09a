import * as v from 'valibot';

import { endSession } from '../../domain/monitor/monitorMachine';
import { type MonitorSession, monitorSessionSchema } from '../../domain/monitor/monitorSession';
import { SECOND_MS } from '../../domain/time/units';
import { runInBackground } from '../background';
import { createSerialQueue } from '../serialQueue';
import type { DocumentStorage } from '../storage/documentStorage';
import { openPersistedStore } from '../storage/persistedStore';
import type { ReadonlyStore } from '../store';

const CHECKPOINT_KEY = 'monitorCheckpoint';
const CHECKPOINT_INTERVAL_MS = 15 * SECOND_MS;
export const MAXIMUM_SESSION_COUNT = 60;

interface SessionArchive {
  /** Ended sessions, newest first. */
  history: ReadonlyStore<MonitorSession[]>;
  /** The session that was running when the previous process ended. */
  killedSession: MonitorSession | null;
  /** Stores a running session when its events have changed, and otherwise at intervals. */
  saveCheckpoint(session: MonitorSession): void;
  /** Moves an ended session from the checkpoint to the history. */
  archiveSession(session: MonitorSession): Promise<void>;
  clearHistory(): Promise<void>;
}

function isCheckpointCurrent(checkpoint: MonitorSession, session: MonitorSession): boolean {
  return (
    checkpoint.cries === session.cries &&
    checkpoint.gaps === session.gaps &&
    Math.abs(session.updatedAt - checkpoint.updatedAt) < CHECKPOINT_INTERVAL_MS
  );
}

export async function openSessionArchive(storage: DocumentStorage): Promise<SessionArchive> {
  const [history, storedCheckpoint] = await Promise.all([
    openPersistedStore(storage, {
      key: 'monitorHistory',
      schema: v.array(monitorSessionSchema),
      defaultState: [],
    }),
    storage.read(CHECKPOINT_KEY, monitorSessionSchema),
  ]);
  const enqueue = createSerialQueue();
  let checkpoint: MonitorSession | null = null;

  function addToHistory(session: MonitorSession): Promise<void> {
    return history.update((sessions) =>
      [session, ...sessions.filter(({ id }) => id !== session.id)].slice(0, MAXIMUM_SESSION_COUNT),
    );
  }

  return {
    history,
    killedSession: storedCheckpoint && { ...endSession(storedCheckpoint), wasKilled: true },
    saveCheckpoint(session) {
      if (checkpoint && isCheckpointCurrent(checkpoint, session)) return;
      checkpoint = session;
      runInBackground(
        'store the monitor checkpoint',
        enqueue(() => storage.write(CHECKPOINT_KEY, session)),
      );
    },
    // The checkpoint is removed even when storage is full, or the next launch would report a kill.
    archiveSession: (session) =>
      enqueue(() => addToHistory(session).finally(() => storage.remove(CHECKPOINT_KEY))),
    clearHistory: () => history.update(() => []),
  };
}
