import { getErrorCode, RequestError, type RequestFailure } from '../../domain/account/requestError';

const FAILURES_BY_CODE: Partial<Record<string, RequestFailure>> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'other-sign-in-method',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'account-disabled',
  'auth/operation-not-allowed': 'provider-unavailable',
  'auth/unauthorized-domain': 'provider-unavailable',
  'auth/popup-blocked': 'popup-blocked',
  // The Functions client reports a failed connection as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unauthenticated': 'session-expired',
  // Firestore's codes have no prefix.
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  unauthenticated: 'session-expired',
  'permission-denied': 'not-allowed',
};

/** Rethrows a known Firebase `error` as a `RequestError`, and any other error unchanged. */
export function throwRequestError(error: unknown): never {
  const failure = FAILURES_BY_CODE[getErrorCode(error)];
  throw failure ? new RequestError(failure, { cause: error }) : error;
}
