import type { CallableRequests } from '../../../src/domain/server/callables';
import { RefusalError } from '../../../src/domain/server/refusal';
import { readCallerMembership, runCallerTransaction } from '../authorization';
import type { CallContext } from '../context';
import { deleteMembership } from './memberships';

/** Succeeds without effect when the caller is not a member. */
export function leaveBaby(
  context: CallContext,
  { babyId }: CallableRequests['leaveBaby'],
): Promise<null> {
  return runCallerTransaction(context, async (transaction) => {
    const membership = await readCallerMembership(context, transaction, babyId);
    // A baby has exactly one owner, so its owner is always the last one.
    if (membership?.role === 'owner') throw new RefusalError('last-owner');
    if (membership) deleteMembership(context.database, transaction, membership.id);
    return null;
  });
}
