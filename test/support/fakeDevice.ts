import type { AppNotification, NotificationTarget } from '../../src/ports/notifier';
import type { PermissionStatus } from '../../src/ports/permission';
import { createDocumentStorage } from '../../src/services/storage/documentStorage';

/** Resolves after all pending promise callbacks have run. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
  };
}

export function createIdSequence(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${String(++count).padStart(6, '0')}`;
}

export function createMemoryStorage(items = new Map<string, string>()) {
  const storage = {
    items,
    isFull: false,
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (storage.isFull) throw new Error('database or disk is full');
      items.set(key, value);
    },
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
  return storage;
}

export function createTestStorage(keyValueStorage = createMemoryStorage()) {
  const problems: string[] = [];
  const storage = createDocumentStorage({
    keyValueStorage,
    createId: createIdSequence('copy'),
    reportProblem: (problem) => problems.push(problem),
  });
  return { storage, keyValueStorage, problems };
}

export function createFakeClock(initialTime: number) {
  let time = initialTime;
  let uptimeMs = 0;
  const timers = new Set<{ dueAt: number; callback: () => void }>();

  function moveUptimeTo(nextUptimeMs: number) {
    time += nextUptimeMs - uptimeMs;
    uptimeMs = nextUptimeMs;
  }

  return {
    getTime: () => time,
    setTimer(callback: () => void, delayMs: number) {
      const timer = { dueAt: uptimeMs + Math.max(delayMs, 0), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Changes the wall clock and fires no timer, like a clock change or a suspended app. */
    setTime(nextTime: number) {
      time = nextTime;
    },
    /** Lets `durationMs` pass, firing due timers in order. */
    async advance(durationMs: number) {
      const endUptimeMs = uptimeMs + durationMs;
      for (;;) {
        await flushPromises();
        const [timer] = [...timers].sort((first, second) => first.dueAt - second.dueAt);
        if (!timer || timer.dueAt > endUptimeMs) break;
        timers.delete(timer);
        moveUptimeTo(timer.dueAt);
        timer.callback();
      }
      moveUptimeTo(endUptimeMs);
    },
  };
}

export function createFakeLifecycle() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(nextValue: boolean) {
      isForeground = nextValue;
      changes.emit(nextValue);
    },
  };
}

/** `promptAnswer` is what the user chooses when `status` is undetermined and a prompt appears. */
export function createFakePermission(
  status: PermissionStatus = 'granted',
  promptAnswer: PermissionStatus = 'granted',
) {
  const permission = {
    status,
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') permission.status = promptAnswer;
      return permission.status;
    },
  };
  return permission;
}

export function createFakeNotifier(permission = createFakePermission()) {
  const displayed = new Map<string, AppNotification>();
  const scheduled = new Map<string, AppNotification & { fireAt: number }>();
  const history: AppNotification[] = [];
  const taps = createEmitter<NotificationTarget>();
  return {
    permission,
    displayed,
    scheduled,
    history,
    async show(notification: AppNotification) {
      if (permission.status !== 'granted') return;
      displayed.set(notification.id, notification);
      history.push(notification);
    },
    async schedule(notification: AppNotification, fireAt: number) {
      scheduled.set(notification.id, { ...notification, fireAt });
    },
    listScheduledIds: async () => [...scheduled.keys()],
    async cancel(id: string) {
      displayed.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      displayed.clear();
      scheduled.clear();
    },
    subscribeToTaps: taps.subscribe,
    emitTap: taps.emit,
  };
}
