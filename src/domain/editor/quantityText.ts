import { type DecimalResult, parseDecimal } from '../text/decimal';
import { findUnitSymbol } from '../units/unitSymbol';

/** Halves, thirds and quarters only: "7/8" could be pounds and ounces, and "60/120" two amounts. */
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?([1-3])[/⁄]([2-4])$/;

export interface QuantityUnits {
  /** The unit of the field. */
  symbol: string;
  /** By symbol, the size in the stored unit of each unit that the text may name. */
  unitSizes: Readonly<Record<string, number>>;
}

function parseFraction(text: string): DecimalResult | null {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) return null;
  const [, integerPart = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? { value: Number(integerPart) + fraction } : null;
}

/** Parses "2,5", "4½" or "120ml" to a value in the unit `symbol`. */
export function parseQuantityText(
  text: string,
  { symbol, unitSizes }: QuantityUnits,
): DecimalResult {
  // Without the space, NFKC would turn "4½" into "41⁄2".
  const normalized = text.replace(/[¼½¾⅓⅔]/, ' $&').normalize('NFKC');
  const [numberText] = normalized.split(/[a-z]/i, 1);
  const unitText = normalized.slice(numberText.length);
  const typedSymbol = unitText === '' ? symbol : findUnitSymbol(unitText);
  if (typedSymbol === undefined || !(typedSymbol in unitSizes)) return { error: 'notANumber' };

  const result =
    parseFraction(numberText.trim()) ??
    parseDecimal(numberText, { mayBeThousands: typedSymbol === 'ml' });
  const factor = unitSizes[typedSymbol] / unitSizes[symbol];
  return 'value' in result ? { value: result.value * factor } : result;
}
