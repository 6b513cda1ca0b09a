import { expect, type Locator, type Page } from '@playwright/test';

import { EMULATOR_PORTS } from '../../../dev/emulators';
import type { TestLogin } from '../../../dev/seed/testLogins';

const EMULATOR_URL = new RegExp(`:(${Object.values(EMULATOR_PORTS).join('|')})/`);

export const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Page | Locator, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

/** Ignores screens that are mounted behind the current one. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.locator('#root').getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function signIn(page: Page, { email, password }: TestLogin) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
  await expect(getField(page, 'Password')).toBeHidden();
}

/** Sets the date ("2027-01-07") or time ("14:00") of the row whose label is `label`. */
export async function pickDateTime(
  page: Page,
  label: string,
  { date, time }: { date?: string; time?: string },
) {
  await getButton(page, new RegExp(`^${label}`)).click();
  const sheet = page.getByRole('dialog', { name: label });
  if (date) await sheet.getByLabel('Date', { exact: true }).fill(date);
  if (time) await sheet.getByLabel('Time', { exact: true }).fill(time);
  await getButton(sheet, 'Done').click();
}

export async function goOffline(page: Page) {
  await page.context().route(EMULATOR_URL, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().unroute(EMULATOR_URL);
  await page.context().setOffline(false);
}

/** Kills and reopens the app. Offline, its own files load, as on a phone, but no server answers. */
export async function restartApp(page: Page) {
  const isOffline = await page.evaluate(() => !navigator.onLine);
  await page.context().setOffline(false);
  await page.reload();
  await page.getByRole('heading').first().waitFor();
  await page.context().setOffline(isOffline);
}

export const takeScreenshot = (page: Page, path?: string) =>
  page.screenshot({ path, style: '[data-testid="dev-handle"] { display: none !important }' });
