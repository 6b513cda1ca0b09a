import type { Query } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import type { Database } from '../database';
import { deleteAccount } from '../deletion/deleteAccount';
import { readPages } from '../paging';

/**
 * The baby's document reserves its id, so it outlives the events. Otherwise a former member could
 * create a baby with that id and read what an interrupted purge left.
 */
async function purgeBaby(database: Database, babyId: string): Promise<void> {
  await database.firestore.recursiveDelete(database.getEvents(babyId));
  await database.firestore
    .batch()
    .delete(database.babies.doc(babyId))
    .delete(database.purgeLogs.doc(babyId))
    .delete(database.babyDeletions.doc(babyId))
    .commit();
}

async function finishAccountDeletion(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  await deleteAccount(context, userId);

  // Read after deleteAccount, which can add to orphanedBabyIds.
  const deletionRequest = await database.deletionRequests.doc(userId).get();
  for (const babyId of deletionRequest.data()?.orphanedBabyIds ?? []) {
    await purgeBaby(database, babyId);
  }
  await deletionRequest.ref.update({ status: 'done', orphanedBabyIds: [] });
}

/** Completes `requests`, oldest first. One that fails does not block the rest. */
async function finishRequests<Request>(
  requests: Query<Request>,
  finishRequest: (id: string) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of readPages(requests.orderBy('requestedAt'))) {
    for (const { id } of page) {
      await finishRequest(id).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} deletion request(s) failed and remain pending`,
    );
  }
}

export function finishAccountDeletions(context: ServerContext): Promise<void> {
  const pendingRequests = context.database.deletionRequests.where('status', '==', 'pending');
  return finishRequests(pendingRequests, (userId) => finishAccountDeletion(context, userId));
}

export function finishBabyDeletions({ database }: ServerContext): Promise<void> {
  return finishRequests(database.babyDeletions, (babyId) => purgeBaby(database, babyId));
}
