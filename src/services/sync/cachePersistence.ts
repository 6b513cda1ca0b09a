import type { CareEvent } from '../../domain/events/careEvent';
import { getChunkIndex } from '../../domain/sync/chunks';
import { reuseEqualList } from '../../domain/sync/eventIndex';
import { createSerialQueue } from '../serialQueue';
import type { EvictableCache } from './cacheBudget';
import {
  type CacheState,
  hasUnloadedChunkFrom,
  listPinnedEvents,
  mergeStoredChunk,
} from './cacheState';
import { type ChunkStore, excludeChunk } from './chunkStore';
import { getRecentStart, type SyncContext, yieldToEventLoop } from './syncContext';

export interface CachePersistence extends EvictableCache {
  /** Reads the stored events that start at or after `instant` into memory. */
  loadFrom(instant: number): Promise<void>;
  /**
   * Writes the changed chunks and then the progress. When the storage is full, the stored
   * progress stays behind, so the next launch fetches the difference again.
   */
  flush(): Promise<void>;
}

interface Dependencies extends SyncContext {
  state: CacheState;
  disk: ChunkStore;
  onChange: (events: readonly CareEvent[]) => void;
}

export function createCachePersistence(dependencies: Dependencies): CachePersistence {
  const { state, disk, clock, cacheBudget, isDisposed, onChange } = dependencies;
  const enqueue = createSerialQueue();

  async function loadNextChunk(): Promise<void> {
    const chunkIndex = Math.max(...state.unloadedChunks);
    const events = await disk.readChunk(chunkIndex);
    if (state.isDiskObsolete) return;
    mergeStoredChunk(state, chunkIndex, events);
    onChange(events ?? []);
  }

  async function loadChunksFrom(chunkIndex: number): Promise<void> {
    while (!isDisposed() && hasUnloadedChunkFrom(state, chunkIndex)) {
      await loadNextChunk();
      if (hasUnloadedChunkFrom(state, chunkIndex)) await yieldToEventLoop(clock);
    }
  }

  async function evictChunkBefore(instant: number): Promise<boolean> {
    const chunkIndex = disk.listChunkIndexes().at(0);
    if (isDisposed() || chunkIndex === undefined || chunkIndex >= getChunkIndex(instant))
      return false;
    await disk.evictChunk(chunkIndex);
    if (state.unloadedChunks.includes(chunkIndex)) {
      state.unloadedChunks = state.unloadedChunks.filter((index) => index !== chunkIndex);
      state.progress = excludeChunk(state.progress, chunkIndex);
    }
    // A recent chunk that was evicted for an edit must be stored again before the progress is.
    if (chunkIndex >= disk.getMinChunkIndex()) state.dirtyChunks.add(chunkIndex);
    return true;
  }

  async function writeWithEviction(write: () => Promise<boolean>): Promise<boolean> {
    while (!(await write())) {
      if (!(await evictChunkBefore(getRecentStart(clock)))) return false;
    }
    return true;
  }

  async function evictToShare(): Promise<void> {
    while (disk.getSize() > cacheBudget.getShare()) {
      if (!(await evictChunkBefore(getRecentStart(clock)))) return;
    }
  }

  async function writeChunk(chunkIndex: number): Promise<boolean> {
    state.dirtyChunks.delete(chunkIndex);
    if (chunkIndex < disk.getMinChunkIndex()) return true;
    const wasWritten = await disk.writeChunk(chunkIndex, state.events.listChunk(chunkIndex));
    if (wasWritten) await evictToShare();
    else state.dirtyChunks.add(chunkIndex);
    return wasWritten;
  }

  async function writePinnedEvents(): Promise<boolean> {
    const events = listPinnedEvents(state);
    const wasWritten = await disk.writePinnedEvents(events);
    if (wasWritten) state.storedPinnedEvents = events;
    return wasWritten;
  }

  function havePinnedEventsChanged(): boolean {
    const stored = state.storedPinnedEvents;
    return stored === null || reuseEqualList(stored, listPinnedEvents(state)) !== stored;
  }

  // Events can be merged during any await, so each pass decides anew what is left to do.
  async function flush(): Promise<void> {
    while (!isDisposed()) {
      const chunkIndex = [...state.dirtyChunks].at(0);
      if (state.isDiskObsolete) {
        await disk.clear();
        state.isDiskObsolete = false;
        state.storedPinnedEvents = null;
      } else if (chunkIndex !== undefined && hasUnloadedChunkFrom(state, chunkIndex)) {
        await loadChunksFrom(chunkIndex);
      } else if (chunkIndex !== undefined) {
        if (!(await writeWithEviction(() => writeChunk(chunkIndex)))) return;
      } else if (havePinnedEventsChanged()) {
        if (!(await writeWithEviction(writePinnedEvents))) return;
      } else {
        const { progress } = state;
        await writeWithEviction(() => disk.writeProgress(progress));
        return evictToShare();
      }
    }
  }

  return {
    getSize: disk.getSize,
    evictOldestChunk: () => enqueue(() => evictChunkBefore(Infinity)),
    loadFrom: (instant) => enqueue(() => loadChunksFrom(getChunkIndex(instant))),
    flush: () => enqueue(flush),
  };
}
