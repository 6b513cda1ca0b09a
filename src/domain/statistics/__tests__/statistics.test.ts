import { buildEvent } from '../../../../test/support/buildEvent';
import type { CareEvent } from '../../events/careEvent';
import { HOUR_MS } from '../../time/units';
import {
  buildBottle,
  buildSleep,
  FORMAT,
  getInstant,
  TODAY,
} from '../../totals/__tests__/fixtures';
import { listDayLabels } from '../dayLabels';
import { buildGrowthSeries, describeGrowthPoint } from '../growthSeries';
import { listLoggedCharts } from '../loggedCharts';
import { createMetrics } from '../metrics';
import { describeMetricChart, describeMetricPeriod, getMetricAverage } from '../metricValues';
import { computePeriodStatistics, describeAveraging } from '../periodStatistics';
import { computeWeekSummary } from '../weekSummary';

const METRICS = createMetrics(FORMAT);

/** `feedCounts` has one entry per day; the last is today's. */
const buildFeeds = (feedCounts: number[]) =>
  feedCounts.flatMap((length, index) =>
    Array.from({ length }, () =>
      buildBottle(getInstant('12:00', index + 1 - feedCounts.length), 118.28),
    ),
  );

const computeStatistics = (events: CareEvent[], dayCount = 7) =>
  computePeriodStatistics(events, { today: TODAY, dayCount }, events[0].startAt);
const computeSummary = (events: CareEvent[]) =>
  computeWeekSummary(events, TODAY, events[0].startAt);

describe('averages', () => {
  test('leave out today and the days before logging began', () => {
    const { averagedDays } = computeStatistics(buildFeeds([6, 8, 1]));
    expect(getMetricAverage(METRICS.feeds, averagedDays)).toBe(7);
  });

  test('say when they include a day without records', () => {
    const { averagedDays } = computeStatistics(buildFeeds([6, 0, 6, 1]));
    expect(describeAveraging(averagedDays)).toBe(
      'Averages leave out today and days before logging began. Those below cover 3 days, 1 without records.',
    );
  });

  test('and totals are given in the user’s unit', () => {
    const { bottle } = createMetrics({ ...FORMAT, volumeUnit: 'oz' });
    expect(describeMetricPeriod(bottle, computeStatistics(buildFeeds([2, 1])))).toBe(
      'Average 8.0 oz · 12.0 oz in all',
    );
  });
});

describe('the week’s summary', () => {
  test('gives the change from the week before', () => {
    const events = buildFeeds([...Array(7).fill(8), ...Array(6).fill(6), 1]);
    expect(computeSummary(events)?.feeds).toEqual({ average: 6, change: -2 });
  });

  test('gives no change when the week before has no records', () => {
    expect(computeSummary(buildFeeds([5, 6, 1]))?.feeds).toEqual({ average: 5.5, change: null });
  });

  test('is absent on the first day of logging', () => {
    expect(computeSummary(buildFeeds([3]))).toBeNull();
  });
});

describe('the longest sleep', () => {
  const night = buildSleep(getInstant('22:00', -1), getInstant('06:00'));
  const listLastHours = (events: CareEvent[]) =>
    computeStatistics(events)
      .days.slice(-2)
      .map(({ longestSleepMs }) => longestSleepMs / HOUR_MS);

  test('counts in full on the day that it ends', () => {
    expect(listLastHours([night])).toEqual([0, 8]);
  });

  test('is broken by a pause', () => {
    const pauses = [{ startAt: getInstant('02:00'), endAt: getInstant('03:00') }];
    expect(listLastHours([{ ...night, pauses }])).toEqual([0, 4]);
  });
});

test('only what was logged is charted', () => {
  expect(listLoggedCharts(computeStatistics(buildFeeds([1])).days, FORMAT)).toEqual([
    'rhythm',
    'feeds',
    'bottle',
  ]);
});

test('30 days get four labels, from the first day to today', () => {
  const labels = listDayLabels(computeStatistics(buildFeeds([1]), 30).days, FORMAT);
  expect(labels.filter(Boolean)).toEqual(['17 Apr', '26 Apr', '6 May', 'Today']);
});

test('a 30-day chart is described by its extremes and today', () => {
  const { days } = computeStatistics(buildFeeds([9, 5, 7, 1]), 30);
  expect(describeMetricChart(METRICS.feeds, days, FORMAT)).toMatch(
    /^Lowest, .*14 May: 5\. Highest, .*13 May: 9\. Today, .*16 May: 1$/,
  );
});

test('a growth point gives its change since the last record of that measure, in the user’s units', () => {
  const events = [
    buildEvent({ type: 'development', startAt: getInstant('09:00', -7), weightKg: 4.5359 }),
    buildEvent({ type: 'development', startAt: getInstant('09:00', -3), lengthCm: 55 }),
    buildEvent({ type: 'development', startAt: getInstant('09:00'), weightKg: 4.7627 }),
  ];
  expect(describeGrowthPoint(buildGrowthSeries(events, 'weightKg', 'us'), 1, FORMAT)).toBe(
    '10.5 lb · +0.5 lb since 9 May',
  );
});
