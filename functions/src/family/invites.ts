import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database';

/** Reads and then writes, so it must be the last read of `transaction`. */
export async function deleteUnusedInvites(
  database: Database,
  transaction: Transaction,
  babyId: string,
): Promise<void> {
  const invites = await transaction.get(
    database.invites.where('babyId', '==', babyId).where('usedBy', '==', null),
  );
  invites.docs.forEach(({ ref }) => transaction.delete(ref));
}
