import { createFft } from '../math/fft';
import { ANALYSIS_SAMPLE_RATE, FRAME_SAMPLE_COUNT } from './frames';

export const BAND_COUNT = 49;
const SPECTRA_PER_FRAME = 4;
export const FRAME_FEATURE_COUNT = SPECTRA_PER_FRAME * BAND_COUNT;

const FFT_SIZE = 512;
const HOP_SIZE = Math.floor((FRAME_SAMPLE_COUNT - FFT_SIZE) / (SPECTRA_PER_FRAME - 1));
// The telephone band: every microphone carries it, and many training cries have nothing above.
const LOWEST_HZ = 150;
const HIGHEST_HZ = 3600;
const BIN_WIDTH_HZ = ANALYSIS_SAMPLE_RATE / FFT_SIZE;
const BIN_COUNT = Math.ceil(HIGHEST_HZ / BIN_WIDTH_HZ);

interface MelFilter {
  firstBin: number;
  gains: number[];
}

/** Maps whole frames of samples to band powers, laid out as [frame][spectrum][band]. */
type MelAnalyser = (samples: Float32Array) => Float32Array;

export function getBandCentreHz(bandIndex: number): number {
  const melCornerHz = 700;
  const ratio = (HIGHEST_HZ + melCornerHz) / (LOWEST_HZ + melCornerHz);
  return (LOWEST_HZ + melCornerHz) * ratio ** ((bandIndex + 1) / (BAND_COUNT + 1)) - melCornerHz;
}

export function createMelAnalyser(): MelAnalyser {
  const transform = createFft(FFT_SIZE);
  const filters = Array.from({ length: BAND_COUNT }, (_, band) => createMelFilter(band));
  const real = new Float64Array(FFT_SIZE);
  const imaginary = new Float64Array(FFT_SIZE);
  const hannWindow = real.map((_, index) => Math.sin((Math.PI * (index + 0.5)) / FFT_SIZE) ** 2);
  const firstPowers = new Float64Array(BIN_COUNT);
  const secondPowers = new Float64Array(BIN_COUNT);

  /** Transforms two real segments with one complex FFT and separates them by symmetry. */
  function transformSegmentPair(samples: Float32Array, start: number): void {
    for (let index = 0; index < FFT_SIZE; index++) {
      const gain = hannWindow[index];
      real[index] = samples[start + index] * gain;
      imaginary[index] = samples[start + HOP_SIZE + index] * gain;
    }
    transform(real, imaginary);
    for (let bin = 1; bin < BIN_COUNT; bin++) {
      const mirror = FFT_SIZE - bin;
      const realSum = real[bin] + real[mirror];
      const realDifference = real[bin] - real[mirror];
      const imaginarySum = imaginary[bin] + imaginary[mirror];
      const imaginaryDifference = imaginary[bin] - imaginary[mirror];
      firstPowers[bin] = realSum * realSum + imaginaryDifference * imaginaryDifference;
      secondPowers[bin] = imaginarySum * imaginarySum + realDifference * realDifference;
    }
  }

  return (samples) => {
    const spectrumCount = Math.floor(samples.length / FRAME_SAMPLE_COUNT) * SPECTRA_PER_FRAME;
    const bandPowers = new Float32Array(spectrumCount * BAND_COUNT);
    for (let spectrum = 0; spectrum < spectrumCount; spectrum += 2) {
      const frameStart = Math.floor(spectrum / SPECTRA_PER_FRAME) * FRAME_SAMPLE_COUNT;
      transformSegmentPair(samples, frameStart + (spectrum % SPECTRA_PER_FRAME) * HOP_SIZE);
      applyMelFilters(filters, firstPowers, bandPowers.subarray(spectrum * BAND_COUNT));
      applyMelFilters(filters, secondPowers, bandPowers.subarray((spectrum + 1) * BAND_COUNT));
    }
    return bandPowers;
  };
}

function createMelFilter(bandIndex: number): MelFilter {
  const [lower, centre, upper] = [-1, 0, 1].map(
    (step) => getBandCentreHz(bandIndex + step) / BIN_WIDTH_HZ,
  );
  const firstBin = Math.ceil(lower);
  const gains = Array.from({ length: Math.floor(upper) - firstBin + 1 }, (_, index) => {
    const bin = firstBin + index;
    return Math.min((bin - lower) / (centre - lower), (upper - bin) / (upper - centre));
  });
  return { firstBin, gains };
}

function applyMelFilters(
  filters: readonly MelFilter[],
  binPowers: Float64Array,
  output: Float32Array,
): void {
  for (let band = 0; band < BAND_COUNT; band++) {
    const { firstBin, gains } = filters[band];
    let power = 0;
    for (let index = 0; index < gains.length; index++) {
      power += gains[index] * binPowers[firstBin + index];
    }
    output[band] = power;
  }
}
