import { memo, type ReactElement } from 'react';

import { useDisplayFormat } from '../../context/displayFormat';
import { listDayLabels } from '../../domain/statistics/dayLabels';
import { createMetrics, type MetricId } from '../../domain/statistics/metrics';
import {
  describeMetricChart,
  describeMetricPeriod,
  formatMetricNumber,
  getMetricAverage,
  getMetricValue,
  listLoggedSeries,
} from '../../domain/statistics/metricValues';
import type { PeriodStatistics } from '../../domain/statistics/periodStatistics';
import { joinDetails } from '../../domain/totals/displayFormat';
import { formatNightHours } from '../../domain/totals/totalsText';
import { BarChart } from '../charts/BarChart';
import { ChartCard } from '../charts/ChartCard';
import { SERIES_COLORS } from '../charts/seriesColors';
import { DaySelector } from './DaySelector';

interface MetricCardProps {
  metricId: MetricId;
  statistics: PeriodStatistics;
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
      subtitle={joinDetails([
        describeMetricPeriod(metric, statistics),
        metricId === 'sleep' && `Night ${formatNightHours(days[0].day, format)}`,
      ])}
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
