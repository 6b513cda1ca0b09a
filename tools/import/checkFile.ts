import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { createClock } from '../../src/adapters/device/clock';
import { getErrorCode } from '../../src/domain/account/requestError';
import { type EventType, getActiveDuration } from '../../src/domain/events/careEvent';
import type { FileQuestions } from '../../src/domain/import/fileQuestions';
import { listBabyNames, previewFiles } from '../../src/domain/import/importPreview';
import type { FileSettings, RowIssue } from '../../src/domain/import/rowReader';
import type { ImportRecord } from '../../src/domain/sync/importRecord';
import { MINUTE_MS } from '../../src/domain/time/units';
import type { PickedFile } from '../../src/ports/fileExchange';
import {
  type ImportFile,
  MAX_FILE_BYTES,
  openImportFile,
  type RefusedFile,
} from '../../src/services/transfer/importFiles';

interface CheckOptions extends Partial<FileSettings> {
  babyName?: string;
}

interface FileReport {
  file: string;
  rows: number;
  events: number;
  byType: Partial<Record<EventType, number>>;
  sleepMinutes: number;
  skipped: { row: number; reason: string }[];
  /** Present when the file is refused or needs an option. */
  error?: string;
}

async function openFile(path: string, options: CheckOptions): Promise<ImportFile | RefusedFile> {
  const name = basename(path);
  let content: PickedFile['content'];
  try {
    content = (await stat(path)).size > MAX_FILE_BYTES ? 'too-large' : await readFile(path);
  } catch (error) {
    return { name, refusal: `The file cannot be read (${getErrorCode(error)}).` };
  }
  return openImportFile({ name, content }, createClock(), options);
}

function createReport(
  path: string,
  records: readonly ImportRecord[],
  skippedRows: readonly RowIssue[],
): FileReport {
  const byType: FileReport['byType'] = {};
  let sleepMs = 0;
  for (const { content } of records) {
    byType[content.type] = (byType[content.type] ?? 0) + 1;
    if (content.type === 'sleep') sleepMs += getActiveDuration(content);
  }
  return {
    file: path,
    rows: records.length + skippedRows.length,
    events: records.length,
    byType,
    sleepMinutes: Math.round(sleepMs / MINUTE_MS),
    skipped: skippedRows.map(({ rowNumber, reason }) => ({ row: rowNumber, reason })),
  };
}

function describeMissingOption(
  { ambiguousDate, asksMilkType, settings }: FileQuestions,
  babyNames: readonly string[],
): string | null {
  if (ambiguousDate && !settings.dateOrder)
    return `Day and month are ambiguous, as in "${ambiguousDate.text}" (row ${ambiguousDate.rowNumber}). Pass --date-order day-first or month-first.`;
  if (asksMilkType && !settings.milkType)
    return 'Neither the file nor its name gives the type of milk. Pass --milk breastMilk or formula.';
  if (babyNames.length > 1)
    return `The file names ${babyNames.length} babies, such as "${babyNames[0]}" and "${babyNames[1]}". Pass --baby NAME.`;
  return null;
}

/** Reads the file at `path` as the app does. `warnings` are the preview's other remarks. */
export async function checkFile(
  path: string,
  options: CheckOptions,
): Promise<{ report: FileReport; warnings: string[] }> {
  const file = await openFile(path, options);
  if ('refusal' in file)
    return { report: { ...createReport(path, [], []), error: file.refusal }, warnings: [] };

  const babyNames = options.babyName ? [options.babyName] : listBabyNames([file]);
  const error = describeMissingOption(file.questions, babyNames);
  if (error) {
    const skippedRows = file.table.rows.map(({ rowNumber }) => ({ rowNumber, reason: error }));
    return { report: { ...createReport(path, [], skippedRows), error }, warnings: [] };
  }

  const [{ records, skippedRows, changedRows }] = previewFiles([file], babyNames[0] ?? '');
  const warnings = changedRows.map(({ rowNumber, reason }) => `row ${rowNumber}: ${reason}`);
  if (file.questions.ambiguousDate && !options.dateOrder)
    warnings.push(
      `Dates are read month first, as ${file.table.format.appName} writes them. --date-order overrides this.`,
    );
  return { report: createReport(path, records, skippedRows), warnings };
}
