import type { CareEvent } from '../../domain/events/careEvent';
import { isNewerVersion } from '../../domain/events/eventVersion';
import { getChunkIndex } from '../../domain/sync/chunks';
import type { EventIndex } from '../../domain/sync/eventIndex';
import { excludeChunk, type SyncProgress } from './chunkStore';

/**
 * The cache in memory, and how it differs from the disk.
 *
 * An edit can move an event out of a chunk that is not loaded, leaving a stale copy on disk.
 * Chunks are therefore loaded newest first and evicted oldest first, and none is written before
 * it and all newer ones are loaded: the current copy is always met before the stale one.
 */
export interface CacheState {
  /** Includes deleted events, so an older version cannot restore one. */
  events: EventIndex;
  progress: SyncProgress;
  /** Oldest first. */
  unloadedChunks: number[];
  dirtyChunks: Set<number>;
  storedPinnedEvents: readonly CareEvent[] | null;
  /** Set when a full reload has replaced everything on disk. */
  isDiskObsolete: boolean;
}

/** Keeps the newer of `event` and the known version. Returns true when that is `event`. */
export function mergeEvent({ events, dirtyChunks }: CacheState, event: CareEvent): boolean {
  const previous = events.get(event.id);
  if (previous && !isNewerVersion(event, previous)) return false;
  events.set(event);
  dirtyChunks.add(getChunkIndex(event.startAt));
  if (previous) dirtyChunks.add(getChunkIndex(previous.startAt));
  return true;
}

/** Adds a chunk that was read from disk. `storedEvents` is null when it was damaged. */
export function mergeStoredChunk(
  state: CacheState,
  chunkIndex: number,
  storedEvents: readonly CareEvent[] | null,
): void {
  state.unloadedChunks = state.unloadedChunks.filter((index) => index !== chunkIndex);
  if (!storedEvents) {
    state.progress = excludeChunk(state.progress, chunkIndex);
    state.dirtyChunks.add(chunkIndex);
    return;
  }
  for (const event of storedEvents) {
    const known = state.events.get(event.id);
    if (!known) state.events.set(event);
    else if (isNewerVersion(known, event)) state.dirtyChunks.add(chunkIndex);
    else mergeEvent(state, event);
  }
}

export function listPinnedEvents({ events }: CacheState): CareEvent[] {
  const firstEvent = events.findFirstEvent();
  return [...(firstEvent ? [firstEvent] : []), ...events.listGrowthEvents()];
}

export function hasUnloadedChunkFrom({ unloadedChunks }: CacheState, chunkIndex: number): boolean {
  return unloadedChunks.some((index) => index >= chunkIndex);
}
