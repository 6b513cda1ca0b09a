import type { CareEvent, EventContent } from '../../domain/events/careEvent';
import type { ImportRecord } from '../../domain/sync/importRecord';
import type { TimeInterval } from '../../domain/time/interval';
import type { Unsubscribe } from '../../ports/subscription';
import type { Service } from '../service';
import type { ReadonlyStore } from '../store';
import { RHYTHM_HISTORY_DAYS } from '../../domain/estimates/rhythmHistory';

/** The span of `recentEvents`: today and the days that the estimates read. */
export const RECENT_DAY_COUNT = RHYTHM_HISTORY_DAYS + 1;

export interface RefusedEdit {
  event: CareEvent;
  reason: 'gone' | 'not-member' | 'invalid';
}

export interface SyncStatus {
  connection: 'connecting' | 'online' | 'offline';
  /** False on a new device until the server has delivered the recent days once. */
  hasRecentEvents: boolean;
  /** True while older history that the device has room for is still to be downloaded. */
  isBackfilling: boolean;
  pendingEditCount: number;
  pendingImportCount: number;
  /** The app was closed before it had sent the part of an import that did not fit on disk. */
  wasImportInterrupted: boolean;
  refusedEdits: readonly RefusedEdit[];
}

export type { ImportRecord };

export interface EventRange {
  events: readonly CareEvent[];
  /** `incomplete` means that some events are not on the device and cannot be fetched now. */
  status: 'loading' | 'complete' | 'incomplete';
}

/** Loads its range while it has a subscriber. The state keeps its identity until it changes. */
export interface RangeQuery {
  getState: () => EventRange;
  subscribe: (listener: () => void) => Unsubscribe;
}

/**
 * One baby's events: the server's copy with this device's unsent edits laid over it. Lists are
 * sorted by `startAt`, oldest first, and leave out deleted events.
 */
export interface EventLog extends Service {
  /** Events of the last `RECENT_DAY_COUNT` days and of the future; filled when the log opens. */
  recentEvents: ReadonlyStore<readonly CareEvent[]>;
  /** The development records of all time. */
  growthEvents: ReadonlyStore<readonly CareEvent[]>;
  /** When logging began: the earliest start of an event other than a development record. */
  firstEventAt: ReadonlyStore<number | null>;
  status: ReadonlyStore<SyncStatus>;
  /** Returns a live query for the events that overlap `interval`. */
  queryRange(interval: TimeInterval): RangeQuery;
  /** Looks among loaded events. */
  findEvent(eventId: string): CareEvent | undefined;
  /**
   * Creates or replaces the event and restores it if it was deleted. Resolves once the edit is on
   * disk and visible; rejects, changing nothing, when it is invalid or cannot be stored.
   */
  saveEvent(eventId: string, content: EventContent): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
  dismissRefusal(eventId: string): Promise<void>;
  /** Resolves to true once the server confirms that the copy is current, or false on timeout. */
  confirmUpToDate(): Promise<boolean>;
  /** Returns every event in `interval`, or of all time. Rejects if the server is unreachable. */
  fetchAllEvents(interval?: TimeInterval): Promise<CareEvent[]>;
  /**
   * Queues `records` in the import outbox, which never delays an edit. Ids that already exist,
   * deleted or not, are left as they are.
   */
  importEvents(records: readonly ImportRecord[]): Promise<void>;
  dismissImportInterruption(): Promise<void>;
}
