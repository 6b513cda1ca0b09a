import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type { Clock } from '../../ports/clock';
import type { Unsubscribe } from '../../ports/subscription';
import type { ConnectionMonitor } from './connectionMonitor';
import { combineCleanups, type Subscribable, subscribeToAll } from '../subscriptions';

const INITIAL_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = MINUTE_MS;
/** Failures are routine offline and around a reset; only a run of them while online is logged. */
const LOGGED_FAILURE_COUNT = 4;

interface RetryTask {
  /** Completes "Failed to". */
  description: string;
  runStep: () => Promise<boolean>;
  /** Sources whose changes can mean new work. */
  triggers: readonly Subscribable[];
}

/**
 * Calls `runStep` now and on each trigger, and again for as long as it resolves to true. Steps
 * never overlap. One that rejects is repeated with exponential backoff, or at once on a reconnect.
 */
export function startRetryLoop(
  { clock, connection }: { clock: Clock; connection: ConnectionMonitor },
  { description, runStep, triggers }: RetryTask,
): Unsubscribe {
  let isRunning = false;
  let isStopped = false;
  let hasWork = false;
  let failureCount = 0;
  let cancelRetry: Unsubscribe | null = null;

  function scheduleRetry(error: unknown): void {
    if (isStopped) return;
    cancelRetry = clock.setTimer(
      skipBackoff,
      Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS),
    );
    failureCount += 1;
    if (failureCount === LOGGED_FAILURE_COUNT && connection.state.getState() === 'online') {
      console.warn(`Failed to ${description} ${failureCount} times; retrying:`, error);
    }
  }

  async function runSteps(): Promise<void> {
    while (hasWork && !isStopped && !cancelRetry) {
      hasWork = false;
      const reconnectCount = connection.reconnectCount.getState();
      try {
        if (await runStep()) hasWork = true;
        failureCount = 0;
      } catch (error) {
        if (connection.reconnectCount.getState() === reconnectCount) scheduleRetry(error);
      }
    }
    isRunning = false;
  }

  function scheduleSteps(): void {
    hasWork = true;
    if (isRunning) return;
    isRunning = true;
    void Promise.resolve().then(runSteps);
  }

  function skipBackoff(): void {
    cancelRetry?.();
    cancelRetry = null;
    scheduleSteps();
  }

  scheduleSteps();
  return combineCleanups([
    subscribeToAll(triggers, scheduleSteps),
    connection.reconnectCount.subscribe(() => {
      failureCount = 0;
      skipBackoff();
    }),
    () => {
      isStopped = true;
      cancelRetry?.();
    },
  ]);
}
