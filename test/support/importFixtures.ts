import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  applyAnswers,
  findFileQuestions,
  getCompleteSettings,
} from '../../src/domain/import/fileQuestions';
import { previewFiles } from '../../src/domain/import/importPreview';
import { parseImportTable } from '../../src/domain/import/importTable';
import { createRowReader, type FileSettings } from '../../src/domain/import/rowReader';

export const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/import');
export const IMPORT_TIME = Date.UTC(2026, 0, 1);
export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

type ReadOptions = Partial<FileSettings> & { name?: string };

export const loadFixture = (name: string) => readFileSync(join(FIXTURE_DIRECTORY, name), 'utf8');

export const buildHuckleberryCsv = (...rows: string[]) => [HUCKLEBERRY_HEADER, ...rows].join('\n');

export const getQuestions = (text: string, name = 'export.csv') =>
  findFileQuestions(name, parseImportTable(Buffer.from(text)));

export function readResults(text: string, { name = 'export.csv', ...answers }: ReadOptions = {}) {
  const table = parseImportTable(Buffer.from(text));
  const settings = getCompleteSettings(applyAnswers(findFileQuestions(name, table), answers));
  if (!settings) throw new Error(`${name} has an unanswered question`);
  return { name, results: table.rows.map(createRowReader(table, settings, IMPORT_TIME)) };
}

export const previewText = (text: string, options?: ReadOptions) =>
  previewFiles([readResults(text, options)], 'Mina')[0];

export const readContents = (text: string, options?: ReadOptions) =>
  previewText(text, options).records.map(({ content }) => content);

export const readIds = (text: string) => previewText(text).records.map(({ id }) => id);
