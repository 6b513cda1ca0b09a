import { createEventContent, type EventContent } from '../events/careEvent';
import { getEventType } from '../events/eventKinds';
import { EVENT_LIMITS } from '../events/eventLimits';
import { subtractIntervals, sumDurations, type TimeInterval } from '../time/interval';
import { createSideFields, getOtherSide, type SideFields } from './nursingSides';
import {
  advanceStopwatch,
  getCurrentSide,
  getElapsedMs,
  getStoredSpan,
  type Stopwatch,
} from './stopwatch';

/** Joins the pauses beyond the storable count into one of the same total duration. */
function limitPauseCount(pauses: TimeInterval[]): TimeInterval[] {
  if (pauses.length <= EVENT_LIMITS.maxPauseCount) return pauses;
  const lastIndex = EVENT_LIMITS.maxPauseCount - 1;
  const { startAt } = pauses[lastIndex];
  const endAt = startAt + sumDurations(pauses.slice(lastIndex));
  return [...pauses.slice(0, lastIndex), { startAt, endAt }];
}

function getSideFields(stopwatch: Stopwatch, now: number): SideFields | null {
  const side = getCurrentSide(stopwatch);
  if (side === null) return null;
  return createSideFields(
    side,
    getElapsedMs(stopwatch, now, side),
    getElapsedMs(stopwatch, now, getOtherSide(side)),
  );
}

/** Returns the event that `stopwatch` makes if it is stopped at `now`. */
export function getStopwatchContent(stopwatch: Stopwatch, now: number): EventContent {
  const advanced = advanceStopwatch(stopwatch, now);
  const span = getStoredSpan(advanced);
  return createEventContent({
    type: getEventType(stopwatch.kind),
    // An event must end after it starts, even when no time has elapsed.
    startAt: Math.min(span.startAt, span.endAt - 1),
    endAt: span.endAt,
    pauses: limitPauseCount(subtractIntervals(span, advanced.segments)),
    note: stopwatch.note,
    ...getSideFields(stopwatch, now),
  });
}
