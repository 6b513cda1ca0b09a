import { getSum } from '../math/statistics';
import type { TimeInterval } from '../time/interval';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { PATTERN_DAYS } from './rhythmHistory';

/** A shorter gap is a break within one feed or sleep; a longer one is a lapse in logging. */
const MIN_GAP_MS = 30 * MINUTE_MS;
export const MAX_GAP_MS = 12 * HOUR_MS;
const MIN_GAP_COUNT = 5;

const TIME_OF_DAY_DEVIATION_MS = 45 * MINUTE_MS;
/** Lets gaps from any time of day decide when none began near this one. */
const MIN_SIMILARITY = 0.002;
const HALF_LIFE_MS = 4 * DAY_MS;
/** A gap this long, such as the night's, ends by the clock rather than after a set duration. */
const CLOCK_BOUND_GAP_MS = 6 * HOUR_MS;
const CLOCK_BOUND_RANGE_MS = 3 * HOUR_MS;

interface WeightedValue {
  value: number;
  weight: number;
}

export function isRegularGap({ startAt, endAt }: TimeInterval): boolean {
  return endAt - startAt > MIN_GAP_MS && endAt - startAt <= MAX_GAP_MS;
}

/**
 * Estimates the duration of a gap that begins at `startAt`: the median of `pastGaps`, weighted
 * towards recent ones that began at the same time of day. Returns null when there are too few.
 */
export function estimateGapDuration(
  pastGaps: readonly TimeInterval[],
  startAt: number,
): number | null {
  const gaps = pastGaps.filter(
    (gap) => isRegularGap(gap) && startAt - gap.startAt <= PATTERN_DAYS * DAY_MS,
  );
  if (gaps.length < MIN_GAP_COUNT) return null;
  return Math.round(getWeightedMedian(gaps.map((gap) => projectGap(gap, startAt))));
}

function projectGap(gap: TimeInterval, startAt: number): WeightedValue {
  const durationMs = gap.endAt - gap.startAt;
  const ageMs = startAt - gap.startAt;
  const timeOfDayOffsetMs = ageMs - Math.round(ageMs / DAY_MS) * DAY_MS;
  const clockBoundShare =
    Math.abs(timeOfDayOffsetMs) < CLOCK_BOUND_RANGE_MS
      ? Math.min(1, durationMs / CLOCK_BOUND_GAP_MS)
      : 0;
  const similarity = Math.exp(-0.5 * (timeOfDayOffsetMs / TIME_OF_DAY_DEVIATION_MS) ** 2);
  return {
    value: durationMs - clockBoundShare * timeOfDayOffsetMs,
    weight: (similarity + MIN_SIMILARITY) * 0.5 ** (ageMs / HALF_LIFE_MS),
  };
}

function getWeightedMedian(entries: readonly WeightedValue[]): number {
  const sorted = [...entries].sort((first, second) => first.value - second.value);
  let remainingWeight = getSum(sorted.map((entry) => entry.weight)) / 2;
  let index = 0;
  while (remainingWeight > sorted[index].weight) remainingWeight -= sorted[index++].weight;
  return sorted[index].value;
}
