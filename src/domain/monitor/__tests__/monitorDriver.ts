import { createMonitorState, type MonitorAction, reduceMonitor } from '../monitorMachine';
import { DEFAULT_MONITOR_SETTINGS } from '../monitorSettings';
import { DETECTED_MS, getStatus, type MonitorConditions, type OwnSound } from '../monitorState';

export const START_TIME = Date.UTC(2025, 0, 7, 20);
export const LULLABY: OwnSound = {
  title: 'Cradle Song',
  endsAt: null,
  isLullaby: true,
  isInterrupted: false,
};
export const RAIN: OwnSound = {
  title: 'Rain',
  endsAt: START_TIME + 900_000,
  isLullaby: false,
  isInterrupted: false,
};

/** Holds a state machine and its clock, starting before the first microphone buffer. */
export function createMonitorDriver() {
  const conditions = {
    isForeground: true,
    hasPermission: true,
    isRecorderOpen: false,
    sound: null,
  };
  const driver = {
    now: START_TIME,
    state: createMonitorState('session-1', DEFAULT_MONITOR_SETTINGS, conditions, START_TIME),
    getStatus: () => getStatus(driver.state),
    dispatch(action: MonitorAction) {
      driver.state = reduceMonitor(driver.state, action, driver.now);
    },
    setConditions: (changes: Partial<MonitorConditions>) =>
      driver.dispatch({ type: 'conditionsChanged', changes }),
    /** Moves the clock by `durationMs` in one step, with no input. */
    skipTime(durationMs: number) {
      driver.now += durationMs;
      driver.dispatch({ type: 'tick' });
    },
    /** Delivers a signal now and every 500 ms for `durationMs`. */
    feedSignal(durationMs = 0, isCrying = false) {
      driver.dispatch({ type: 'signal', isCrying });
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
        driver.now += 500;
        driver.dispatch({ type: 'signal', isCrying });
      }
    },
    startLullaby() {
      driver.feedSignal(DETECTED_MS, true);
      driver.setConditions({ sound: LULLABY });
    },
    endLullaby() {
      driver.dispatch({ type: 'lullabyEnded' });
      driver.setConditions({ sound: null });
    },
  };
  return driver;
}
