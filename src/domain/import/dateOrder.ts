import { EVENT_LIMITS } from '../events/eventLimits';
import type { DayKey } from '../time/calendarDay';
import { DAY_MS } from '../time/units';
import { foldText } from './cellText';
import type { ImportTable } from './importTable';
import { DATE_ORDERS, type DateOrder, parseDate, startsWithYear } from './timestamps';

/** An order wins with this many times the rows of the other, whose rows are then skipped. */
const DECISIVE_RATIO = 3;

export interface AmbiguousDate {
  rowNumber: number;
  text: string;
  readings: Record<DateOrder, DayKey>;
}

type DateOrderResult = { dateOrder: DateOrder } | { ambiguousDate: AmbiguousDate };

/** Returns the first day of a row, or null if its dates are invalid or too far apart. */
function parseFirstDay(texts: readonly string[], dateOrder: DateOrder): number | null {
  const days = texts.map((text) => parseDate(foldText(text), dateOrder)?.dayMs ?? NaN);
  const spanMs = Math.max(...days) - Math.min(...days);
  return spanMs <= EVENT_LIMITS.maxSpanDays * DAY_MS ? days[0] : null;
}

function containsDigit(text = ''): boolean {
  return /[0-9０-９]/.test(text);
}

function toUtcDayKey(dayMs: number): DayKey {
  return new Date(dayMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Decides the order of day and month from the rows that are valid in one order only. */
export function detectDateOrder({ format, columns, rows }: ImportTable): DateOrderResult {
  const dateColumns = columns.filter(({ name }) => format.dateColumns.includes(name));
  const rowCounts = { 'day-first': 0, 'month-first': 0 };
  let ambiguousDate: AmbiguousDate | undefined;

  for (const { rowNumber, values } of rows) {
    const texts = dateColumns.map(({ index }) => values[index]).filter(containsDigit);
    if (texts.every(startsWithYear)) continue;
    const dayFirst = parseFirstDay(texts, 'day-first');
    const monthFirst = parseFirstDay(texts, 'month-first');
    if (dayFirst === monthFirst) continue;
    if (monthFirst === null) rowCounts['day-first'] += 1;
    else if (dayFirst === null) rowCounts['month-first'] += 1;
    else
      ambiguousDate ??= {
        rowNumber,
        text: texts[0],
        readings: { 'day-first': toUtcDayKey(dayFirst), 'month-first': toUtcDayKey(monthFirst) },
      };
  }

  const [majority, minority] = [...DATE_ORDERS].sort(
    (first, second) => rowCounts[second] - rowCounts[first],
  );
  const isDecisive = rowCounts[majority] >= Math.max(rowCounts[minority] * DECISIVE_RATIO, 1);
  return ambiguousDate && !isDecisive ? { ambiguousDate } : { dateOrder: majority };
}
