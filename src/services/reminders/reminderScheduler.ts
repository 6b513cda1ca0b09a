import {
  decideDeliveries,
  deliveriesSchema,
  type Delivery,
  type DeliveryDecision,
} from '../../domain/reminders/deliveries';
import { getReminderIdPrefix, type Reminder } from '../../domain/reminders/reminderPlan';
import type { PermissionStatus } from '../../ports/permission';
import { runInBackground } from '../background';
import type { BabyScope } from '../scope';
import { createSerialQueue } from '../serialQueue';
import type { EventLog } from '../sync/eventLog';
import { createNotificationWriter } from './notificationWriter';

const STORAGE_KEY = 'reminderDeliveries';

interface SchedulerDependencies extends Pick<
  BabyScope,
  'babyId' | 'storage' | 'clock' | 'notifier'
> {
  eventLog: Pick<EventLog, 'confirmUpToDate'>;
  getPlan: (now: number) => Reminder[];
  onDecision: (decision: DeliveryDecision, permission: PermissionStatus) => void;
}

/** Makes the device's notifications match one baby's plan. */
export interface ReminderScheduler {
  reconcileNotifications(): void;
  /** Also schedules unchanged reminders again, in case the exact-alarm setting has changed. */
  rescheduleAll(): void;
  /** Waits, at most a few seconds, for the event log to be current; then shows what is overdue. */
  syncAndReconcile(): void;
  dismissReminder(id: string): Promise<void>;
  /** Leaves scheduled notifications in place. */
  stop(): Promise<void>;
  /** Removes the baby's reminders, scheduled or displayed. Call `stop` first. */
  cancelNotifications(): Promise<void>;
}

export function createReminderScheduler(dependencies: SchedulerDependencies): ReminderScheduler {
  const { babyId, storage, clock, notifier, eventLog, getPlan, onDecision } = dependencies;
  const enqueue = createSerialQueue();
  const writer = createNotificationWriter(notifier);
  let cachedDeliveries: Delivery[] | undefined;
  let isSyncing = false;
  let isStopped = false;

  async function loadDeliveries(): Promise<Delivery[]> {
    return (cachedDeliveries ??= (await storage.read(STORAGE_KEY, deliveriesSchema)) ?? []);
  }

  // A full disk must not silence reminders; at worst, one repeats after a restart.
  async function saveDeliveries(deliveries: Delivery[]): Promise<void> {
    if (JSON.stringify(deliveries) === JSON.stringify(cachedDeliveries)) return;
    cachedDeliveries = deliveries;
    await storage.tryWrite(STORAGE_KEY, deliveries);
  }

  async function applyPlan({ canShow }: { canShow: boolean }): Promise<void> {
    const [deliveries, permission, scheduledIds] = await Promise.all([
      loadDeliveries(),
      notifier.permission.getStatus(),
      notifier.listScheduledIds(),
    ]);
    if (isStopped) return;
    // Read after the ids, so a notification that has just fired is not scheduled again.
    const now = clock.getTime();
    const decision = decideDeliveries({
      plan: getPlan(now),
      deliveries,
      pendingIds: scheduledIds.filter((id) => id.startsWith(getReminderIdPrefix(babyId))),
      canSchedule: notifier.firesWhileClosed && permission === 'granted',
      canShow,
      now,
    });
    onDecision(decision, permission);
    if (decision.needsSync) syncAndReconcile();
    await saveDeliveries(decision.deliveries);
    await writer.applyDecision(decision, permission);
  }

  function reconcileNotifications({ canShow }: { canShow: boolean }): void {
    runInBackground(
      'schedule reminders',
      enqueue(() => applyPlan({ canShow })),
    );
  }

  function syncAndReconcile(): void {
    if (isSyncing) return;
    isSyncing = true;
    const attempt = eventLog.confirmUpToDate().finally(() => {
      isSyncing = false;
      reconcileNotifications({ canShow: true });
    });
    runInBackground('sync before a reminder', attempt);
  }

  return {
    reconcileNotifications: () => reconcileNotifications({ canShow: false }),
    rescheduleAll() {
      writer.clearCache();
      reconcileNotifications({ canShow: false });
    },
    syncAndReconcile,
    dismissReminder: (id) =>
      enqueue(async () => {
        const deliveries = await loadDeliveries();
        await saveDeliveries(
          deliveries.map((entry) => (entry.id === id ? { ...entry, state: 'dismissed' } : entry)),
        );
        await notifier.cancel(id);
        await applyPlan({ canShow: false });
      }),
    stop() {
      isStopped = true;
      return enqueue(() => Promise.resolve());
    },
    async cancelNotifications() {
      await Promise.all((await loadDeliveries()).map(({ id }) => notifier.cancel(id)));
    },
  };
}
