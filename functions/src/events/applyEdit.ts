import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { toEventDocument } from '../../../src/domain/events/eventDocument';
import { storedEventSchema } from '../../../src/domain/events/eventSchema';
import type {
  CallableRequests,
  CallableResponses,
  EditResult,
} from '../../../src/domain/server/callables';
import { decideEdit } from '../../../src/domain/server/editDecision';
import { RefusalError } from '../../../src/domain/server/refusal';
import { parseValue } from '../../../src/domain/validation/parseValue';
import { readCallerMembership, runCallerTransaction } from '../authorization';
import type { CallContext } from '../context';
import { isPurgedReplay } from './purgeLog';

async function writeEdit(
  context: CallContext,
  transaction: Transaction,
  request: CallableRequests['applyEdit'],
): Promise<EditResult> {
  const { database, callerId, now } = context;
  const { operation, event } = request;
  const membership = await readCallerMembership(context, transaction, event.babyId);
  if (!membership) return { outcome: 'not-member', event: null };
  if (operation === 'create' && event.createdBy !== callerId) {
    throw new RefusalError('invalid-request');
  }

  const snapshot = await transaction.get(database.getEvents(event.babyId).doc(event.id));
  const stored = snapshot.exists ? parseValue(storedEventSchema, snapshot.data()) : null;
  if (!stored && (await isPurgedReplay(context, transaction, event))) {
    return { outcome: 'gone', event: null };
  }

  const result = decideEdit(request, stored, now);
  if (result.outcome === 'applied') {
    const metadata = { updatedBy: callerId, syncedAt: FieldValue.serverTimestamp() };
    // Merging keeps the fields of a later release, which an older app does not send.
    transaction.set(snapshot.ref, toEventDocument(result.event, metadata), { merge: true });
  }
  return result;
}

/**
 * Applies a member's edit of any event in the family. Devices also send it every write that the
 * rules refused, because permission-denied does not say whether the write was stale or forbidden.
 */
export async function applyEdit(
  context: CallContext,
  request: CallableRequests['applyEdit'],
): Promise<CallableResponses['applyEdit']> {
  const result = await runCallerTransaction(context, (transaction) =>
    writeEdit(context, transaction, request),
  );
  return { ...result, serverTime: context.now };
}
