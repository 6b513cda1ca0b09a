import type { Transaction } from 'firebase-admin/firestore';

import { getMembershipId, type Membership } from '../../../src/domain/family/membership';
import { addSchemaVersion, type MembershipDocument } from '../../../src/domain/server/documents';
import type { CallContext } from '../context';
import type { Database } from '../database';

export function createCallerMembership(
  { database, callerId, now }: CallContext,
  transaction: Transaction,
  fields: Pick<Membership, 'babyId' | 'role' | 'displayName'>,
): MembershipDocument {
  const id = getMembershipId(fields.babyId, callerId);
  const membership = addSchemaVersion({ ...fields, id, userId: callerId, joinedAt: now });
  transaction.create(database.memberships.doc(id), membership);
  return membership;
}

/** Also deletes the member's reminder settings, whose push token must receive no more messages. */
export function deleteMembership(
  database: Database,
  transaction: Transaction,
  membershipId: string,
): void {
  transaction.delete(database.memberships.doc(membershipId));
  transaction.delete(database.reminderSettings.doc(membershipId));
}
