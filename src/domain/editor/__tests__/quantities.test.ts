import { toEditorValues } from '../editorValues';
import { stepAmount } from '../quantities';
import { buildContext, submitForm } from './submitForm';

describe('amounts', () => {
  test.each([
    ['4', 'oz', 118.28],
    ['2,5', 'oz', 73.925],
    ['4 OZ', 'oz', 118.28],
    ['16.9', 'oz', 499.733],
    ['0.04', 'oz', 1.183],
    [' 120 ', 'ml', 120],
    ['120ml', 'ml', 120],
    ['120 mls', 'ml', 120],
    ['120cc', 'ml', 120],
    ['１２０㎖', 'ml', 120],
    ['4 fl. oz.', 'oz', 118.28],
    ['4 OZ', 'ml', 118.28],
    ['120ml', 'oz', 120],
    ['1/2', 'oz', 14.785],
    ['4 1/2 oz', 'oz', 133.065],
    ['4½', 'oz', 133.065],
    ['1', 'ml', 1],
    ['500', 'ml', 500],
  ] as const)('"%s" in %s is stored as %d ml', (amount, volumeUnit, expected) => {
    expect(submitForm('formula', { amount }, { volumeUnit }).content?.amountMl).toBe(expected);
  });

  test('118.28 ml is shown again as 4 oz', () => {
    const { base, units } = buildContext('formula', {
      saved: { amountMl: 118.28 },
      volumeUnit: 'oz',
    });
    expect(toEditorValues(base, units).amount).toBe('4');
  });

  test.each([120, 500])('%i ml opened in oz and saved untouched is unchanged', (amountMl) => {
    expect(
      submitForm('formula', {}, { saved: { amountMl }, volumeUnit: 'oz' }).content?.amountMl,
    ).toBe(amountMl);
  });

  test('17 oz is refused with the limit in oz', () => {
    expect(submitForm('formula', { amount: '17' }, { volumeUnit: 'oz' }).errors.amount).toBe(
      'Enter a number between 0.04 and 16.9 oz.',
    );
  });

  test.each(['0', '501', '-5', '1e2', 'lots', '4 kg', '60/120', '41/2'])(
    '"%s" is refused as an amount in ml',
    (amount) => {
      expect(submitForm('formula', { amount }).errors.amount).toBe(
        'Enter a number between 1 and 500 ml.',
      );
    },
  );

  test('an ambiguous separator is named', () => {
    expect(submitForm('formula', { amount: '1,200' }).errors.amount).toMatch(
      /thousands or a decimal/,
    );
  });

  test.each([
    ['', 'ml', 1, '10'],
    ['125', 'ml', 1, '130'],
    ['125', 'ml', -1, '120'],
    ['10', 'ml', -1, '10'],
    ['500', 'ml', 1, '500'],
    ['2,5', 'oz', 1, '3'],
    ['16.5', 'oz', 1, '16.5'],
    ['5', 'ml', -1, '5'],
    ['16.9', 'oz', 1, '16.9'],
    ['900', 'ml', -1, '500'],
  ] as const)('stepping "%s" %s by %i gives %s', (text, unit, direction, expected) => {
    expect(stepAmount(text, unit, direction)).toBe(expected);
  });
});

describe('growth', () => {
  test('a weight in kg takes grams after a decimal comma', () => {
    expect(submitForm('development', { weightKg: '4,350' }).content).toMatchObject({
      weightKg: 4.35,
      lengthCm: null,
      headCm: null,
    });
  });

  test('US units are stored as metric', () => {
    const { content } = submitForm(
      'development',
      { weightKg: '7', weightOunces: '8', lengthCm: '20', headCm: '14' },
      { growthSystem: 'us' },
    );
    expect(content).toMatchObject({ weightKg: 3.4019, lengthCm: 50.8, headCm: 35.56 });
  });

  test('a typed unit overrides that of the field', () => {
    const { content } = submitForm('development', { weightKg: '7.5 lbs', lengthCm: '20 inches' });
    expect(content).toMatchObject({ weightKg: 3.4019, lengthCm: 50.8 });
  });

  test('a metric weight opened in US units and saved untouched is unchanged', () => {
    expect(
      submitForm('development', {}, { saved: { weightKg: 4.355 }, growthSystem: 'us' }).content
        ?.weightKg,
    ).toBe(4.355);
  });

  test('a weight typed in grams is refused with the limits', () => {
    expect(submitForm('development', { weightKg: '4350' }).errors.weightKg).toBe(
      'Enter a number between 0.2 and 50 kg.',
    );
  });

  test('more ounces than a pound holds are refused', () => {
    const { errors } = submitForm(
      'development',
      { weightKg: '7', weightOunces: '20' },
      { growthSystem: 'us' },
    );
    expect(errors).toEqual({ weightOunces: 'Enter a number between 0 and 16 oz.' });
  });
});
