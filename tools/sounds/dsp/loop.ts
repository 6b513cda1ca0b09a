import { convertDbToGain } from '../../../src/domain/math/decibels';

/**
 * Every buffer is treated as circular: events wrap past the end, and filters start in the state
 * that the end of the buffer leaves them in. The seam therefore needs no crossfade.
 */

/** Half of the 48 kHz output rate of phones, so resampling uses an integer ratio. */
export const SAMPLE_RATE = 24_000;

/** A value as a function of time. */
export type Curve = (timeSec: number) => number;

/** A stateful per-sample transform, such as a filter. */
export type Processor = (input: number, timeSec: number) => number;

interface Layer {
  samples: Float32Array;
  /** RMS level relative to the other layers. */
  levelDb: number;
}

export function createSilence(durationSec: number): Float32Array {
  return new Float32Array(Math.round(durationSec * SAMPLE_RATE));
}

export function renderCurve(durationSec: number, curve: Curve): Float32Array {
  return createSilence(durationSec).map((_, index) => curve(index / SAMPLE_RATE));
}

export function applyGain(samples: Float32Array, gain: Curve): Float32Array {
  return samples.map((sample, index) => sample * gain(index / SAMPLE_RATE));
}

export function getMeanSquare(samples: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) sum += samples[index] ** 2;
  return sum / samples.length;
}

/** Adds `event` to `loop` in place; the part past the end of `loop` wraps to its start. */
export function addEvent(
  loop: Float32Array,
  event: Float32Array,
  startSec: number,
  gain: number,
): void {
  const startIndex = Math.round(startSec * SAMPLE_RATE) + loop.length;
  for (let index = 0; index < event.length; index++) {
    loop[(startIndex + index) % loop.length] += gain * event[index];
  }
}

/** Runs `processors` in series over a buffer that starts from silence. */
export function processEvent(event: Float32Array, processors: Processor[]): Float32Array {
  return processors.reduce(
    (input, processor) => input.map((sample, index) => processor(sample, index / SAMPLE_RATE)),
    event,
  );
}

/** Runs `processors` in series over a loop. The first pass only sets their initial state. */
export function processLoop(loop: Float32Array, processors: Processor[]): Float32Array {
  processEvent(loop, processors);
  return processEvent(loop, processors);
}

/** Sums layers of equal length, each scaled to its `levelDb`. */
export function mixLayers(layers: Layer[]): Float32Array {
  const mix = new Float32Array(layers[0].samples.length);
  for (const { samples, levelDb } of layers) {
    addEvent(mix, samples, 0, convertDbToGain(levelDb) / Math.sqrt(getMeanSquare(samples)));
  }
  return mix;
}
