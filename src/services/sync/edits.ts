import type { CareEvent, EventContent } from '../../domain/events/careEvent';
import { careEventSchema } from '../../domain/events/eventSchema';
import { isNewerVersion } from '../../domain/events/eventVersion';
import { parseValue } from '../../domain/validation/parseValue';
import type { Edit } from '../../ports/eventServer';
import type { Unsubscribe } from '../../ports/subscription';
import type { RefusedEdit } from './eventLog';
import type { Replica } from './replica';
import { startRetryLoop } from './retryLoop';

function createEdit(
  replica: Replica,
  fields: EventContent & Pick<CareEvent, 'id' | 'deleted'>,
): Edit {
  const { view, cache, queue, submitter, babyId, userId, createId } = replica;
  const previous = view.findNewestVersion(fields.id);
  const event = parseValue(careEventSchema, {
    ...fields,
    babyId,
    createdBy: previous?.createdBy ?? userId,
    updatedAt: submitter.createStamp(previous),
    opId: createId(),
  });
  // An edit of a record that is only in the import outbox is sent first, so it must be a create.
  const predecessor = cache.findEvent(event.id) ?? queue.findEvent(event.id);
  return { operation: predecessor ? 'update' : 'create', event };
}

export function saveEvent(replica: Replica, eventId: string, content: EventContent): Promise<void> {
  return replica.queue.addEdit(() =>
    createEdit(replica, { ...content, id: eventId, deleted: false }),
  );
}

export function deleteEvent(replica: Replica, eventId: string): Promise<void> {
  return replica.queue.addEdit(() => {
    const event = replica.view.findEvent(eventId);
    return event ? createEdit(replica, { ...event, deleted: true }) : null;
  });
}

async function deliverEdit(replica: Replica, edit: Edit): Promise<RefusedEdit['reason'] | null> {
  const { cache, server, connection, submitter, userId } = replica;
  const { event } = edit;
  const known = cache.findEvent(event.id);
  if (known && (known.opId === event.opId || isNewerVersion(known, event))) return null;

  if (
    event.createdBy === userId &&
    (await connection.watchWrite(server.writeEdit(edit))) === 'written'
  ) {
    cache.merge([event]);
    return null;
  }
  return submitter.submitEdit(edit);
}

async function sendNextEdit(replica: Replica): Promise<boolean> {
  const edit = replica.queue.getState().edits.at(0);
  if (!edit) return false;
  const refusalReason = await deliverEdit(replica, edit);
  await replica.cache.flush();
  await replica.queue.dequeueEdit(edit, refusalReason);
  return true;
}

/** Sends the queue in order, with one edit in flight. */
export function startEditSender(replica: Replica): Unsubscribe {
  return startRetryLoop(replica, {
    description: 'send an edit',
    runStep: () => sendNextEdit(replica),
    triggers: [replica.queue],
  });
}
