/**
 * A long-lived service. Its factory reads local storage only, so the first screen never waits for
 * the network.
 */
export interface Service {
  /** Starts listeners, timers and network work. Called once, after the first screen is drawn. */
  start(): void;
  /** Releases all resources and keeps stored data. Can be called without a prior `start`. */
  dispose(): void | Promise<void>;
}
