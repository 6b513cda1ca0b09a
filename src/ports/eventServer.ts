import type { CareEvent } from '../domain/events/careEvent';
import type { CallableRequests, CallableResponses } from '../domain/server/callables';
import type { Cursor, Digest, EventChange } from '../domain/sync/checkpoint';
import type { Unsubscribe } from './subscription';

export type Edit = CallableRequests['applyEdit'];

/** A refusal has no reason: a repeated, stale, signed-out or forbidden write all look the same. */
export type WriteResult = 'written' | 'refused';

export interface PageRequest {
  babyId: string;
  after: Cursor;
  limit: number;
}

export interface ChangeObserver {
  /**
   * Called for each server-confirmed snapshot with the changes not delivered before, oldest first.
   * Once `isPageFull`, later changes need a new subscription. `lastCursor` is the position of the
   * last new document, which `changes` omits if only a later release can read it.
   */
  onChanges: (changes: readonly EventChange[], isPageFull: boolean, lastCursor?: Cursor) => void;
  /** The connection was lost. The subscription resumes by itself. */
  onInterrupted: () => void;
  /** The subscription delivers nothing after an error. */
  onError: (error: unknown) => void;
}

/**
 * The events of one account's babies. Offline, a direct write stays pending and is sent after the
 * reconnect, and every other request rejects. Reads never return unconfirmed data. A page can be
 * short while a write is pending, so only an empty page is the last. `syncedAt` values are epoch
 * microseconds.
 */
export interface EventServer {
  writeEdit(edit: Edit): Promise<WriteResult>;
  /** Creates all of `events` or none. */
  createEvents(events: readonly CareEvent[]): Promise<WriteResult>;
  /** Rejects with a `RefusalError` when the server refuses the request itself. */
  applyEdit(edit: Edit): Promise<CallableResponses['applyEdit']>;

  watchChanges(request: PageRequest, observer: ChangeObserver): Unsubscribe;
  /** Oldest change first, up to and including `maxSyncedAt`. */
  fetchChanges(request: PageRequest & { maxSyncedAt: number }): Promise<EventChange[]>;
  /** Summarises the events with a `syncedAt` in (`afterSyncedAt`, `maxSyncedAt`]. */
  fetchDigest(request: {
    babyId: string;
    afterSyncedAt: number;
    maxSyncedAt: number;
  }): Promise<Digest>;
  /** Resolves to 0 when the baby has no events. */
  fetchLatestSyncedAt(babyId: string): Promise<number>;

  /** Latest `startAt` first, down to and including `minStartAt`. */
  fetchHistory(request: PageRequest & { minStartAt: number }): Promise<CareEvent[]>;
  /** Earliest `startAt` first. */
  fetchOldestEvents(request: PageRequest): Promise<CareEvent[]>;
  fetchGrowthEvents(babyId: string): Promise<CareEvent[]>;
  /** Leaves out the ids that do not exist. */
  fetchEventsById(babyId: string, eventIds: readonly string[]): Promise<CareEvent[]>;

  /**
   * Reconnects now, ending the client's backoff. All babies share the connection, so this does
   * nothing during another reset or within `minGapMs` of one.
   */
  resetConnection(minGapMs: number): Promise<void>;
}
