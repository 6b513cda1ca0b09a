const MAX_QUOTED_LENGTH = 40;

/** Refuses a whole file. `message` is shown to the user. */
export class FileError extends Error {}

/** Skips one row. `message` is shown to the user. */
export class RowError extends Error {}

/** Quotes `text` for an error message, truncated to `MAX_QUOTED_LENGTH`. */
export function quoteValue(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
