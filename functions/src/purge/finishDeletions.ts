import type { ServerContext } from '../context';
import type { Database } from '../database';
import { readPages } from '../paging';
import { deleteAccount } from '../deletion/deleteAccount';

async function deleteBaby(database: Database, babyId: string): Promise<void> {
  await database.firestore.recursiveDelete(database.babies.doc(babyId));
  await database.purgeLogs.doc(babyId).delete();
}

async function finishDeletion(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  await deleteAccount(context, userId);

  // Read after deleteAccount, which can add to orphanedBabyIds.
  const deletionRequest = await database.deletionRequests.doc(userId).get();
  for (const babyId of deletionRequest.data()?.orphanedBabyIds ?? []) {
    await deleteBaby(database, babyId);
  }
  await deletionRequest.ref.update({ status: 'done', orphanedBabyIds: [] });
}

/** Completes pending deletion requests, oldest first. One that fails does not block the rest. */
export async function finishDeletions(context: ServerContext): Promise<void> {
  const pendingRequests = context.database.deletionRequests
    .where('status', '==', 'pending')
    .orderBy('requestedAt');
  const errors: unknown[] = [];

  for await (const page of readPages(pendingRequests)) {
    for (const { id: userId } of page) {
      await finishDeletion(context, userId).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} deletion request(s) failed and remain pending`,
    );
  }
}
