import { FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';

import { findSuccessor } from '../../../src/domain/family/succession';
import type { ServerContext } from '../context';
import type { Database } from '../database';
import { deleteMembership } from '../family/memberships';
import { deleteQueryResults } from '../paging';

/** One transaction, so that a baby always has an owner or is queued for removal. */
function removeFromFamily(database: Database, babyId: string, userId: string): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const family = await transaction.get(database.memberships.where('babyId', '==', babyId));
    const members = family.docs.map((snapshot) => snapshot.data());
    const membership = members.find((member) => member.userId === userId);
    if (!membership) return;

    deleteMembership(database, transaction, membership.id);
    const successor = findSuccessor(members, userId);
    if (!successor) {
      transaction.update(database.deletionRequests.doc(userId), {
        orphanedBabyIds: FieldValue.arrayUnion(babyId),
      });
    } else if (membership.role === 'owner') {
      transaction.update(database.memberships.doc(successor.id), { role: 'owner' });
      transaction.update(database.babies.doc(babyId), { ownerId: successor.userId });
    }
  });
}

async function deleteAuthUser({ auth }: ServerContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

/**
 * Removes the personal data of `userId`, whose deletion request must exist. Every step is
 * idempotent. The Auth user is deleted last, so that the user can still sign in to retry.
 */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  const memberships = await database.memberships.where('userId', '==', userId).get();
  for (const membership of memberships.docs) {
    await removeFromFamily(database, membership.data().babyId, userId);
  }
  await Promise.all([
    deleteQueryResults(database.invites.where('createdBy', '==', userId)),
    database.rateLimits.doc(userId).delete(),
    database.users.doc(userId).delete(),
  ]);
  await deleteAuthUser(context, userId);
}
