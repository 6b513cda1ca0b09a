import { createEventContent, type EventContent } from '../events/careEvent';
import { EVENT_LIMITS } from '../events/eventLimits';
import { formatDuration } from '../time/duration';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { joinDetails } from '../totals/displayFormat';
import { cleanCellText } from './cellText';
import { exceedsLength, findLimitViolation } from './contentLimits';
import { RowError } from './importErrors';
import type { EventDraft } from './importFormat';
import { toInstant } from './timestamps';

/** Covers a file written in a time zone ahead of the device's. */
const FUTURE_TOLERANCE_MS = DAY_MS;
/** Exports round the start, the end and the duration to minutes separately. */
const ROUNDING_TOLERANCE_MS = 2 * MINUTE_MS;

function spansClockChange(startAt: number, endAt: number): boolean {
  return new Date(startAt).getTimezoneOffset() !== new Date(endAt).getTimezoneOffset();
}

function resolveEnd({ end, durationMs }: EventDraft, startAt: number): number | null {
  const endAt = end ? toInstant(end) : startAt;
  if (!durationMs) return endAt === startAt ? null : endAt;
  const durationEndAt = startAt + durationMs;
  // When clocks go back, an hour occurs twice, and only the duration says which one `end` is in.
  const isInRepeatedHour =
    Math.abs(endAt + HOUR_MS - durationEndAt) <= ROUNDING_TOLERANCE_MS &&
    (endAt < startAt || spansClockChange(endAt, durationEndAt));
  return endAt === startAt || isInRepeatedHour ? durationEndAt : endAt;
}

function findTimingWarning({ durationMs }: EventDraft, spanMs: number): string | undefined {
  if (!durationMs || Math.abs(spanMs - durationMs) <= ROUNDING_TOLERANCE_MS) return undefined;
  return `Its duration says ${formatDuration(durationMs)}, but start and end are ${formatDuration(spanMs)} apart. Those are used.`;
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
  return joinDetails([fields.note ?? null, cleanCellText(joinDetails([...new Set(parts)]))]);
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
  const isTooLong = exceedsLength(fullNote, maxNoteLength);
  const note = isTooLong ? `${[...fullNote].slice(0, maxNoteLength - 1).join('')}…` : fullNote;
  const content = createEventContent({ ...draft.fields, startAt, endAt, note: note || null });

  const violation = findLimitViolation(content);
  if (violation) throw new RowError(violation);
  const warnings = [
    draft.warning,
    findTimingWarning(draft, (endAt ?? startAt) - startAt),
    isTooLong && `The note is cut to ${maxNoteLength} characters.`,
  ];
  return { content, warning: warnings.filter(Boolean).join(' ') || undefined };
}
