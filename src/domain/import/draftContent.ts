import { cleanText } from '../editor/editedContent';
import { createEventContent, type EventContent } from '../events/careEvent';
import { EVENT_LIMITS } from '../events/eventLimits';
import { eventContentSchema } from '../events/eventSchema';
import { countCharacters } from '../text/textLength';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { joinDetails } from '../totals/displayFormat';
import { RowError } from './importErrors';
import type { EventDraft } from './importFormat';
import { toInstant } from './timestamps';

/** Covers a file written in a time zone ahead of the device's. */
const FUTURE_TOLERANCE_MS = DAY_MS;
const CONTROL_CHARACTER_PATTERN = /[^\t\n -\uffff]/g;

const LIMIT_MESSAGES: Partial<Record<PropertyKey, string>> = {
  startAt: 'The date is not between 2000 and 2099. Check the year.',
  endAt: `It lasts more than ${EVENT_LIMITS.maxSpanDays} days.`,
  amountMl: `The amount is not between ${EVENT_LIMITS.minAmountMl} and ${EVENT_LIMITS.maxAmountMl} ml.`,
  medicineName: `The medicine’s name is longer than ${EVENT_LIMITS.maxMedicineNameLength} characters.`,
  dose: `The dose is longer than ${EVENT_LIMITS.maxDoseLength} characters.`,
  weightKg: 'The weight is out of range.',
  lengthCm: 'The length is out of range.',
  headCm: 'The head size is out of range.',
  leftMs: 'The time on the left side is too long.',
  rightMs: 'The time on the right side is too long.',
};

function resolveEnd({ end, durationMs }: EventDraft, startAt: number): number | null {
  const durationEndAt = durationMs ? startAt + durationMs : null;
  if (!end) return durationEndAt;
  const endAt = toInstant(end);
  // Across a daylight saving change, clock times are an hour off and the duration is right.
  const spansClockChange =
    durationEndAt !== null && Math.abs(Math.abs(endAt - durationEndAt) - HOUR_MS) <= MINUTE_MS;
  if (spansClockChange) return durationEndAt;
  return endAt === startAt ? durationEndAt : endAt;
}

function resolveTimes(draft: EventDraft, now: number): Pick<EventContent, 'startAt' | 'endAt'> {
  const { id, fields } = draft;
  const startAt = toInstant(draft.start);
  const endAt = resolveEnd(draft, startAt);
  // A record with an id was stored before, possibly by a device with a fast clock.
  const mayStartInFuture = id !== undefined || fields.type === 'doctor';
  if (startAt > now + FUTURE_TOLERANCE_MS && !mayStartInFuture)
    throw new RowError('The date is in the future.');
  if (endAt === null && fields.type === 'sleep') throw new RowError('The sleep has no length.');
  if (endAt !== null && endAt < startAt) throw new RowError('It ends before it starts.');
  return { startAt, endAt };
}

function composeNote({ fields, details }: EventDraft, extraDetails: readonly string[]): string {
  const parts = details.concat(extraDetails).filter(Boolean);
  if (parts.length === 0) return fields.note ?? '';
  const detailText = joinDetails([...new Set(parts)]).replace(CONTROL_CHARACTER_PATTERN, '');
  return joinDetails([fields.note ?? null, cleanText(detailText)]);
}

/** Returns the storable content of `draft`, or throws a `RowError`. */
export function resolveDraft(
  draft: EventDraft,
  extraDetails: readonly string[],
  now: number,
): { content: EventContent; warning?: string } {
  const { maxNoteLength } = EVENT_LIMITS;
  const { startAt, endAt } = resolveTimes(draft, now);
  const fullNote = composeNote(draft, extraDetails);
  const isTooLong = fullNote.length > maxNoteLength && countCharacters(fullNote) > maxNoteLength;
  const note = isTooLong ? `${[...fullNote].slice(0, maxNoteLength - 1).join('')}…` : fullNote;
  const content = createEventContent({ ...draft.fields, startAt, endAt, note: note || null });

  const issue = eventContentSchema.safeParse(content).error?.issues[0];
  if (issue) throw new RowError(LIMIT_MESSAGES[issue.path[0]] ?? 'A value is out of range.');
  return {
    content,
    warning: isTooLong ? `The note is cut to ${maxNoteLength} characters.` : draft.warning,
  };
}
