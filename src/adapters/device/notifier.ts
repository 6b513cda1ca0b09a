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
import { Linking, Platform } from 'react-native';

import { SECOND_MS } from '../../domain/time/units';
import type { AppNotification, NotificationTarget, Notifier } from '../../ports/notifier';
import type { PermissionStatus } from '../../ports/permission';
import { createLazyGetter } from '../lazyGetter';

/** Android drops a date that has passed. iOS rounds it down to a second, then rejects it. */
const MIN_SCHEDULE_DELAY_MS = 2 * SECOND_MS;
const EXACT_ALARM_API_LEVEL = 31;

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
  const { status, canAskAgain } = await getPermissionsAsync();
  // Android 13 reports `denied` even before its first prompt.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

export function createNotifier(): Notifier {
  const ensureConfigured = createLazyGetter(configureNotifications);
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;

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
    firesWhileClosed: true,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
    show: (notification) => postNotification(notification, { channelId: notification.channel }),
    schedule: (notification, fireAt) =>
      postNotification(notification, {
        type: SchedulableTriggerInputTypes.DATE,
        date: Math.max(fireAt, Date.now() + MIN_SCHEDULE_DELAY_MS),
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
