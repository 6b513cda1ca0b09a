import { applyGain, SAMPLE_RATE, type Curve } from './loop';
import { sampleUniform, type Random } from './noise';
import { convertDbToGain } from '../../../src/domain/math/decibels';

type Keyframe = readonly [timeSec: number, value: number];

interface Fluctuation {
  rateHz: number;
  depthDb: number;
}

function interpolateSmoothly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Eases between `keyframes`, sorted by time, and holds the first and last values outside them. */
export function createEnvelope(...keyframes: Keyframe[]): Curve {
  return (timeSec) => {
    const nextIndex = keyframes.findIndex((keyframe) => keyframe[0] > timeSec);
    if (nextIndex === 0) return keyframes[0][1];
    if (nextIndex === -1) return keyframes[keyframes.length - 1][1];
    const [startSec, start] = keyframes[nextIndex - 1];
    const [endSec, end] = keyframes[nextIndex];
    return interpolateSmoothly(start, end, (timeSec - startSec) / (endSec - startSec));
  };
}

/** Eases from 0 to 1 over `attackSec`, then decays with the time constant `decaySec`. */
export function createAttackDecay(attackSec: number, decaySec: number): Curve {
  return (timeSec) =>
    timeSec < attackSec
      ? interpolateSmoothly(0, 1, timeSec / attackSec)
      : Math.exp((attackSec - timeSec) / decaySec);
}

/** A smooth random curve in [-1, 1] with `rateHz` control points a second and period `periodSec`. */
export function createDrift(periodSec: number, rateHz: number, random: Random): Curve {
  const pointCount = Math.max(2, Math.round(periodSec * rateHz));
  const points = Array.from({ length: pointCount }, () => sampleUniform(random, -1, 1));
  return (timeSec) => {
    const position = (timeSec / periodSec) * pointCount;
    const index = Math.floor(position);
    return interpolateSmoothly(
      points[index % pointCount],
      points[(index + 1) % pointCount],
      position - index,
    );
  };
}

/** Varies the level randomly by up to `depthDb` in each direction, continuously across the seam. */
export function applyFluctuation(
  samples: Float32Array,
  { rateHz, depthDb }: Fluctuation,
  random: Random,
): Float32Array {
  const drift = createDrift(samples.length / SAMPLE_RATE, rateHz, random);
  return applyGain(samples, (timeSec) => convertDbToGain(depthDb * drift(timeSec)));
}
