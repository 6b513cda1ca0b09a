import * as v from 'valibot';

import type { CareEvent } from '../../domain/events/careEvent';
import { getSum } from '../../domain/math/statistics';
import { splitIntoBatches } from '../../domain/sync/batches';
import { compareByStart } from '../../domain/sync/eventIndex';
import { decodeRecord, encodeRecord, recordTuplesSchema } from '../../domain/sync/eventTuple';
import { createImportedEvent } from '../../domain/sync/importRecord';
import { integerSchema } from '../../domain/validation/baseSchemas';
import { createSerialQueue } from '../serialQueue';
import { createChangeEmitter, type EventLayer } from './eventLayer';
import { type SyncContext, writeWithPriority } from './syncContext';

const INDEX_KEY = 'import-outbox';
/** Also bounds the time for which a batch in flight delays an edit on the shared connection. */
const BATCH_SIZE = 150;
/** The outbox may take this much storage, relative to the baby's share of the cache. */
const CAPACITY_RATIO = 0.8;

const indexSchema = v.object({
  /** Also lists the batches that did not fit on disk, so that their loss is noticed. */
  batches: v.array(v.object({ id: v.string(), count: integerSchema, size: integerSchema })),
  wasInterrupted: v.boolean(),
});

type OutboxIndex = v.InferOutput<typeof indexSchema>;
type BatchEntry = OutboxIndex['batches'][number];

/** Imported records that the server does not have yet. */
export interface ImportOutbox extends EventLayer {
  getPendingCount(): number;
  wasInterrupted(): boolean;
  /** Reads the stored batches into memory, which opening the outbox does not do. */
  load(): Promise<void>;
  /** Skips the events that are in the outbox already. */
  addEvents(events: readonly CareEvent[]): Promise<void>;
  findNextBatch(): { id: string; events: readonly CareEvent[] } | null;
  removeBatch(batchId: string): Promise<void>;
  dismissInterruption(): Promise<void>;
}

function getBatchKey(batchId: string): string {
  return `import-batch-${batchId}`;
}

function createEntry(id: string, events: readonly CareEvent[]): BatchEntry {
  return { id, count: events.length, size: JSON.stringify(events.map(encodeRecord)).length };
}

export async function openImportOutbox(context: SyncContext): Promise<ImportOutbox> {
  const { storage, cacheBudget, createId, isDisposed } = context;
  const changes = createChangeEmitter();
  const enqueue = createSerialQueue();
  const eventsByBatch = new Map<string, readonly CareEvent[]>();
  const eventsById = new Map<string, CareEvent>();
  let index = (await storage.read(INDEX_KEY, indexSchema)) ?? {
    batches: [],
    wasInterrupted: false,
  };

  async function writeIndex(fields: Partial<OutboxIndex>): Promise<void> {
    await writeWithPriority(context, INDEX_KEY, { ...index, ...fields });
    index = { ...index, ...fields };
  }

  function indexBatch(batchId: string, events: readonly CareEvent[]): void {
    eventsByBatch.set(batchId, events);
    events.forEach((event) => eventsById.set(event.id, event));
  }

  async function loadBatches(): Promise<void> {
    const unloaded = index.batches.filter(({ id }) => !eventsByBatch.has(id));
    if (unloaded.length === 0) return;
    for (const { id } of unloaded) {
      const tuples = await storage.read(getBatchKey(id), recordTuplesSchema);
      if (tuples)
        indexBatch(
          id,
          tuples.map((tuple) => createImportedEvent(decodeRecord(tuple), context)),
        );
    }
    const batches = index.batches.filter(({ id }) => eventsByBatch.has(id));
    if (batches.length < index.batches.length) index = { batches, wasInterrupted: true };
    changes.emit([...eventsById.values()]);
  }

  /** Stores the batches of `entries`, in order, for as long as they fit into `freeSize`. */
  async function storeBatches(entries: readonly BatchEntry[], freeSize: number): Promise<void> {
    let usedSize = 0;
    for (const { id, size } of entries) {
      usedSize += size;
      if (usedSize > freeSize || isDisposed()) return;
      if (!(await storage.tryWrite(getBatchKey(id), eventsByBatch.get(id)?.map(encodeRecord))))
        return;
    }
  }

  // The oldest batches are stored and the newest are sent first: the family sees recent days
  // soonest, and whatever did not fit on disk is at risk for the shortest time.
  async function addEvents(events: readonly CareEvent[]): Promise<void> {
    await loadBatches();
    const added = events.filter(({ id }) => !eventsById.has(id)).sort(compareByStart);
    const batches = splitIntoBatches(added, BATCH_SIZE);
    const entries = batches.map((batch) => createEntry(createId(), batch));
    const usedSize = getSum(index.batches.map(({ size }) => size));
    await writeIndex({ batches: [...index.batches, ...entries], wasInterrupted: false });
    entries.forEach(({ id }, offset) => indexBatch(id, batches[offset]));
    await storeBatches(entries, cacheBudget.getShare() * CAPACITY_RATIO - usedSize);
    changes.emit(added);
  }

  async function removeBatch(batchId: string): Promise<void> {
    const events = eventsByBatch.get(batchId) ?? [];
    await writeIndex({ batches: index.batches.filter(({ id }) => id !== batchId) });
    eventsByBatch.delete(batchId);
    events.forEach(({ id }) => eventsById.delete(id));
    changes.emit(events);
    await storage.remove(getBatchKey(batchId));
  }

  return {
    findEvent: (eventId) => eventsById.get(eventId),
    listEvents: () => [...eventsById.values()],
    subscribe: changes.subscribe,
    getPendingCount: () => getSum(index.batches.map(({ count }) => count)),
    wasInterrupted: () => index.wasInterrupted,
    load: () => enqueue(loadBatches),
    addEvents: (events) => enqueue(() => addEvents(events)),
    findNextBatch() {
      const entry = index.batches.at(-1);
      const events = entry && eventsByBatch.get(entry.id);
      return entry && events ? { id: entry.id, events } : null;
    },
    removeBatch: (batchId) => enqueue(() => removeBatch(batchId)),
    dismissInterruption: () =>
      enqueue(async () => {
        await writeIndex({ wasInterrupted: false });
        changes.emit([]);
      }),
  };
}
