import { createFakeClock } from '../../../test/support/fakeDevice';
import type { ServerObserver } from '../../ports/serverObserver';
import { subscribeWithRetry } from '../subscribeWithRetry';

function subscribeToFailingSource() {
  jest.spyOn(console, 'warn').mockImplementation();
  const clock = createFakeClock(0);
  const attemptTimes: number[] = [];
  function subscribe({ onError }: ServerObserver<never>) {
    attemptTimes.push(clock.getTime());
    onError(new Error('permission-denied'));
    return jest.fn();
  }
  return { clock, attemptTimes, unsubscribe: subscribeWithRetry(clock, subscribe, jest.fn()) };
}

afterEach(() => jest.restoreAllMocks());

test('resubscribes with a delay that doubles up to one minute', async () => {
  const { clock, attemptTimes } = subscribeToFailingSource();
  await clock.advance(160_000);
  expect(attemptTimes).toEqual([0, 3000, 9000, 21_000, 45_000, 93_000, 153_000]);
});

test('unsubscribing cancels a pending retry', async () => {
  const { clock, attemptTimes, unsubscribe } = subscribeToFailingSource();
  unsubscribe();
  await clock.advance(160_000);
  expect(attemptTimes).toEqual([0]);
});
