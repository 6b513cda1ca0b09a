import { expect, type Page } from '@playwright/test';

import { type CareEvent, getActiveDuration } from '../../src/domain/events/careEvent';
import { MINUTE_MS } from '../../src/domain/time/units';
import {
  getButton,
  getField,
  getVisibleText,
  openTab,
  pickDateTime,
  restartApp,
} from './support/actions';
import { createBaby, createFamily, getTestTime } from './support/family';
import { type OpenDevice, test } from './support/fixtures';

const getCard = (page: Page) => page.getByRole('group', { name: 'Stopwatch' });
const getSide = (page: Page, name: string) => page.getByRole('switch', { name });
const setTime = (page: Page, time: string, dayOffset = 0) =>
  page.clock.setFixedTime(getTestTime(time, dayOffset));

async function holdButton(page: Page, name: string) {
  await getButton(page, name).click({ delay: 800 });
}

/** Opens Home with a clock that stands still at `time`, so that durations are exact. */
async function openHome(openDevice: OpenDevice, time: string, dayOffset = 0) {
  const family = await createFamily();
  const page = await openDevice({
    login: family.owner,
    beforeLoad: (blankPage) => setTime(blankPage, time, dayOffset),
  });
  const withMinutes = (event: CareEvent) => ({
    ...event,
    minutes: getActiveDuration(event) / MINUTE_MS,
  });
  return {
    page,
    owner: family.owner,
    readEvents: async () => (await family.readEvents()).map(withMinutes),
  };
}

test('check 4: a sleep stopwatch survives a kill and saves five minutes', async ({
  openDevice,
}) => {
  const { page, readEvents } = await openHome(openDevice, '14:00');
  await holdButton(page, 'Sleep');
  await expect(getCard(page)).toContainText('Sleep since 14:00');
  await page.goto('about:blank');
  await setTime(page, '14:05');
  await page.goto('/');
  await expect(getCard(page)).toContainText('00:05:00');
  await getButton(page, 'Stop and save').click();
  await expect.poll(readEvents).toMatchObject([{ type: 'sleep', minutes: 5 }]);
});

test('nursing keeps the time of each side and shows where it ended', async ({ openDevice }) => {
  const { page, readEvents } = await openHome(openDevice, '03:00');
  await getButton(page, 'Nursing').click();
  await getSide(page, 'Left').click();
  await setTime(page, '03:10');
  await getButton(page, 'Pause').click();
  await setTime(page, '03:12');
  await getSide(page, 'Right').click();
  await setTime(page, '03:22');
  await getButton(page, 'Save').click();
  await expect
    .poll(readEvents)
    .toMatchObject([
      { minutes: 20, breastSide: 'both', leftMs: 10 * MINUTE_MS, lastSide: 'right' },
    ]);

  await getButton(page, 'Nursing').click();
  await expect(getSide(page, 'Right').locator('..')).toContainText('Last time ended here');
});

test('a moved start and a note stay with the stopwatch on other tabs', async ({ openDevice }) => {
  const { page, readEvents } = await openHome(openDevice, '14:00');
  await getButton(page, 'Play').click();
  await getButton(page, 'Start').click();
  await getButton(page, '10 min earlier').click();
  await getField(page, 'Note').fill('Rattle');
  await getButton(page, 'Back').click();
  await openTab(page, 'Sounds');
  const bar = getButton(page, /^Play since 13:50/);
  await expect(bar).toContainText('00:10:00');
  await bar.click();
  await getButton(page, 'Stop').click();
  await expect(getButton(page, /^Ended/)).toContainText('Today, 14:00');
  await setTime(page, '14:30');
  await getButton(page, 'Save').click();
  await expect.poll(readEvents).toMatchObject([{ type: 'play', minutes: 10, note: 'Rattle' }]);
});

test('a stopped bottle waits for its amount, even after a kill', async ({ openDevice }) => {
  const { page, readEvents } = await openHome(openDevice, '14:00');
  await holdButton(page, 'Formula');
  await setTime(page, '14:12');
  await getButton(page, 'Stop and save').click();
  await expect(getField(page, 'Amount in ml')).toBeVisible();
  await setTime(page, '14:40');
  await restartApp(page);
  await getButton(page, 'Save stopwatch').click();
  await getField(page, 'Amount in ml').fill('90');
  await getButton(page, 'Save').click();
  await expect.poll(readEvents).toMatchObject([{ amountMl: 90, minutes: 12 }]);
});

test('starting another stopwatch offers to save the first', async ({ openDevice }) => {
  const { page, readEvents } = await openHome(openDevice, '18:00');
  await holdButton(page, 'Bath');
  await setTime(page, '18:15');
  await holdButton(page, 'Sleep');
  await getButton(page, 'Save bath').click();
  await expect(getCard(page)).toContainText('Sleep since 18:15');
  await expect.poll(readEvents).toMatchObject([{ type: 'bath', minutes: 15 }]);
});

test('a forgotten sleep asks for confirmation and for its real end', async ({ openDevice }) => {
  const { page, readEvents } = await openHome(openDevice, '20:00', -1);
  await holdButton(page, 'Sleep');
  await setTime(page, '21:00');
  await getButton(page, 'Stop and save').click();
  await expect(getVisibleText(page, 'When did it really end?')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(
    page.getByRole('alertdialog', { name: 'Save 25 h of sleep?' }),
    'Change the times',
  ).click();
  await pickDateTime(page, 'Real end', { time: '06:00' });
  await getButton(page, 'Save').click();
  await expect.poll(readEvents).toMatchObject([{ endAt: getTestTime('06:00'), minutes: 600 }]);
});

test('twins’ stopwatches run together', async ({ openDevice }) => {
  const { page, owner, readEvents } = await openHome(openDevice, '14:00');
  async function switchBaby(name: string) {
    await getButton(page, /switch baby$/).click();
    await page.getByRole('dialog').getByText(name, { exact: true }).click();
  }
  await holdButton(page, 'Sleep');
  await createBaby([owner], 'Juno');
  await setTime(page, '14:10');
  await switchBaby('Juno');
  await expect(getCard(page)).toBeHidden();
  await holdButton(page, 'Sleep');
  await setTime(page, '14:30');
  await switchBaby('Mina');
  await getButton(page, 'Stop and save').click();
  await expect.poll(readEvents).toMatchObject([{ minutes: 30 }]);
  await switchBaby('Juno');
  await expect(getCard(page)).toContainText('00:20:00');
});
