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

/** Firestore's read-only stream, which re-sends its queries when it reconnects. */
const LISTEN_CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';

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

/** Returns a list that collects every later request and socket, except the log's subscription. */
function recordNetworkUse(page: Page) {
  const entries: string[] = [];
  page.on('request', (request) => {
    const { protocol, pathname } = new URL(request.url());
    if (protocol === 'blob:' || pathname === LISTEN_CHANNEL_PATH) return;
    entries.push(`${request.method()} ${request.url()}`);
  });
  page.on('websocket', (socket) => entries.push(socket.url()));
  return entries;
}

test('check 9: a cry starts the chosen sound, then cooldown, then listening, and no audio is sent', async ({
  openDevice,
}) => {
  setMicrophoneInput(createRoomNoise(3), createCry(5));
  const page = await openMonitor(openDevice);
  await getButton(page, /^Sound/).click();
  await page.getByRole('radio', { name: /^Ocean/ }).click();
  const networkUse = recordNetworkUse(page);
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
  expect(networkUse).toEqual([expect.stringMatching(/^GET .*ocean.*\.wav/)]);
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
