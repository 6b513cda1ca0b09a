import { type AmbiguousDate, detectDateOrder } from './dateOrder';
import type { MilkType } from './importFormat';
import type { ImportTable } from './importTable';
import type { FileSettings } from './rowReader';

/** What a file leaves open, and the settings that are known so far. */
export interface FileQuestions {
  /** Set when the dates fit both orders of day and month. */
  ambiguousDate: AmbiguousDate | null;
  asksMilkType: boolean;
  settings: Partial<FileSettings>;
}

function detectMilkType(fileName: string): MilkType | undefined {
  const isFormula = /formula/i.test(fileName);
  const isBreastMilk = /expressed|pumped|breast/i.test(fileName);
  if (isFormula === isBreastMilk) return undefined;
  return isFormula ? 'formula' : 'breastMilk';
}

export function findFileQuestions(fileName: string, table: ImportTable): FileQuestions {
  const { needsMilkType = false, monthFirstPattern } = table.format;
  const milkType = detectMilkType(fileName);
  const asksMilkType = needsMilkType && !milkType && table.rows.length > 0;
  const result = detectDateOrder(table);
  if ('dateOrder' in result)
    return { ambiguousDate: null, asksMilkType, settings: { ...result, milkType } };

  const { ambiguousDate } = result;
  const dateOrder = monthFirstPattern?.test(ambiguousDate.text) ? 'month-first' : undefined;
  return { ambiguousDate, asksMilkType, settings: { dateOrder, milkType } };
}

/** Applies `answers` to the open questions only: what the file itself settles is kept. */
export function applyAnswers(
  questions: FileQuestions,
  answers: Partial<FileSettings>,
): FileQuestions {
  const settings = { ...questions.settings };
  if (questions.ambiguousDate && answers.dateOrder) settings.dateOrder = answers.dateOrder;
  if (questions.asksMilkType && answers.milkType) settings.milkType = answers.milkType;
  return { ...questions, settings };
}

/** Returns null while a question has no answer. */
export function getCompleteSettings({
  asksMilkType,
  settings,
}: FileQuestions): FileSettings | null {
  const { dateOrder, milkType } = settings;
  return dateOrder && (milkType || !asksMilkType) ? { dateOrder, milkType } : null;
}
