import type { ServerContext } from '../context';

/**
 * Copies the display name of `userId` into their memberships, where the family can read it.
 * It reads the current name because trigger events can arrive repeated or out of order.
 */
export function copyDisplayName({ database }: ServerContext, userId: string): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(database.users.doc(userId))).data();
    if (!user) return;
    const memberships = await transaction.get(database.memberships.where('userId', '==', userId));
    for (const membership of memberships.docs) {
      transaction.update(membership.ref, { displayName: user.displayName });
    }
  });
}
