import { type CareEvent, getActiveIntervals, isFeed } from '../events/careEvent';
import { type DayKey, getDayInterval, shiftDay } from '../time/calendarDay';
import { clipIntervals, sumDurations, type TimeInterval } from '../time/interval';
import { computeDayTotals, type DayTotals, isEventOnDay } from '../totals/dayTotals';

export interface TimelineEntry {
  event: CareEvent;
  startsOnEarlierDay: boolean;
  /** For a sleep that crosses midnight, the part that counts for this day. */
  dayShareMs: number | null;
  overlapsOtherSleep: boolean;
  /** For a feed, the time since the start of the previous one. */
  feedGapMs: number | null;
}

interface DayTimeline {
  totals: DayTotals;
  /** Newest first. */
  entries: TimelineEntry[];
}

/** Includes the previous day, which holds the feed before the first one of `day`. */
export function getTimelineInterval(day: DayKey): TimeInterval {
  return getDayInterval(shiftDay(day, -1), day);
}

function getDayShare(sleep: CareEvent, day: TimeInterval): number | null {
  const isWithinDay = sleep.startAt >= day.startAt && (sleep.endAt ?? sleep.startAt) <= day.endAt;
  return isWithinDay ? null : sumDurations(clipIntervals(getActiveIntervals(sleep), day));
}

function findOverlappingIds(sleeps: readonly CareEvent[]): Set<string> {
  const parts = sleeps.flatMap((sleep) =>
    getActiveIntervals(sleep).map((interval) => ({ ...interval, id: sleep.id })),
  );
  const overlappingParts = parts.filter((part) =>
    parts.some(
      (other) => other.id !== part.id && other.startAt < part.endAt && part.startAt < other.endAt,
    ),
  );
  return new Set(overlappingParts.map(({ id }) => id));
}

function getFeedGap(feed: CareEvent, feeds: readonly CareEvent[]): number | null {
  const previousFeed = feeds.findLast(({ startAt }) => startAt < feed.startAt);
  return previousFeed ? feed.startAt - previousFeed.startAt : null;
}

/** `events` are those that overlap `getTimelineInterval(day)`, oldest first. */
export function buildDayTimeline(events: readonly CareEvent[], day: DayKey): DayTimeline {
  const totals = computeDayTotals(events, day);
  const dayEvents = events.filter((event) => isEventOnDay(event, totals.interval));
  const overlappingIds = findOverlappingIds(dayEvents.filter(({ type }) => type === 'sleep'));
  const feeds = events.filter(isFeed);
  const entries = dayEvents.map((event) => ({
    event,
    startsOnEarlierDay: event.startAt < totals.interval.startAt,
    dayShareMs: event.type === 'sleep' ? getDayShare(event, totals.interval) : null,
    overlapsOtherSleep: overlappingIds.has(event.id),
    feedGapMs: isFeed(event) ? getFeedGap(event, feeds) : null,
  }));
  return { totals, entries: entries.reverse() };
}
