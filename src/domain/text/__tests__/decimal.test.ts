import { parseDecimal } from '../decimal';

test.each([
  ['2,5', 2.5],
  [' 120 ', 120],
  ['.5', 0.5],
  ['１２０', 120],
  ['3,450', 3.45],
])('"%s" is %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each(['', 'abc', '-1', '1e3', '1.2.3'])('"%s" is not a number', (text) => {
  expect(parseDecimal(text)).toEqual({ error: 'notANumber' });
});

test('three digits after the separator are ambiguous when mayBeThousands is set', () => {
  expect(parseDecimal('1,200', { mayBeThousands: true })).toEqual({ error: 'ambiguousSeparator' });
});
