import { type ConnectionMonitor, createConnectionMonitor } from './connectionMonitor';
import { type EditQueue, openEditQueue } from './editQueue';
import { createEditSubmitter, type EditSubmitter } from './editSubmitter';
import { type EventCache, openEventCache } from './eventCache';
import { createEventView, type EventView } from './eventView';
import { type ImportOutbox, openImportOutbox } from './importOutbox';
import type { SyncContext } from './syncContext';

/** One baby's state on this device, which the sending and receiving loops work on. */
export interface Replica extends SyncContext {
  cache: EventCache;
  queue: EditQueue;
  outbox: ImportOutbox;
  view: EventView;
  connection: ConnectionMonitor;
  submitter: EditSubmitter;
}

export async function openReplica(context: SyncContext): Promise<Replica> {
  const [cache, queue, outbox] = await Promise.all([
    openEventCache(context),
    openEditQueue(context),
    openImportOutbox(context),
  ]);
  const connection = createConnectionMonitor(context);
  return {
    ...context,
    cache,
    queue,
    outbox,
    view: createEventView([cache, queue, outbox], context.clock),
    connection,
    submitter: createEditSubmitter(context, cache, connection),
  };
}
