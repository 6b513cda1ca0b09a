import { MINUTE_MS } from '../../time/units';
import { measureFeedError } from '../feedAccuracy';
import { FEED_HOURS, getTime, repeatDaily } from './schedule';

const HISTORY = { feeds: repeatDaily(FEED_HOURS, 13), sleeps: [] };

test('the daily pattern makes no error on a fixed schedule', () => {
  expect(measureFeedError('dailyPattern', HISTORY, getTime(13, 20))).toBe(0);
});

test('the mean gap of 4 h 48 min misses daytime gaps of 3 h by 108 min', () => {
  expect(measureFeedError('recentFeeds', HISTORY, getTime(13, 20))).toBe(108 * MINUTE_MS);
});

test('one day of feeds gives no figure', () => {
  expect(measureFeedError('recentFeeds', HISTORY, getTime(0, 20))).toBeNull();
});

test('feeds older than a week give no figure', () => {
  expect(measureFeedError('recentFeeds', HISTORY, getTime(21, 0))).toBeNull();
});
