import { EVENT_LIMITS } from '../events/eventLimits';
import { clampValue } from '../math/clamp';
import { roundDecimal } from '../text/decimal';
import {
  fromMetricGrowth,
  GROWTH_MEASURES,
  type GrowthField,
  type GrowthSystem,
  toMetricGrowth,
} from '../units/growth';
import { ML_PER_UNIT, fromMillilitres, toMillilitres, type VolumeUnit } from '../units/volume';
import { parseQuantityText, type QuantityUnits } from './quantityText';

export const AMOUNT_STEPS: Record<VolumeUnit, number> = { ml: 10, oz: 0.5 };

/** A number that is typed in one unit and stored in another. The limits are in the stored unit. */
export interface Quantity extends QuantityUnits {
  minimum: number;
  maximum: number;
  toStored: (typedValue: number) => number;
  toTyped: (storedValue: number) => number;
}

/** `value` is null for empty or invalid text; `error` is the message for the user. */
export interface ParsedQuantity {
  value: number | null;
  error?: string;
}

/** The ounces of a weight that is typed as pounds and ounces; stored as a fraction of a pound. */
export const WEIGHT_OUNCES: Quantity = {
  symbol: 'oz',
  unitSizes: { oz: 1 / 16 },
  minimum: 0,
  maximum: 1,
  toStored: (ounces) => ounces / 16,
  toTyped: (pounds) => pounds * 16,
};

export function getAmountQuantity(unit: VolumeUnit): Quantity {
  return {
    symbol: unit,
    unitSizes: ML_PER_UNIT,
    minimum: EVENT_LIMITS.minAmountMl,
    maximum: EVENT_LIMITS.maxAmountMl,
    toStored: (amount) => toMillilitres(amount, unit),
    toTyped: (amountMl) => fromMillilitres(amountMl, unit),
  };
}

export function getGrowthQuantity(field: GrowthField, system: GrowthSystem): Quantity {
  const { minimum, maximum, units } = GROWTH_MEASURES[field];
  return {
    symbol: units[system].symbol,
    unitSizes: Object.fromEntries(
      Object.values(units).map((unit) => [unit.symbol, unit.metricFactor]),
    ),
    minimum,
    maximum,
    toStored: (value) => toMetricGrowth(field, value, system),
    toTyped: (value) => fromMetricGrowth(field, value, system),
  };
}

export function formatQuantity(storedValue: number | null, quantity: Quantity): string {
  return storedValue === null ? '' : String(quantity.toTyped(storedValue));
}

/** Rounds both limits inwards, so that each can be typed as it is shown. */
function describeRange({ minimum, maximum, symbol, unitSizes }: Quantity): string {
  const storedPerHundredth = unitSizes[symbol] / 100;
  const lowest = Math.ceil(roundDecimal(minimum / storedPerHundredth, 6)) / 100;
  const highest = Math.floor(roundDecimal(maximum / storedPerHundredth, 6)) / 100;
  return `between ${lowest} and ${highest} ${symbol}`;
}

/** Parses `text` into the stored unit. `addend`, in the typed unit, is added before the range check. */
export function parseQuantity(text: string, quantity: Quantity, addend = 0): ParsedQuantity {
  const isEmpty = text.trim() === '';
  if (isEmpty && addend === 0) return { value: null };
  const typed = isEmpty ? { value: 0 } : parseQuantityText(text, quantity);
  if ('error' in typed && typed.error === 'ambiguousSeparator') {
    return {
      value: null,
      error: `“${text.trim()}” could mean thousands or a decimal. Enter a number ${describeRange(quantity)}.`,
    };
  }
  const value = 'value' in typed ? quantity.toStored(typed.value + addend) : null;
  if (value === null || value < quantity.minimum || value > quantity.maximum) {
    return { value: null, error: `Enter a number ${describeRange(quantity)}.` };
  }
  return { value };
}

/** Returns the next multiple of the unit's step above (`direction` 1) or below (-1) `text`. */
export function stepAmount(text: string, unit: VolumeUnit, direction: 1 | -1): string {
  const step = AMOUNT_STEPS[unit];
  const typed = parseQuantityText(text, getAmountQuantity(unit));
  const stepCount = 'value' in typed ? typed.value / step : 0;
  const nextCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const maxCount = Math.floor(fromMillilitres(EVENT_LIMITS.maxAmountMl, unit) / step);
  const boundedCount = clampValue(nextCount, 1, maxCount);
  const isDirectionReversed = stepCount > 0 && (boundedCount - stepCount) * direction < 0;
  return isDirectionReversed ? text : String(boundedCount * step);
}
