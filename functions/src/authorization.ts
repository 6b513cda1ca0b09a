import type { Transaction } from 'firebase-admin/firestore';

import { getMembershipId } from '../../src/domain/family/membership';
import type { MembershipDocument } from '../../src/domain/server/documents';
import { RefusalError } from '../../src/domain/server/refusal';
import type { CallContext } from './context';

/**
 * Runs `update` in a transaction unless the caller has requested deletion; an ID token outlives its
 * account by up to an hour. Checking inside the transaction keeps a concurrent call from adding
 * data that the deletion would miss.
 */
export function runCallerTransaction<Result>(
  { database, callerId }: CallContext,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.firestore.runTransaction(async (transaction) => {
    const deletionRequest = await transaction.get(database.deletionRequests.doc(callerId));
    if (deletionRequest.exists) throw new RefusalError('account-deleted');
    return update(transaction);
  });
}

export async function readCallerMembership(
  { database, callerId }: CallContext,
  transaction: Transaction,
  babyId: string,
): Promise<MembershipDocument | undefined> {
  const reference = database.memberships.doc(getMembershipId(babyId, callerId));
  return (await transaction.get(reference)).data();
}

export async function assertCallerIsOwner(
  context: CallContext,
  transaction: Transaction,
  babyId: string,
): Promise<void> {
  const membership = await readCallerMembership(context, transaction, babyId);
  if (membership?.role !== 'owner') throw new RefusalError('not-owner');
}
