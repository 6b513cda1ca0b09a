import * as v from 'valibot';

import type { CareEvent } from '../../domain/events/careEvent';
import { decodeEvent, encodeEvent, eventTupleSchema } from '../../domain/sync/eventTuple';
import type { Edit } from '../../ports/eventServer';
import { createSerialQueue } from '../serialQueue';
import { createChangeEmitter, type EventLayer } from './eventLayer';
import type { RefusedEdit } from './eventLog';
import { type SyncContext, writeWithPriority } from './syncContext';

const QUEUE_KEY = 'edit-queue';

const queueSchema = v.object({
  edits: v.array(
    v.object({ operation: v.picklist(['create', 'update']), event: eventTupleSchema }),
  ),
  refusals: v.array(
    v.object({ reason: v.picklist(['gone', 'not-member', 'invalid']), event: eventTupleSchema }),
  ),
});

interface QueueState {
  edits: readonly Edit[];
  refusals: readonly RefusedEdit[];
}

/**
 * The unsent edits, oldest first, and the refused ones. Both are one document, so an edit cannot
 * leave the queue without its refusal being recorded. A change is on disk before it is visible.
 */
export interface EditQueue extends EventLayer {
  getState(): QueueState;
  /** `createEdit` runs after all earlier changes, and returns null to add nothing. */
  addEdit(createEdit: () => Edit | null): Promise<void>;
  /** Removes `edit` if it is queued, and records the `reason` for which it was refused, if any. */
  dequeueEdit(edit: Edit, reason: RefusedEdit['reason'] | null): Promise<void>;
  dismissRefusal(eventId: string): Promise<void>;
}

function omitRefusal({ refusals }: QueueState, eventId: string): RefusedEdit[] {
  return refusals.filter(({ event }) => event.id !== eventId);
}

function indexLatestEvents({ edits }: QueueState): Map<string, CareEvent> {
  return new Map(edits.map(({ event }) => [event.id, event]));
}

async function readQueue({ storage, babyId }: SyncContext): Promise<QueueState> {
  const { edits = [], refusals = [] } = (await storage.read(QUEUE_KEY, queueSchema)) ?? {};
  return {
    edits: edits.map((edit) => ({ ...edit, event: decodeEvent(edit.event, babyId) })),
    refusals: refusals.map((refusal) => ({
      ...refusal,
      event: decodeEvent(refusal.event, babyId),
    })),
  };
}

function encodeQueue({ edits, refusals }: QueueState): v.InferOutput<typeof queueSchema> {
  return {
    edits: edits.map((edit) => ({ ...edit, event: encodeEvent(edit.event) })),
    refusals: refusals.map((refusal) => ({ ...refusal, event: encodeEvent(refusal.event) })),
  };
}

export async function openEditQueue(context: SyncContext): Promise<EditQueue> {
  const changes = createChangeEmitter();
  const enqueue = createSerialQueue();
  let state = await readQueue(context);
  let latestEvents = indexLatestEvents(state);

  async function commitState(
    nextState: QueueState,
    changedEvents: readonly CareEvent[],
  ): Promise<void> {
    await writeWithPriority(context, QUEUE_KEY, encodeQueue(nextState));
    state = nextState;
    latestEvents = indexLatestEvents(state);
    changes.emit(changedEvents);
  }

  return {
    findEvent: (eventId) => latestEvents.get(eventId),
    listEvents: () => [...latestEvents.values()],
    subscribe: changes.subscribe,
    getState: () => state,
    addEdit: (createEdit) =>
      enqueue(async () => {
        const edit = createEdit();
        if (edit) await commitState({ ...state, edits: [...state.edits, edit] }, [edit.event]);
      }),
    dequeueEdit: (edit, reason) =>
      enqueue(() => {
        const { event } = edit;
        const refusals = reason
          ? [...omitRefusal(state, event.id), { event, reason }]
          : state.refusals;
        return commitState({ edits: state.edits.filter((queued) => queued !== edit), refusals }, [
          event,
        ]);
      }),
    dismissRefusal: (eventId) =>
      enqueue(() => commitState({ ...state, refusals: omitRefusal(state, eventId) }, [])),
  };
}
