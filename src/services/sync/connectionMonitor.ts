import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '../../domain/time/units';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { ReadonlyStore } from '../store';
import type { SyncStatus } from './eventLog';
import { combineCleanups } from '../subscriptions';
import type { SyncContext } from './syncContext';

/** Each reset causes a short interruption, which is not worth showing. */
const OFFLINE_DELAY_MS = 6 * SECOND_MS;
const RESET_INTERVAL_MS = 9 * SECOND_MS;
/** Keeps the logs of several babies from resetting their shared connection in turn. */
const MIN_RESET_GAP_MS = RESET_INTERVAL_MS - SECOND_MS;
/** A request that is older than this when the connection returns was sent into the outage. */
const MAX_REQUEST_AGE_MS = 2 * SECOND_MS;

/** Tracks whether the server is reachable, and keeps the client's reconnect backoff short. */
export interface ConnectionMonitor {
  state: ReadonlyStore<SyncStatus['connection']>;
  /** Increases whenever a failed request is worth repeating at once. */
  reconnectCount: ReadonlyStore<number>;
  reportConfirmed(): void;
  reportInterrupted(): void;
  /** Reports a response during a first sync, so that a slow link is not taken for an outage. */
  reportProgress(): void;
  /** Resets the connection while `write` is pending, with exponential backoff for slow connections. */
  watchWrite<Result>(write: Promise<Result>): Promise<Result>;
  /** Rejects as soon as an outage ends, instead of waiting for `request` to time out. */
  watchRequest<Result>(request: Promise<Result>): Promise<Result>;
  start(): Unsubscribe;
}

export function createConnectionMonitor(context: SyncContext): ConnectionMonitor {
  const { clock, connectivity, lifecycle, server, isDisposed } = context;
  const state = createStore<SyncStatus['connection']>(() => 'connecting');
  const reconnectCount = createStore(() => 0);
  let hasNetwork: boolean | null = null;
  let cancelOutageTimers: Unsubscribe | null = null;

  function resetConnection(minGapMs: number): void {
    runInBackground('reset the connection', server.resetConnection(minGapMs));
  }

  function scheduleResets(growthFactor: number): Unsubscribe {
    let delayMs = RESET_INTERVAL_MS;
    let cancelTimer = clock.setTimer(handleTimer, delayMs);
    function handleTimer(): void {
      if (isDisposed()) return;
      delayMs *= growthFactor;
      cancelTimer = clock.setTimer(handleTimer, delayMs);
      if (hasNetwork !== false || lifecycle.isForeground()) resetConnection(MIN_RESET_GAP_MS);
    }
    return () => cancelTimer();
  }

  function stopOutageTimers(): void {
    cancelOutageTimers?.();
    cancelOutageTimers = null;
  }

  function reportInterrupted(): void {
    if (cancelOutageTimers || isDisposed()) return;
    cancelOutageTimers = combineCleanups([
      clock.setTimer(() => state.setState('offline'), OFFLINE_DELAY_MS),
      scheduleResets(1),
    ]);
    if (state.getState() === 'online') state.setState('connecting');
  }

  function restartOutageTimers(): void {
    stopOutageTimers();
    reportInterrupted();
  }

  function watchRequest<Result>(request: Promise<Result>): Promise<Result> {
    const sentAt = clock.getTime();
    return new Promise((resolve, reject) => {
      const unsubscribe = state.subscribe((_, previous) => {
        if (previous !== 'offline' || clock.getTime() - sentAt <= MAX_REQUEST_AGE_MS) return;
        reject(new Error('The request was sent during an outage'));
      });
      void request.then(resolve, reject).finally(unsubscribe);
    });
  }

  function reconnect(): void {
    restartOutageTimers();
    resetConnection(0);
    reconnectCount.setState((count) => count + 1);
  }

  // The hint can be wrong, so a loss also causes a reset: a link that works then confirms itself.
  function handleConnectivity(isConnected: boolean): void {
    const isFirstReport = hasNetwork === null;
    hasNetwork = isConnected;
    if (!isConnected) state.setState('offline');
    if (!isFirstReport || !isConnected) reconnect();
  }

  return {
    state,
    reconnectCount,
    reportInterrupted,
    reportProgress: restartOutageTimers,
    reportConfirmed() {
      stopOutageTimers();
      if (state.getState() === 'online') return;
      state.setState('online');
      reconnectCount.setState((count) => count + 1);
    },
    watchWrite: (write) => write.finally(scheduleResets(2)),
    watchRequest,
    start() {
      reportInterrupted();
      return combineCleanups([
        connectivity.subscribe(handleConnectivity),
        lifecycle.subscribe((isForeground) => {
          if (isForeground) reconnect();
        }),
        stopOutageTimers,
      ]);
    },
  };
}
