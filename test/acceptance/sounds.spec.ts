import { expect, type Page } from '@playwright/test';

import { writeWav } from '../../tools/audio/wav';
import { getChromiumLaunchOptions } from '../../tools/runtime/chromium';
import { getSoundPath } from '../../tools/sounds/soundPath';
import { getButton, getField, getVisibleText, openTab, restartApp } from './support/actions';
import {
  getLevelDb,
  installAudioCapture,
  readAudioCapture,
  waitForAudibleOutput,
  waitForSilentOutput,
} from './support/audioCapture';
import { createFamily, getTestTime } from './support/family';
import { type OpenDevice, test } from './support/fixtures';

test.use({
  launchOptions: getChromiumLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${getSoundPath('cradle-song')}`,
    '--deny-permission-prompts',
  ]),
});

const getPlayer = (page: Page) => page.getByRole('group', { name: 'Player' });

async function openSoundsScreen(openDevice: OpenDevice, options: Parameters<OpenDevice>[0] = {}) {
  const { owner } = await createFamily();
  const page = await openDevice({ login: owner, beforeLoad: installAudioCapture, ...options });
  await openTab(page, 'Sounds');
  return page;
}

async function recordClip(page: Page, name: string, durationSec: number) {
  await getButton(page, 'Record voice').click();
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Stop recording').waitFor();
  await page.waitForTimeout(durationSec * 1000);
  await getButton(page, 'Stop recording').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
}

test('check 11: a 10 s voice clip named "Dad" appears in Sleep sounds and plays, also after a reload', async ({
  openDevice,
}) => {
  const page = await openSoundsScreen(openDevice, { permissions: ['microphone'] });
  await recordClip(page, 'Dad', 10);
  await getButton(page, /^Play Dad,/).click();
  await waitForAudibleOutput(page);

  await restartApp(page);
  await openTab(page, 'Sounds');
  await expect(getButton(page, /^Play Dad,/)).toContainText(/00:1\d/);
  await getButton(page, /^Play Dad,/).click();
  await waitForAudibleOutput(page);
});

test('a saved recording can be renamed and deleted', async ({ openDevice }) => {
  const page = await openSoundsScreen(openDevice, { permissions: ['microphone'] });
  await recordClip(page, 'Dad', 2);
  await getButton(page, 'Rename or delete Dad').click();
  await getField(page, 'Name').fill('Papa');
  await getButton(page, 'Save name').click();

  await getButton(page, 'Rename or delete Papa').click();
  await getButton(page, 'Delete recording').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Your recordings')).toHaveCount(0);
});

test('the Recorder explains a denied microphone', async ({ openDevice }) => {
  const page = await openSoundsScreen(openDevice);
  await getButton(page, 'Record voice').click();
  await getButton(page, 'Start recording').click();
  await expect(getVisibleText(page, 'Microphone access is off')).toBeVisible();
});

test('the output has no gap across two loop seams', async ({ openDevice }, testInfo) => {
  // A tone has the same level in every block of 128 samples, so a gap of 0.5 ms would show.
  const loopSec = 1;
  const sampleRate = 24_000;
  const tonePath = testInfo.outputPath('tone.wav');
  const tone = Float32Array.from(
    { length: loopSec * sampleRate },
    (_, index) => Math.sin((index * Math.PI) / 4) / 4,
  );
  writeWav(tonePath, tone, sampleRate);
  const page = await openSoundsScreen(openDevice);
  await page.route(/white-noise.*\.wav/, (route) => route.fulfill({ path: tonePath }));

  await getButton(page, /^Play White noise,/).click();
  await waitForAudibleOutput(page);
  const { blockPowers: initialPowers, blockDurationSec } = await readAudioCapture(page);
  const blocksPerLoop = Math.ceil(loopSec / blockDurationSec);
  // The first loop contains the fade-in.
  const startIndex = initialPowers.length + blocksPerLoop;
  const endIndex = startIndex + 3 * blocksPerLoop;
  await page.waitForFunction((count) => window.audioCapture.blockPowers.length >= count, endIndex);

  const { blockPowers } = await readAudioCapture(page);
  const levelsDb = blockPowers.slice(startIndex, endIndex).map((power) => getLevelDb([power]));
  expect(Math.min(...levelsDb)).toBeGreaterThan(-30);
  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.4);
});

test('the bar on another tab stops the sound', async ({ openDevice }) => {
  const page = await openSoundsScreen(openDevice);
  await getButton(page, /^Play Rain,/).click();
  await waitForAudibleOutput(page);
  await openTab(page, 'Home');
  await getButton(page, 'Stop Rain').click();
  await waitForSilentOutput(page);
});

test('the timer shows the time left and ends the sound', async ({ openDevice }) => {
  const page = await openSoundsScreen(openDevice, { time: getTestTime('20:00') });
  await page.getByRole('radio', { name: '15 min' }).click();
  await getButton(page, /^Play Rain,/).click();
  await waitForAudibleOutput(page);
  await page.clock.fastForward('10:00');
  await expect(getPlayer(page)).toContainText('Fades out in 5 min');
  await page.clock.fastForward('05:00');
  await waitForSilentOutput(page);
});

test('a file that fails to load is named in an alert', async ({ openDevice }) => {
  const page = await openSoundsScreen(openDevice);
  await page.route(/ocean.*\.wav/, (route) => route.fulfill({ body: 'not audio' }));
  await getButton(page, /^Play Ocean,/).click();
  await expect(
    page.getByRole('alert').filter({ hasText: '“Ocean” could not be played' }),
  ).toBeVisible();
});
