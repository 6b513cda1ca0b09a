import type { Page, ViewportSize } from '@playwright/test';

import type { TestLogin } from '../../../dev/seed/testLogins';
import { getButton, getVisibleText, openTab, signIn } from './actions';
import { createAccount, createBaby, getTestTime } from './family';
import type { OpenDevice } from './fixtures';
import {
  createCry,
  createRoomNoise,
  expectMonitorState,
  setMicrophoneInput,
  startListening,
  stopMonitor,
} from './monitor';

interface TourOptions {
  viewport?: ViewportSize;
  babyName: string;
  owner: TestLogin;
  /** Called with each screen once it is on display. */
  inspectScreen: (page: Page, screenName: string) => Promise<unknown>;
}

type Inspect = (screenName: string) => Promise<unknown>;

async function visitScreen(
  page: Page,
  inspect: Inspect,
  buttonName: string | RegExp,
  screenName: string,
) {
  await getButton(page, buttonName).click();
  await inspect(screenName);
  await getButton(page, 'Back').click();
}

async function visitLogScreens(page: Page, inspect: Inspect) {
  await getVisibleText(page, 'about every').waitFor();
  await inspect('home');
  for (const kind of ['Formula', 'Diaper', 'Medication', 'Development']) {
    await visitScreen(page, inspect, kind, `editor-${kind.toLowerCase()}`);
  }
  await openTab(page, 'Timeline');
  await inspect('timeline');
  await openTab(page, 'Statistics');
  await inspect('statistics');
  await openTab(page, 'Home');
}

async function visitSettingsScreens(page: Page, inspect: Inspect, { owner }: TourOptions) {
  await getButton(page, 'Settings').click();
  await inspect('settings');
  await visitScreen(page, inspect, new RegExp(owner.email), 'account');
  await visitScreen(page, inspect, 'Baby profile', 'baby-profile');
  await visitScreen(page, inspect, /^Family/, 'family');
  await visitScreen(page, inspect, 'Reminders', 'reminders');
  await visitScreen(page, inspect, 'Add or join a baby', 'add-baby');
  await visitScreen(page, inspect, 'Import records', 'import');
  await visitScreen(page, inspect, 'Privacy', 'privacy');
  await visitScreen(page, inspect, 'Delete my data', 'delete-data');
  await getButton(page, 'Back').click();
}

async function visitNightScreens(page: Page, inspect: Inspect) {
  await openTab(page, 'Sounds');
  await inspect('sounds');
  await visitScreen(page, inspect, 'Record voice', 'recorder');
  await openTab(page, 'Monitor');
  await inspect('monitor');
  setMicrophoneInput(createRoomNoise(5), createCry(5));
  await visitScreen(page, inspect, /^Test the room/, 'room-test');
  await startListening(page);
  await inspect('monitor-listening');
  await expectMonitorState(page, 'Playing');
  await inspect('monitor-playing');
  await stopMonitor(page);
  await getButton(page, 'Done').waitFor();
  await inspect('monitor-summary');
  await getButton(page, 'Done').click();
  await visitScreen(page, inspect, 'Past sessions', 'monitor-history');
}

async function visitStopwatch(page: Page, inspect: Inspect) {
  await openTab(page, 'Home');
  await getButton(page, 'Nursing').click();
  for (const [side, duration] of [
    ['Left', '08:10'],
    ['Right', '04:31'],
  ]) {
    await page.getByRole('switch', { name: side }).click();
    await page.clock.fastForward(duration);
  }
  await inspect('stopwatch');
}

/** Opens every screen, with 30 days of records. Needs `getMicrophoneLaunchOptions()`. */
export async function tourScreens(openDevice: OpenDevice, options: TourOptions) {
  const { viewport = { width: 390, height: 844 }, babyName, owner, inspectScreen } = options;
  const time = getTestTime('15:48');
  const page = await openDevice({
    time,
    viewport,
    permissions: ['microphone', 'notifications', 'screen-wake-lock'],
  });

  async function inspect(screenName: string) {
    await page
      .locator('[role="progressbar"]')
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'hidden' });
    await inspectScreen(page, screenName);
  }

  await getButton(page, 'Sign in').waitFor();
  await inspect('sign-in');
  await visitScreen(page, inspect, 'Create an account', 'sign-up');
  await visitScreen(page, inspect, 'Forgot your password?', 'reset-password');
  await signIn(page, owner);
  await getButton(page, /^Birth date/).waitFor();
  await inspect('baby-setup');

  await page.goto('about:blank');
  const baby = await createBaby([owner, await createAccount('Dad')], babyName);
  await baby.addDemoDays(30, time);
  await page.goto('/');
  await visitLogScreens(page, inspect);
  await visitSettingsScreens(page, inspect, options);
  await visitNightScreens(page, inspect);
  await visitStopwatch(page, inspect);
}
