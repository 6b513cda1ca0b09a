import { expect, type Page } from '@playwright/test';

import { readWav } from '../../tools/audio/wav';
import { getButton, getVisibleText, openTab, restartApp } from './support/actions';
import {
  installAudioCapture,
  readAudioCapture,
  waitForAudibleOutput,
  waitForSilentOutput,
} from './support/audioCapture';
import { createFamily, getTestTime } from './support/family';
import { type OpenDevice, test } from './support/fixtures';
import { measureMeanLuminance } from './support/luminance';
import {
  createCry,
  createRoomNoise,
  expectMonitorState,
  getMicrophoneLaunchOptions,
  INPUT_SAMPLE_RATE,
  setMicrophoneInput,
  startListening,
  stopMonitor,
} from './support/monitor';

/** One 100 ms frame of 16-bit audio at 16 kHz. */
const FRAME_BYTE_COUNT = 3200;

test.use({ launchOptions: getMicrophoneLaunchOptions() });

async function openMonitor(openDevice: OpenDevice, permissions = ['microphone', 'notifications']) {
  const { owner } = await createFamily();
  const page = await openDevice({
    login: owner,
    time: getTestTime('19:40'),
    permissions,
    beforeLoad: installAudioCapture,
  });
  await openTab(page, 'Monitor');
  return page;
}

/** Returns a function that gives the size of all request bodies and socket frames sent from now on. */
function countSentBytes(page: Page) {
  let byteCount = 0;
  page.on('request', (request) => (byteCount += request.postDataBuffer()?.length ?? 0));
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => (byteCount += payload.length)),
  );
  return () => byteCount;
}

test('check 9: a cry starts the chosen sound, then cooldown, then listening, and no audio is sent', async ({
  openDevice,
}) => {
  setMicrophoneInput(createRoomNoise(3), createCry(5));
  const page = await openMonitor(openDevice);
  await getButton(page, /^Sound/).click();
  await page.getByRole('radio', { name: /^Ocean/ }).click();
  const getSentByteCount = countSentBytes(page);
  await startListening(page);

  await expectMonitorState(page, 'Playing');
  await expect(getVisibleText(page, /^Ocean · not listening until/)).toBeVisible();
  await waitForAudibleOutput(page);

  setMicrophoneInput();
  await page.clock.fastForward('15:00');
  await expectMonitorState(page, 'Cooldown');
  await waitForSilentOutput(page);

  await page.clock.fastForward('02:00');
  await expectMonitorState(page, 'Listening');
  await expect(getVisibleText(page, 'Played 15 min')).toBeVisible();
  expect(getSentByteCount()).toBeLessThan(FRAME_BYTE_COUNT);
});

test('check 10: a denied microphone is explained and starts no session', async ({ openDevice }) => {
  const page = await openMonitor(openDevice, []);
  await getButton(page, 'Start monitor').click();

  await expect(getVisibleText(page, 'The monitor needs the microphone')).toBeInViewport();
  await expect(getButton(page, 'Stop')).toBeHidden();
  await getButton(page, 'Past sessions').click();
  await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();
});

test('a vacuum cleaner is loud and starts nothing', async ({ openDevice }) => {
  const { samples } = readWav('assets/sounds/vacuum-cleaner.wav');
  setMicrophoneInput(createRoomNoise(2), samples.subarray(0, 5 * INPUT_SAMPLE_RATE));
  const page = await openMonitor(openDevice);
  await startListening(page);

  await expect(getVisibleText(page, 'Loud, but not crying')).toBeVisible();
  await expect(getVisibleText(page, 'The room is quiet')).toBeVisible();
  await stopMonitor(page);
  await expectMonitorState(page, 'Monitor stopped');
  await expect(getVisibleText(page, 'No crying heard')).toBeVisible();
  expect((await readAudioCapture(page)).blockPowers).toEqual([]);
});

test('the running screen is nearly black, and darker still when untouched', async ({
  openDevice,
}) => {
  setMicrophoneInput();
  const page = await openMonitor(openDevice, ['microphone']);
  await startListening(page);
  const luminance = await measureMeanLuminance(page);
  expect(luminance).toBeLessThanOrEqual(0.02);

  await page.clock.fastForward('00:30');
  await expectMonitorState(page, 'Listening');
  await expect(getButton(page, 'Brighten the screen')).toBeVisible();
  expect(await measureMeanLuminance(page)).toBeLessThan(0.6 * luminance);
});

test('after a kill, the next launch says when monitoring stopped', async ({ openDevice }) => {
  setMicrophoneInput();
  const page = await openMonitor(openDevice);
  await page.clock.setSystemTime(getTestTime('21:15'));
  await startListening(page);

  await restartApp(page);
  await expect(getVisibleText(page, /21:15, when Hushwren was closed/)).toBeVisible();
});
