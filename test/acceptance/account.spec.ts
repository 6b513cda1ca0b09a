import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulators';
import { getAdminApp } from '../../dev/seed/adminApp';
import { shiftDay } from '../../src/domain/time/calendarDay';
import {
  chooseInDialog,
  getHomeTitle,
  listStoredKeys,
  logDiaper,
  openSetting,
} from './support/accountActions';
import {
  getButton,
  getField,
  getVisibleText,
  goOffline,
  goOnline,
  pickDateTime,
  restartApp,
  signIn,
} from './support/actions';
import { createAccount, createFamily, getTestTime, TEST_DAY } from './support/family';
import { test } from './support/fixtures';

const SENT_MAIL_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

const readDocument = async (path: string) =>
  (await getFirestore(getAdminApp()).doc(path).get()).data();

test('check 1: a new account creates Mina, born yesterday, and Home shows 1 day and empty tiles', async ({
  openDevice,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openDevice({ time: getTestTime('10:00') });
  await getButton(page, 'Create an account').click();
  await getField(page, 'Your name').fill(' Dana ');
  await getField(page, 'Email').fill(`${email.toUpperCase()} `);
  await getField(page, 'Password').fill('sleep-tight');
  await getButton(page, 'Create account').click();

  await getField(page, 'Baby’s name').fill('Mina');
  await pickDateTime(page, 'Birth date', { date: shiftDay(TEST_DAY, -1) });
  await getButton(page, 'Create').click();

  await expect(getHomeTitle(page)).toBeVisible();
  await expect(getVisibleText(page, /^1 day$/)).toBeVisible();
  for (const tile of ['last-feed', 'last-sleep', 'last-diaper']) {
    await expect(page.getByTestId(tile)).toContainText('None yet');
  }
  const { uid } = await getAuth(getAdminApp()).getUserByEmail(email);
  await expect
    .poll(() => readDocument(`users/${uid}`))
    .toMatchObject({ authSubject: uid, displayName: 'Dana' });
});

test('after a wrong password, a reset link can be requested for the typed address', async ({
  openDevice,
  request,
}) => {
  const { email } = await createAccount();
  const page = await openDevice();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill('not-the-password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('do not match');

  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send reset link').click();
  await expect(getVisibleText(page, 'Check your inbox')).toBeVisible();
  const { oobCodes } = await (await request.get(SENT_MAIL_URL)).json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a slow sign-in shows progress and offers a retry', async ({ openDevice }) => {
  const { email, password } = await createAccount();
  const page = await openDevice({ time: Date.now() });
  await page.route(/signInWithPassword/, () => undefined, { times: 1 });
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(8000);
  await getButton(page, 'Try again').click();
  await expect(getField(page, 'Baby’s name')).toBeVisible();
});

for (const [provider, expectedName] of [
  ['Google', 'Gabi'],
  ['Apple', 'Avery'],
]) {
  test(`a token from ${provider} signs in under the provider's name`, async ({ openDevice }) => {
    const page = await openDevice();
    await getButton(page, `Continue with ${provider}`).click();
    await getButton(page, /^Account/).click();
    await expect(getField(page, 'Your name')).toHaveValue(expectedName);
  });
}

test('the session and the family survive an offline restart', async ({ openDevice }) => {
  const { owner } = await createFamily();
  const page = await openDevice({ login: owner });
  await expect(getHomeTitle(page)).toBeVisible();
  await goOffline(page);
  await restartApp(page);

  await openSetting(page, 'Family');
  await expect(getButton(page, 'Remove Dad')).toBeVisible();
});

test('unsent edits wait through a sign-out and a second account', async ({ openDevice }) => {
  const [{ owner, readEvents }, stranger] = await Promise.all([
    createFamily(),
    createAccount('Sam'),
  ]);
  const page = await openDevice({ login: owner });
  await expect(getHomeTitle(page)).toBeVisible();
  await goOffline(page);
  await logDiaper(page);
  await openSetting(page, 'Sign out');
  await expect(page.getByRole('alertdialog')).toContainText('1 change has not been sent');
  await chooseInDialog(page, 'Sign out anyway');
  await expect(getField(page, 'Email')).toBeVisible();

  await goOnline(page);
  await signIn(page, stranger);
  await expect(getField(page, 'Baby’s name')).toBeVisible();
  expect(await readEvents()).toEqual([]);
  await getButton(page, 'Sign out').click();
  await chooseInDialog(page, 'Sign out');

  await signIn(page, owner);
  await expect.poll(readEvents).toMatchObject([{ type: 'diaper', createdBy: owner.userId }]);
});

test('unsent edits wait through a revoked sign-in', async ({ openDevice }) => {
  const { owner, readEvents } = await createFamily();
  const page = await openDevice({ login: owner });
  await expect(getHomeTitle(page)).toBeVisible();
  await goOffline(page);
  await logDiaper(page);
  await page.goto('about:blank');
  await getAuth(getAdminApp()).updateUser(owner.userId, { disabled: true });
  await goOnline(page);
  await page.goto('/');
  await expect(getVisibleText(page, 'Please sign in again')).toBeVisible();

  await getAuth(getAdminApp()).updateUser(owner.userId, { disabled: false });
  await signIn(page, owner);
  await expect.poll(readEvents).toMatchObject([{ type: 'diaper' }]);
});

test('"Delete my data" removes the account, wipes the device and names the next owner', async ({
  openDevice,
}) => {
  const { owner, member, babyId } = await createFamily();
  const page = await openDevice({ login: owner });
  await logDiaper(page);
  expect(await listStoredKeys(page, owner.userId)).not.toEqual([]);
  await openSetting(page, 'Delete my data');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('alertdialog')).toContainText('Dad becomes the owner');
  await chooseInDialog(page, 'Delete for good');

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await expect.poll(() => listStoredKeys(page, owner.userId)).toEqual([]);
  await expect
    .poll(async () => (await getAuth(getAdminApp()).getUsers([{ uid: owner.userId }])).users)
    .toEqual([]);
  expect(await readDocument(`users/${owner.userId}`)).toBeUndefined();
  expect(await readDocument(`babies/${babyId}`)).toMatchObject({ ownerId: member.userId });
});
