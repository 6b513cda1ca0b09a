import { DIAPER_KIND_LABELS } from '../editor/choiceLabels';
import { DIAPER_KINDS, type DiaperKind } from '../events/careEvent';
import { formatCount } from '../text/plural';
import { formatDuration } from '../time/duration';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { type DisplayFormat, joinDetails } from '../totals/displayFormat';
import {
  describeDiapers,
  describeFeeds,
  describeNursing,
  describePumping,
  describeSleep,
} from '../totals/totalsText';
import { formatVolume, fromMillilitres } from '../units/volume';
import type { DayStatistics } from './periodStatistics';

export type MetricId =
  'sleep' | 'longestSleep' | 'feeds' | 'bottle' | 'nursing' | 'pumping' | 'diapers';
export type SeriesId =
  'sleep' | 'daySleep' | 'bottle' | 'nursing' | 'pumping' | DiaperKind | 'unspecified';

export interface MetricSeries {
  id: SeriesId;
  /** Names the series in the legend of a stacked chart. */
  label?: string;
  /** In the metric's `unit`. */
  getValue: (day: DayStatistics) => number;
}

/** A daily quantity that is charted as bars. Its `series` stack from the bottom up. */
export interface Metric {
  title: string;
  /** Empty for a count. */
  unit: string;
  fractionDigits: number;
  series: MetricSeries[];
  /** A figure for the whole period that is given beside the daily average. */
  periodFigure?: 'sum' | 'maximum';

  describeDay: (day: DayStatistics) => string;
}

function createSleepMetrics({
  formatTime,
}: DisplayFormat): Record<'sleep' | 'longestSleep', Metric> {
  const hours = { unit: 'h', fractionDigits: 1 };
  return {
    sleep: {
      ...hours,
      title: 'Sleep, hours',
      series: [
        { id: 'sleep', label: 'Night', getValue: (day) => day.nightSleepMs / HOUR_MS },
        { id: 'daySleep', label: 'Day', getValue: (day) => day.daySleepMs / HOUR_MS },
      ],
      describeDay: describeSleep,
    },
    longestSleep: {
      ...hours,
      title: 'Longest sleep, hours',
      periodFigure: 'maximum',
      series: [{ id: 'sleep', getValue: (day) => day.longestSleepMs / HOUR_MS }],
      describeDay: ({ longestSleep, longestSleepMs }) =>
        longestSleep
          ? joinDetails([
              formatDuration(longestSleepMs),
              `${formatTime(longestSleep.startAt)} to ${formatTime(longestSleep.endAt)}`,
            ])
          : 'No sleep ended on this day',
    },
  };
}

function createFeedMetrics({
  volumeUnit,
}: DisplayFormat): Record<'feeds' | 'bottle' | 'nursing' | 'pumping', Metric> {
  const volume = {
    unit: volumeUnit,
    fractionDigits: volumeUnit === 'ml' ? 0 : 1,
    periodFigure: 'sum' as const,
  };
  return {
    feeds: {
      title: 'Feeds',
      unit: '',
      fractionDigits: 1,
      series: [
        { id: 'bottle', label: 'Bottle', getValue: (day) => day.bottleCount },
        { id: 'nursing', label: 'Nursing', getValue: (day) => day.nursingCount },
      ],
      describeDay: (day) =>
        joinDetails([describeFeeds(day, volumeUnit), day.nursingMs > 0 && describeNursing(day)]),
    },
    bottle: {
      ...volume,
      title: `Bottles, total ${volumeUnit}`,
      series: [{ id: 'bottle', getValue: (day) => fromMillilitres(day.bottleMl, volumeUnit) }],
      describeDay: (day) =>
        joinDetails([
          formatCount(day.bottleCount, 'bottle'),
          formatVolume(day.bottleMl, volumeUnit),
        ]),
    },
    nursing: {
      title: 'Nursing, minutes',
      unit: 'min',
      fractionDigits: 0,
      series: [{ id: 'nursing', getValue: (day) => Math.floor(day.nursingMs / MINUTE_MS) }],
      describeDay: describeNursing,
    },
    pumping: {
      ...volume,
      title: `Pumping, ${volumeUnit}`,
      series: [{ id: 'pumping', getValue: (day) => fromMillilitres(day.pumpingMl, volumeUnit) }],
      describeDay: (day) => describePumping(day, volumeUnit),
    },
  };
}

function createDiaperMetric(): Metric {
  const labels = { ...DIAPER_KIND_LABELS, unspecified: 'Unspecified' };
  return {
    title: 'Diapers',
    unit: '',
    fractionDigits: 1,
    series: [...DIAPER_KINDS, 'unspecified' as const].map((kind) => ({
      id: kind,
      label: labels[kind],
      getValue: (day) => day.diaperCountByKind[kind],
    })),
    describeDay: describeDiapers,
  };
}

export function createMetrics(format: DisplayFormat): Record<MetricId, Metric> {
  return {
    ...createSleepMetrics(format),
    ...createFeedMetrics(format),
    diapers: createDiaperMetric(),
  };
}
