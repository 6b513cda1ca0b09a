import type { CareEvent } from '../../domain/events/careEvent';
import { getCoverageStart } from '../../domain/sync/checkpoint';
import { ALL_TIME, getChunkIndex, getChunkStart } from '../../domain/sync/chunks';
import { createEventIndex } from '../../domain/sync/eventIndex';
import { mergeIntervals, subtractIntervals, type TimeInterval } from '../../domain/time/interval';
import { type CachePersistence, createCachePersistence } from './cachePersistence';
import { type CacheState, hasUnloadedChunkFrom, mergeEvent, mergeStoredChunk } from './cacheState';
import { type ChunkStore, openChunkStore, type SyncProgress } from './chunkStore';
import { createChangeEmitter, type EventLayer } from './eventLayer';
import { getRecentStart, type SyncContext } from './syncContext';

/** The device's copy of what the server holds. Changes reach the disk on `flush`. */
export interface EventCache extends EventLayer, CachePersistence {
  getProgress(): SyncProgress;
  /** Keeps the newer version of each event, and records the `progress` that they represent. */
  merge(events: readonly CareEvent[], progress?: Partial<SyncProgress>): void;
  /** Records that all events that start in `interval` were merged. */
  markFetched(interval: TimeInterval): void;
  /** Returns the parts of `interval` whose events are not all in memory. */
  findGaps(interval: TimeInterval): TimeInterval[];
  isLoadedFrom(instant: number): boolean;
  /** Returns the earliest start for which the disk still has room. */
  getStorageStart(): number;
  /** The returned function discards every event that was not merged since this call. */
  beginReload(): () => void;
  /** Increases with each reload. A response to a request of an earlier generation can be stale. */
  getGeneration(): number;
}

async function readRecentState(disk: ChunkStore, recentStart: number): Promise<CacheState> {
  const chunkIndexes = disk.listChunkIndexes();
  const recentIndexes = chunkIndexes.filter((index) => index >= getChunkIndex(recentStart));
  const [pinnedEvents, ...chunks] = await Promise.all([
    disk.readPinnedEvents(),
    ...recentIndexes.map(disk.readChunk),
  ]);
  const progress = disk.getProgress();
  const state: CacheState = {
    events: createEventIndex(),
    progress: pinnedEvents ? progress : { ...progress, hasPinnedEvents: false },
    unloadedChunks: chunkIndexes,
    dirtyChunks: new Set(),
    storedPinnedEvents: pinnedEvents,
    isDiskObsolete: false,
  };
  for (const event of pinnedEvents ?? []) {
    const chunkIndex = getChunkIndex(event.startAt);
    state.events.set(event);
    // A kill before the manifest was written can leave an event in the pinned document alone.
    if (chunkIndex >= disk.getMinChunkIndex() && !chunkIndexes.includes(chunkIndex)) {
      state.dirtyChunks.add(chunkIndex);
    }
  }
  chunks.forEach((events, index) => mergeStoredChunk(state, recentIndexes[index], events));
  return state;
}

export async function openEventCache(context: SyncContext): Promise<EventCache> {
  const disk = await openChunkStore(context);
  const state = await readRecentState(disk, getRecentStart(context.clock));
  const changes = createChangeEmitter();
  let fetchedIntervals: TimeInterval[] = [];
  let idsMergedDuringReload: Set<string> | null = null;
  let generation = 0;

  function getFirstEventStart(): number {
    return state.events.findFirstEvent()?.startAt ?? Infinity;
  }

  function discardAllExcept(keptIds: ReadonlySet<string>): void {
    const events = state.events.listStartingIn(ALL_TIME);
    state.dirtyChunks.clear();
    for (const { id, startAt } of events) {
      if (keptIds.has(id)) state.dirtyChunks.add(getChunkIndex(startAt));
      else state.events.delete(id);
    }
    state.unloadedChunks = [];
    state.isDiskObsolete = true;
    fetchedIntervals = [];
    idsMergedDuringReload = null;
    generation += 1;
    changes.emit(events);
  }

  return {
    ...createCachePersistence({ ...context, state, disk, onChange: changes.emit }),
    findEvent: state.events.get,
    listEvents: () => state.events.listStartingIn(ALL_TIME),
    subscribe: changes.subscribe,
    getProgress: () => state.progress,
    merge(events, progress) {
      const previousFirstStart = getFirstEventStart();
      events.forEach(({ id }) => idsMergedDuringReload?.add(id));
      const changedEvents = events.filter((event) => mergeEvent(state, event));
      state.progress = { ...state.progress, ...progress };
      // The first event was deleted or moved, and its successor may not be on the device.
      if (getFirstEventStart() > previousFirstStart) state.progress.hasPinnedEvents = false;
      changes.emit(changedEvents);
    },
    markFetched(interval) {
      fetchedIntervals = mergeIntervals([...fetchedIntervals, interval]);
      changes.emit([]);
    },
    findGaps(interval) {
      const loadedStart = getChunkStart(Math.max(-1, ...state.unloadedChunks) + 1);
      const startAt = Math.max(loadedStart, getCoverageStart(state.progress.historyCursor));
      return subtractIntervals(interval, [...fetchedIntervals, { startAt, endAt: Infinity }]);
    },
    isLoadedFrom: (instant) => !hasUnloadedChunkFrom(state, getChunkIndex(instant)),
    getStorageStart: () => getChunkStart(disk.getMinChunkIndex()),
    beginReload() {
      const keptIds = new Set<string>();
      idsMergedDuringReload = keptIds;
      return () => discardAllExcept(keptIds);
    },
    getGeneration: () => generation,
  };
}
