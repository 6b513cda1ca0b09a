import type { DeliveryDecision } from '../../domain/reminders/deliveries';
import type { Reminder } from '../../domain/reminders/reminderPlan';
import type { AppNotification, Notifier } from '../../ports/notifier';
import type { PermissionStatus } from '../../ports/permission';

interface NotificationWriter {
  /** Sends the notifier only the changes since the previous call. Calls must not overlap. */
  applyDecision(decision: DeliveryDecision, permission: PermissionStatus): Promise<void>;
  /** Makes the next `applyDecision` schedule every reminder again. */
  clearCache(): void;
}

function toNotification({ id, title, body, subject }: Reminder): AppNotification {
  return { id, channel: 'reminders', title, body, target: { screen: 'editor', ...subject } };
}

export function createNotificationWriter(notifier: Notifier): NotificationWriter {
  const scheduledContent = new Map<string, string>();
  /** Holds a reminder that fell due while the permission prompt was open, until it is answered. */
  const deferredIds = new Set<string>();

  async function scheduleReminder(reminder: Reminder): Promise<void> {
    const content = JSON.stringify(reminder);
    if (scheduledContent.get(reminder.id) === content) return;
    await notifier.schedule(toNotification(reminder), reminder.fireAt);
    scheduledContent.set(reminder.id, content);
  }

  return {
    async applyDecision({ idsToCancel, toSchedule, toShow, due }, permission) {
      if (permission !== 'denied') toShow.forEach(({ id }) => deferredIds.add(id));
      for (const id of idsToCancel) {
        scheduledContent.delete(id);
        await notifier.cancel(id);
      }
      if (permission !== 'granted') return;
      for (const reminder of due) {
        if (deferredIds.delete(reminder.id)) await notifier.show(toNotification(reminder));
      }
      await Promise.all(toSchedule.map(scheduleReminder));
    },
    clearCache: () => scheduledContent.clear(),
  };
}
