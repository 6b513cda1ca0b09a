import type { CareEvent } from '../events/careEvent';
import { listDosesOfMedicine, type DoseEvent, listLastDoses } from '../medication/lastDoses';
import { toDayKey } from '../time/calendarDay';
import type { DisplayFormat } from '../totals/displayFormat';
import { formatGrowth, GROWTH_FIELDS, GROWTH_MEASURES } from '../units/growth';
import { html, type Markup, renderRow, renderTableHead } from './markup';

/** The rows that fit under a 30-day table. */
const MAX_ROW_COUNT = 8;

function renderMedicineRow(
  lastDose: DoseEvent,
  events: readonly CareEvent[],
  format: DisplayFormat,
): Markup {
  const doses = listDosesOfMedicine(events, lastDose.medicineName);
  return renderRow([
    lastDose.medicineName,
    doses.length,
    new Set(doses.map(({ startAt }) => toDayKey(startAt))).size,
    `${format.formatDay(toDayKey(lastDose.startAt), 'short')}, ${format.formatTime(lastDose.startAt)}`,
    lastDose.dose ?? '–',
  ]);
}

/** Names every medicine in `events`: the most recent in full, any others with a count of doses. */
export function renderMedicines(events: readonly CareEvent[], format: DisplayFormat): Markup {
  const lastDoses = listLastDoses(events);
  if (lastDoses.length === 0) return html`<p>None logged in these days.</p>`;
  const otherMedicines = lastDoses
    .slice(MAX_ROW_COUNT)
    .map(
      (dose) => `${dose.medicineName} (${listDosesOfMedicine(events, dose.medicineName).length})`,
    );
  return html`<table class="medicines">
      ${renderTableHead(['Medicine', 'Doses', 'Days', 'Last given', 'Last dose'])}
      ${lastDoses.slice(0, MAX_ROW_COUNT).map((dose) => renderMedicineRow(dose, events, format))}
    </table>
    ${otherMedicines.length > 0 ? html`<p class="note">Also: ${otherMedicines.join(', ')}</p>` : ''}`;
}

function renderGrowthRow(event: CareEvent, { formatDay, growthSystem }: DisplayFormat): Markup {
  const cells = GROWTH_FIELDS.map((field) => {
    const value = event[field];
    return value === null ? '–' : formatGrowth(field, value, growthSystem);
  });
  return renderRow([formatDay(toDayKey(event.startAt), 'withYear'), ...cells]);
}

/** Lists the latest measurements in `growthEvents` (oldest first), whatever their date. */
export function renderGrowth(growthEvents: readonly CareEvent[], format: DisplayFormat): Markup {
  const measurements = growthEvents.filter((event) =>
    GROWTH_FIELDS.some((field) => event[field] !== null),
  );
  if (measurements.length === 0) return html`<p>No measurements logged.</p>`;
  return html`<table>
    ${renderTableHead(['Date', ...GROWTH_FIELDS.map((field) => GROWTH_MEASURES[field].label)])}
    ${measurements
      .slice(-MAX_ROW_COUNT)
      .reverse()
      .map((event) => renderGrowthRow(event, format))}
  </table>`;
}
