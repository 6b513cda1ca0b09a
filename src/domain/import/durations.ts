import { getSum } from '../math/statistics';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { foldText } from './cellText';
import { type Cell, createCellError } from './columns';
import { hasValue, readQuantity } from './quantities';

const CLOCK_PATTERN = /^(\d{1,3})[:.]([0-5]\d)(?:[:.]([0-5]\d(?:\.\d+)?))?\s*(?:([ap])\.? ?m\.?)?$/;
const COMPOUND_PATTERN = /^(\d+ ?[a-z]+ ?){2,3}$/;
const TERM_PATTERN = /\d+ ?[a-z]+/g;

const DURATION_UNITS = [
  { pattern: /^h(ou)?r?s?\.?$/, unitMs: HOUR_MS },
  { pattern: /^(m|mins?|minutes?)\.?$/, unitMs: MINUTE_MS },
  { pattern: /^(s|secs?|seconds?)\.?$/, unitMs: SECOND_MS },
];

/** Parses folded text such as "21:10" or "9:10:30 pm" to milliseconds. Hours can exceed 23. */
export function parseClockTime(text: string): number | null {
  const match = CLOCK_PATTERN.exec(text);
  if (!match) return null;
  const [, hourDigits, minutes, seconds = '0', meridiem] = match;
  if (meridiem && Number(hourDigits) > 12) return null;
  const hours = meridiem
    ? (Number(hourDigits) % 12) + (meridiem === 'p' ? 12 : 0)
    : Number(hourDigits);
  return hours * HOUR_MS + Number(minutes) * MINUTE_MS + Math.round(Number(seconds) * SECOND_MS);
}

/** Converts a spreadsheet's fractional `dayCount` to milliseconds, rounded to a second. */
export function convertSerialDays(dayCount: number): number {
  return Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS;
}

function readTerm(cell: Cell): number {
  const { value, unit } = readQuantity(cell) ?? { value: NaN, unit: '' };
  if (unit === '' && value < 1) return convertSerialDays(value);
  const unitMs = DURATION_UNITS.find(({ pattern }) => pattern.test(unit))?.unitMs;
  if (!unitMs) throw createCellError(cell, 'needs a unit such as min');
  return Math.round(value * unitMs);
}

function readClockDuration(cell: Cell, text: string): number {
  if (cell.unit !== '' && /^\d+:\d+$/.test(text))
    throw createCellError(cell, 'could start with hours or with minutes. Write it as a number');
  const durationMs = parseClockTime(text);
  if (durationMs === null) throw createCellError(cell, 'is not a length of time');
  return durationMs;
}

/** Reads "01:20", "1:20:00", "1 h 20 min", a number in the column's unit or a fraction of a day. */
export function readDuration(cell: Cell): number | null {
  if (!hasValue(cell)) return null;
  const text = foldText(cell.text);
  if (text.includes(':')) return readClockDuration(cell, text);
  const terms = COMPOUND_PATTERN.test(text) ? text.match(TERM_PATTERN) : null;
  return terms ? getSum(terms.map((term) => readTerm({ ...cell, text: term }))) : readTerm(cell);
}
