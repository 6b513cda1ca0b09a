import { isFeed, type CareEvent } from '../events/careEvent';
import { mergeIntervals, type TimeInterval } from '../time/interval';

/** How far back the daily pattern is learned from. */
export const PATTERN_DAYS = 14;
/** How far back past estimates are compared with what happened. */
export const ACCURACY_DAYS = 7;
/** The days of events to pass to `toRhythmHistory`; older ones change no result. */
export const RHYTHM_HISTORY_DAYS = PATTERN_DAYS + ACCURACY_DAYS;

/** Times in epoch milliseconds, oldest first. */
export interface RhythmHistory {
  /** Start times. */
  feeds: number[];
  sleeps: TimeInterval[];
}

/** Accepts `events` in any order. Sleeps that overlap, as when two people log one, become one. */
export function toRhythmHistory(events: readonly CareEvent[]): RhythmHistory {
  const visibleEvents = events.filter((event) => !event.deleted);
  const feeds = visibleEvents.filter(isFeed).map((event) => event.startAt);
  const sleeps = visibleEvents.flatMap(({ type, startAt, endAt }) =>
    type === 'sleep' && endAt !== null ? [{ startAt, endAt }] : [],
  );
  return { feeds: feeds.sort((first, second) => first - second), sleeps: mergeIntervals(sleeps) };
}
