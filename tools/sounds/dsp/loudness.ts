import { getMean } from '../../../src/domain/math/statistics';
import { createHighpass, createHighShelf } from './filters';
import { applyGain, getMeanSquare, processEvent, SAMPLE_RATE } from './loop';
import { convertDbToGain } from '../../../src/domain/math/decibels';

const BLOCK_LENGTH = 0.4 * SAMPLE_RATE;
const HOP_LENGTH = BLOCK_LENGTH / 4;
const RELATIVE_GATE_RATIO = 0.1;

function convertPowerToLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

function measureBlockPowers(samples: Float32Array): number[] {
  const kWeighted = processEvent(samples, [createHighShelf(1682, 4), createHighpass(38.1, 0.5)]);
  const blockCount = Math.floor((samples.length - BLOCK_LENGTH) / HOP_LENGTH) + 1;
  return Array.from({ length: blockCount }, (_, index) =>
    getMeanSquare(kWeighted.subarray(index * HOP_LENGTH, index * HOP_LENGTH + BLOCK_LENGTH)),
  );
}

/** Integrated loudness in LUFS (ITU-R BS.1770) of mono audio that contains no silence. */
export function measureLoudness(samples: Float32Array): number {
  const powers = measureBlockPowers(samples);
  const gatePower = RELATIVE_GATE_RATIO * getMean(powers);
  return convertPowerToLufs(getMean(powers.filter((power) => power > gatePower)));
}

export function normalizeLoudness(samples: Float32Array, targetLufs: number): Float32Array {
  const gain = convertDbToGain(targetLufs - measureLoudness(samples));
  return applyGain(samples, () => gain);
}
