export const EXPORT_HEADINGS = [
  'Baby',
  'Type',
  'Start',
  'End',
  'Duration (min)',
  'Amount (ml)',
  'Side',
  'Left (s)',
  'Right (s)',
  'Last side',
  'Diaper',
  'Medicine',
  'Dose',
  'Weight (kg)',
  'Length (cm)',
  'Head size (cm)',
  'Note',
  'Pauses',
  'Hushwren id',
  'Logged by',
] as const;

/** Pauses are written as ISO 8601 intervals: "start/end & start/end". */
export const INTERVAL_SEPARATOR = '/';
export const PAUSE_SEPARATOR = ' & ';

/**
 * Text that is written with an apostrophe in front: what a spreadsheet would run as a formula, and
 * what starts with an apostrophe itself, which makes the escape reversible.
 */
export const ESCAPED_TEXT_PATTERN = /^['=+\-@＝＋－＠\t\r\n]/;

export function unescapeText(text: string): string {
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}
