import { getMembershipId } from '../../../src/domain/family/membership';
import type { CallableRequests } from '../../../src/domain/server/callables';
import { RefusalError } from '../../../src/domain/server/refusal';
import { assertCallerIsOwner, runCallerTransaction } from '../authorization';
import type { CallContext } from '../context';
import { deleteUnusedInvites } from './invites';
import { deleteMembership } from './memberships';

/** Succeeds without effect when `userId` is not a member. */
export function removeMember(
  context: CallContext,
  { babyId, userId }: CallableRequests['removeMember'],
): Promise<null> {
  const { database, callerId } = context;

  return runCallerTransaction(context, async (transaction) => {
    await assertCallerIsOwner(context, transaction, babyId);
    if (userId === callerId) throw new RefusalError('last-owner');
    const membershipId = getMembershipId(babyId, userId);
    if (!(await transaction.get(database.memberships.doc(membershipId))).exists) return null;

    // The member may have been sent more codes than the one that they used.
    await deleteUnusedInvites(database, transaction, babyId);
    deleteMembership(database, transaction, membershipId);
    return null;
  });
}
