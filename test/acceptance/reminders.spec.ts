import { expect } from '@playwright/test';

import { getButton, getField, goOffline, goOnline, restartApp } from './support/actions';
import { createBaby, createFamily, getTestTime } from './support/family';
import { test } from './support/fixtures';
import {
  advanceClockTo,
  buildFeeds,
  buildRecurringDoses,
  getBanner,
  getDueReminders,
  getNextReminder,
  listNotifications,
  openReminders,
  recordNotifications,
  returnHome,
  tapLastNotification,
  turnOnSwitch,
} from './support/reminders';

const DOSE_MESSAGE = "Today's dose of Vitamin D not logged yet.";
const beforeLoad = recordNotifications('granted');

test('check 3: two feeds give "Not enough data" and no reminder, until a third', async ({
  openDevice,
}) => {
  const family = await createFamily();
  await family.addEvents(buildFeeds(['08:00', '11:00']));
  const page = await openDevice({ login: family.owner, time: getTestTime('12:00'), beforeLoad });
  await expect(page.getByTestId('next-feed')).toContainText('Not enough data');

  await openReminders(page);
  await turnOnSwitch(page, 'Next-feed reminder');
  await advanceClockTo(page, '14:05');
  await expect(getNextReminder(page)).toContainText('No reminder scheduled');

  await family.addEvents(buildFeeds(['14:00']));
  await expect(getNextReminder(page)).toContainText('16:50');
  expect(await listNotifications(page)).toEqual([]);
});

test('check 6: a missed 09:00 dose notifies once at 09:31, even across a restart', async ({
  openDevice,
}) => {
  const family = await createFamily();
  await family.addEvents(buildRecurringDoses());
  const page = await openDevice({ login: family.owner, time: getTestTime('08:00'), beforeLoad });
  await openReminders(page);
  await turnOnSwitch(page, 'Medication reminder');
  await expect(getNextReminder(page)).toContainText('09:30');

  await advanceClockTo(page, '09:31');
  await expect(getBanner(page)).toContainText(DOSE_MESSAGE);
  await getButton(page, 'Hide reminder').click();
  await advanceClockTo(page, '10:00');
  await returnHome(page);
  expect(await listNotifications(page)).toEqual([
    { title: 'Medicine for Mina', body: DOSE_MESSAGE },
  ]);

  await restartApp(page);
  await getDueReminders(page).getByText(DOSE_MESSAGE).click();
  await expect(getField(page, 'Medicine')).toHaveValue('Vitamin D');
  expect(await listNotifications(page)).toEqual([]);
});

test("a partner's dose cancels the reminder", async ({ openDevice }) => {
  const family = await createFamily();
  await family.addEvents(buildRecurringDoses());
  const time = getTestTime('09:05');
  const [page, partnerPage] = await Promise.all([
    openDevice({ login: family.owner, time, beforeLoad }),
    openDevice({ login: family.member, time }),
  ]);
  await openReminders(page);
  await turnOnSwitch(page, 'Medication reminder');
  await expect(getNextReminder(page)).toContainText('Vitamin D · Today');

  await getButton(partnerPage, 'Medication').click();
  await getField(partnerPage, 'Medicine').fill('vitamin d');
  await getButton(partnerPage, 'Save').click();

  await expect(getNextReminder(page)).not.toContainText('Today');
  await advanceClockTo(page, '09:31');
  await returnHome(page);
  await expect(getDueReminders(page)).toBeHidden();
  expect(await listNotifications(page)).toEqual([]);
});

test("the twin not on screen is named, and tapping the notification logs that twin's dose", async ({
  openDevice,
}) => {
  const family = await createFamily();
  const twin = await createBaby([family.owner], 'Noah');
  await family.addEvents(buildRecurringDoses());
  const page = await openDevice({ login: family.owner, time: getTestTime('08:00'), beforeLoad });
  await getButton(page, /switch baby/).click();
  await page.getByRole('radio', { name: 'Mina' }).click();
  await openReminders(page);
  await turnOnSwitch(page, 'Medication reminder');
  await returnHome(page);
  await getButton(page, 'Mina, switch baby').click();
  await page.getByRole('radio', { name: 'Noah' }).click();

  await advanceClockTo(page, '09:31');
  await expect(getDueReminders(page)).toContainText('Medicine for Mina');
  await expect(getBanner(page)).toBeHidden();
  await expect.poll(() => listNotifications(page)).toMatchObject([{ title: 'Medicine for Mina' }]);
  await getButton(page, 'Memo').click();
  await tapLastNotification(page);
  await getButton(page.getByRole('alertdialog', { name: 'Switch to Mina?' }), 'Switch').click();
  await expect(page.getByRole('heading', { name: 'Medication' })).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Mina, switch baby')).toBeVisible();
  await expect(getDueReminders(page)).toBeHidden();
  await expect.poll(family.readEvents).toHaveLength(3);
  expect(await twin.readEvents()).toEqual([]);
});

test('with notifications denied, the screen explains it and the banner opens the editor', async ({
  openDevice,
}) => {
  const family = await createFamily();
  await family.addEvents(buildFeeds(['08:00', '11:00', '14:00']));
  const page = await openDevice({
    login: family.owner,
    time: getTestTime('15:00'),
    beforeLoad: recordNotifications('denied'),
  });
  await openReminders(page);
  await turnOnSwitch(page, 'Next-feed reminder');
  await expect(page.getByText('Notifications are blocked')).toBeVisible();

  await advanceClockTo(page, '16:50');
  await getBanner(page).getByText('Next feed is due around 17:00').click();

  await expect(page.getByRole('heading', { name: 'Formula' })).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});

test("settings changed offline reach the user's other device and its Home", async ({
  openDevice,
}) => {
  const family = await createFamily();
  const feedTimes = ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'];
  await family.addEvents([
    ...[-3, -2, -1, 0].flatMap((dayOffset) => buildFeeds(feedTimes, dayOffset)),
    ...buildRecurringDoses(),
  ]);
  const options = { login: family.owner, time: getTestTime('22:30') };
  const [page, otherPage] = await Promise.all([openDevice(options), openDevice(options)]);
  await expect(otherPage.getByTestId('next-feed')).toContainText('01:00');
  await openReminders(page);
  const dailyPattern = page.getByRole('radio', { name: 'Daily pattern' });
  await expect(dailyPattern).toContainText('Typically on time last week');

  await goOffline(page);
  await dailyPattern.click();
  await turnOnSwitch(page, 'Mute Vitamin D');
  await goOnline(page);

  await expect(otherPage.getByTestId('next-feed')).toContainText('07:00');
  await openReminders(otherPage);
  await expect(otherPage.getByRole('switch', { name: 'Mute Vitamin D' })).toBeChecked();
});
