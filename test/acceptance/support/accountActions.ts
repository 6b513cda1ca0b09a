import { expect, type Page } from '@playwright/test';

import { getButton, getField } from './actions';

/** Home's title, which is visible once the baby `name` is active. */
export const getHomeTitle = (page: Page, name = 'Mina') => getButton(page, `${name}, switch baby`);

export const chooseInDialog = (page: Page, label: string) =>
  getButton(page.getByRole('alertdialog'), label).click();

/** Opens Settings from Home and presses the row or button whose name contains `label`. */
export async function openSetting(page: Page, label: string) {
  await getButton(page, 'Settings').click();
  await getButton(page, new RegExp(`^${label}`)).click();
}

export async function logDiaper(page: Page) {
  await getButton(page, 'Diaper').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
}

export async function submitInviteCode(page: Page, code: string) {
  await page.getByRole('radio', { name: 'Join with invite code' }).click();
  await getField(page, 'Invite code').fill(code);
  await getButton(page, 'Join').click();
}

export const listStoredKeys = (page: Page, id: string) =>
  page.evaluate((text) => Object.keys(localStorage).filter((key) => key.includes(text)), id);
