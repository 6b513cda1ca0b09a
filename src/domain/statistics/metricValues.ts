import { getSum } from '../math/statistics';
import { roundDecimal } from '../text/decimal';
import type { DateFormatter } from '../time/dateFormatter';
import { WEEK_DAY_COUNT } from '../totals/dayList';
import { joinDetails } from '../totals/displayFormat';
import type { Metric, MetricSeries } from './metrics';
import { type DayStatistics, getDailyAverage, type PeriodStatistics } from './periodStatistics';

export function getMetricValue({ series }: Metric, day: DayStatistics): number {
  return getSum(series.map(({ getValue }) => getValue(day)));
}

/** Keeps a trailing zero in a measurement ("14.0") but not in a count ("7"). */
export function formatMetricNumber({ unit, fractionDigits }: Metric, value: number): string {
  return unit === '' ? String(roundDecimal(value, fractionDigits)) : value.toFixed(fractionDigits);
}

function formatMetricValue(metric: Metric, value: number): string {
  return `${formatMetricNumber(metric, value)} ${metric.unit}`.trim();
}

export function getMetricAverage(
  metric: Metric,
  averagedDays: readonly DayStatistics[],
): number | null {
  return getDailyAverage(averagedDays, (day) => getMetricValue(metric, day));
}

/** Returns the series that are above zero on at least one of `days`. */
export function listLoggedSeries(
  { series }: Metric,
  days: readonly DayStatistics[],
): MetricSeries[] {
  return series.filter(({ getValue }) => days.some((day) => getValue(day) > 0));
}

export function describeMetricPeriod(
  metric: Metric,
  { days, averagedDays }: PeriodStatistics,
): string {
  const average = getMetricAverage(metric, averagedDays);
  const values = days.map((day) => getMetricValue(metric, day));
  return joinDetails([
    average !== null && `Average ${formatMetricValue(metric, average)}`,
    metric.periodFigure === 'sum' && `${formatMetricValue(metric, getSum(values))} in all`,
    metric.periodFigure === 'maximum' &&
      `${formatMetricValue(metric, Math.max(...values))} at most`,
  ]);
}

/** Describes a chart to a screen reader: every day of a week, or the extremes of a longer period. */
export function describeMetricChart(
  metric: Metric,
  days: readonly DayStatistics[],
  { formatDay }: DateFormatter,
): string {
  const bars = days.map((day) => ({ day: day.day, value: getMetricValue(metric, day) }));
  const describeBar = ({ day, value }: (typeof bars)[number]): string =>
    `${formatDay(day, 'long')}: ${formatMetricValue(metric, value)}`;
  if (bars.length <= WEEK_DAY_COUNT) return bars.map(describeBar).join('. ');

  const pastBars = bars
    .slice(0, -1)
    .filter(({ value }) => value > 0)
    .sort((first, second) => first.value - second.value);
  const todayText = `Today, ${describeBar(bars[bars.length - 1])}`;
  if (pastBars.length === 0) return todayText;
  return `Lowest, ${describeBar(pastBars[0])}. Highest, ${describeBar(pastBars[pastBars.length - 1])}. ${todayText}`;
}
