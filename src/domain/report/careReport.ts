import { APP_NAME } from '../../constants/branding';
import type { CareEvent } from '../events/careEvent';
import { formatAge } from '../family/age';
import type { BabyProfile } from '../family/baby';
import {
  computePeriodStatistics,
  describeAveraging,
  getFirstDay,
  type Period,
} from '../statistics/periodStatistics';
import type { DisplayFormat } from '../totals/displayFormat';
import { formatNightHours } from '../totals/totalsText';
import { renderDailyTable } from './dailyTable';
import { renderGrowth, renderMedicines } from './healthTables';
import { html, type Markup } from './markup';
import { renderStyles } from './reportStyles';

export interface CareReport {
  baby: Pick<BabyProfile, 'name' | 'birthDate'>;
  period: Period;
  /** The events that overlap `period`, oldest first. */
  events: readonly CareEvent[];
  growthEvents: readonly CareEvent[];
  firstEventAt: number | null;
  printedAt: number;
}

function renderHeader({ baby, period }: CareReport, { formatDay }: DisplayFormat): Markup {
  const ageText = `Born ${formatDay(baby.birthDate, 'withYear')} (${formatAge(baby.birthDate, period.today)})`;
  const periodText = `${formatDay(getFirstDay(period), 'withYear')} to ${formatDay(period.today, 'withYear')}`;
  return html`<header>
    <div>
      <h1>${baby.name}</h1>
      <p>${ageText}</p>
    </div>
    <div class="period">
      <h2>Summary of the last ${period.dayCount} days</h2>
      <p>${periodText}</p>
    </div>
  </header>`;
}

/** Returns a self-contained HTML document that prints on one page. */
export function renderCareReport(report: CareReport, format: DisplayFormat): string {
  const { baby, period, events, growthEvents, firstEventAt, printedAt } = report;
  const statistics = computePeriodStatistics(events, period, firstEventAt);
  const notes = [
    statistics.averagedDays.length > 0 ? describeAveraging(statistics.averagedDays) : '',
    `The last row ends at ${format.formatTime(printedAt)}.`,
    `Night is ${formatNightHours(period.today, format)}.`,
    'The longest sleep counts on the day it ended.',
    `As logged by the family in ${APP_NAME}.`,
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${baby.name}, summary to ${period.today}</title>
        ${renderStyles()}
      </head>
      <body>
        ${renderHeader(report, format)}
        <h2>Feeds, sleep and diapers</h2>
        <p class="note">${notes.join(' ')}</p>
        ${renderDailyTable(statistics, format)}
        <div class="columns">
          <section>
            <h2>Medicines</h2>
            ${renderMedicines(events, format)}
          </section>
          <section>
            <h2>Latest growth measurements</h2>
            ${renderGrowth(growthEvents, format)}
          </section>
        </div>
      </body>
    </html>`.source;
}
