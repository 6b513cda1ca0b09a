import type { AppNotification, NotificationTarget, Notifier } from '../../ports/notifier';
import type { PermissionStatus } from '../../ports/permission';

async function getPermissionStatus(): Promise<PermissionStatus> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Browser notifications. Scheduled ones are timers, so they fire only while the page is open. */
export function createNotifier(): Notifier {
  const timers = new Map<string, number>();
  const displayed = new Map<string, Notification>();
  const tapListeners = new Set<(target: NotificationTarget) => void>();

  function cancelTimer(id: string): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  async function show({ id, channel, title, body, target }: AppNotification): Promise<void> {
    cancelTimer(id);
    if ((await getPermissionStatus()) !== 'granted') return;
    const notification = new Notification(title, { body, tag: id, silent: channel === 'status' });
    notification.onclick = () => {
      notification.close();
      window.focus();
      tapListeners.forEach((listener) => listener(target));
    };
    displayed.set(id, notification);
  }

  async function cancel(id: string): Promise<void> {
    cancelTimer(id);
    displayed.get(id)?.close();
    displayed.delete(id);
  }

  return {
    permission: {
      getStatus: getPermissionStatus,
      async request() {
        if ((await getPermissionStatus()) === 'undetermined')
          await Notification.requestPermission();
        return getPermissionStatus();
      },
    },
    firesWhileClosed: false,
    openExactAlarmSettings: null,
    show,
    async schedule(notification, fireAt) {
      cancelTimer(notification.id);
      timers.set(
        notification.id,
        window.setTimeout(() => show(notification), fireAt - Date.now()),
      );
    },
    listScheduledIds: async () => [...timers.keys()],
    cancel,
    async cancelAll() {
      await Promise.all([...timers.keys(), ...displayed.keys()].map(cancel));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
