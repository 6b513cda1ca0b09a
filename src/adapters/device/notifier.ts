import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { AppNotification, NotificationTarget, Notifier } from '../../ports/notifier';
import type { PermissionStatus } from '../../ports/permission';
import { createLazyGetter } from '../lazyGetter';

async function configureNotifications(): Promise<void> {
  setNotificationHandler({
    async handleNotification({ request }) {
      const isAudible = request.content.data?.channel !== 'status';
      return {
        shouldShowList: true,
        shouldShowBanner: isAudible,
        shouldPlaySound: isAudible,
        shouldSetBadge: false,
      };
    },
  });
  if (Platform.OS !== 'android') return;
  // Android 13 shows no permission prompt until a channel exists.
  await Promise.all([
    setNotificationChannelAsync('status', {
      name: 'Stopwatch and monitor status',
      importance: AndroidImportance.LOW,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    }),
    setNotificationChannelAsync('reminders', {
      name: 'Feed and medicine reminders',
      importance: AndroidImportance.HIGH,
    }),
    setNotificationChannelAsync('alerts', {
      name: 'Monitor is not listening',
      importance: AndroidImportance.HIGH,
    }),
  ]);
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return (await getPermissionsAsync()).status;
}

export function createNotifier(): Notifier {
  const ensureConfigured = createLazyGetter(configureNotifications);

  async function postNotification(
    { id, channel, title, body, target }: AppNotification,
    trigger: NotificationTriggerInput,
  ): Promise<void> {
    await ensureConfigured();
    if ((await getPermissionStatus()) !== 'granted') return;
    const isStatus = channel === 'status';
    await scheduleNotificationAsync({
      identifier: id,
      trigger,
      content: {
        title,
        body,
        data: { channel, target },
        sound: !isStatus,
        sticky: isStatus,
        autoDismiss: !isStatus,
        interruptionLevel: isStatus ? 'passive' : 'active',
      },
    });
  }

  return {
    permission: {
      getStatus: getPermissionStatus,
      async request() {
        await ensureConfigured();
        // On Android even a request that shows no prompt pauses the activity.
        if ((await getPermissionStatus()) === 'granted') return 'granted';
        return (await requestPermissionsAsync()).status;
      },
    },
    show: (notification) => postNotification(notification, { channelId: notification.channel }),
    schedule: (notification, fireAt) =>
      postNotification(notification, {
        type: SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: notification.channel,
      }),
    listScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async cancel(id) {
      await Promise.all([cancelScheduledNotificationAsync(id), dismissNotificationAsync(id)]);
    },
    async cancelAll() {
      await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    },
    subscribeToTaps(listener) {
      function handleResponse({ notification }: NotificationResponse): void {
        clearLastNotificationResponse();
        const target = notification.request.content.data?.target as NotificationTarget | undefined;
        if (target) listener(target);
      }
      void ensureConfigured();
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
