import {
  addSchemaVersion,
  type DeletionRequestDocument,
} from '../../../src/domain/server/documents';
import type { CallContext } from '../context';
import { deleteAccount } from './deleteAccount';

function recordDeletionRequest({ database, callerId, now }: CallContext): Promise<void> {
  const deletionRequest: DeletionRequestDocument = addSchemaVersion({
    id: callerId,
    userId: callerId,
    requestedAt: now,
    status: 'pending',
    orphanedBabyIds: [],
  });
  return database.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(database.deletionRequests.doc(callerId));
    if (!snapshot.exists) transaction.create(snapshot.ref, deletionRequest);
  });
}

/** The request is recorded first, so that the scheduled purge finishes an interrupted deletion. */
export async function requestDeletion(context: CallContext): Promise<null> {
  await recordDeletionRequest(context);
  await deleteAccount(context, context.callerId);
  return null;
}
