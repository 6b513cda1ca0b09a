import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { generateInviteCode, INVITE_LIFETIME_MS } from '../../../src/domain/family/inviteCode';
import type { CallableRequests, CallableResponses } from '../../../src/domain/server/callables';
import { addSchemaVersion } from '../../../src/domain/server/documents';
import { assertCallerIsOwner, runCallerTransaction } from '../authorization';
import type { CallContext } from '../context';
import type { Database } from '../database';

/** Each open code makes a successful guess more likely, so a code beyond this count expires the oldest. */
const MAX_OPEN_INVITE_COUNT = 5;

async function generateUniqueCode(database: Database, transaction: Transaction): Promise<string> {
  const code = generateInviteCode(randomInt);
  const existingInvite = await transaction.get(database.invites.doc(code));
  return existingInvite.exists ? generateUniqueCode(database, transaction) : code;
}

export function createInvite(
  context: CallContext,
  { babyId }: CallableRequests['createInvite'],
): Promise<CallableResponses['createInvite']> {
  const { database, callerId, now } = context;

  return runCallerTransaction(context, async (transaction) => {
    await assertCallerIsOwner(context, transaction, babyId);
    const code = await generateUniqueCode(database, transaction);
    const openInvites = await transaction.get(
      database.invites
        .where('babyId', '==', babyId)
        .where('usedBy', '==', null)
        .where('expiresAt', '>', now)
        .orderBy('expiresAt', 'desc'),
    );

    for (const invite of openInvites.docs.slice(MAX_OPEN_INVITE_COUNT - 1)) {
      transaction.update(invite.ref, { expiresAt: now });
    }
    const expiresAt = now + INVITE_LIFETIME_MS;
    transaction.create(
      database.invites.doc(code),
      addSchemaVersion({ code, babyId, createdBy: callerId, expiresAt, usedBy: null }),
    );
    return { code, expiresAt };
  });
}
