import { getMedian } from '../math/statistics';
import { DAY_MS } from '../time/units';
import { isRegularGap } from './dailyPattern';
import { estimateNextFeed, listFeedGaps, type FeedMethod } from './nextFeed';
import { ACCURACY_DAYS, type RhythmHistory } from './rhythmHistory';

const MIN_COMPARISON_COUNT = 5;

/**
 * Replays `method` at each feed of the last week, with only the feeds known then, and returns its
 * median absolute error in milliseconds, or null when too few feeds can be compared.
 */
export function measureFeedError(
  method: FeedMethod,
  history: RhythmHistory,
  now: number,
): number | null {
  const errors = listFeedGaps(history.feeds)
    .filter(
      (gap) => isRegularGap(gap) && gap.endAt <= now && now - gap.startAt <= ACCURACY_DAYS * DAY_MS,
    )
    .flatMap((gap) => {
      const feeds = history.feeds.filter((startAt) => startAt <= gap.startAt);
      const estimate = estimateNextFeed(method, { feeds, sleeps: [] }, gap.startAt);
      return estimate ? [Math.abs(estimate.expectedAt - gap.endAt)] : [];
    });
  return errors.length < MIN_COMPARISON_COUNT ? null : getMedian(errors);
}
