import * as v from 'valibot';

import { NURSING_SIDES, type NursingSide } from '../events/careEvent';
import { TIMED_KINDS } from '../events/eventKinds';
import { sumDurations, type TimeInterval } from '../time/interval';
import { integerSchema } from '../validation/baseSchemas';

const segmentSchema = v.object({
  startAt: integerSchema,
  endAt: integerSchema,
  side: v.nullable(v.picklist(NURSING_SIDES)),
});
type Segment = v.InferOutput<typeof segmentSchema>;

export const stopwatchSchema = v.object({
  /** Chosen at the start, so saving the same stopwatch twice writes one event. */
  eventId: v.string(),
  kind: v.picklist(TIMED_KINDS),
  /** A `stopped` stopwatch has an end and waits to be saved. */
  state: v.picklist(['running', 'paused', 'stopped']),
  /**
   * The timed spans in order; the gaps between them are pauses. While running, the last `endAt`
   * is the latest clock reading that was stored.
   */
  segments: v.pipe(v.array(segmentSchema), v.nonEmpty()),
  note: v.nullable(v.string()),
});
export type Stopwatch = v.InferOutput<typeof stopwatchSchema>;

export function createStopwatch({
  eventId,
  kind,
  startAt,
  side,
}: Pick<Stopwatch, 'eventId' | 'kind'> & Pick<Segment, 'startAt' | 'side'>): Stopwatch {
  return {
    eventId,
    kind,
    state: 'running',
    segments: [{ startAt, endAt: startAt, side }],
    note: null,
  };
}

function getLastSegment({ segments }: Stopwatch): Segment {
  return segments[segments.length - 1];
}

/** Returns the span from the start to the last stored instant. */
export function getStoredSpan(stopwatch: Stopwatch): TimeInterval {
  return { startAt: stopwatch.segments[0].startAt, endAt: getLastSegment(stopwatch).endAt };
}

export function getCurrentSide(stopwatch: Stopwatch): NursingSide | null {
  return getLastSegment(stopwatch).side;
}

/**
 * Advances `stopwatch` to `now`. A `now` before the last stored instant means that the clock was
 * set back: all instants then move back with it, which keeps the elapsed time.
 */
export function advanceStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  const lastSegment = getLastSegment(stopwatch);
  const offsetMs = now - lastSegment.endAt;
  if (offsetMs < 0) {
    const segments = stopwatch.segments.map(({ startAt, endAt, side }) => ({
      startAt: startAt + offsetMs,
      endAt: endAt + offsetMs,
      side,
    }));
    return { ...stopwatch, segments };
  }
  if (stopwatch.state !== 'running') return stopwatch;
  return {
    ...stopwatch,
    segments: [...stopwatch.segments.slice(0, -1), { ...lastSegment, endAt: now }],
  };
}

/** Returns the timed duration at `now` without pauses, for one `side` or in total. */
export function getElapsedMs(stopwatch: Stopwatch, now: number, side?: NursingSide): number {
  const { segments } = advanceStopwatch(stopwatch, now);
  return sumDurations(segments.filter((segment) => !side || segment.side === side));
}

export function pauseStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return { ...advanceStopwatch(stopwatch, now), state: 'paused' };
}

/** A paused stopwatch ends where its pause began. */
export function stopStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return { ...advanceStopwatch(stopwatch, now), state: 'stopped' };
}

/** Runs on `side` from `now`, whatever the state was. */
export function resumeStopwatch(
  stopwatch: Stopwatch,
  now: number,
  side: NursingSide | null = getCurrentSide(stopwatch),
): Stopwatch {
  const advanced = advanceStopwatch(stopwatch, now);
  if (advanced.state === 'running' && side === getCurrentSide(advanced)) return advanced;
  const segments = [...advanced.segments, { startAt: now, endAt: now, side }];
  return { ...advanced, state: 'running', segments };
}

/** Extends the first segment back to `startAt`, or drops what was timed before `startAt`. */
export function moveStopwatchStart(stopwatch: Stopwatch, now: number, startAt: number): Stopwatch {
  const advanced = advanceStopwatch(stopwatch, now);
  const span = getStoredSpan(advanced);
  const boundedStartAt = Math.min(startAt, span.endAt);
  const [first, ...rest] = advanced.segments.filter(({ endAt }) => endAt >= boundedStartAt);
  // A start inside a pause moves to the end of that pause, so paused time is never counted.
  const firstStartAt = startAt < span.startAt ? startAt : Math.max(first.startAt, boundedStartAt);
  return { ...advanced, segments: [{ ...first, startAt: firstStartAt }, ...rest] };
}
