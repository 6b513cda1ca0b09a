import { setHours } from 'date-fns/setHours';

import {
  type DiaperKind,
  type EventContent,
  getActiveDuration,
  getActiveIntervals,
  isFeed,
} from '../events/careEvent';
import { getEventKind } from '../events/eventKinds';
import { getSum } from '../math/statistics';
import { type DayKey, getDayInterval } from '../time/calendarDay';
import {
  clipIntervals,
  containsInstant,
  mergeIntervals,
  sumDurations,
  type TimeInterval,
} from '../time/interval';

const DAY_START_HOUR = 7;
const NIGHT_START_HOUR = 19;

/** Sleep is split at midnight. Every other event counts in full on the day that it starts. */
export interface DayTotals {
  day: DayKey;
  interval: TimeInterval;
  eventCount: number;
  feedCount: number;
  feedStarts: number[];
  bottleCount: number;
  nursingCount: number;
  nursingMs: number;
  /** Formula and pumped milk that the baby drank. */
  bottleMl: number;
  /** Milk expressed in pumping sessions, which are not feeds. */
  pumpingMl: number;
  /** Disjoint, so time covered by two records counts once. */
  sleepIntervals: TimeInterval[];
  sleepMs: number;
  daySleepMs: number;
  nightSleepMs: number;
  diaperCount: number;
  diaperCountByKind: Record<DiaperKind | 'unspecified', number>;
}

export function isEventOnDay({ type, startAt, endAt }: EventContent, day: TimeInterval): boolean {
  return type === 'sleep' && endAt !== null
    ? startAt < day.endAt && endAt > day.startAt
    : containsInstant(day, startAt);
}

/** Returns the periods of unbroken sleep: a pause ends one, and overlapping records form one. */
export function listSleepStretches(events: readonly EventContent[]): TimeInterval[] {
  return mergeIntervals(events.filter(({ type }) => type === 'sleep').flatMap(getActiveIntervals));
}

/** Returns the part of `day` that is not night, by the local clock. */
export function getDaytime(day: TimeInterval): TimeInterval {
  return {
    startAt: setHours(day.startAt, DAY_START_HOUR).getTime(),
    endAt: setHours(day.startAt, NIGHT_START_HOUR).getTime(),
  };
}

function sumAmounts(events: readonly EventContent[]): number {
  return getSum(events.map(({ amountMl }) => amountMl ?? 0));
}

function countDiapersByKind(diapers: readonly EventContent[]): DayTotals['diaperCountByKind'] {
  const counts = { wet: 0, dirty: 0, mixed: 0, dry: 0, unspecified: 0 };
  for (const { diaperKind } of diapers) counts[diaperKind ?? 'unspecified'] += 1;
  return counts;
}

/** `events` must include all that overlap `day`; others are ignored. */
export function computeDayTotals(events: readonly EventContent[], day: DayKey): DayTotals {
  const interval = getDayInterval(day);
  const dayEvents = events.filter((event) => isEventOnDay(event, interval));
  const feeds = dayEvents.filter(isFeed);
  const nursingFeeds = feeds.filter((feed) => getEventKind(feed) === 'nursing');
  const diapers = dayEvents.filter(({ type }) => type === 'diaper');
  const sleepIntervals = clipIntervals(listSleepStretches(dayEvents), interval);
  const sleepMs = sumDurations(sleepIntervals);
  const daySleepMs = sumDurations(clipIntervals(sleepIntervals, getDaytime(interval)));

  return {
    day,
    interval,
    eventCount: dayEvents.length,
    feedCount: feeds.length,
    feedStarts: feeds.map(({ startAt }) => startAt),
    bottleCount: feeds.length - nursingFeeds.length,
    nursingCount: nursingFeeds.length,
    nursingMs: getSum(nursingFeeds.map(getActiveDuration)),
    bottleMl: sumAmounts(feeds),
    pumpingMl: sumAmounts(dayEvents.filter(({ type }) => type === 'pumping')),
    sleepIntervals,
    sleepMs,
    daySleepMs,
    nightSleepMs: sleepMs - daySleepMs,
    diaperCount: diapers.length,
    diaperCountByKind: countDiapersByKind(diapers),
  };
}
