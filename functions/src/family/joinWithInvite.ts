import type { Transaction } from 'firebase-admin/firestore';

import { isInviteCode, normalizeInviteCode } from '../../../src/domain/family/inviteCode';
import type { CallableRequests, CallableResponses } from '../../../src/domain/server/callables';
import { addSchemaVersion, type RateLimitDocument } from '../../../src/domain/server/documents';
import { RefusalError } from '../../../src/domain/server/refusal';
import { HOUR_MS } from '../../../src/domain/time/units';
import { readCallerMembership, runCallerTransaction } from '../authorization';
import type { CallContext } from '../context';
import { createCallerMembership } from './memberships';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MS = HOUR_MS;

type JoinRequest = CallableRequests['joinWithInvite'];
type JoinResponse = CallableResponses['joinWithInvite'];

async function readRateLimit(
  { database, callerId, now }: CallContext,
  transaction: Transaction,
): Promise<RateLimitDocument> {
  const rateLimit = (await transaction.get(database.rateLimits.doc(callerId))).data();
  if (rateLimit && rateLimit.windowEndAt > now) return rateLimit;
  return addSchemaVersion({ failureCount: 0, windowEndAt: now + FAILURE_WINDOW_MS });
}

/** Returns a refusal instead of throwing it, since a throw would roll back the failure count. */
async function redeemInvite(
  context: CallContext,
  transaction: Transaction,
  request: JoinRequest,
): Promise<JoinResponse | RefusalError> {
  const { database, callerId, now } = context;
  const code = normalizeInviteCode(request.code);
  if (!isInviteCode(code)) return new RefusalError('code-unknown');
  const invite = (await transaction.get(database.invites.doc(code))).data();
  if (!invite) return new RefusalError('code-unknown');

  const [babySnapshot, inviterDeletionRequest, existingMembership] = await Promise.all([
    transaction.get(database.babies.doc(invite.babyId)),
    transaction.get(database.deletionRequests.doc(invite.createdBy)),
    readCallerMembership(context, transaction, invite.babyId),
  ]);
  const baby = babySnapshot.data();
  // An unfinished deletion may have queued the baby for removal and left its invites behind.
  if (!baby || inviterDeletionRequest.exists) return new RefusalError('code-unknown');

  const isRetry = existingMembership !== undefined && invite.usedBy === callerId;
  if (!isRetry && invite.usedBy !== null) return new RefusalError('code-used');
  if (!isRetry && invite.expiresAt <= now) return new RefusalError('code-expired');
  if (existingMembership) return { baby, membership: existingMembership, wasAlreadyMember: true };

  transaction.update(database.invites.doc(code), { usedBy: callerId });
  const membership = createCallerMembership(context, transaction, {
    babyId: baby.id,
    role: 'member',
    displayName: request.displayName,
  });
  return { baby, membership, wasAlreadyMember: false };
}

export async function joinWithInvite(
  context: CallContext,
  request: JoinRequest,
): Promise<JoinResponse> {
  const { database, callerId } = context;

  const committedResult = await runCallerTransaction(context, async (transaction) => {
    const rateLimit = await readRateLimit(context, transaction);
    if (rateLimit.failureCount >= MAX_FAILURE_COUNT) throw new RefusalError('too-many-attempts');

    // Success does not reset the count: an account could interleave guesses with its own code.
    const result = await redeemInvite(context, transaction, request);
    if (result instanceof RefusalError) {
      const failureCount = rateLimit.failureCount + 1;
      transaction.set(database.rateLimits.doc(callerId), { ...rateLimit, failureCount });
    }
    return result;
  });

  if (committedResult instanceof RefusalError) throw committedResult;
  return committedResult;
}
