import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { unparse } from 'papaparse';

import { type CareEvent, getActiveDuration } from '../events/careEvent';
import { EVENT_KIND_LABELS, getEventKind } from '../events/eventKinds';
import type { Membership } from '../family/membership';
import { roundDecimal } from '../text/decimal';
import { toDayKey } from '../time/calendarDay';
import type { TimeInterval } from '../time/interval';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import {
  ESCAPED_TEXT_PATTERN,
  EXPORT_HEADINGS,
  INTERVAL_SEPARATOR,
  PAUSE_SEPARATOR,
} from './exportLayout';

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

type CsvValue = string | number | null;

export interface ExportNames {
  babyName: string;
  members: readonly Pick<Membership, 'userId' | 'displayName'>[];
}

/** Local time with its UTC offset, so that it is both readable and exact in any time zone. */
function formatInstant(instant: number): string {
  return formatRFC3339(instant, { fractionDigits: instant % SECOND_MS === 0 ? 0 : 3 });
}

function formatPause({ startAt, endAt }: TimeInterval): string {
  return formatInstant(startAt) + INTERVAL_SEPARATOR + formatInstant(endAt);
}

function toSeconds(durationMs: number | null): number | null {
  return durationMs === null ? null : durationMs / SECOND_MS;
}

function listValues(event: CareEvent, { babyName, members }: ExportNames): CsvValue[] {
  const { endAt, createdBy } = event;
  const values: Record<(typeof EXPORT_HEADINGS)[number], CsvValue> = {
    Baby: babyName,
    Type: EVENT_KIND_LABELS[getEventKind(event)],
    Start: formatInstant(event.startAt),
    End: endAt === null ? null : formatInstant(endAt),
    'Duration (min)': endAt === null ? null : roundDecimal(getActiveDuration(event) / MINUTE_MS, 1),
    'Amount (ml)': event.amountMl,
    Side: event.breastSide,
    'Left (s)': toSeconds(event.leftMs),
    'Right (s)': toSeconds(event.rightMs),
    'Last side': event.lastSide,
    Diaper: event.diaperKind,
    Medicine: event.medicineName,
    Dose: event.dose,
    'Weight (kg)': event.weightKg,
    'Length (cm)': event.lengthCm,
    'Head size (cm)': event.headCm,
    Note: event.note,
    Pauses: event.pauses.map(formatPause).join(PAUSE_SEPARATOR),
    'Hushwren id': event.id,
    'Logged by': members.find(({ userId }) => userId === createdBy)?.displayName ?? 'Former member',
  };
  return EXPORT_HEADINGS.map((heading) => values[heading]);
}

function formatLines(rows: CsvValue[][]): string {
  // All text is quoted: a spreadsheet that also splits at semicolons could otherwise start a cell,
  // and with it a formula, in the middle of a note.
  const csv = unparse(rows, {
    newline: NEWLINE,
    escapeFormulae: ESCAPED_TEXT_PATTERN,
    quotes: (value: CsvValue) => typeof value === 'string' && value !== '',
  });
  return csv + NEWLINE;
}

export function formatExportHeader(): string {
  return BYTE_ORDER_MARK + formatLines([[...EXPORT_HEADINGS]]);
}

/** Returns one terminated CSV line for each of `events`, which must not be empty. */
export function formatExportRows(events: readonly CareEvent[], names: ExportNames): string {
  return formatLines(events.map((event) => listValues(event, names)));
}

/** Returns "Hushwren-Mina-2027-01-07.csv", without ASCII characters that are unsafe in a path. */
export function getExportFileName(babyName: string, now: number): string {
  const stem = `Hushwren ${babyName} ${toDayKey(now)}`;
  return `${stem.replace(/[^\w\u00c0-\uffff]+/g, '-')}.csv`;
}
