export type DecimalResult = { value: number } | { error: 'notANumber' | 'ambiguousSeparator' };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200" is 1200 in one locale and 1.2 in another. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses a non-negative number with a decimal point or a decimal comma. Pass
 * `mayBeThousands` for quantities where three digits after the separator could be a group.
 */
export function parseDecimal(text: string, { mayBeThousands = false } = {}): DecimalResult {
  const normalized = text.normalize('NFKC').trim();
  if (!DECIMAL_PATTERN.test(normalized)) return { error: 'notANumber' };
  if (mayBeThousands && AMBIGUOUS_PATTERN.test(normalized)) return { error: 'ambiguousSeparator' };
  return { value: Number(normalized.replace(',', '.')) };
}

export function roundDecimal(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}
