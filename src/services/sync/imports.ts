import type { CareEvent } from '../../domain/events/careEvent';
import { careEventSchema } from '../../domain/events/eventSchema';
import { splitIntoBatches } from '../../domain/sync/batches';
import { createImportedEvent, type ImportRecord } from '../../domain/sync/importRecord';
import { parseValue } from '../../domain/validation/parseValue';
import type { Edit } from '../../ports/eventServer';
import type { Unsubscribe } from '../../ports/subscription';
import type { Replica } from './replica';
import { startRetryLoop } from './retryLoop';
import { yieldToEventLoop } from './syncContext';

const VALIDATION_SLICE_SIZE = 1000;

export async function importEvents(
  replica: Replica,
  records: readonly ImportRecord[],
): Promise<void> {
  const { cache, view, outbox, clock } = replica;
  const newEvents = new Map<string, CareEvent>();
  await cache.loadFrom(0);
  for (const [sliceIndex, slice] of splitIntoBatches(records, VALIDATION_SLICE_SIZE).entries()) {
    if (sliceIndex > 0) await yieldToEventLoop(clock);
    for (const record of slice.filter(({ id }) => !view.findNewestVersion(id))) {
      newEvents.set(record.id, parseValue(careEventSchema, createImportedEvent(record, replica)));
    }
  }
  await outbox.addEvents([...newEvents.values()]);
}

async function submitEvent({ submitter, queue }: Replica, event: CareEvent): Promise<void> {
  const edit: Edit = { operation: 'create', event };
  const refusalReason = await submitter.submitEdit(edit);
  // `gone` means that the family deleted this record after an earlier import.
  if (refusalReason !== null && refusalReason !== 'gone')
    await queue.dequeueEdit(edit, refusalReason);
}

/**
 * One refused write fails a whole batch. Usually some ids exist already, so those are looked up
 * first; otherwise the batch is halved until the refused event is alone.
 */
async function uploadEvents(replica: Replica, events: readonly CareEvent[]): Promise<void> {
  const { cache, server, connection, babyId } = replica;
  const unsent = events.filter(({ id }) => !cache.findEvent(id));
  if (unsent.length === 0) return;
  if ((await connection.watchWrite(server.createEvents(unsent))) === 'written')
    return cache.merge(unsent);

  const existing = await server.fetchEventsById(
    babyId,
    unsent.map(({ id }) => id),
  );
  cache.merge(existing);
  if (existing.length > 0) return uploadEvents(replica, unsent);
  if (unsent.length === 1) return submitEvent(replica, unsent[0]);
  for (const half of splitIntoBatches(unsent, Math.ceil(unsent.length / 2)))
    await uploadEvents(replica, half);
}

async function sendNextBatch(replica: Replica): Promise<boolean> {
  const { outbox, cache } = replica;
  await outbox.load();
  const batch = outbox.findNextBatch();
  if (!batch) return false;
  await uploadEvents(replica, batch.events);
  await cache.flush();
  await outbox.removeBatch(batch.id);
  return true;
}

/** Runs beside the edit sender, with one batch in flight. */
export function startImportSender(replica: Replica): Unsubscribe {
  return startRetryLoop(replica, {
    description: 'send imported records',
    runStep: () => sendNextBatch(replica),
    triggers: [replica.outbox],
  });
}
