import type { CareEvent } from '../events/careEvent';
import { roundDecimal } from '../text/decimal';
import { toDayKey } from '../time/calendarDay';
import { type DisplayFormat, joinDetails } from '../totals/displayFormat';
import {
  fromMetricGrowth,
  GROWTH_MEASURES,
  type GrowthField,
  type GrowthSystem,
} from '../units/growth';
import { formatSignedNumber } from './signedNumber';

export interface GrowthSeries {
  field: GrowthField;
  label: string;
  unit: string;
  /** Oldest first, with values in `unit`. */
  points: { eventId: string; measuredAt: number; value: number }[];
}

/** `events` must be sorted by `startAt`. */
export function buildGrowthSeries(
  events: readonly CareEvent[],
  field: GrowthField,
  system: GrowthSystem,
): GrowthSeries {
  const { label, units } = GROWTH_MEASURES[field];
  const points = events.flatMap((event) => {
    const metricValue = event[field];
    if (metricValue === null) return [];
    return {
      eventId: event.id,
      measuredAt: event.startAt,
      value: fromMetricGrowth(field, metricValue, system),
    };
  });
  return { field, label, unit: units[system].symbol, points };
}

/** Describes the point at `index`: "5.2 kg · +0.18 kg since 28 Dec". */
export function describeGrowthPoint(
  { points, unit }: GrowthSeries,
  index: number,
  { formatDay }: DisplayFormat,
): string {
  const valueText = `${points[index].value} ${unit}`;
  if (index === 0) return valueText;
  const previous = points[index - 1];
  const change = roundDecimal(points[index].value - previous.value, 2);
  const changeText = change === 0 ? 'no change' : `${formatSignedNumber(change)} ${unit}`;
  return joinDetails([
    valueText,
    `${changeText} since ${formatDay(toDayKey(previous.measuredAt), 'short')}`,
  ]);
}
