import { DAY_MS } from '../../../src/domain/time/units';
import type { PushGateway } from '../../../src/ports/pushGateway';
import type { ServerContext } from '../context';
import type { StoredEvent } from '../database';

/** Reminders read today and the three days before it; the fifth day is a margin for clock skew. */
const REMINDER_HISTORY_MS = 5 * DAY_MS;

type ChangedEvent = Pick<StoredEvent, 'babyId' | 'startAt' | 'updatedBy'>;

/** `before` is absent for a create, and `after` for a hard delete by the purge. */
export interface EventChange {
  before?: ChangedEvent;
  after?: ChangedEvent;
}

/** Tells the devices of every member but the change's author to recompute their reminders. */
export async function notifyFamily(
  { database, now }: ServerContext,
  pushGateway: PushGateway,
  { before, after }: EventChange,
): Promise<void> {
  if (!after) return;
  // An import writes thousands of old events; they affect no reminder and must cost no reads.
  const latestStartAt = Math.max(after.startAt, before?.startAt ?? after.startAt);
  if (latestStartAt < now - REMINDER_HISTORY_MS) return;

  const settings = await database.reminderSettings.where('babyId', '==', after.babyId).get();
  const pushTokens = settings.docs
    .map((snapshot) => snapshot.data())
    .filter(({ userId }) => userId !== after.updatedBy)
    .flatMap(({ pushToken }) => pushToken ?? []);
  if (pushTokens.length > 0) await pushGateway.notifyRecompute(after.babyId, pushTokens);
}
