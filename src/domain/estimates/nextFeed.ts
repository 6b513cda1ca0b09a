import { sumDurations, type TimeInterval } from '../time/interval';
import { HOUR_MS } from '../time/units';
import { estimateGapDuration } from './dailyPattern';
import type { RhythmHistory } from './rhythmHistory';

const RECENT_PERIOD_MS = 48 * HOUR_MS;
const RECENT_FEED_LIMIT = 6;
const MIN_FEED_COUNT = 3;

export const FEED_METHODS = ['recentFeeds', 'dailyPattern'] as const;

export type FeedMethod = (typeof FEED_METHODS)[number];

interface FeedEstimate {
  expectedAt: number;
  /** From the start of the last feed to `expectedAt`. */
  gapMs: number;
}

/**
 * Returns null with fewer than 3 feeds since 48 hours before `now`. 'recentFeeds' takes the mean
 * gap of the last 6 of those, and so does 'dailyPattern' until it has a pattern to follow.
 */
export function estimateNextFeed(
  method: FeedMethod,
  { feeds }: RhythmHistory,
  now: number,
): FeedEstimate | null {
  const recentFeeds = feeds
    .slice(-RECENT_FEED_LIMIT)
    .filter((startAt) => now - startAt <= RECENT_PERIOD_MS);
  if (recentFeeds.length < MIN_FEED_COUNT) return null;

  const lastFeedAt = recentFeeds[recentFeeds.length - 1];
  const recentGaps = listFeedGaps(recentFeeds);
  const patternGapMs =
    method === 'dailyPattern' ? estimateGapDuration(listFeedGaps(feeds), lastFeedAt) : null;
  const gapMs = patternGapMs ?? Math.round(sumDurations(recentGaps) / recentGaps.length);
  return { expectedAt: lastFeedAt + gapMs, gapMs };
}

export function listFeedGaps(feeds: readonly number[]): TimeInterval[] {
  return feeds.slice(1).map((endAt, index) => ({ startAt: feeds[index], endAt }));
}
