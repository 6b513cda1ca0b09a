import { expect } from '@playwright/test';

import { MINUTE_MS } from '../../src/domain/time/units';
import { getButton, getVisibleText, openTab } from './support/actions';
import {
  installAudioCapture,
  waitForAudibleOutput,
  waitForSilentOutput,
} from './support/audioCapture';
import { createFamily, getTestTime } from './support/family';
import { type OpenDevice, test } from './support/fixtures';
import {
  createCry,
  expectMonitorState,
  getMicrophoneLaunchOptions,
  setMicrophoneInput,
} from './support/monitor';

test.use({ launchOptions: getMicrophoneLaunchOptions() });

async function beginBedtime(openDevice: OpenDevice, permissions: string[]) {
  const family = await createFamily();
  const page = await openDevice({
    login: family.owner,
    time: getTestTime('19:30'),
    permissions,
    beforeLoad: installAudioCapture,
  });
  await getButton(page, 'Bedtime').waitFor();
  await page.clock.setSystemTime(getTestTime('19:40'));
  await getButton(page, 'Bedtime').click();
  return { page, family };
}

test('bedtime times the sleep, plays the sound and then listens, until Awake', async ({
  openDevice,
}) => {
  setMicrophoneInput(createCry(8));
  const { page, family } = await beginBedtime(openDevice, ['microphone', 'notifications']);
  await expectMonitorState(page, 'Not listening');
  await expect(getVisibleText(page, 'Cradle Song is playing. Listens from 19:55.')).toBeVisible();
  await expect(getVisibleText(page, /^Leave the screen on/)).toBeVisible();
  await waitForAudibleOutput(page);

  // The baby is already crying when the microphone first opens.
  await page.clock.fastForward('15:00');
  await expectMonitorState(page, 'Playing');
  await waitForAudibleOutput(page);

  await openTab(page, 'Home');
  await getButton(page, 'Awake').click();
  await waitForSilentOutput(page);
  await expect.poll(family.readEvents).toMatchObject([{ type: 'sleep' }]);
  const [{ startAt, endAt }] = await family.readEvents();
  expect(Math.floor(((endAt ?? 0) - startAt) / MINUTE_MS)).toBe(15);
  await openTab(page, 'Monitor');
  await expectMonitorState(page, 'Monitor stopped');
});

test('without the microphone, bedtime still times the sleep and plays the sound', async ({
  openDevice,
}) => {
  const { page } = await beginBedtime(openDevice, []);
  await expect(getVisibleText(page, 'The monitor needs the microphone')).toBeVisible();
  await waitForAudibleOutput(page);
  await openTab(page, 'Home');
  await expect(page.getByRole('group', { name: 'Stopwatch' })).toContainText('Sleep');
});
