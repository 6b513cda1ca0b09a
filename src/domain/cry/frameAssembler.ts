import { ANALYSIS_SAMPLE_RATE, FRAME_SAMPLE_COUNT } from './frames';

/** Cuts buffers of any size and rate into 100 ms frames at `ANALYSIS_SAMPLE_RATE`. */
export type FrameAssembler = (samples: Float32Array) => Float32Array[];

export function createFrameAssembler(sampleRate: number): FrameAssembler {
  if (!Number.isFinite(sampleRate) || sampleRate <= 0) {
    throw new RangeError(`sampleRate must be a positive number, received ${sampleRate}`);
  }
  const resample = createResampler(sampleRate);
  const frame = new Float32Array(FRAME_SAMPLE_COUNT);
  let filledCount = 0;

  return (samples) => {
    const frames: Float32Array[] = [];
    let remaining = sampleRate === ANALYSIS_SAMPLE_RATE ? samples : resample(samples);
    while (remaining.length > 0) {
      const chunk = remaining.subarray(0, FRAME_SAMPLE_COUNT - filledCount);
      frame.set(chunk, filledCount);
      filledCount = (filledCount + chunk.length) % FRAME_SAMPLE_COUNT;
      if (filledCount === 0) frames.push(frame.slice());
      remaining = remaining.subarray(chunk.length);
    }
    return frames;
  };
}

/**
 * Each output sample is the mean of the input over its duration, which also damps aliasing.
 * Durations are counted in ticks that divide both sample periods, so rounding never accumulates.
 */
function createResampler(sampleRate: number): (samples: Float32Array) => Float32Array {
  let pending = { sum: 0, ticks: 0 };
  return (samples) => {
    const inputTicks = ANALYSIS_SAMPLE_RATE;
    const outputTicks = Math.ceil(sampleRate);
    const sampleCount = samples.length;
    let { sum, ticks } = pending;
    const output = new Float32Array(Math.floor((ticks + sampleCount * inputTicks) / outputTicks));
    const gain = inputTicks / outputTicks;
    let outputIndex = 0;
    for (let index = 0; index < sampleCount; index++) {
      const sample = samples[index];
      sum += sample;
      ticks += inputTicks;
      while (ticks >= outputTicks) {
        ticks -= outputTicks;
        const overhang = (sample * ticks) / inputTicks;
        output[outputIndex++] = (sum - overhang) * gain;
        sum = overhang;
      }
    }
    pending = { sum, ticks };
    return output;
  };
}
