import { randomInt } from 'node:crypto';

import { expect } from '@playwright/test';
import { getFirestore } from 'firebase-admin/firestore';

import { getAdminApp } from '../../dev/seed/adminApp';
import { generateInviteCode } from '../../src/domain/family/inviteCode';
import { addSchemaVersion } from '../../src/domain/server/documents';
import {
  chooseInDialog,
  getHomeTitle,
  listStoredKeys,
  logDiaper,
  openSetting,
  submitInviteCode,
} from './support/accountActions';
import {
  getButton,
  getField,
  getVisibleText,
  goOffline,
  goOnline,
  pickDateTime,
  signIn,
} from './support/actions';
import { createAccount, createBaby, createFamily, TEST_DAY } from './support/family';
import { test } from './support/fixtures';

test('check 7: a second account joins with a code and sees the same events; reuse fails', async ({
  openDevice,
}) => {
  const [owner, partner, stranger] = await Promise.all(
    ['Mom', 'Dad', 'Sam'].map((name) => createAccount(name)),
  );
  const { addEvents } = await createBaby([owner]);
  await addEvents([{ type: 'formula', amountMl: 120, startAt: Date.now() - 2 * 3_600_000 }]);
  const [ownerPage, partnerPage] = await Promise.all([
    openDevice({ login: owner, permissions: ['clipboard-read', 'clipboard-write'] }),
    openDevice({ login: partner }),
  ]);

  await openSetting(ownerPage, 'Family');
  await getButton(ownerPage, 'Create invite code').click();
  await getButton(ownerPage, 'Copy').click();
  await expect(getVisibleText(ownerPage, 'Code copied')).toBeVisible();
  const code = await ownerPage.evaluate(() => navigator.clipboard.readText());
  await submitInviteCode(partnerPage, ` ${code.toLowerCase()} `);
  await expect(getButton(ownerPage, 'Remove Dad')).toBeVisible();
  await expect(getButton(ownerPage, 'Copy')).toBeHidden();

  await logDiaper(partnerPage);
  await getButton(ownerPage, 'Back').click();
  await getButton(ownerPage, 'Back').click();
  for (const page of [ownerPage, partnerPage]) {
    await expect(page.getByTestId('last-feed')).toContainText('2 h');
    await expect(page.getByTestId('last-diaper')).toContainText(/now|\d min/i);
  }

  await openSetting(partnerPage, 'Sign out');
  await chooseInDialog(partnerPage, 'Sign out');
  await signIn(partnerPage, stranger);
  await submitInviteCode(partnerPage, code);
  await expect(partnerPage.getByRole('alert')).toContainText('already been used');
});

test('an expired code shows "Code expired"', async ({ openDevice }) => {
  const [{ owner, babyId }, stranger] = await Promise.all([createFamily(), createAccount('Sam')]);
  const code = generateInviteCode(randomInt);
  await getFirestore(getAdminApp())
    .doc(`invites/${code}`)
    .set(
      addSchemaVersion({
        code,
        babyId,
        createdBy: owner.userId,
        expiresAt: Date.now() - 1,
        usedBy: null,
      }),
    );
  const page = await openDevice({ login: stranger });

  await submitInviteCode(page, code);
  await expect(page.getByRole('alert')).toContainText('Code expired');
});

test('a member removed while offline loses the copy and is told about the unsent edit', async ({
  openDevice,
}) => {
  const { owner, member, babyId, readEvents } = await createFamily();
  const [ownerPage, memberPage] = await Promise.all([
    openDevice({ login: owner }),
    openDevice({ login: member }),
  ]);
  await expect(getHomeTitle(memberPage)).toBeVisible();
  await goOffline(memberPage);
  await logDiaper(memberPage);

  await openSetting(ownerPage, 'Family');
  await getButton(ownerPage, 'Remove Dad').click();
  await chooseInDialog(ownerPage, 'Remove');
  await expect(getVisibleText(ownerPage, 'Dad was removed')).toBeVisible();

  await goOnline(memberPage);
  await expect(getVisibleText(memberPage, '1 change could not be sent')).toBeVisible();
  expect(await listStoredKeys(memberPage, babyId)).toEqual([]);
  expect(await readEvents()).toEqual([]);
});

