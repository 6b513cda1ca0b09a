const UNIT_SPELLINGS = [
  { symbol: 'ml', pattern: /^(ml|cc|millilit(re|er))s?$/ },
  { symbol: 'oz', pattern: /^(fl|fluid)?(oz|ounce)s?$/ },
  { symbol: 'kg', pattern: /^(kg|kilo|kilogram)s?$/ },
  { symbol: 'lb', pattern: /^(lb|pound)s?$/ },
  { symbol: 'cm', pattern: /^(cm|centimet(re|er))s?$/ },
  { symbol: 'in', pattern: /^(ins?|inch|inches)$/ },
];

/** Returns the symbol of the unit that `text` spells: "Fl. Oz." gives "oz". */
export function findUnitSymbol(text: string): string | undefined {
  const letters = text.toLowerCase().replace(/[\s.]/g, '');
  return UNIT_SPELLINGS.find(({ pattern }) => pattern.test(letters))?.symbol;
}
