/** Keeps the screen on while the app is in the foreground. Calls must not overlap. */
export interface WakeLock {
  /** Rejects when the system refuses. A browser drops the lock whenever the page is hidden. */
  acquire(): Promise<void>;
  /** Has no effect when the lock is not held. */
  release(): Promise<void>;
}
