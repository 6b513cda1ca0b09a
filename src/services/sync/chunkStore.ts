import * as v from 'valibot';

import type { CareEvent } from '../../domain/events/careEvent';
import { getSum } from '../../domain/math/statistics';
import { checkpointSchema, cursorSchema, HISTORY_START } from '../../domain/sync/checkpoint';
import { getChunkIndex, getChunkStart } from '../../domain/sync/chunks';
import { decodeEvent, encodeEvent, eventTuplesSchema } from '../../domain/sync/eventTuple';
import { integerSchema } from '../../domain/validation/baseSchemas';
import { getRecentStart, type SyncContext } from './syncContext';

const MANIFEST_KEY = 'manifest';
const PINNED_KEY = 'pinned';

const progressSchema = v.object({
  /** Null until the first sync. */
  checkpoint: v.nullable(checkpointSchema),
  /** How far back, by `startAt`, the copy is complete. */
  historyCursor: cursorSchema,
  /** Whether the growth records and the first event, which are never evicted, are complete. */
  hasPinnedEvents: v.boolean(),
  hasRecentEvents: v.boolean(),
});

export type SyncProgress = v.InferOutput<typeof progressSchema>;

const manifestSchema = v.object({
  progress: progressSchema,
  chunkSizes: v.array(v.strictTuple([integerSchema, integerSchema])),
  minChunkIndex: integerSchema,
});

const INITIAL_PROGRESS: SyncProgress = {
  checkpoint: null,
  historyCursor: HISTORY_START,
  hasPinnedEvents: false,
  hasRecentEvents: false,
};

/** The cache's documents on disk. Writes resolve to false when the storage is full. */
export interface ChunkStore {
  getProgress(): SyncProgress;
  getSize(): number;
  /** Chunks before this index were evicted and are not stored again. */
  getMinChunkIndex(): number;
  /** Oldest first. */
  listChunkIndexes(): number[];
  /** Resolves to null, and forgets the chunk, when it is damaged or missing. */
  readChunk(chunkIndex: number): Promise<CareEvent[] | null>;
  writeChunk(chunkIndex: number, events: readonly CareEvent[]): Promise<boolean>;
  evictChunk(chunkIndex: number): Promise<void>;
  readPinnedEvents(): Promise<CareEvent[] | null>;
  writePinnedEvents(events: readonly CareEvent[]): Promise<boolean>;
  /** Call only after the events that `progress` describes were written. */
  writeProgress(progress: SyncProgress): Promise<boolean>;
  clear(): Promise<void>;
}

/** Returns `progress` without any claim to hold the chunk at `chunkIndex` or an older one. */
export function excludeChunk(progress: SyncProgress, chunkIndex: number): SyncProgress {
  const chunkEnd = getChunkStart(chunkIndex + 1);
  if (progress.historyCursor.value >= chunkEnd) return progress;
  return { ...progress, historyCursor: { value: chunkEnd, eventId: null } };
}

function getChunkKey(chunkIndex: number): string {
  return `chunk-${chunkIndex}`;
}

export async function openChunkStore(context: SyncContext): Promise<ChunkStore> {
  const storage = context.storage.createScope('events');
  const manifest = await storage.read(MANIFEST_KEY, manifestSchema).catch(handleReadError);
  const chunkSizes = new Map(manifest?.chunkSizes);
  let progress = manifest?.progress ?? INITIAL_PROGRESS;
  let minChunkIndex = manifest?.minChunkIndex ?? 0;

  function handleReadError(error: unknown): null {
    console.warn('Failed to read the event cache; the server copy replaces it:', error);
    return null;
  }

  function writeProgress(nextProgress: SyncProgress): Promise<boolean> {
    progress = excludeChunk(nextProgress, minChunkIndex - 1);
    return storage.tryWrite(MANIFEST_KEY, { progress, chunkSizes: [...chunkSizes], minChunkIndex });
  }

  async function readEvents(key: string): Promise<CareEvent[] | null> {
    const tuples = await storage.read(key, eventTuplesSchema).catch(handleReadError);
    return tuples && tuples.map((tuple) => decodeEvent(tuple, context.babyId));
  }

  async function invalidateChunk(chunkIndex: number): Promise<void> {
    chunkSizes.delete(chunkIndex);
    await writeProgress(excludeChunk(progress, chunkIndex));
  }

  return {
    getProgress: () => progress,
    getSize: () => getSum([...chunkSizes.values()]),
    getMinChunkIndex: () => minChunkIndex,
    listChunkIndexes: () => [...chunkSizes.keys()].sort((first, second) => first - second),
    async readChunk(chunkIndex) {
      const events = await readEvents(getChunkKey(chunkIndex));
      if (!events && !context.isDisposed()) await invalidateChunk(chunkIndex);
      return events;
    },
    async writeChunk(chunkIndex, events) {
      const tuples = events.map(encodeEvent);
      const wasWritten = await storage.tryWrite(getChunkKey(chunkIndex), tuples);
      if (wasWritten) chunkSizes.set(chunkIndex, JSON.stringify(tuples).length);
      return wasWritten;
    },
    async evictChunk(chunkIndex) {
      const recentChunkIndex = getChunkIndex(getRecentStart(context.clock));
      minChunkIndex = Math.max(minChunkIndex, Math.min(chunkIndex + 1, recentChunkIndex));
      await storage.remove(getChunkKey(chunkIndex));
      await invalidateChunk(chunkIndex);
    },
    readPinnedEvents: () => readEvents(PINNED_KEY),
    writePinnedEvents: (events) => storage.tryWrite(PINNED_KEY, events.map(encodeEvent)),
    writeProgress,
    async clear() {
      await storage.remove(MANIFEST_KEY);
      chunkSizes.clear();
      progress = INITIAL_PROGRESS;
      minChunkIndex = 0;
      for (const key of await storage.listKeys()) await storage.remove(key);
    },
  };
}
