import type { App } from 'firebase-admin/app';
import {
  type CallableFunction,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import * as v from 'valibot';

import {
  type CallableName,
  type CallableRequests,
  type CallableResponses,
  REQUEST_SCHEMAS,
} from '../../src/domain/server/callables';
import { RefusalError, type RefusalReason } from '../../src/domain/server/refusal';
import { type CallContext, createServerContext } from './context';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  'account-deleted': 'permission-denied',
  'baby-id-in-use': 'already-exists',
  'birth-date-in-future': 'invalid-argument',
  'code-expired': 'failed-precondition',
  'code-used': 'failed-precondition',
  'code-unknown': 'not-found',
  'too-many-attempts': 'resource-exhausted',
  'not-owner': 'permission-denied',
  'last-owner': 'failed-precondition',
};

type RequestSchemas = { [Name in CallableName]: v.GenericSchema<unknown, CallableRequests[Name]> };

export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<CallableResponses[Name]>
>;

function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequests[Name] {
  const schemas: RequestSchemas = REQUEST_SCHEMAS;
  const schema: v.GenericSchema<unknown, CallableRequests[Name]> = schemas[name];
  const result = v.safeParse(schema, data);
  if (!result.success) throw new RefusalError('invalid-request');
  return result.output;
}

/** Wraps `handleRequest` with authentication, input validation and the wire form of refusals. */
export function createCallable<Name extends CallableName>(
  app: App,
  name: Name,
  handleRequest: (
    context: CallContext,
    request: CallableRequests[Name],
  ) => Promise<CallableResponses[Name]>,
): Callable<Name> {
  return onCall<unknown, Promise<CallableResponses[Name]>>(async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', `${name} requires an ID token`);
    try {
      const context = { ...createServerContext(app), callerId: auth.uid };
      return await handleRequest(context, parseRequest(name, data));
    } catch (error) {
      if (error instanceof RefusalError) {
        throw new HttpsError(ERROR_CODES[error.reason], error.message, error.reason);
      }
      throw error;
    }
  });
}
