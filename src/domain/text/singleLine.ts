/** Collapses whitespace, and composes accents and Hangul so that each counts as one code point. */
export function toSingleLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}
