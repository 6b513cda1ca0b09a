import { parse, type ParseResult } from 'papaparse';

import { type Column, parseColumns } from './columns';
import { BABY_TRACKER_FORMATS } from './formats/babyTracker';
import { GLOW_FORMATS } from './formats/glow';
import { HUCKLEBERRY_FORMAT } from './formats/huckleberry';
import { HUSHWREN_FORMAT } from './formats/hushwren';
import { FileError } from './importErrors';
import type { ImportFormat } from './importFormat';

/** The first format that matches is used. */
const FORMATS = [HUSHWREN_FORMAT, HUCKLEBERRY_FORMAT, ...GLOW_FORMATS, ...BABY_TRACKER_FORMATS];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { rowCount: 50, characterCount: 20_000 };

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting title, header and empty rows. */
  rowNumber: number;
  /** Trimmed. */
  values: readonly string[];
  /** The file ends inside a quoted value of this row. */
  isTruncated: boolean;
}

export interface ImportTable {
  format: ImportFormat;
  columns: readonly Column[];
  /** The rows below the header that are not empty. */
  rows: readonly TableRow[];
}

interface Header extends Omit<ImportTable, 'rows'> {
  rowIndex: number;
  delimiter: string;
  isPadded: boolean;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new FileError(
      'This file is not UTF-8 text. Save it as “CSV UTF-8” in your spreadsheet app, or unzip it if it is a zip file.',
      { cause },
    );
  }
}

/** A `rowLimit` of 0 parses all rows. */
function parseCsv(text: string, delimiter: string, rowLimit = 0): ParseResult<string[]> {
  // Splitting at LF also handles CRLF and a mix of the two, because values are trimmed.
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  return parse<string[]>(text, { delimiter, newline, preview: rowLimit });
}

function findHeader(text: string): Header | null {
  const searchText = text.slice(0, HEADER_SEARCH.characterCount);
  for (const delimiter of DELIMITERS) {
    const { data } = parseCsv(searchText, delimiter, HEADER_SEARCH.rowCount);
    for (const [rowIndex, headings] of data.entries()) {
      const columns = parseColumns(headings);
      const names = new Set(columns.flatMap(({ name, unit }) => [name, `${name}(${unit})`]));
      const format = FORMATS.find(({ requiredColumns }) =>
        requiredColumns.every((name) => names.has(name)),
      );
      const isPadded = headings.some((heading) => heading.startsWith(' '));
      if (format) return { format, columns, rowIndex, delimiter, isPadded };
    }
  }
  return null;
}

/** Papa Parse recognises an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string): string {
  return text.replace(/"[^"]*"| +/g, (match: string, index: number) =>
    match.startsWith(' ') && text[index + match.length] === '"' ? '' : match,
  );
}

/** An unbalanced quote merges the following lines into one value, so their rows cannot be listed. */
function assertBalancedQuotes({ data, errors }: ParseResult<string[]>): void {
  for (const rowIndex of new Set(errors.map(({ row = 0 }) => row))) {
    if (data[rowIndex]?.some((value) => /[\r\n]/.test(value.trim())))
      throw new FileError(
        `Row ${rowIndex + 1} has a stray quotation mark, which hides the rows after it. Fix that row and choose the file again.`,
      );
  }
}

/** Finds the header of a known format in a CSV file. Throws a `FileError` if there is none. */
export function parseImportTable(bytes: Uint8Array): ImportTable {
  const text = decodeText(bytes);
  if (text.trim() === '') throw new FileError('This file is empty. Export it again.');
  const header = findHeader(text);
  if (!header)
    throw new FileError(
      'Its column names are not those of a CSV export from Huckleberry, Baby Tracker, Glow or Hushwren.',
    );

  const { format, columns, delimiter, isPadded } = header;
  const result = parseCsv(isPadded ? removeSpacesBeforeQuotes(text) : text, delimiter);
  assertBalancedQuotes(result);
  const truncatedIndex = result.errors.find(({ code }) => code === 'MissingQuotes')?.row;
  const rows = result.data
    .map((values, index) => ({
      rowNumber: index + 1,
      values: values.map((value) => value.trim()),
      isTruncated: index === truncatedIndex,
    }))
    .filter(({ values }, index) => index > header.rowIndex && values.some(Boolean));
  return { format, columns, rows };
}
