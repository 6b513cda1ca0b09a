import type { Unsubscribe } from './subscription';

/** A hint that triggers retries. It can be wrong either way, so it must never block a request. */
export interface Connectivity {
  /** Calls `listener` with the current state soon after subscription, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
