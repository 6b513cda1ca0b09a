import { isFeed } from '../../domain/events/careEvent';
import { getEventType } from '../../domain/events/eventKinds';
import type { DeliveryDecision } from '../../domain/reminders/deliveries';
import { planReminders, type Reminder } from '../../domain/reminders/reminderPlan';
import { isAnyReminderOn } from '../../domain/reminders/reminderSettings';
import { createDateFormatter } from '../../domain/time/dateFormatter';
import { MINUTE_MS } from '../../domain/time/units';
import type { Backend } from '../../ports/backend';
import type { PermissionStatus } from '../../ports/permission';
import type { Unsubscribe } from '../../ports/subscription';
import type { BabiesService } from '../babies/babiesService';
import type { OpenBaby } from '../babies/openBaby';
import type { AccountScope } from '../scope';
import type { ReadonlyStore } from '../store';
import { combineCleanups, subscribeToAll } from '../subscriptions';
import { createReminderScheduler, type ReminderScheduler } from './reminderScheduler';
import { startSettingsMirror } from './settingsMirror';
import type { SettingsStore } from './settingsStore';

/** Keeps planning out of the frame that shows a save, and merges a burst of changes. */
const CHANGE_DELAY_MS = 150;

export interface ReminderDependencies extends Pick<
  AccountScope,
  'storage' | 'clock' | 'lifecycle' | 'notifier' | 'getLocale' | 'pushGateway'
> {
  backend: Pick<Backend, 'reminders'>;
  babies: Pick<BabiesService, 'store'>;
}

interface BabyReminderDependencies extends ReminderDependencies {
  settingsStore: SettingsStore;
  pushToken: ReadonlyStore<string | null>;
  onDecision: (decision: DeliveryDecision, permission: PermissionStatus) => void;
}

/** Mirrors one baby's settings, and runs its scheduler whenever an input of the plan changes. */
export function startBabyReminders(
  dependencies: BabyReminderDependencies,
  { baby: { id: babyId }, services: { eventLog, stopwatch } }: OpenBaby,
): ReminderScheduler {
  const { clock, lifecycle, backend, babies, settingsStore, getLocale } = dependencies;
  const storage = dependencies.storage.createScope(`babies/${babyId}`);
  const scheduler = createReminderScheduler({
    ...dependencies,
    babyId,
    storage,
    eventLog,
    getPlan,
  });
  let formatter = createDateFormatter(getLocale());
  let cancelChangeTimer: Unsubscribe | null = null;
  let cancelMinuteTimer = scheduleMinuteTimer();

  function getPlan(now: number): Reminder[] {
    const openBaby = babies.store.getState().babies.find(({ baby }) => baby.id === babyId);
    if (!openBaby) return [];
    const timedKind = stopwatch.store.getState()?.kind;
    return planReminders({
      baby: openBaby.baby,
      events: eventLog.recentEvents.getState(),
      settings: settingsStore.get(babyId).settings,
      isFeeding: timedKind !== undefined && isFeed({ type: getEventType(timedKind) }),
      now,
      formatTime: formatter.formatTime,
    });
  }

  // Reminders fall due on the minute. This also finds midnight and a change of clock or zone.
  function scheduleMinuteTimer(): Unsubscribe {
    const delayMs = MINUTE_MS - (clock.getTime() % MINUTE_MS);
    return clock.setTimer(() => {
      cancelMinuteTimer = scheduleMinuteTimer();
      if (isAnyReminderOn(settingsStore.get(babyId).settings)) scheduler.reconcileNotifications();
    }, delayMs);
  }

  function handleInputChange(): void {
    // Android runs no timer in the background, where a sync can still arrive.
    if (!lifecycle.isForeground()) {
      scheduler.reconcileNotifications();
      return;
    }
    cancelChangeTimer ??= clock.setTimer(() => {
      cancelChangeTimer = null;
      scheduler.reconcileNotifications();
    }, CHANGE_DELAY_MS);
  }

  function handleLifecycleChange(isForeground: boolean): void {
    formatter = createDateFormatter(getLocale());
    if (isForeground) scheduler.rescheduleAll();
    else scheduler.reconcileNotifications();
  }

  const inputs = [eventLog.recentEvents, stopwatch.store, settingsStore, babies.store];
  const unsubscribe = combineCleanups([
    startSettingsMirror({ ...dependencies, babyId, server: backend.reminders }),
    subscribeToAll(inputs, handleInputChange),
    lifecycle.subscribe(handleLifecycleChange),
  ]);
  scheduler.reconcileNotifications();

  return {
    ...scheduler,
    stop() {
      unsubscribe();
      cancelMinuteTimer();
      cancelChangeTimer?.();
      return scheduler.stop();
    },
  };
}
