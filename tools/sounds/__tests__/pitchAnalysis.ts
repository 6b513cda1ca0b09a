import { createFft } from '../../../src/domain/math/fft';
import type { MonoAudio } from '../../audio/wav';
import { convertMidiToHz } from '../music/notation';

/** 341 ms at 24 kHz, which is shorter than one step of any score. */
const FFT_SIZE = 8192;
const computeFft = createFft(FFT_SIZE);
const HANN_WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
);

/** Returns the spectral peaks after `startSec` as fractional MIDI numbers, strongest first. */
export function findPitches({ samples, sampleRate }: MonoAudio, startSec: number): number[] {
  const startIndex = Math.round(startSec * sampleRate);
  const real = HANN_WINDOW.map(
    (weight, index) => weight * samples[(startIndex + index) % samples.length],
  );
  const imaginary = new Float64Array(FFT_SIZE);
  computeFft(real, imaginary);
  const levels = real
    .subarray(0, FFT_SIZE / 8)
    .map((value, bin) => Math.log(value ** 2 + imaginary[bin] ** 2));

  return [...levels.keys()]
    .filter((bin) => levels[bin] > levels[bin - 1] && levels[bin] > levels[bin + 1])
    .sort((first, second) => levels[second] - levels[first])
    .map((bin) => {
      const [previous, peak, next] = levels.subarray(bin - 1);
      const parabolaVertex = bin + (previous - next) / (2 * (previous - 2 * peak + next));
      return 12 * Math.log2((parabolaVertex * sampleRate) / FFT_SIZE / convertMidiToHz(0));
    });
}
