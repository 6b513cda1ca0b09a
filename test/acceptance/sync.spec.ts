import { expect, type Page } from '@playwright/test';
import { getFirestore } from 'firebase-admin/firestore';

import { getAdminApp } from '../../dev/seed/adminApp';
import { getEventsPath } from '../../src/domain/server/collections';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import {
  getButton,
  getField,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  restartApp,
} from './support/actions';
import { createFamily, getTestTime } from './support/family';
import { type OpenDevice, test } from './support/fixtures';

const DELIVERY_LIMIT = { timeout: 10 * SECOND_MS };
const ONE_CHANGE_WAITING = 'Offline · 1 change saved here, waiting to sync';

/** Opens both parents' devices on a log with one bottle, which Mom gave. */
async function openFamily(openDevice: OpenDevice) {
  const family = await createFamily();
  await family.addEvents([{ type: 'formula', startAt: getTestTime('11:00'), amountMl: 120 }]);
  const [mom, dad] = await Promise.all(
    [family.owner, family.member].map((login) => openDevice({ login, time: getTestTime('14:00') })),
  );
  for (const page of [mom, dad]) await expect(page.getByTestId('last-feed')).toContainText('3 h');
  return { family, mom, dad };
}

async function logDiaperOffline(page: Page) {
  await goOffline(page);
  await getButton(page, 'Diaper').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, ONE_CHANGE_WAITING)).toBeVisible();
}

const getBottle = (page: Page, amountMl: number) =>
  getButton(page, new RegExp(`^Formula.*${amountMl} ml`));

async function changeAmount(page: Page, fromMl: number, toMl: number) {
  await getBottle(page, fromMl).click();
  await getField(page, 'Amount in ml').fill(String(toMl));
  await getButton(page, 'Save').click();
  await expect(getBottle(page, toMl)).toBeVisible();
}

test('check 8: a diaper logged offline shows on the other device within 10 s of reconnecting', async ({
  openDevice,
}) => {
  const { mom, dad } = await openFamily(openDevice);
  await logDiaperOffline(mom);
  await expect(dad.getByTestId('last-diaper')).not.toContainText(/now|min/i);

  await goOnline(mom);

  await expect(dad.getByTestId('last-diaper')).toContainText(/now|min/i, DELIVERY_LIMIT);
  await expect(getVisibleText(mom, /^Offline/)).toBeHidden();
});

test('check 8: the same after minutes offline, with a restart in between', async ({
  openDevice,
}) => {
  const { family, mom, dad } = await openFamily(openDevice);
  await logDiaperOffline(mom);
  await restartApp(mom);
  await expect(getVisibleText(mom, ONE_CHANGE_WAITING)).toBeVisible();
  // In steps, so that each failed attempt lengthens Firestore's backoff as in a real outage.
  for (let step = 0; step < 12; step++) await mom.clock.fastForward(MINUTE_MS / 2);

  await goOnline(mom);

  await expect(dad.getByTestId('last-diaper')).toContainText(/now|min/i, DELIVERY_LIMIT);
  await expect(getVisibleText(mom, /^Offline/)).toBeHidden();
  expect(await family.readEvents()).toMatchObject([{ type: 'formula' }, { type: 'diaper' }]);
});

test("a member edits and deletes the owner's record, offline too", async ({ openDevice }) => {
  const { family, mom, dad } = await openFamily(openDevice);
  await Promise.all([openTab(mom, 'Timeline'), openTab(dad, 'Timeline')]);
  await changeAmount(dad, 120, 150);
  await expect(getBottle(mom, 150)).toBeVisible();

  await goOffline(dad);
  await changeAmount(dad, 150, 90);
  await getBottle(dad, 90).click();
  await getButton(dad, 'Delete').click();
  await getButton(dad.getByRole('alertdialog'), 'Delete record').click();
  await expect(getVisibleText(dad, 'No records for this day')).toBeVisible();
  await expect(getBottle(mom, 150)).toBeVisible();
  await goOnline(dad);

  await expect(getVisibleText(mom, 'No records for this day')).toBeVisible();
  expect(await family.readEvents()).toMatchObject([
    { amountMl: 90, deleted: true, createdBy: family.owner.userId },
  ]);
});

test('an offline edit of a purged record is refused with its reason', async ({ openDevice }) => {
  const family = await createFamily();
  await family.addEvents([{ type: 'formula', startAt: getTestTime('11:00'), amountMl: 120 }]);
  const page = await openDevice({ login: family.owner, time: getTestTime('14:00') });
  await openTab(page, 'Timeline');
  await expect(getBottle(page, 120)).toBeVisible();
  await goOffline(page);
  await changeAmount(page, 120, 150);
  const firestore = getFirestore(getAdminApp());
  await firestore.recursiveDelete(firestore.collection(getEventsPath(family.babyId)));

  await goOnline(page);
  await openTab(page, 'Home');

  const notice = getVisibleText(page, 'Formula (Today, 11:00) was not saved');
  await expect(notice).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await expect(notice).toBeHidden();
});
