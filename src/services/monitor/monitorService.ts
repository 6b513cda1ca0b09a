import { createStore } from 'zustand/vanilla';

import type { MonitorSession } from '../../domain/monitor/monitorSession';
import {
  DEFAULT_MONITOR_SETTINGS,
  type MonitorSettings,
  monitorSettingsSchema,
} from '../../domain/monitor/monitorSettings';
import type { MonitorState } from '../../domain/monitor/monitorState';
import type { RoomLevels } from '../../domain/monitor/roomLevels';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { AccountScope } from '../scope';
import type { Service } from '../service';
import type { ReadonlyStore } from '../store';
import { connectMicrophone, type MicrophoneDependencies } from './connectMicrophone';
import { connectPlayback, type PlaybackDependencies } from './connectPlayback';
import { createMicrophoneController } from './microphoneController';
import { createMonitorNotifications, type NotificationDependencies } from './monitorNotifications';
import { type MonitorRun, type RunDependencies, startMonitorRun } from './monitorRun';
import { openSessionArchive } from './sessionArchive';
import { createWakeLockSetter } from './wakeLockSetter';
import { openOptimisticStore } from '../storage/optimisticStore';
import { combineCleanups } from '../subscriptions';

export interface MonitorSnapshot {
  /** The running session. It changes ten times a second, so components select from it. */
  current: MonitorState | null;
  /** The running room test, which stores nothing and starts no lullaby. */
  roomTest: MonitorState | null;
  /** The session that ended last, until it is dismissed. */
  summary: MonitorSession | null;
  /** True when the last attempt to listen was refused the microphone. */
  isMicrophoneDenied: boolean;
  areNotificationsDenied: boolean;
  isWakeLockRefused: boolean;
}

export interface MonitorService extends Service {
  store: ReadonlyStore<MonitorSnapshot>;
  levels: ReadonlyStore<RoomLevels>;
  settings: ReadonlyStore<MonitorSettings>;
  /** Ended sessions, newest first. */
  history: ReadonlyStore<MonitorSession[]>;
  /** Applies at once to a room test, and otherwise from the next session on. */
  updateSettings(changes: Partial<MonitorSettings>): void;
  /** Asks for the microphone, then for notifications. Without the microphone no session starts. */
  startSession(): Promise<void>;
  /** Also cancels a `startSession` that is still waiting for a permission. */
  stopSession(): void;
  /** Asks for the microphone and listens without a session. Has no effect during a session. */
  startRoomTest(): Promise<void>;
  stopRoomTest(): void;
  /** While the voice recorder is open, a running session leaves the microphone to it. */
  setRecorderOpen(isRecorderOpen: boolean): void;
  dismissSummary(): void;
  clearHistory(): Promise<void>;
}

type MonitorDependencies = Pick<AccountScope, 'storage' | 'wakeLock'> &
  RunDependencies &
  MicrophoneDependencies &
  PlaybackDependencies &
  NotificationDependencies;

type RunKind = 'session' | 'roomTest';

