import { FRAME_FEATURE_COUNT } from './melSpectra';

/** The reference falls by about 4.5 dB a second. */
const PEAK_DECAY_PER_FRAME = 0.9;
const MINIMUM_PEAK_POWER = 1e-12;
/** Detail more than 50 dB below the reference is flattened. */
const RELATIVE_FLOOR = 1e-5;
const LOG_POWER_MEAN = -6;
const LOG_POWER_DEVIATION = 3;

/** Maps band powers of consecutive frames to the network's input. */
type FeatureScaler = (bandPowers: Float32Array) => Float32Array;

/**
 * Features are log powers relative to the recent peak, so they depend on neither the
 * microphone's gain nor the room's baseline, which is unknown when listening begins.
 */
export function createFeatureScaler(): FeatureScaler {
  let peakPower = 0;
  return (bandPowers) => {
    const features = new Float32Array(bandPowers.length);
    for (let start = 0; start < bandPowers.length; start += FRAME_FEATURE_COUNT) {
      const end = start + FRAME_FEATURE_COUNT;
      peakPower = Math.max(peakPower * PEAK_DECAY_PER_FRAME, MINIMUM_PEAK_POWER);
      for (let index = start; index < end; index++) {
        if (bandPowers[index] > peakPower) peakPower = bandPowers[index];
      }
      for (let index = start; index < end; index++) {
        const logPower = Math.log(bandPowers[index] / peakPower + RELATIVE_FLOOR);
        features[index] = (logPower - LOG_POWER_MEAN) / LOG_POWER_DEVIATION;
      }
    }
    return features;
  };
}
