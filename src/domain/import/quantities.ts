import { parseDecimal } from '../text/decimal';
import { toMillilitres } from '../units/volume';
import { foldText } from './cellText';
import { type Cell, createCellError } from './columns';
import { findUnitSymbol } from '../units/unitSymbol';

const QUANTITY_PATTERN = /^([\d.,]{1,30})(?:e([+-]?\d\d?))?\s*([a-z][a-z. ]*)?$/;
const NO_VALUE_PATTERN = /^(|-|n\/a|null( [lr])?)$/i;
/** In these units "1,200" is plausible as 1200. Above 9,999 only the decimal reading is. */
const GROUPED_UNIT_PATTERN = /^(ml|min)/;

interface Quantity {
  value: number;
  unit: string;
}

export function hasValue({ text }: Cell): boolean {
  return !NO_VALUE_PATTERN.test(text);
}

/** Rounds off the binary error of the multiplication, so "1.1E+02" equals "110". */
function applyExponent(mantissa: number, exponent: string): number {
  return exponent === '' ? mantissa : Number((mantissa * 10 ** Number(exponent)).toPrecision(15));
}

/** Reads a non-negative number. A unit in the cell overrides the unit of the column. */
export function readQuantity(cell: Cell): Quantity | null {
  if (!hasValue(cell)) return null;
  const match = QUANTITY_PATTERN.exec(foldText(cell.text));
  const [, digits = '', exponent = '', unit = cell.unit] = match ?? [];
  const mayBeThousands =
    digits.length === '1,200'.length && exponent === '' && GROUPED_UNIT_PATTERN.test(unit);
  const result = parseDecimal(digits, { mayBeThousands });
  if ('value' in result) return { value: applyExponent(result.value, exponent), unit };
  if (result.error === 'ambiguousSeparator')
    throw createCellError(cell, 'could be a decimal or thousands. Write it without a separator');
  throw createCellError(cell, /^-\d/.test(cell.text) ? 'is negative' : 'is not a number');
}

export function readMillilitres(cell: Cell): number | null {
  const quantity = readQuantity(cell);
  if (!quantity) return null;
  const unit = findUnitSymbol(quantity.unit);
  if (unit !== 'ml' && unit !== 'oz') throw createCellError(cell, 'needs the unit ml or oz');
  return toMillilitres(quantity.value, unit);
}

/** Gives "2,50ml" and "2.5 ML" one spelling, "2.5 ml". Other text, "1,000 IU" included, is kept. */
export function normalizeQuantityText(text: string): string {
  const [, digits = '', exponent = '', unit = ''] = QUANTITY_PATTERN.exec(foldText(text)) ?? [];
  const result = parseDecimal(digits, { mayBeThousands: exponent === '' });
  return ('value' in result ? `${applyExponent(result.value, exponent)} ${unit}` : text).trim();
}
