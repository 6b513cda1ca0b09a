import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '../../../src/domain/time/units';
import type { ServerContext } from '../context';
import type { Database, StoredEvent } from '../database';
import { appendToPurgeLog } from '../events/purgeLog';
import { readPages } from '../paging';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

function isExpiredTombstone(event: StoredEvent | undefined, cutoff: number): boolean {
  return event !== undefined && event.deleted && event.syncedAt.toMillis() <= cutoff;
}

function purgeBabyTombstones(
  database: Database,
  babyId: string,
  candidates: DocumentReference<StoredEvent>[],
  cutoff: number,
): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    // An edit can restore an event between the query and this transaction.
    const snapshots = await transaction.getAll(...candidates);
    const tombstones = snapshots.filter((snapshot) => isExpiredTombstone(snapshot.data(), cutoff));
    const purgedIds = tombstones.map(({ id }) => id);
    await appendToPurgeLog(database, transaction, babyId, purgedIds);
    tombstones.forEach(({ ref }) => transaction.delete(ref));
  });
}

/** Hard-deletes soft-deleted events. Retention counts from server time, not a device's clock. */
export async function purgeTombstones({ database, now }: ServerContext): Promise<void> {
  const cutoff = now - TOMBSTONE_RETENTION_MS;
  const expiredTombstones = database.allEvents
    .where('deleted', '==', true)
    .where('syncedAt', '<=', Timestamp.fromMillis(cutoff))
    .orderBy('syncedAt');

  for await (const page of readPages(expiredTombstones)) {
    const babyIds = new Set(page.map((snapshot) => snapshot.data().babyId));
    await Promise.all(
      [...babyIds].map((babyId) => {
        const candidates = page
          .filter((snapshot) => snapshot.get('babyId') === babyId)
          .map(({ ref }) => ref);
        return purgeBabyTombstones(database, babyId, candidates, cutoff);
      }),
    );
  }
}
