import { expect, type Page } from '@playwright/test';

import { getButton } from './actions';
import { getTestTime } from './family';

type RecordingWindow = typeof window & { notifications: Notification[] };

/**
 * Records the page's system notifications. Headless Chromium has no permission prompt, so this
 * also gives `answer` to the first request and remembers it across reloads.
 */
export const recordNotifications = (answer: NotificationPermission) => (page: Page) =>
  page.addInitScript((promptAnswer) => {
    const notifications: Notification[] = [];
    const permissionKey = 'test-notification-permission';
    class RecordedNotification extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        notifications.push(this);
      }
      static get permission() {
        return (localStorage.getItem(permissionKey) ?? 'default') as NotificationPermission;
      }
      static async requestPermission() {
        localStorage.setItem(permissionKey, promptAnswer);
        return promptAnswer;
      }
    }
    Object.assign(window, { notifications, Notification: RecordedNotification });
  }, answer);

/** Lists the notifications shown since the page was loaded. */
export const listNotifications = (page: Page) =>
  page.evaluate(() =>
    (window as RecordingWindow).notifications.map(({ title, body }) => ({ title, body })),
  );

export const tapLastNotification = (page: Page) =>
  page.evaluate(() =>
    (window as RecordingWindow).notifications.at(-1)?.dispatchEvent(new Event('click')),
  );

export const getBanner = (page: Page) => page.getByRole('region', { name: 'Reminder' });
export const getDueReminders = (page: Page) => page.getByRole('group', { name: 'Due reminders' });
export const getNextReminder = (page: Page) => page.getByTestId('next-reminder');

export const buildFeeds = (times: string[], dayOffset = 0) =>
  times.map((time) => ({
    type: 'formula' as const,
    amountMl: 120,
    startAt: getTestTime(time, dayOffset),
  }));

/** Doses at `time` yesterday and the day before. */
export const buildRecurringDoses = (medicineName = 'Vitamin D', time = '09:00') =>
  [-2, -1].map((dayOffset) => ({
    type: 'medication' as const,
    medicineName,
    dose: '1 drop',
    startAt: getTestTime(time, dayOffset),
  }));

export async function openReminders(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Reminders/).click();
}

export async function turnOnSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name }).click();
  await expect(page.getByRole('switch', { name })).toBeChecked();
}

export async function returnHome(page: Page) {
  await getButton(page, 'Back').click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await getButton(page, 'Back').click();
}

/** Moves the running clock forward to `time` on the test day. */
export async function advanceClockTo(page: Page, time: string) {
  await page.clock.fastForward(getTestTime(time) - (await page.evaluate(() => Date.now())));
}
