import { createStore } from 'zustand/vanilla';

import {
  createMonitorState,
  type MonitorAction,
  reduceMonitor,
} from '../../domain/monitor/monitorMachine';
import type { MonitorSettings } from '../../domain/monitor/monitorSettings';
import type { MonitorState } from '../../domain/monitor/monitorState';
import type { Unsubscribe } from '../../ports/subscription';
import type { AccountScope } from '../scope';
import type { ReadonlyStore } from '../store';

const TICK_INTERVAL_MS = 500;

/** A running state machine. Effects subscribe to `state` and report back through `dispatch`. */
export interface MonitorRun {
  /** Changes with every microphone buffer and tick. */
  state: ReadonlyStore<MonitorState>;
  dispatch(action: MonitorAction): void;
}

export type RunDependencies = Pick<AccountScope, 'clock' | 'lifecycle' | 'createId'>;

/** Drives the state machine from the clock and the app's lifecycle until `stop` is dispatched. */
export function startMonitorRun(
  { clock, lifecycle, createId }: RunDependencies,
  settings: MonitorSettings,
): MonitorRun {
  const conditions = {
    isForeground: lifecycle.isForeground(),
    hasPermission: true,
    isRecorderOpen: false,
    sound: null,
  };
  const state = createStore(() =>
    createMonitorState(createId(), settings, conditions, clock.getTime()),
  );
  const unsubscribe = lifecycle.subscribe((isForeground) =>
    dispatch({ type: 'conditionsChanged', changes: { isForeground } }),
  );
  let cancelTick: Unsubscribe = clock.setTimer(handleTick, TICK_INTERVAL_MS);

  function handleTick(): void {
    cancelTick = clock.setTimer(handleTick, TICK_INTERVAL_MS);
    dispatch({ type: 'tick' });
  }

  function dispatch(action: MonitorAction): void {
    if (action.type === 'stop') {
      cancelTick();
      unsubscribe();
    }
    state.setState(reduceMonitor(state.getState(), action, clock.getTime()), true);
  }

  return { state, dispatch };
}
