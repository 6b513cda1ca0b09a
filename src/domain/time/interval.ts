import { getSum } from '../math/statistics';

/** A half-open span of time, [startAt, endAt), in epoch milliseconds. */
export interface TimeInterval {
  startAt: number;
  endAt: number;
}

export function containsInstant(interval: TimeInterval, instant: number): boolean {
  return instant >= interval.startAt && instant < interval.endAt;
}

export function sumDurations(intervals: readonly TimeInterval[]): number {
  return getSum(intervals.map(({ startAt, endAt }) => endAt - startAt));
}

/** Returns the non-empty parts of `intervals` that lie inside `bounds`. */
export function clipIntervals(
  intervals: readonly TimeInterval[],
  bounds: TimeInterval,
): TimeInterval[] {
  return intervals
    .map(({ startAt, endAt }) => ({
      startAt: Math.max(startAt, bounds.startAt),
      endAt: Math.min(endAt, bounds.endAt),
    }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

/** Returns the union of `intervals` as sorted, disjoint intervals. */
export function mergeIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const merged: TimeInterval[] = [];
  const sorted = [...intervals].sort((first, second) => first.startAt - second.startAt);
  for (const { startAt, endAt } of sorted) {
    const previous = merged.at(-1);
    if (previous && startAt <= previous.endAt) previous.endAt = Math.max(previous.endAt, endAt);
    else merged.push({ startAt, endAt });
  }
  return merged;
}

/** Returns the parts of `interval` that no entry of `exclusions` covers. */
export function subtractIntervals(
  interval: TimeInterval,
  exclusions: readonly TimeInterval[],
): TimeInterval[] {
  const remainder: TimeInterval[] = [];
  let startAt = interval.startAt;
  for (const exclusion of mergeIntervals(clipIntervals(exclusions, interval))) {
    remainder.push({ startAt, endAt: exclusion.startAt });
    startAt = exclusion.endAt;
  }
  remainder.push({ startAt, endAt: interval.endAt });
  return clipIntervals(remainder, interval);
}
