import { getSum } from '../../../src/domain/math/statistics';
import { createAllpass, createHighpass, createHighShelf } from './filters';
import { mixLayers, processLoop, SAMPLE_RATE, type Processor } from './loop';
import { convertDbToGain } from '../../../src/domain/math/decibels';

export interface Room {
  /** Time for the reverberation to fall by 60 dB; half of that above DAMPING_CORNER_HZ. */
  reverbTimeSec: number;
  /** Level of the reverberation relative to the direct sound. */
  wetDb: number;
}

/** In samples. Prime lengths keep the echoes of different lines from coinciding. */
const DELAY_LENGTHS = [601, 691, 773, 887, 1013, 1129, 1277, 1423, 1601, 1787, 1999, 2239];
const DIFFUSION_DELAYS_SEC = [0.0047, 0.0036, 0.0127, 0.0093];
const DAMPING_CORNER_HZ = 2500;

/** A feedback delay network with a Householder mixing matrix. */
function createDelayNetwork(reverbTimeSec: number): Processor {
  const lines = DELAY_LENGTHS.map((length) => {
    const lossDb = (-60 * length) / (SAMPLE_RATE * reverbTimeSec);
    return {
      buffer: new Float32Array(length),
      gain: convertDbToGain(lossDb),
      applyDamping: createHighShelf(DAMPING_CORNER_HZ, lossDb),
    };
  });
  let sampleIndex = 0;
  return (input, timeSec) => {
    sampleIndex++;
    const outputs = lines.map(
      ({ buffer, gain, applyDamping }) =>
        gain * applyDamping(buffer[sampleIndex % buffer.length], timeSec),
    );
    const sum = getSum(outputs);
    lines.forEach(({ buffer }, index) => {
      const feedback = outputs[(index + 1) % lines.length] - (2 * sum) / lines.length;
      buffer[sampleIndex % buffer.length] = feedback + (index % 2 === 0 ? input : -input);
    });
    return sum;
  };
}

/** Adds room reverberation; the tail of the loop's end carries into its start. */
export function applyReverb(loop: Float32Array, { reverbTimeSec, wetDb }: Room): Float32Array {
  const reverberation = processLoop(loop, [
    createHighpass(150),
    ...DIFFUSION_DELAYS_SEC.map((delaySec) => createAllpass(delaySec, 0.65)),
    createDelayNetwork(reverbTimeSec),
  ]);
  return mixLayers([
    { samples: loop, levelDb: 0 },
    { samples: reverberation, levelDb: wetDb },
  ]);
}
