import { createStore } from 'zustand/vanilla';

import type { DeliveryDecision } from '../../domain/reminders/deliveries';
import type { Reminder } from '../../domain/reminders/reminderPlan';
import {
  type ReminderSettings,
  toggleMutedMedicine,
} from '../../domain/reminders/reminderSettings';
import { applyLocalChanges } from '../../domain/reminders/settingsVersions';
import type { PermissionStatus } from '../../ports/permission';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { Service } from '../service';
import type { ReadonlyStore } from '../store';
import { combineCleanups } from '../subscriptions';
import { type ReminderDependencies, startBabyReminders } from './babyReminders';
import { startPushRegistration } from './pushRegistration';
import type { ReminderScheduler } from './reminderScheduler';
import { openSettingsStore } from './settingsStore';

export type ReminderLists = Pick<DeliveryDecision, 'due' | 'upcoming'>;

/** The reminders of all babies of one account, whichever is on screen. */
export interface ReminderService extends Service {
  /** By baby id. A baby has no entry until its first plan is made. */
  store: ReadonlyStore<Partial<Record<string, ReminderLists>>>;
  /** Reminders that fell due in a browser, or without permission, and so need an in-app banner. */
  bannerIds: ReadonlyStore<readonly string[]>;
  /** Null until it is first read. */
  permission: ReadonlyStore<PermissionStatus | null>;
  getSettings(babyId: string): ReminderSettings;
  subscribeToSettings(listener: () => void): Unsubscribe;
  /** Works offline. Turning a reminder on also asks for permission, and does not wait for it. */
  updateSettings(babyId: string, changes: Partial<ReminderSettings>): Promise<void>;
  toggleMute(babyId: string, medicineName: string): Promise<void>;
  requestPermission(): Promise<void>;
  /** Removes a due reminder from this device permanently. */
  dismissReminder(reminder: Reminder): Promise<void>;
  hideBanner(): void;
}

export async function openReminderService(
  dependencies: ReminderDependencies,
): Promise<ReminderService> {
  const { storage, clock, lifecycle, notifier, pushGateway, babies } = dependencies;
  const settingsStore = await openSettingsStore(storage);
  const store = createStore<Partial<Record<string, ReminderLists>>>(() => ({}));
  const bannerIds = createStore<readonly string[]>(() => []);
  const permission = createStore<PermissionStatus | null>(() => null);
  const pushToken = createStore<string | null>(() => null);
  const schedulers = new Map<string, ReminderScheduler>();
  const cleanups: Unsubscribe[] = [];

  function publishDecision(
    babyId: string,
    { due, upcoming, toShow }: DeliveryDecision,
    status: PermissionStatus,
  ): void {
    permission.setState(status);
    if (JSON.stringify(store.getState()[babyId]) !== JSON.stringify({ due, upcoming })) {
      store.setState({ [babyId]: { due, upcoming } });
    }
    const hasSystemBanner = notifier.firesWhileClosed && status === 'granted';
    if (toShow.length > 0 && !hasSystemBanner) {
      bannerIds.setState((ids) => [...ids, ...toShow.map(({ id }) => id)], true);
    }
  }

  async function removeBaby(babyId: string, scheduler: ReminderScheduler): Promise<void> {
    schedulers.delete(babyId);
    store.setState({ [babyId]: undefined });
    await scheduler.stop();
    await Promise.all([scheduler.cancelNotifications(), settingsStore.remove(babyId)]);
  }

  function updateSchedulers(): void {
    const openBabies = babies.store.getState().babies;
    for (const [babyId, scheduler] of schedulers) {
      if (openBabies.some(({ baby }) => baby.id === babyId)) continue;
      runInBackground('remove the reminders of a baby', removeBaby(babyId, scheduler));
    }
    for (const openBaby of openBabies.filter(({ baby }) => !schedulers.has(baby.id))) {
      const scheduler = startBabyReminders(
        {
          ...dependencies,
          settingsStore,
          pushToken,
          onDecision: (decision, status) => publishDecision(openBaby.baby.id, decision, status),
        },
        openBaby,
      );
      schedulers.set(openBaby.baby.id, scheduler);
    }
  }

  function changeSettings(
    babyId: string,
    getChanges: (current: ReminderSettings) => Partial<ReminderSettings>,
  ): Promise<void> {
    return settingsStore.update(babyId, (local) =>
      applyLocalChanges(local, getChanges(local.settings), clock.getTime()),
    );
  }

  async function requestPermission(): Promise<void> {
    await notifier.permission.request();
    schedulers.forEach((scheduler) => scheduler.reconcileNotifications());
  }

  return {
    store,
    bannerIds,
    permission,
    getSettings: (babyId) => settingsStore.get(babyId).settings,
    subscribeToSettings: settingsStore.subscribe,
    updateSettings(babyId, changes) {
      if (changes.feedOn || changes.medOn) {
        runInBackground('request the notification permission', requestPermission());
      }
      return changeSettings(babyId, () => changes);
    },
    toggleMute: (babyId, medicineName) =>
      changeSettings(babyId, (current) => ({
        mutedMedicines: toggleMutedMedicine(current, medicineName),
      })),
    requestPermission,
    dismissReminder: async ({ id, subject }) => schedulers.get(subject.babyId)?.dismissReminder(id),
    hideBanner: () => bannerIds.setState([], true),
    start() {
      updateSchedulers();
      cleanups.push(babies.store.subscribe(updateSchedulers));
      if (!pushGateway) return;
      cleanups.push(
        startPushRegistration(pushGateway, lifecycle, (token) => pushToken.setState(token)),
        pushGateway.subscribeToRecompute((babyId) => schedulers.get(babyId)?.syncAndReconcile()),
      );
    },
    async dispose() {
      combineCleanups(cleanups)();
      await Promise.all([...schedulers.values()].map((scheduler) => scheduler.stop()));
    },
  };
}
