import type { ImportRecord } from '../sync/importRecord';
import { toKeyword } from './cellText';
import type { RecordRow, RowIssue, RowResult } from './rowReader';

interface FileResults {
  name: string;
  results: readonly RowResult[];
}

/** Each row of the file is in either `records` or `skippedRows`. */
export interface FilePreview {
  name: string;
  records: ImportRecord[];
  skippedRows: RowIssue[];
  /** Rows whose record differs from what the file says. */
  changedRows: RowIssue[];
}

/** Lists the babies that `files` name, each in its first spelling. */
export function listBabyNames(files: readonly FileResults[]): string[] {
  const spellings = new Set<string>();
  for (const { results } of files)
    for (const result of results)
      if ('record' in result && result.babyName) spellings.add(result.babyName);

  const namesByKey = new Map<string, string>();
  for (const name of spellings)
    if (!namesByKey.has(toKeyword(name))) namesByKey.set(toKeyword(name), name);
  return [...namesByKey.values()];
}

export function isSameName(first: string, second: string): boolean {
  return first === second || toKeyword(first) === toKeyword(second);
}

/**
 * Returns a function that skips an exact repeat of an earlier row. Rows that share an id but
 * differ, as in their seconds, are separate records and get a numbered id.
 */
function createDuplicateResolver(): (row: RecordRow) => RowResult {
  const firstRowsById = new Map<string, RecordRow>();
  // Filled only for repeated ids, so that most rows are never serialised.
  const rowNumbersById = new Map<string, Map<string, number>>();

  return (row) => {
    const { id, content } = row.record;
    const firstRow = firstRowsById.get(id);
    if (!firstRow) {
      firstRowsById.set(id, row);
      return row;
    }
    const rowNumbersByContent =
      rowNumbersById.get(id) ??
      new Map([[JSON.stringify(firstRow.record.content), firstRow.rowNumber]]);
    const contentKey = JSON.stringify(content);
    const equalRowNumber = rowNumbersByContent.get(contentKey);
    if (equalRowNumber)
      return { rowNumber: row.rowNumber, reason: `Duplicate of row ${equalRowNumber}.` };
    rowNumbersById.set(id, rowNumbersByContent.set(contentKey, row.rowNumber));
    return { ...row, record: { id: `${id}-${rowNumbersByContent.size}`, content } };
  };
}

/** Skips duplicates within and between `files`, and rows that name a baby other than `babyName`. */
export function previewFiles(files: readonly FileResults[], babyName: string): FilePreview[] {
  const fileNamesById = new Map<string, string>();

  return files.map(({ name, results }) => {
    const resolveDuplicate = createDuplicateResolver();
    const hasSeveralBabies = listBabyNames([{ name, results }]).length > 1;
    const preview: FilePreview = { name, records: [], skippedRows: [], changedRows: [] };

    function filterRow(row: RecordRow): RowResult {
      const { rowNumber } = row;
      if (row.babyName && !isSameName(row.babyName, babyName))
        return { rowNumber, reason: `It belongs to ${row.babyName}.` };
      if (!row.babyName && hasSeveralBabies)
        return { rowNumber, reason: 'It does not say which baby it belongs to.' };
      const result = resolveDuplicate(row);
      const fileName = 'record' in result && fileNamesById.get(result.record.id);
      return fileName ? { rowNumber, reason: `Duplicate of a row in ${fileName}.` } : result;
    }

    for (const result of results) {
      const row = 'record' in result ? filterRow(result) : result;
      if ('reason' in row) {
        preview.skippedRows.push(row);
        continue;
      }
      fileNamesById.set(row.record.id, name);
      preview.records.push(row.record);
      if (row.warning) preview.changedRows.push({ rowNumber: row.rowNumber, reason: row.warning });
    }
    return preview;
  });
}
