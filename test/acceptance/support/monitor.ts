import { mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { synthesiseCry } from '../../../dev/cry/synthesiseCry';
import { synthesiseNoise } from '../../../dev/cry/synthesiseNoise';
import { joinSamples } from '../../../src/domain/cry/frames';
import { writeWav } from '../../../tools/audio/wav';
import { getChromiumLaunchOptions } from '../../../tools/runtime/chromium';
import { getButton } from './actions';

/** The rate of the built-in sounds, so that they can be part of the input. */
export const INPUT_SAMPLE_RATE = 24_000;

const INPUT_PATH = resolve(`.cache/microphone/input-${process.env.TEST_PARALLEL_INDEX}.wav`);

/** Makes a WAV file Chromium's microphone. Everything from `getUserMedia` on is the real path. */
export const getMicrophoneLaunchOptions = () =>
  getChromiumLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${INPUT_PATH}`,
    '--deny-permission-prompts',
  ]);

export const createRoomNoise = (durationSec: number) =>
  synthesiseNoise({ durationSec, sampleRate: INPUT_SAMPLE_RATE, levelDb: -60 });

export const createCry = (durationSec: number) =>
  synthesiseCry({ durationSec, sampleRate: INPUT_SAMPLE_RATE, seed: 1 });

/** Sets what the microphone hears from each later opening on: `parts`, then a quiet room. */
export function setMicrophoneInput(...parts: Float32Array[]) {
  mkdirSync(dirname(INPUT_PATH), { recursive: true });
  writeWav(INPUT_PATH, joinSamples([...parts, createRoomNoise(20)]), INPUT_SAMPLE_RATE);
}

export const expectMonitorState = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

export async function startListening(page: Page) {
  await getButton(page, 'Start monitor').click();
  await expectMonitorState(page, 'Listening');
}

export async function stopMonitor(page: Page) {
  await getButton(page, 'Stop').click();
  await getButton(page, 'Stop monitor').click();
}
