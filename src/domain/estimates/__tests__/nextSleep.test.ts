import { HOUR_MS } from '../../time/units';
import { estimateNextSleep } from '../nextSleep';
import { getTime, repeatDaily } from './schedule';

const SLEEPS = repeatDaily([9, 12, 17], 6).map((startAt) => ({
  startAt,
  endAt: startAt + HOUR_MS,
}));

function estimateSleep(now: number) {
  return estimateNextSleep(
    { feeds: [], sleeps: SLEEPS.filter((sleep) => sleep.endAt <= now) },
    now,
  );
}

test.each([
  [10, 12],
  [13, 17],
])('waking at %i:00 gives the usual next sleep at %i:00', (wakeHour, sleepHour) => {
  expect(estimateSleep(getTime(6, wakeHour + 0.5))).toEqual({
    awakeSince: getTime(6, wakeHour),
    expectedAt: getTime(6, sleepHour),
  });
});

test('there is no estimate before the first sleep', () => {
  expect(estimateSleep(getTime(0, 0))).toBeNull();
});

test('one day of naps is not enough', () => {
  expect(estimateSleep(getTime(0, 19))).toBeNull();
});

test('there is no estimate once sleep has gone unlogged for 12 hours', () => {
  expect(estimateSleep(getTime(7, 7))).toBeNull();
});
