import { cleanText } from '../editor/editedContent';

const CONTROL_CHARACTER_PATTERN = /[^\t\n -\uffff]/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const SEPARATOR_PATTERN = /[\s\0.:'’"_-]/g;

/** Returns free text as the editor would store it, without control characters. */
export function cleanCellText(text: string): string {
  return cleanText(text.replace(CONTROL_CHARACTER_PATTERN, ''));
}

/** Folds letter case, full-width characters and no-break spaces. */
export function foldText(text: string): string {
  // `normalize` is a native call on Hermes, and nearly all cells are ASCII.
  return (NON_ASCII_PATTERN.test(text) ? text.normalize('NFKC') : text).toLowerCase();
}

/** Returns the lookup key of `text`: "Breast Milk." becomes "breastmilk". */
export function toKeyword(text: string): string {
  return foldText(text).replace(SEPARATOR_PATTERN, '');
}

export function findByKeyword<Value>(
  valuesByKeyword: Readonly<Record<string, Value>>,
  text: string,
): Value | undefined {
  const keyword = toKeyword(text);
  return Object.hasOwn(valuesByKeyword, keyword) ? valuesByKeyword[keyword] : undefined;
}

export function toSentenceCase(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();
}
