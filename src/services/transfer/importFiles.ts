import {
  applyAnswers,
  type FileQuestions,
  findFileQuestions,
  getCompleteSettings,
} from '../../domain/import/fileQuestions';
import { FileError } from '../../domain/import/importErrors';
import { type ImportTable, parseImportTable } from '../../domain/import/importTable';
import { createRowReader, type FileSettings, type RowResult } from '../../domain/import/rowReader';
import type { Clock } from '../../ports/clock';
import type { PickedFile } from '../../ports/fileExchange';
import { mapInBatches } from './mapInBatches';

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

const CONTENT_PROBLEMS = {
  'too-large': `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files and import those.`,
  unreadable: 'This file could not be opened. Save it on this device and choose it again.',
};

export interface ImportFile {
  name: string;
  table: ImportTable;
  questions: FileQuestions;
  /** One for each row of `table`; empty while `needsAnswer` is true. */
  results: readonly RowResult[];
  needsAnswer: boolean;
}

export interface RefusedFile {
  name: string;
  refusal: string;
}

/** Reads the rows of `file` under `answers`, unless a question remains open. */
export async function readFileRows(
  file: Pick<ImportFile, 'name' | 'table' | 'questions'>,
  answers: Partial<FileSettings>,
  clock: Clock,
): Promise<ImportFile> {
  const { name, table } = file;
  const questions = applyAnswers(file.questions, answers);
  const settings = getCompleteSettings(questions);
  if (!settings) return { name, table, questions, results: [], needsAnswer: true };
  const readRow = createRowReader(table, settings, clock.getTime());
  const batches = await mapInBatches(table.rows, (rows) => rows.map(readRow), clock);
  return { name, table, questions, results: batches.flat(), needsAnswer: false };
}

export async function openImportFile(
  { name, content }: PickedFile,
  clock: Clock,
  answers: Partial<FileSettings> = {},
): Promise<ImportFile | RefusedFile> {
  if (typeof content === 'string') return { name, refusal: CONTENT_PROBLEMS[content] };
  try {
    const table = parseImportTable(content);
    const questions = findFileQuestions(name, table);
    return await readFileRows({ name, table, questions }, answers, clock);
  } catch (error) {
    if (error instanceof FileError) return { name, refusal: error.message };
    throw error;
  }
}
