import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can set it backwards. */
  getTime(): number;
  /** Returns a function that cancels the timer. Timers do not fire in the background on Android. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}
