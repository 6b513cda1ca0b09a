import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';

import type {
  CallableName,
  CallableRequests,
  CallableResponses,
} from '../../domain/server/callables';
import { isRefusalReason, RefusalError } from '../../domain/server/refusal';
import { SECOND_MS } from '../../domain/time/units';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Rejects with a `RefusalError` when the server refuses `request`. Any other error (no connection,
 * timeout, missing or expired token) leaves the outcome unknown; every callable is safe to retry.
 */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequests[Name],
): Promise<CallableResponses[Name]> {
  const sendRequest = httpsCallable<CallableRequests[Name], CallableResponses[Name]>(
    functions,
    name,
    {
      timeout: CALL_TIMEOUT_MS,
    },
  );
  try {
    return (await sendRequest(request)).data;
  } catch (error) {
    if (error instanceof FunctionsError && isRefusalReason(error.details)) {
      throw new RefusalError(error.details);
    }
    throw error;
  }
}
