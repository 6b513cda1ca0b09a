import { getMembershipId } from '../../../src/domain/family/membership';
import type { CallableRequests } from '../../../src/domain/server/callables';
import { RefusalError } from '../../../src/domain/server/refusal';
import { assertCallerIsOwner, runCallerTransaction } from '../authorization';
import type { CallContext } from '../context';
import { deleteMembership } from './memberships';

/** Succeeds without effect when `userId` is not a member. */
export function removeMember(
  context: CallContext,
  { babyId, userId }: CallableRequests['removeMember'],
): Promise<null> {
  return runCallerTransaction(context, async (transaction) => {
    await assertCallerIsOwner(context, transaction, babyId);
    if (userId === context.callerId) throw new RefusalError('last-owner');
    deleteMembership(context.database, transaction, getMembershipId(babyId, userId));
    return null;
  });
}