test('leaving fails with an explanation offline and succeeds on retry', async ({ openDevice }) => {
  const { member, babyId } = await createFamily();
  const page = await openDevice({ login: member });
  await openSetting(page, 'Family');
  await goOffline(page);
  await getButton(page, 'Leave family').click();
  await chooseInDialog(page, 'Leave');
  await expect(page.getByRole('alert')).toContainText('could not be reached');

  await goOnline(page);
  await getButton(page, 'Try again').click();
  await chooseInDialog(page, 'Leave');
  await expect(getField(page, 'Baby’s name')).toBeVisible();
  await expect.poll(() => listStoredKeys(page, babyId)).toEqual([]);
});

test("the owner deletes one of two babies, and a member's device drops its copy", async ({
  openDevice,
}) => {
  const { owner, member, babyId } = await createFamily();
  const [ownerPage, memberPage] = await Promise.all([
    openDevice({ login: owner }),
    openDevice({ login: member }),
  ]);
  await logDiaper(memberPage);
  await openSetting(ownerPage, 'Baby profile');
  const juno = await createBaby([owner], 'Juno');
  await expect.poll(() => listStoredKeys(ownerPage, juno.babyId)).not.toEqual([]);

  await expect(getButton(ownerPage, /^Export records first/)).toBeVisible();
  await getButton(ownerPage, 'Delete Mina').click();
  await expect(ownerPage.getByRole('alertdialog')).toContainText('for Dad and you');
  await chooseInDialog(ownerPage, 'Delete for good');

  await expect(getVisibleText(ownerPage, 'Mina’s profile was deleted')).toBeVisible();
  await getButton(ownerPage, 'Back').click();
  await expect(getHomeTitle(ownerPage, 'Juno')).toBeVisible();
  await expect(getVisibleText(memberPage, 'You are no longer in Mina’s family')).toBeVisible();
  for (const page of [ownerPage, memberPage]) {
    expect(await listStoredKeys(page, babyId)).toEqual([]);
  }
});

test('the owner renames the baby', async ({ openDevice }) => {
  const { owner } = await createFamily();
  const page = await openDevice({ login: owner });
  await openSetting(page, 'Baby profile');
  await getField(page, 'Baby’s name').fill('민아 🐣');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Profile saved')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getHomeTitle(page, '민아 🐣')).toBeVisible();
});

test('a new display name reaches the member list', async ({ openDevice }) => {
  const { owner } = await createFamily();
  const page = await openDevice({ login: owner });
  await openSetting(page, 'Account');
  await getField(page, 'Your name').fill('Mama');
  await getButton(page, 'Save').click();

  await getButton(page, /^Family/).click();
  await expect(getVisibleText(page, 'Mama (you)')).toBeVisible();
});

test('a second baby is added, and switched away from, through the title of Home', async ({
  openDevice,
}) => {
  const { owner } = await createFamily();
  const page = await openDevice({ login: owner });
  await logDiaper(page);
  await getHomeTitle(page).click();
  await getButton(page, 'Add or join a baby').click();
  await getField(page, 'Baby’s name').fill('Juno');
  await pickDateTime(page, 'Birth date', { date: TEST_DAY });
  await getButton(page, 'Create').click();
  await expect(getHomeTitle(page, 'Juno')).toBeVisible();
  await expect(page.getByTestId('last-diaper')).toContainText('None yet');

  await getHomeTitle(page, 'Juno').click();
  await page.getByRole('radio', { name: 'Mina' }).click();
  await expect(page.getByTestId('last-diaper')).toContainText(/now|\d min/i);
});
