import type { CallableRequests, CallableResponses } from '../../../src/domain/server/callables';
import { addSchemaVersion } from '../../../src/domain/server/documents';
import { RefusalError } from '../../../src/domain/server/refusal';
import { DAY_MS } from '../../../src/domain/time/units';
import { readCallerMembership, runCallerTransaction } from '../authorization';
import type { CallContext } from '../context';
import { createCallerMembership } from './memberships';

/** Covers time zones ahead of UTC and a device clock a day fast, as `firestore.rules` does. */
const BIRTH_DATE_TOLERANCE_MS = 2 * DAY_MS;

/** Creates the baby and its owner's membership atomically, so the first event is never refused. */
export async function createBaby(
  context: CallContext,
  { babyId, profile, displayName }: CallableRequests['createBaby'],
): Promise<CallableResponses['createBaby']> {
  const { database, callerId, now } = context;
  if (Date.parse(profile.birthDate) > now + BIRTH_DATE_TOLERANCE_MS) {
    throw new RefusalError('birth-date-in-future');
  }

  return runCallerTransaction(context, async (transaction) => {
    const babyReference = database.babies.doc(babyId);
    const existingBaby = (await transaction.get(babyReference)).data();
    if (existingBaby) {
      const membership = await readCallerMembership(context, transaction, babyId);
      if (membership?.role !== 'owner') throw new RefusalError('baby-id-in-use');
      return { baby: existingBaby, membership };
    }

    const baby = addSchemaVersion({ ...profile, id: babyId, ownerId: callerId, createdAt: now });
    transaction.create(babyReference, baby);
    const membership = createCallerMembership(context, transaction, {
      babyId,
      role: 'owner',
      displayName,
    });
    return { baby, membership };
  });
}
