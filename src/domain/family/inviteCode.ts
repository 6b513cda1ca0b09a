import { HOUR_MS } from '../time/units';

export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_MS = 48 * HOUR_MS;

/** 32 symbols, without the look-alikes 0, O, 1 and I. */
const INVITE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
/** White space, hyphens, dashes, and the zero-width marks that messengers add to copied text. */
const SEPARATOR_PATTERN = /[\s\u200B-\u2015-]/g;

/** `getRandomIndex` must return a cryptographically secure integer in [0, `count`). */
export function generateInviteCode(getRandomIndex: (count: number) => number): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(getRandomIndex(INVITE_ALPHABET.length)),
  ).join('');
}

/** Converts typed or pasted `text` to the stored form: upper case, without separators. */
export function normalizeInviteCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export function isInviteCode(normalizedText: string): boolean {
  return INVITE_CODE_PATTERN.test(normalizedText);
}
