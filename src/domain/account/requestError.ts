/** Expected failures other than a callable's refusal, each with the text that the user sees. */
const FAILURE_MESSAGES = {
  unreachable: 'The server could not be reached. Check your connection and try again.',
  'wrong-credentials': 'That email and password do not match. Try again, or reset your password.',
  'invalid-email': 'That email address is not valid.',
  'email-in-use': 'This email already has an account. Sign in instead.',
  'other-sign-in-method': 'This email already has an account. Sign in the way you did before.',
  'weak-password': 'That password is too easy to guess. Choose a longer one.',
  'too-many-attempts': 'Too many attempts. Wait a few minutes and try again.',
  'account-disabled': 'This account has been disabled.',
  'provider-unavailable': 'This way of signing in is not available here. Try another one.',
  'popup-blocked': 'The browser blocked the sign-in window. Allow pop-ups and try again.',
  'session-expired': 'Your sign-in has expired. Sign out and sign in again.',
  'not-allowed': 'You are no longer allowed to change this.',
} as const;

export type RequestFailure = keyof typeof FAILURE_MESSAGES;

export class RequestError extends Error {
  readonly reason: RequestFailure;

  constructor(reason: RequestFailure, options?: ErrorOptions) {
    super(FAILURE_MESSAGES[reason], options);
    this.name = 'RequestError';
    this.reason = reason;
  }
}

/** Returns the `code` of an SDK or native module error, or an empty string. */
export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
