import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each change, not on subscription. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
