import * as v from 'valibot';

import {
  advanceStopwatch,
  getStoredSpan,
  type Stopwatch,
  stopwatchSchema,
} from '../../domain/stopwatch/stopwatch';
import { SECOND_MS } from '../../domain/time/units';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { BabyScope } from '../scope';
import { openPersistedStore, type PersistedStore } from '../storage/persistedStore';

const CLOCK_CHECK_INTERVAL_MS = 2 * SECOND_MS;

interface StopwatchStore extends PersistedStore<Stopwatch | null> {
  /** Applies `transition` at the current time. Has no effect without a stopwatch. */
  applyTransition(transition: (stopwatch: Stopwatch, now: number) => Stopwatch): Promise<void>;
  /** Keeps the elapsed time when the clock is set back. */
  watchClock(): Unsubscribe;
}

export async function openStopwatchStore({
  storage,
  clock,
  lifecycle,
}: Pick<BabyScope, 'storage' | 'clock' | 'lifecycle'>): Promise<StopwatchStore> {
  const store = await openPersistedStore(storage, {
    key: 'stopwatch',
    schema: v.nullable(stopwatchSchema),
    defaultState: null,
  });
  /** The latest clock reading since the stopwatch was last stored; kept in memory to avoid writes. */
  let lastClockReading: number | null = null;
  let cancelTimer: Unsubscribe | undefined;

  function applyTransition(
    transition: (stopwatch: Stopwatch, now: number) => Stopwatch,
  ): Promise<void> {
    return store.update((stopwatch) => {
      if (!stopwatch) return null;
      const advanced =
        lastClockReading === null ? stopwatch : advanceStopwatch(stopwatch, lastClockReading);
      return transition(advanced, clock.getTime());
    });
  }

  function storeClockReading(): void {
    runInBackground('store the stopwatch', applyTransition(advanceStopwatch));
  }

  function checkClock(): void {
    cancelTimer?.();
    const stopwatch = store.getState();
    if (!stopwatch) return;
    const now = clock.getTime();
    if (now < (lastClockReading ?? getStoredSpan(stopwatch).endAt)) storeClockReading();
    else if (stopwatch.state === 'running') lastClockReading = now;
    cancelTimer = clock.setTimer(checkClock, CLOCK_CHECK_INTERVAL_MS);
  }

  function restartClockChecks(): void {
    lastClockReading = null;
    checkClock();
  }

  function watchClock(): Unsubscribe {
    const unsubscribeFromStore = store.subscribe(restartClockChecks);
    // The system may kill the app in the background, where the clock is usually changed.
    const unsubscribeFromLifecycle = lifecycle.subscribe(storeClockReading);
    checkClock();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
      cancelTimer?.();
    };
  }

  return { ...store, applyTransition, watchClock };
}
