import {
  GROWTH_FIELDS,
  GROWTH_MEASURES,
  GROWTH_SYSTEMS,
  type GrowthField,
  toMetricGrowth,
} from '../../units/growth';
import type { Cell } from '../columns';
import { isGrowthInRange } from '../contentLimits';
import type { DraftBody } from '../importFormat';
import { readQuantity } from '../quantities';
import { findUnitSymbol } from '../../units/unitSymbol';

/** Returns null for other units, such as "lbs.oz", whose decimals have no established meaning. */
function convertMeasurement(field: GrowthField, value: number, unit: string): number | null {
  const symbol = findUnitSymbol(unit);
  const { units } = GROWTH_MEASURES[field];
  const system = GROWTH_SYSTEMS.find((candidate) => units[candidate].symbol === symbol);
  return system ? toMetricGrowth(field, value, system) : null;
}

/** A measurement that cannot be charted is kept in the note. */
export function readGrowthBody(cells: Record<GrowthField, Cell>): DraftBody {
  const fields: DraftBody['fields'] = { type: 'development' };
  const details: string[] = [];
  const warnings: string[] = [];

  for (const field of GROWTH_FIELDS) {
    const quantity = readQuantity(cells[field]);
    if (!quantity?.value) continue;
    const value = convertMeasurement(field, quantity.value, quantity.unit);
    if (value !== null && isGrowthInRange(field, value)) {
      fields[field] = value;
      continue;
    }
    const detail = `${GROWTH_MEASURES[field].label} ${quantity.value} ${quantity.unit}`.trim();
    const cause = value === null ? 'its unit is unclear' : 'it is out of range';
    details.push(detail);
    warnings.push(`${detail} is kept in the note, because ${cause}.`);
  }
  return { fields, details, warning: warnings.join(' ') || undefined };
}
