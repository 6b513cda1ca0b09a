import * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../family/baby';
import { toSingleLine } from '../text/singleLine';

const FALLBACK_DISPLAY_NAME = 'Caregiver';

export const userSchema = v.object({
  id: v.string(),
  email: v.nullable(v.string()),
  displayName: v.string(),
  signInMethod: v.picklist(['password', 'google', 'apple']),
});
export type User = v.InferOutput<typeof userSchema>;
export type SignInMethod = User['signInMethod'];

export const SIGN_IN_METHOD_NAMES: Record<SignInMethod, string> = {
  password: 'Email and password',
  google: 'Google',
  apple: 'Apple',
};

/**
 * Derives a valid display name from `providedName`, which a sign-in provider may omit or make too
 * long. It never uses the email address, because the whole family sees the result.
 */
export function deriveDisplayName(providedName: string | null): string {
  const characters = Array.from(toSingleLine(providedName ?? ''));
  return characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd() || FALLBACK_DISPLAY_NAME;
}
