import * as v from 'valibot';

import { MAX_NAME_LENGTH } from './baby';

/** Composes accents and Hangul, so that each counts once, and collapses whitespace. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The form field for the name of a person or a baby. */
export function createNameField(emptyMessage: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeName),
    v.nonEmpty(emptyMessage),
    v.maxCodePoints(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  );
}
