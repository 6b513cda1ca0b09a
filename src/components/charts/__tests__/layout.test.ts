import { layOutBars } from '../barLayout';
import { listTicks } from '../valueAxis';

const NARROW_WIDTH = 254;

function layOutEqualBars(barCount: number) {
  const bars = Array.from({ length: barCount }, () => ({ values: [9, 5], totalText: '14.0' }));
  return layOutBars({ bars, average: null, selectedIndex: null }, NARROW_WIDTH);
}

test.each([
  [0, 2, 1, [0, 1, 2]],
  [0, 890, 1, [0, 500, 1000]],
  [4.33, 5.22, 0.1, [4, 4.5, 5, 5.5]],
  [5, 5, 0.1, [5, 5.1]],
])(
  'ticks enclose %d to %d with a step of at least %d',
  (minimum, maximum, minStep, expectedTicks) => {
    expect(listTicks(minimum, maximum, minStep)).toEqual(expectedTicks);
  },
);

test('seven bars each show their total on the narrowest phone', () => {
  expect(layOutEqualBars(7).labels.map(({ text }) => text)).toEqual(Array(7).fill('14.0'));
});

test('30 bars get a value axis in place of totals', () => {
  expect(layOutEqualBars(30).labels.map(({ text }) => text)).toEqual(['0', '5', '10', '15']);
});

test('a press beside the bars selects the nearest one', () => {
  expect([0, NARROW_WIDTH].map(layOutEqualBars(30).findIndexAt)).toEqual([0, 29]);
});
