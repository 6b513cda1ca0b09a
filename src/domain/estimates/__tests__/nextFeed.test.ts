import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../time/units';
import { estimateNextFeed, type FeedMethod } from '../nextFeed';
import { FEED_HOURS, getTime, repeatDaily } from './schedule';

function estimateFeed(method: FeedMethod, feeds: number[], now = feeds[feeds.length - 1]) {
  return estimateNextFeed(method, { feeds, sleeps: [] }, now);
}

describe('recentFeeds', () => {
  test('feeds at 08:00, 11:00 and 14:00 give 17:00', () => {
    expect(estimateFeed('recentFeeds', repeatDaily([8, 11, 14], 0))).toEqual({
      expectedAt: getTime(0, 17),
      gapMs: 3 * HOUR_MS,
    });
  });

  test('two feeds are not enough', () => {
    expect(estimateFeed('recentFeeds', repeatDaily([8, 11], 0))).toBeNull();
  });

  test('only the last six feeds count', () => {
    expect(estimateFeed('recentFeeds', repeatDaily([0, 9, 15, 16, 17, 18, 19], 0))?.gapMs).toBe(
      2 * HOUR_MS,
    );
  });

  test('a feed stops counting after 48 hours', () => {
    const feeds = repeatDaily([8, 11, 14], 0);

    expect(estimateFeed('recentFeeds', feeds, getTime(2, 8))).not.toBeNull();
    expect(estimateFeed('recentFeeds', feeds, getTime(2, 8) + 1)).toBeNull();
  });

  test('a feed logged by a phone whose clock is fast counts at once', () => {
    const now = getTime(0, 14) - MINUTE_MS;

    expect(estimateFeed('recentFeeds', repeatDaily([8, 11, 14], 0), now)?.expectedAt).toBe(
      getTime(0, 17),
    );
  });
});

describe('dailyPattern', () => {
  const week = repeatDaily(FEED_HOURS, 6);

  test('expects the long gap after the evening feed', () => {
    expect(estimateFeed('dailyPattern', week)?.expectedAt).toBe(getTime(7, 7));
  });

  test('expects the short gap after the morning feed', () => {
    expect(estimateFeed('dailyPattern', [...week, getTime(7, 7)])?.expectedAt).toBe(getTime(7, 10));
  });

  test('a late evening feed does not move the morning feed', () => {
    const feeds = [...week.slice(0, -1), getTime(6, 19.5)];

    expect(estimateFeed('dailyPattern', feeds)?.expectedAt).toBe(getTime(7, 7));
  });

  test('a top-up minutes after each feed is not taken for the rhythm', () => {
    const feeds = [
      ...week.flatMap((startAt) => [startAt, startAt + 10 * MINUTE_MS]),
      getTime(7, 7),
    ];

    expect(estimateFeed('dailyPattern', feeds)?.gapMs).toBeGreaterThan(2.5 * HOUR_MS);
  });

  test('follows the recent feeds until there is a pattern', () => {
    expect(estimateFeed('dailyPattern', repeatDaily([8, 10, 14], 0))?.gapMs).toBe(3 * HOUR_MS);
  });

  test('always expects the next feed after the last', () => {
    const minuteLists = fc.uniqueArray(fc.integer({ min: 0, max: 48 * 60 }), {
      minLength: 3,
      maxLength: 30,
    });
    const property = fc.property(minuteLists, (minutes) => {
      const feeds = minutes
        .map((minute) => getTime(0, minute / 60))
        .sort((first, second) => first - second);
      expect(estimateFeed('dailyPattern', feeds)?.gapMs).toBeGreaterThan(0);
    });
    fc.assert(property, { seed: 1 });
  });
});
