import { createAttackDecay } from './curves';
import { createBandpass } from './filters';
import {
  applyGain,
  createSilence,
  processEvent,
  renderCurve,
  SAMPLE_RATE,
  type Curve,
} from './loop';
import { renderWhiteNoise, type Random } from './noise';

/** One exponentially decaying sinusoid of a struck or plucked body. */
export interface Mode {
  frequencyHz: number;
  gain: number;
  /** Time constant of the amplitude. */
  decaySec: number;
}

interface NoiseBurst {
  centerHz: number;
  q: number;
  attackSec: number;
  decaySec: number;
}

/** An exponential decay is 61 dB down after this many time constants. */
export const AUDIBLE_TIME_CONSTANTS = 7;

const MAX_MODE_HZ = 0.45 * SAMPLE_RATE;

/** Sums `modes`, omitting those that would alias. */
export function renderModes(durationSec: number, modes: Mode[]): Float32Array {
  const samples = createSilence(durationSec);
  for (const { frequencyHz, gain, decaySec } of modes) {
    if (frequencyHz > MAX_MODE_HZ) continue;
    const phaseStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const decayPerSample = Math.exp(-1 / (decaySec * SAMPLE_RATE));
    const sampleCount = Math.min(samples.length, AUDIBLE_TIME_CONSTANTS * decaySec * SAMPLE_RATE);
    let amplitude = gain;
    for (let index = 0; index < sampleCount; index++) {
      samples[index] += amplitude * Math.sin(phaseStep * index);
      amplitude *= decayPerSample;
    }
  }
  return samples;
}

/**
 * Renders a tone with one entry of `harmonicGains` per harmonic. `frequency` is scaled slightly so
 * that the loop holds a whole number of cycles and the phase is continuous at the seam.
 */
export function renderHarmonicTone(
  durationSec: number,
  frequency: Curve,
  harmonicGains: number[],
  random: Random,
): Float32Array {
  const frequenciesHz = renderCurve(durationSec, frequency);
  const cycleCount = frequenciesHz.reduce((sum, frequencyHz) => sum + frequencyHz, 0) / SAMPLE_RATE;
  const phaseStepPerHz = ((2 * Math.PI) / SAMPLE_RATE) * (Math.round(cycleCount) / cycleCount);
  const phaseOffsets = harmonicGains.map(() => 2 * Math.PI * random());
  let phase = 0;
  return frequenciesHz.map((frequencyHz) => {
    phase += phaseStepPerHz * frequencyHz;
    return harmonicGains.reduce(
      (sum, gain, index) => sum + gain * Math.sin((index + 1) * phase + phaseOffsets[index]),
      0,
    );
  });
}

/** An impact: band-limited noise with a fast attack and an exponential decay. */
export function renderNoiseBurst(
  { centerHz, q, attackSec, decaySec }: NoiseBurst,
  random: Random,
): Float32Array {
  const filterDecaySec = q / (Math.PI * centerHz);
  const durationSec = attackSec + AUDIBLE_TIME_CONSTANTS * Math.max(decaySec, filterDecaySec);
  const burst = applyGain(
    renderWhiteNoise(durationSec, random),
    createAttackDecay(attackSec, decaySec),
  );
  return processEvent(burst, [createBandpass(centerHz, q)]);
}

/** An air bubble in water: a damped sinusoid whose pitch rises as it nears the surface. */
export function renderBubble(frequencyHz: number): Float32Array {
  const decaySec = 12 / frequencyHz;
  const envelope = createAttackDecay(1 / frequencyHz, decaySec);
  return renderCurve(AUDIBLE_TIME_CONSTANTS * decaySec, (timeSec) => {
    const cycles = frequencyHz * timeSec * (1 + (0.04 * timeSec) / decaySec);
    return envelope(timeSec) * Math.sin(2 * Math.PI * cycles);
  });
}
