import { createSilence, SAMPLE_RATE, type Curve, type Processor } from './loop';
import { convertDbToGain } from '../../../src/domain/math/decibels';

/** A fixed or swept frequency, in Hz. */
type Frequency = number | Curve;

interface OutputGains {
  low: number;
  band: number;
  high: number;
}

function prewarpFrequency(frequencyHz: number): number {
  return Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE);
}

function createCoefficientCurve(frequency: Frequency): Curve {
  if (typeof frequency === 'function') return (timeSec) => prewarpFrequency(frequency(timeSec));
  const coefficient = prewarpFrequency(frequency);
  return () => coefficient;
}

/** A trapezoidal state-variable filter, which stays stable while `frequency` is swept. */
function createStateVariableFilter(frequency: Frequency, q: number, gains: OutputGains): Processor {
  const getCoefficient = createCoefficientCurve(frequency);
  const damping = 1 / q;
  let bandState = 0;
  let lowState = 0;
  return (input, timeSec) => {
    const coefficient = getCoefficient(timeSec);
    const feedback = damping + coefficient;
    const high = (input - feedback * bandState - lowState) / (1 + coefficient * feedback);
    const band = coefficient * high + bandState;
    const low = coefficient * band + lowState;
    bandState = coefficient * high + band;
    lowState = coefficient * band + low;
    return gains.low * low + gains.band * damping * band + gains.high * high;
  };
}

export function createLowpass(cutoff: Frequency, q: number = Math.SQRT1_2): Processor {
  return createStateVariableFilter(cutoff, q, { low: 1, band: 0, high: 0 });
}

export function createHighpass(cutoff: Frequency, q: number = Math.SQRT1_2): Processor {
  return createStateVariableFilter(cutoff, q, { low: 0, band: 0, high: 1 });
}

export function createBandpass(center: Frequency, q: number): Processor {
  return createStateVariableFilter(center, q, { low: 0, band: 1, high: 0 });
}

export function createResonance(center: Frequency, q: number, gainDb: number): Processor {
  return createStateVariableFilter(center, q, { low: 1, band: convertDbToGain(gainDb), high: 1 });
}

export function createHighShelf(cornerHz: number, gainDb: number): Processor {
  const gain = convertDbToGain(gainDb);
  return createStateVariableFilter(cornerHz, Math.SQRT1_2, {
    low: 1,
    band: Math.sqrt(gain),
    high: gain,
  });
}

/** A feedback comb filter: the evenly spaced resonances of a tube. */
export function createComb(delaySec: number, feedback: number): Processor {
  const delayLine = createSilence(delaySec);
  let index = 0;
  return (input) => {
    index = (index + 1) % delayLine.length;
    delayLine[index] = input + feedback * delayLine[index];
    return delayLine[index];
  };
}

/** A Schroeder allpass filter: spreads a transient in time and keeps its spectrum. */
export function createAllpass(delaySec: number, feedback: number): Processor {
  const delayLine = createSilence(delaySec);
  let index = 0;
  return (input) => {
    index = (index + 1) % delayLine.length;
    const delayed = delayLine[index];
    delayLine[index] = input + feedback * delayed;
    return delayed - feedback * delayLine[index];
  };
}

/** Rounds off peaks so that the output stays within `ceiling`. */
export function createSoftClipper(ceiling: number): Processor {
  return (input) => ceiling * Math.tanh(input / ceiling);
}
