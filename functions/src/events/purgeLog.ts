import type { Transaction } from 'firebase-admin/firestore';

import type { CareEvent } from '../../../src/domain/events/careEvent';
import { addSchemaVersion } from '../../../src/domain/server/documents';
import { DAY_MS } from '../../../src/domain/time/units';
import type { ServerContext } from '../context';
import type { Database } from '../database';

/** Keeps the log under Firestore's 1 MiB document limit with ids of the maximum length. */
const MAX_LOGGED_ID_COUNT = 5000;
/** The tombstone retention less a margin for clock skew. `firestore.rules` states the same value. */
const MIN_REPLAY_AGE_MS = 25 * DAY_MS;

async function readPurgedIds(
  database: Database,
  transaction: Transaction,
  babyId: string,
): Promise<string[]> {
  const purgeLog = await transaction.get(database.purgeLogs.doc(babyId));
  return purgeLog.data()?.eventIds ?? [];
}

export async function appendToPurgeLog(
  database: Database,
  transaction: Transaction,
  babyId: string,
  purgedIds: readonly string[],
): Promise<void> {
  const loggedIds = await readPurgedIds(database, transaction, babyId);
  const eventIds = [...loggedIds, ...purgedIds].slice(-MAX_LOGGED_ID_COUNT);
  transaction.set(database.purgeLogs.doc(babyId), addSchemaVersion({ eventIds }));
}

/**
 * A device that missed an acknowledgement can resend a create after the event has been deleted
 * and purged. The log distinguishes that replay from an old create that never arrived.
 */
export async function isPurgedReplay(
  { database, now }: ServerContext,
  transaction: Transaction,
  event: CareEvent,
): Promise<boolean> {
  if (event.updatedAt >= now - MIN_REPLAY_AGE_MS) return false;
  return (await readPurgedIds(database, transaction, event.babyId)).includes(event.id);
}
