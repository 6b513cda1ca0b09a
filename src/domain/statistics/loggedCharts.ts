import type { DisplayFormat } from '../totals/displayFormat';
import { createMetrics, type MetricId } from './metrics';
import { listLoggedSeries } from './metricValues';
import type { DayStatistics } from './periodStatistics';

export type ChartId = MetricId | 'rhythm';

const CHART_ORDER: ChartId[] = [
  'sleep',
  'rhythm',
  'feeds',
  'bottle',
  'nursing',
  'diapers',
  'longestSleep',
  'pumping',
];

/** Returns, in display order, the charts that have something to show for `days`. */
export function listLoggedCharts(days: readonly DayStatistics[], format: DisplayFormat): ChartId[] {
  const metrics = createMetrics(format);
  const isLogged = (metricId: MetricId): boolean =>
    listLoggedSeries(metrics[metricId], days).length > 0;
  return CHART_ORDER.filter((chartId) =>
    chartId === 'rhythm' ? isLogged('sleep') || isLogged('feeds') : isLogged(chartId),
  );
}
