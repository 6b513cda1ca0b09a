import { roundDecimal } from '../text/decimal';

export const GROWTH_SYSTEMS = ['metric', 'us'] as const;
export type GrowthSystem = (typeof GROWTH_SYSTEMS)[number];

export const GROWTH_FIELDS = ['weightKg', 'lengthCm', 'headCm'] as const;
export type GrowthField = (typeof GROWTH_FIELDS)[number];

interface GrowthMeasure {
  label: string;
  /** Limits in the stored, metric unit. */
  minimum: number;
  maximum: number;
  units: Record<GrowthSystem, { symbol: string; metricFactor: number }>;
}

const WEIGHT_UNITS = {
  metric: { symbol: 'kg', metricFactor: 1 },
  us: { symbol: 'lb', metricFactor: 0.45359237 },
};
const LENGTH_UNITS = {
  metric: { symbol: 'cm', metricFactor: 1 },
  us: { symbol: 'in', metricFactor: 2.54 },
};

export const GROWTH_MEASURES: Record<GrowthField, GrowthMeasure> = {
  weightKg: { label: 'Weight', minimum: 0.2, maximum: 50, units: WEIGHT_UNITS },
  lengthCm: { label: 'Length', minimum: 20, maximum: 150, units: LENGTH_UNITS },
  headCm: { label: 'Head size', minimum: 15, maximum: 65, units: LENGTH_UNITS },
};

/** Converts `value` from the unit of `system` to the stored unit of `field`. */
export function toMetricGrowth(field: GrowthField, value: number, system: GrowthSystem): number {
  return roundDecimal(value * GROWTH_MEASURES[field].units[system].metricFactor, 4);
}

/** Converts a stored `value` to the unit of `system` at display precision. */
export function fromMetricGrowth(field: GrowthField, value: number, system: GrowthSystem): number {
  return roundDecimal(value / GROWTH_MEASURES[field].units[system].metricFactor, 2);
}

export function formatGrowth(field: GrowthField, value: number, system: GrowthSystem): string {
  return `${fromMetricGrowth(field, value, system)} ${GROWTH_MEASURES[field].units[system].symbol}`;
}
