import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { AppNotification } from '../../../ports/notifier';
import { createNotifier } from '../notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const STATUS: AppNotification = {
  id: 'monitor',
  channel: 'status',
  title: 'Listening',
  body: '',
  target: { screen: 'monitor' },
};
const REMINDER: AppNotification = { ...STATUS, id: 'feed', channel: 'reminders' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 0 });
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test('a status notification is silent and ongoing', async () => {
  await createNotifier().show(STATUS);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'monitor',
    trigger: { channelId: 'status' },
    content: expect.objectContaining({ sound: false, sticky: true }),
  });
});

test('a reminder is scheduled for its date with sound', async () => {
  await createNotifier().schedule(REMINDER, 5000);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'feed',
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
    content: expect.objectContaining({ sound: true, sticky: false }),
  });
});

test('a date within the current second is postponed, since the system would reject it', async () => {
  await createNotifier().schedule(REMINDER, 300);
  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toMatchObject({ date: 2000 });
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('a denied permission with canAskAgain %s is reported as %s', async (canAskAgain, expected) => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
  expect(await createNotifier().permission.getStatus()).toBe(expected);
});

test.each([30, 31])(
  'the exact-alarm setting needs Android API level 31 (level %d)',
  async (level) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(level);
    await createNotifier().openExactAlarmSettings?.();
    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
      Platform.OS === 'android' && level === 31
        ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']]
        : [],
    );
  },
);

test('Android channels exist before the permission prompt', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  let channelIds;
  library.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: 'granted' };
  });

  await createNotifier().permission.request();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['status', 'reminders', 'alerts'] : []);
});

test('nothing is posted without permission', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await createNotifier().show(STATUS);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  ['status', false],
  ['reminders', true],
])('in the foreground, channel %s has shouldShowBanner %s', async (channel, expected) => {
  await createNotifier().show(STATUS);
  const [[{ handleNotification }]] = library.setNotificationHandler.mock.calls;
  const behavior = await handleNotification({ request: { content: { data: { channel } } } });
  expect(behavior.shouldShowBanner).toBe(expected);
});

test('cancel removes both the scheduled and the displayed notification', async () => {
  await createNotifier().cancel('feed');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('feed');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('feed');
});

test('the tap that launched the app is reported and consumed', () => {
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { target: STATUS.target } } } },
  });
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ screen: 'monitor' });
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
