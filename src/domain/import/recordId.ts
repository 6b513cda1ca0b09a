import type { EventContent } from '../events/careEvent';
import { MINUTE_MS } from '../time/units';
import { foldText } from './cellText';
import type { EventDraft } from './importFormat';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a. 32 bits suffice, because only records that start in the same minute can collide. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash >>> 0;
}

function toWholeMinutes(milliseconds: number): number {
  return Math.floor(milliseconds / MINUTE_MS);
}

const IDENTIFYING_FIELDS = [
  'type',
  'amountMl',
  'leftMs',
  'rightMs',
  'diaperKind',
  'medicineName',
  'dose',
  'weightKg',
  'lengthCm',
  'headCm',
  'note',
] as const satisfies readonly (keyof EventContent)[];

/**
 * Derives an id that does not depend on the device's time zone, on letter case or spacing, or on
 * seconds, which spreadsheets drop. Stored ids are compared with these: after any change to the
 * derivation, a repeated import would double every record.
 */
export function deriveRecordId({ fields, start, end, durationMs, details }: EventDraft): string {
  const endMinute = toWholeMinutes(end?.wallClockMs ?? start.wallClockMs + (durationMs ?? 0));
  const values = IDENTIFYING_FIELDS.map((field) => fields[field]).join('|');
  const hash = hashText(
    foldText(`${endMinute}|${values}|${details.join('')}`).replace(/[\s\0]/g, ''),
  );
  return `import-${toWholeMinutes(start.wallClockMs).toString(36)}-${hash.toString(36)}`;
}
