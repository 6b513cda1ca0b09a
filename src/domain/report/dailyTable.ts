import { createMetrics, type Metric } from '../statistics/metrics';
import {
  formatMetricNumber,
  getMetricAverage,
  getMetricValue,
  listLoggedSeries,
} from '../statistics/metricValues';
import type { DayStatistics, PeriodStatistics } from '../statistics/periodStatistics';
import { getDayRhythm, listHourLabels } from '../totals/dayRhythm';
import type { DisplayFormat } from '../totals/displayFormat';
import { html, type Markup, renderRow, renderTableHead } from './markup';

/** Each column is a metric whose `title` is its heading. Columns with no records are left out. */
function listColumns(days: readonly DayStatistics[], format: DisplayFormat): Metric[] {
  const { feeds, bottle, nursing, sleep, longestSleep, diapers } = createMetrics(format);
  const splitSeries = (metric: Metric): Metric[] =>
    metric.series.map((series) => ({ ...metric, title: series.label ?? '', series: [series] }));
  return [
    feeds,
    { ...bottle, title: 'Bottles' },
    { ...nursing, title: 'Nursing' },
    { ...sleep, title: 'Sleep' },
    ...splitSeries(sleep),
    { ...longestSleep, title: 'Longest' },
    diapers,
    ...splitSeries(diapers).filter(({ series }) => series[0].id !== 'unspecified'),
  ].filter((column) => listLoggedSeries(column, days).length > 0);
}

function toPercentage(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}

function renderRibbon(day: DayStatistics): Markup {
  const { sleeps, feeds } = getDayRhythm(day);
  return html`<svg aria-hidden="true">
    <rect class="track" width="100%" height="9" rx="2" />
    ${sleeps.map(({ start, length }) => html`<rect class="sleep" x="${toPercentage(start)}" width="${toPercentage(length)}" height="9" rx="2" />`)}
    ${feeds.map((position) => html`<circle class="feed" cx="${toPercentage(position)}" cy="4.5" r="1.7" />`)}
  </svg>`;
}

function renderDayRow(
  day: DayStatistics,
  columns: readonly Metric[],
  { formatDay }: DisplayFormat,
): Markup {
  return renderRow([
    `${formatDay(day.day, 'weekday')} ${formatDay(day.day, 'short')}`,
    ...columns.map((column) =>
      day.eventCount === 0 ? '–' : formatMetricNumber(column, getMetricValue(column, day)),
    ),
    renderRibbon(day),
  ]);
}

export function renderDailyTable(
  { days, averagedDays }: PeriodStatistics,
  format: DisplayFormat,
): Markup {
  const columns = listColumns(days, format);
  const averages = columns.map((column) => {
    const average = getMetricAverage(column, averagedDays);
    return average === null ? '–' : formatMetricNumber(column, average);
  });
  const hourLabels = listHourLabels(format.locale).map((label) => html`<span>${label}</span>`);
  const headings = [
    html`Date<small>&nbsp;</small>`,
    ...columns.map(({ title, unit }) => html`${title}<small>&nbsp;${unit}</small>`),
    html`Sleep (bars) and feeds (dots)<small class="hours">${hourLabels}</small>`,
  ];
  return html`<table class="days">
    ${renderTableHead(headings)}
    <tbody>
      ${days.map((day) => renderDayRow(day, columns, format))}
    </tbody>
    <tfoot>
      ${renderRow(['Average', ...averages, ''])}
    </tfoot>
  </table>`;
}
