/** The reasons for which a callable refuses a request, each with the text that the user sees. */
const REFUSAL_MESSAGES = {
  'invalid-request': 'Some of these details could not be accepted. Check them and try again.',
  'account-deleted': 'This account has been deleted.',
  'baby-id-in-use': 'This baby could not be created. Start again.',
  'birth-date-in-future': 'The birth date cannot be in the future.',
  'code-expired': 'Code expired',
  'code-used': 'This code has already been used. Ask for a new one.',
  'code-unknown': 'No invite has this code. Check it, or ask for a new one.',
  'too-many-attempts': 'Too many wrong codes. Try again in an hour.',
  'not-owner': 'Only the owner can do this.',
  'last-owner': 'You are the only owner, so you cannot leave this family.',
} as const;

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

export function isRefusalReason(value: unknown): value is RefusalReason {
  return Object.keys(REFUSAL_MESSAGES).some((reason) => reason === value);
}

/** The server received the request and rejected it; unlike a transport error, this is final. */
export class RefusalError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(REFUSAL_MESSAGES[reason]);
    this.name = 'RefusalError';
    this.reason = reason;
  }
}
