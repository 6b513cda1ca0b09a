import { memo, type ReactElement } from 'react';

import { useDisplayFormat } from '../../context/displayFormat';
import { getSum } from '../../domain/math/statistics';
import { listDayLabels } from '../../domain/statistics/dayLabels';
import { createMetrics, type Metric, type MetricId } from '../../domain/statistics/metrics';
import {
  describeMetricChart,
  formatMetricNumber,
  formatMetricValue,
  getMetricAverage,
  getMetricValue,
  listLoggedSeries,
} from '../../domain/statistics/metricValues';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';
import { joinDetails } from '../../domain/totals/displayFormat';
import { BarChart } from '../charts/BarChart';
import { ChartCard } from '../charts/ChartCard';
import { SERIES_COLORS } from '../charts/seriesColors';
import { DaySelector } from './DaySelector';

interface MetricCardProps {
  metricId: MetricId;
  statistics: PeriodStatistics;
}

function describePeriod(
  metricId: MetricId,
  metric: Metric,
  { days, averagedDays }: PeriodStatistics,
): string {
  const average = getMetricAverage(metric, averagedDays);
  const values = days.map((day) => getMetricValue(metric, day));
  const hasTotal = metricId === 'bottle' || metricId === 'pumping';
  return joinDetails([
    average !== null && `Average ${formatMetricValue(metric, average)}`,
    hasTotal && `${formatMetricValue(metric, getSum(values))} in all`,
    metricId === 'longestSleep' && `${formatMetricValue(metric, Math.max(...values))} at most`,
  ]);
}

export const MetricCard = memo(function MetricCard({
  metricId,
  statistics,
}: MetricCardProps): ReactElement {
  const format = useDisplayFormat();
  const { days, averagedDays } = statistics;
  const metric = createMetrics(format)[metricId];
  const series = listLoggedSeries(metric, days);
  const dayLabels = listDayLabels(days, format);
  const bars = days.map((day, index) => ({
    values: series.map(({ getValue }) => getValue(day)),
    totalText: day.eventCount === 0 ? '–' : formatMetricNumber(metric, getMetricValue(metric, day)),
    label: dayLabels[index],
  }));
  const chartLabel = `Chart of ${metric.title}. ${describeMetricChart(metric, days, format)}`;

  return (
    <ChartCard
      testID={`chart-${metricId}`}
      title={metric.title}
      subtitle={describePeriod(metricId, metric, statistics)}
      legend={series.flatMap(({ id, label }) => (label ? { label, color: SERIES_COLORS[id] } : []))}
    >
      <DaySelector
        days={days}
        describeDay={metric.describeDay}
        renderChart={(selectedIndex, onSelect) => (
          <BarChart
            label={chartLabel}
            bars={bars}
            seriesColors={series.map(({ id }) => SERIES_COLORS[id])}
            average={getMetricAverage(metric, averagedDays)}
            selectedIndex={selectedIndex}
            onSelect={onSelect}
          />
        )}
      />
    </ChartCard>
  );
});