export async function openMonitorService(scope: MonitorDependencies): Promise<MonitorService> {
  const { storage, lifecycle, microphonePermission, notifier } = scope;
  const [settings, archive] = await Promise.all([
    openOptimisticStore(storage, {
      key: 'monitorSettings',
      schema: monitorSettingsSchema,
      defaultState: DEFAULT_MONITOR_SETTINGS,
    }),
    openSessionArchive(storage),
  ]);
  const dependencies = { ...scope, microphone: createMicrophoneController(scope.microphone) };
  const notifications = createMonitorNotifications(scope);
  const levels = createStore<RoomLevels>(() => []);
  const store = createStore<MonitorSnapshot>(() => ({
    current: null,
    roomTest: null,
    summary: archive.killedSession,
    isMicrophoneDenied: false,
    areNotificationsDenied: false,
    isWakeLockRefused: false,
  }));
  const setWakeLockHeld = createWakeLockSetter(scope.wakeLock, (isWakeLockRefused) =>
    store.setState({ isWakeLockRefused }),
  );
  let active: { run: MonitorRun; disconnect: Unsubscribe } | null = null;
  // Every start and stop increments the id of its kind, which cancels a start that awaits a permission.
  const latestCommandIds: Record<RunKind, number> = { session: 0, roomTest: 0 };

  async function requestMicrophone(): Promise<boolean> {
    const isGranted = (await microphonePermission.request()) === 'granted';
    store.setState({ isMicrophoneDenied: !isGranted });
    return isGranted;
  }

  function startRun(kind: RunKind): void {
    stopRun();
    const publishState = kind === 'session' ? publishSession : publishRoomTest;
    const run = startMonitorRun(scope, settings.getState());
    const disconnect = combineCleanups([
      connectPlayback(run, dependencies),
      connectMicrophone(run, dependencies, { levels, isTriggerEnabled: kind === 'session' }),
      run.state.subscribe(publishState),
    ]);
    active = { run, disconnect };
    publishState(run.state.getState());
  }

  function stopRun(): void {
    latestCommandIds.roomTest++;
    active?.run.dispatch({ type: 'stop' });
    active?.disconnect();
    active = null;
  }

  function stopSession(): void {
    latestCommandIds.session++;
    stopRun();
  }

  function publishSession(state: MonitorState): void {
    const { session, conditions } = state;
    setWakeLockHeld(session.state !== 'stopped' && conditions.isForeground);
    if (session.state === 'stopped') {
      store.setState({ current: null, summary: session });
      notifications.clear();
      runInBackground('archive the monitor session', archive.archiveSession(session));
    } else {
      store.setState({ current: state });
      notifications.update(state);
      archive.saveCheckpoint(session);
    }
  }

  function publishRoomTest(state: MonitorState): void {
    store.setState({ roomTest: state.session.state === 'stopped' ? null : state });
  }

  /** Clears the explanations once the user has changed a permission in the system settings. */
  async function refreshPermissionFlags(): Promise<void> {
    const { isMicrophoneDenied, areNotificationsDenied } = store.getState();
    if (isMicrophoneDenied && (await microphonePermission.getStatus()) === 'granted') {
      store.setState({ isMicrophoneDenied: false });
    }
    if (areNotificationsDenied && (await notifier.permission.getStatus()) === 'granted') {
      store.setState({ areNotificationsDenied: false });
    }
  }

  const unsubscribe = lifecycle.subscribe(() =>
    runInBackground('read the permissions', refreshPermissionFlags()),
  );

  return {
    store,
    levels,
    settings,
    history: archive.history,
    clearHistory: archive.clearHistory,
    dismissSummary: () => store.setState({ summary: null }),
    updateSettings(changes) {
      settings.applyChanges(changes);
      if (store.getState().roomTest) startRun('roomTest');
    },
    async startSession() {
      if (store.getState().current) return;
      const commandId = ++latestCommandIds.session;
      store.setState({ summary: null });
      if (!(await requestMicrophone())) return;
      store.setState({
        areNotificationsDenied: (await notifier.permission.request()) !== 'granted',
      });
      if (commandId === latestCommandIds.session) startRun('session');
    },
    stopSession,
    async startRoomTest() {
      if (active) return;
      const commandId = ++latestCommandIds.roomTest;
      if ((await requestMicrophone()) && commandId === latestCommandIds.roomTest)
        startRun('roomTest');
    },
    stopRoomTest() {
      if (!store.getState().current) stopRun();
    },
    setRecorderOpen: (isRecorderOpen) =>
      active?.run.dispatch({ type: 'conditionsChanged', changes: { isRecorderOpen } }),
    start() {
      if (!active) notifications.clear();
      if (archive.killedSession) {
        runInBackground(
          'archive the killed monitor session',
          archive.archiveSession(archive.killedSession),
        );
      }
    },
    dispose() {
      unsubscribe();
      stopSession();
    },
  };
}
