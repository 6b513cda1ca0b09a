import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

export interface MonoAudio {
  /** Values in [-1, 1]. */
  samples: Float32Array;
  sampleRate: number;
}

const INT16_FULL_SCALE = 2 ** 15;

/** Reads a mono WAV file at 16-bit precision. Throws when the file has more than one channel. */
export function readWav(path: string): MonoAudio {
  const wav = new WaveFile(readFileSync(path));
  const { numChannels, sampleRate } = wav.fmt as { numChannels: number; sampleRate: number };
  if (numChannels !== 1) {
    throw new Error(`Expected 1 channel in ${path}, found ${numChannels}`);
  }
  if (wav.bitDepth !== '16') wav.toBitDepth('16');
  // A typed-array view of the data chunk; `getSamples` decodes byte by byte and is far slower.
  const pcm = new Int16Array(new Uint8Array((wav.data as { samples: Uint8Array }).samples).buffer);
  return { samples: new Float32Array(pcm).map((value) => value / INT16_FULL_SCALE), sampleRate };
}

/** Writes `samples`, in [-1, 1], as a mono 16-bit WAV file. */
export function writeWav(path: string, samples: Float32Array, sampleRate: number): void {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '32f', samples);
  wav.toBitDepth('16');
  writeFileSync(path, wav.toBuffer());
}
