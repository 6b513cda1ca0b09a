import { buildEvent } from '../../../../test/support/buildEvent';
import { toRhythmHistory } from '../rhythmHistory';

test('feeds are formula and breast milk, oldest first', () => {
  const events = [
    buildEvent({ type: 'formula', startAt: 100 }),
    buildEvent({ type: 'pumping', startAt: 50 }),
    buildEvent({ type: 'breastMilk', startAt: 20 }),
  ];

  expect(toRhythmHistory(events).feeds).toEqual([20, 100]);
});

test('deleted events are left out', () => {
  expect(
    toRhythmHistory([buildEvent({ type: 'formula', startAt: 100, deleted: true })]).feeds,
  ).toEqual([]);
});

test('overlapping sleeps become one', () => {
  const events = [
    buildEvent({ type: 'sleep', startAt: 30, endAt: 90 }),
    buildEvent({ type: 'sleep', startAt: 0, endAt: 60 }),
  ];

  expect(toRhythmHistory(events).sleeps).toEqual([{ startAt: 0, endAt: 90 }]);
});
