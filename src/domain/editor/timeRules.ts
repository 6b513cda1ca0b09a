import { type EventContent, getActiveDuration } from '../events/careEvent';
import { isTimedKind } from '../events/eventKinds';
import { EVENT_LIMITS } from '../events/eventLimits';
import { isImplausiblyLong } from '../stopwatch/plausibleDuration';
import { DAY_MS } from '../time/units';
import { EDITOR_LAYOUTS } from './editorLayouts';
import type { EditorContext, EditorValues } from './editorValues';

// A saved time that is left as it is may lie in the future: another phone's clock can be fast.

export function findStartError(
  startAt: number,
  { kind, base, isSaved, now }: EditorContext,
): string | undefined {
  if (startAt < EVENT_LIMITS.minInstant || startAt > EVENT_LIMITS.maxInstant)
    return 'Check the year of this date.';
  const isUnchanged = isSaved && startAt === base.startAt;
  if (startAt > now && !isUnchanged && !EDITOR_LAYOUTS[kind].mayStartInFuture) {
    return 'That time is in the future. Choose an earlier one.';
  }
  return undefined;
}

/** Checks a new start for the stopwatch whose event is `context.base`. */
export function findStopwatchStartError(
  startAt: number,
  context: EditorContext,
): string | undefined {
  const isBeforeEnd = startAt < (context.base.endAt ?? context.now);
  return (
    findStartError(startAt, context) ??
    (isBeforeEnd ? undefined : 'The start must be before the end.')
  );
}

export function findEndError(
  { startAt, endAt }: EditorValues,
  { kind, base, isSaved, now }: EditorContext,
): string | undefined {
  if (endAt === null) return kind === 'sleep' ? 'Choose when the sleep ended.' : undefined;
  if (endAt <= startAt) return 'The end must be after the start.';
  const isUnchanged = isSaved && endAt === base.endAt;
  if (endAt > now && !isUnchanged) return 'The end can’t be in the future.';
  if (endAt - startAt > EVENT_LIMITS.maxSpanDays * DAY_MS) {
    return `A record can last ${EVENT_LIMITS.maxSpanDays} days at most. Check both dates.`;
  }
  return undefined;
}

/** True for a sleep over 24 h, and for other timed kinds that last implausibly long. */
export function needsDurationConfirmation(
  content: EventContent,
  { kind, base, isSaved }: EditorContext,
): boolean {
  const isUnchanged = isSaved && content.startAt === base.startAt && content.endAt === base.endAt;
  if (isUnchanged || !isTimedKind(kind)) return false;
  return kind === 'sleep' ? getActiveDuration(content) > DAY_MS : isImplausiblyLong(kind, content);
}
