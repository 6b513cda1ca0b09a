import { type EventContent, getActiveDuration } from '../events/careEvent';
import type { TimedKind } from '../events/eventKinds';
import { DAY_MS, HOUR_MS } from '../time/units';
import type { Stopwatch } from './stopwatch';
import { getStopwatchContent } from './stopwatchContent';

const MAX_PLAUSIBLE_HOURS: Record<TimedKind, number> = {
  nursing: 2,
  formula: 2,
  pumpedMilk: 2,
  pumping: 2,
  sleep: 16,
  play: 4,
  tummyTime: 2,
  bath: 2,
};

/** True when `content` lasts far longer than usual for `kind`, or spans over a day with its pauses. */
export function isImplausiblyLong(kind: TimedKind, content: EventContent): boolean {
  if (content.endAt === null) return false;
  return (
    getActiveDuration(content) > MAX_PLAUSIBLE_HOURS[kind] * HOUR_MS ||
    content.endAt - content.startAt > DAY_MS
  );
}

export function isForgotten(stopwatch: Stopwatch, now: number): boolean {
  return isImplausiblyLong(stopwatch.kind, getStopwatchContent(stopwatch, now));
}
