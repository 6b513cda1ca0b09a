import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';

import { readWav, writeWav } from '../wav';

const directory = mkdtempSync(join(tmpdir(), 'wav-test-'));
const path = join(directory, 'audio.wav');

afterAll(() => rmSync(directory, { recursive: true }));

test('written audio is read back to 16-bit precision', () => {
  const values = [0, 0.25, -0.5, 1, -1];
  writeWav(path, new Float32Array(values), 16_000);

  const { samples, sampleRate } = readWav(path);

  expect(sampleRate).toBe(16_000);
  expect([...samples]).toEqual(values.map((value) => expect.closeTo(value, 4)));
});

test('a floating-point file is read on the same scale', () => {
  const wav = new WaveFile();
  wav.fromScratch(1, 16_000, '32f', [0.5]);
  writeFileSync(path, wav.toBuffer());

  expect(readWav(path).samples[0]).toBeCloseTo(0.5, 4);
});

test('a stereo file is rejected', () => {
  const wav = new WaveFile();
  wav.fromScratch(2, 16_000, '16', [0, 0, 1, 1]);
  writeFileSync(path, wav.toBuffer());

  expect(() => readWav(path)).toThrow(`Expected 1 channel in ${path}, found 2`);
});
