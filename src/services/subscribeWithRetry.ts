import { MINUTE_MS, SECOND_MS } from '../domain/time/units';
import type { Clock } from '../ports/clock';
import type { ServerObserver } from '../ports/serverObserver';
import type { Unsubscribe } from '../ports/subscription';

const INITIAL_RETRY_DELAY_MS = 3 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Subscribes `onValue`, and subscribes again with exponential backoff after each error. */
export function subscribeWithRetry<Value>(
  clock: Clock,
  subscribe: (observer: ServerObserver<Value>) => Unsubscribe,
  onValue: (value: Value) => void,
): Unsubscribe {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let cancelRetry: Unsubscribe | undefined;

  const observer: ServerObserver<Value> = {
    onValue(value) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      onValue(value);
    },
    onError(error) {
      cancelRetry?.();
      cancelRetry = clock.setTimer(() => resubscribe(error), retryDelayMs);
    },
  };
  let unsubscribe = subscribe(observer);

  // Sign-out and removal also cause errors, but they unsubscribe before the retry logs anything.
  function resubscribe(error: unknown): void {
    console.warn('Resubscribing after a listener error:', error);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    unsubscribe();
    unsubscribe = subscribe(observer);
  }

  return () => {
    cancelRetry?.();
    unsubscribe();
  };
}
