import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { foldText } from './cellText';
import { type Cell, createCellError } from './columns';
import { convertSerialDays, parseClockTime } from './durations';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface Timestamp {
  /** The date and time as written, encoded as if they were UTC. */
  wallClockMs: number;
  /** Null when the text names no UTC offset. */
  offsetMs: number | null;
}

interface ParsedDate {
  /** Midnight, encoded like `wallClockMs`. */
  dayMs: number;
  timeText: string;
}

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[t,\s]+|$)/;
const YEAR_LAST_PATTERN =
  /^(\d\d?|[a-z]{3,9})[-/. ]+(\d\d?|[a-z]{3,9})[-/., ]+(\d{4}|\d\d)(?: at |[t,\s]+|$)/;
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const OFFSET_PATTERN = / ?(?:z|utc|([+-])([01]\d):?([0-5]\d))$/;

function parseMonth(text: string): number {
  return Number(text) || MONTH_PREFIXES.indexOf(text.slice(0, 3)) + 1;
}

function createDate(year: string, month: string, day: string, timeText: string): ParsedDate | null {
  const monthIndex = parseMonth(month) - 1;
  const date = new Date(Date.UTC(Number(year.padStart(4, '20')), monthIndex, Number(day)));
  return date.getUTCMonth() === monthIndex ? { dayMs: date.getTime(), timeText } : null;
}

/** Parses the date at the start of folded `text`. Returns null if it is not in the calendar. */
export function parseDate(text: string, dateOrder: DateOrder): ParsedDate | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst)
    return createDate(yearFirst[1], yearFirst[2], yearFirst[3], text.slice(yearFirst[0].length));
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (!yearLast) return null;
  const [dateText, first, second, year] = yearLast;
  const timeText = text.slice(dateText.length);
  const isMonthFirst = first.length > 2 || (second.length <= 2 && dateOrder === 'month-first');
  return isMonthFirst
    ? createDate(year, first, second, timeText)
    : createDate(year, second, first, timeText);
}

export function startsWithYear(text: string): boolean {
  return YEAR_FIRST_PATTERN.test(text);
}

function parseSerial(text: string): number | null {
  if (!SERIAL_PATTERN.test(text)) return null;
  return SERIAL_EPOCH_MS + convertSerialDays(Number(text.replace(',', '.')));
}

function parseOffset([, sign, hours = '0', minutes = '0']: RegExpExecArray): number {
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function readDate(cell: Cell, text: string, dateOrder: DateOrder): ParsedDate {
  const date = parseDate(text, dateOrder);
  if (date) return date;
  const isSwapped = DATE_ORDERS.some((order) => parseDate(text, order));
  throw createCellError(
    cell,
    isSwapped ? 'has day and month the other way round' : 'is not a date',
  );
}

export function readTimestamp(cell: Cell, dateOrder: DateOrder): Timestamp {
  const text = foldText(cell.text);
  const serialMs = parseSerial(text);
  if (serialMs !== null) return { wallClockMs: serialMs, offsetMs: null };

  const { dayMs, timeText } = readDate(cell, text, dateOrder);
  const offset = OFFSET_PATTERN.exec(timeText);
  const timeMs = parseClockTime(offset ? timeText.slice(0, offset.index) : timeText);
  if (timeMs === null || timeMs > DAY_MS) throw createCellError(cell, 'has no valid time of day');
  return { wallClockMs: dayMs + timeMs, offsetMs: offset && parseOffset(offset) };
}

/** Reads a column of dates as noon, which is the same day for family in other time zones. */
export function readDateAsNoon(cell: Cell, dateOrder: DateOrder): Timestamp {
  const text = foldText(cell.text);
  const wallClockMs = parseSerial(text) ?? readDate(cell, text, dateOrder).dayMs;
  return { wallClockMs: wallClockMs - (wallClockMs % DAY_MS) + DAY_MS / 2, offsetMs: null };
}

/** Returns epoch milliseconds. A timestamp without an offset is in the device's time zone. */
export function toInstant({ wallClockMs, offsetMs }: Timestamp): number {
  if (offsetMs !== null) return wallClockMs - offsetMs;
  // The Date constructor carries the overflowing day and milliseconds before it applies the zone.
  const dayCount = Math.floor(wallClockMs / DAY_MS);
  return new Date(1970, 0, 1 + dayCount, 0, 0, 0, wallClockMs - dayCount * DAY_MS).getTime();
}
