import * as z from 'zod/mini';

import { countCharacters } from '../text/textLength';
import { MAX_NAME_LENGTH } from './baby';

/** Composes accents and Hangul, so that each counts once, and collapses whitespace. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The form field for the name of a person or a baby. */
export function createNameField(emptyMessage: string): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(normalizeName),
    z.minLength(1, emptyMessage),
    z.refine(
      (name) => countCharacters(name) <= MAX_NAME_LENGTH,
      `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    ),
  );
}
