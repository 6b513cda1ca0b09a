import fc from 'fast-check';

import { clipIntervals, mergeIntervals, subtractIntervals, sumDurations } from '../interval';

const intervalArbitrary = fc
  .tuple(fc.nat(100), fc.integer({ min: 1, max: 50 }))
  .map(([startAt, length]) => ({ startAt, endAt: startAt + length }));

test('overlapping and touching intervals merge', () => {
  const intervals = [
    { startAt: 5, endAt: 8 },
    { startAt: 0, endAt: 5 },
    { startAt: 1, endAt: 2 },
    { startAt: 9, endAt: 10 },
  ];
  expect(mergeIntervals(intervals)).toEqual([
    { startAt: 0, endAt: 8 },
    { startAt: 9, endAt: 10 },
  ]);
});

test('the remainder and the excluded parts add up to the interval', () => {
  fc.assert(
    fc.property(intervalArbitrary, fc.array(intervalArbitrary), (interval, exclusions) => {
      const excluded = mergeIntervals(clipIntervals(exclusions, interval));
      const remainder = subtractIntervals(interval, exclusions);
      expect(sumDurations([...remainder, ...excluded])).toBe(sumDurations([interval]));
    }),
    { seed: 1 },
  );
});
