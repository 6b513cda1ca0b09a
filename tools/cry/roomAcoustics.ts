import { ANALYSIS_SAMPLE_RATE, measureLevelDb } from '../../src/domain/cry/frames';
import { BAND_COUNT, getBandCentreHz } from '../../src/domain/cry/melSpectra';
import { convertDbToGain } from '../../src/domain/math/decibels';
import type { Sampler } from './sampling';

const COMB_FILTER_COUNT = 6;
const ALL_PASS_GAIN = 0.6;
const BAND_CENTRES_HZ = Array.from({ length: BAND_COUNT }, (_, band) => getBandCentreHz(band));

/**
 * Adds a random room's echo to `samples` with a Schroeder reverberator. Distance sets the echo's
 * level: from 15 dB below the direct sound (beside the cot) to 6 dB above it (across the room).
 */
export function addRoomEcho(samples: Float32Array, sampler: Sampler): void {
  const reverberationSec = sampler.drawUniform(0.15, 0.7);
  const echo = new Float32Array(samples.length);
  const state = new Float32Array(samples.length);
  for (let filter = 0; filter < COMB_FILTER_COUNT; filter++) {
    const delaySec = sampler.drawUniform(0.008, 0.045);
    const delay = Math.round(delaySec * ANALYSIS_SAMPLE_RATE);
    const feedback = (-1) ** filter * 10 ** ((-3 * delaySec) / reverberationSec);
    state.fill(0, 0, delay);
    for (let index = delay; index < samples.length; index++) {
      state[index] = feedback * (samples[index - delay] + state[index - delay]);
      echo[index] += state[index];
    }
  }
  const gain = convertDbToGain(
    measureLevelDb(samples) - measureLevelDb(echo) + sampler.drawUniform(-15, 6),
  );
  const diffusionDelay = 30 + sampler.drawIndex(60);
  for (let index = diffusionDelay; index < samples.length; index++) {
    state[index] = echo[index] + ALL_PASS_GAIN * state[index - diffusionDelay];
    samples[index] += gain * (state[index - diffusionDelay] - ALL_PASS_GAIN * state[index]);
  }
}

/** Returns a power gain for each band: `tiltDbPerOctave`, and a random microphone's colouring. */
export function drawBandGains(tiltDbPerOctave: number, sampler: Sampler): number[] {
  const highPassHz = sampler.drawLogUniform(40, 600);
  const lowPassHz = sampler.drawLogUniform(2800, 12_000);
  const rippleDb = sampler.drawUniform(0, 6);
  const rippleRate = sampler.drawUniform(0.1, 0.45);
  const ripplePhase = sampler.drawUniform(0, 2 * Math.PI);
  return BAND_CENTRES_HZ.map((frequencyHz, band) => {
    const gainDb =
      tiltDbPerOctave * Math.log2(frequencyHz / 1000) +
      rippleDb * Math.sin(ripplePhase + band * rippleRate);
    const rollOff = (1 + (highPassHz / frequencyHz) ** 4) * (1 + (frequencyHz / lowPassHz) ** 12);
    return 10 ** (gainDb / 10) / rollOff;
  });
}
