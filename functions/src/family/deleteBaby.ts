import type { CallableRequests } from '../../../src/domain/server/callables';
import { addSchemaVersion } from '../../../src/domain/server/documents';
import { assertCallerIsOwner, runCallerTransaction } from '../authorization';
import type { CallContext } from '../context';
import { deleteUnusedInvites } from './invites';
import { deleteMembership } from './memberships';

/**
 * Ends everyone's access in one transaction, and queues the baby and its events for the scheduled
 * purge. Succeeds without effect when the baby has no members.
 */
export function deleteBaby(
  context: CallContext,
  { babyId }: CallableRequests['deleteBaby'],
): Promise<null> {
  const { database, now } = context;

  return runCallerTransaction(context, async (transaction) => {
    const family = await transaction.get(database.memberships.where('babyId', '==', babyId));
    if (family.empty) return null;
    await assertCallerIsOwner(context, transaction, babyId);

    await deleteUnusedInvites(database, transaction, babyId);
    family.docs.forEach(({ id }) => deleteMembership(database, transaction, id));
    transaction.set(database.babyDeletions.doc(babyId), addSchemaVersion({ requestedAt: now }));
    return null;
  });
}
