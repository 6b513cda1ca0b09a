import { createRandom } from '../../src/domain/math/random';
import { getSum } from '../../src/domain/math/statistics';

const PEAK_AMPLITUDE = 0.4;
const HIGHEST_HARMONIC_HZ = 6000;
/** Harmonic gains follow the pitch and the mouth at this interval. */
const CONTROL_PERIOD_SEC = 0.002;

interface CryOptions {
  durationSec: number;
  sampleRate: number;
  seed: number;
}

interface Voice {
  sampleRate: number;
  drawUniform(minimum: number, maximum: number): number;
}

/** Returns an infant's cry from the first sample on: "waah" wails, each followed by a gasp. */
export function synthesiseCry({ durationSec, sampleRate, seed }: CryOptions): Float32Array {
  const random = createRandom(seed);
  const voice: Voice = {
    sampleRate,
    drawUniform: (minimum, maximum) => minimum + random() * (maximum - minimum),
  };
  const samples = new Float32Array(Math.round(durationSec * sampleRate));
  const basePitchHz = voice.drawUniform(420, 500);
  let offset = 0;

  function takeSegment(minimumSec: number, maximumSec: number): Float32Array {
    const start = offset;
    offset += Math.round(voice.drawUniform(minimumSec, maximumSec) * sampleRate);
    return samples.subarray(start, offset);
  }

  while (offset < samples.length) {
    writeWail(takeSegment(0.9, 1.3), basePitchHz * voice.drawUniform(0.94, 1.08), voice);
    takeSegment(0.04, 0.07);
    writeGasp(takeSegment(0.1, 0.14), voice);
    takeSegment(0.04, 0.08);
  }
  return samples;
}

/** The pitch rises, holds with a tremor and falls, while the mouth opens and closes. */
function writeWail(output: Float32Array, peakPitchHz: number, voice: Voice): void {
  const { sampleRate, drawUniform } = voice;
  const blockLength = Math.round(CONTROL_PERIOD_SEC * sampleRate);
  const tremorHz = drawUniform(6, 9);
  let phase = 0;
  let jitter = 0;
  let shimmer = 0;
  for (let start = 0; start < output.length; start += blockLength) {
    const arch = Math.sin(Math.PI * (start / output.length) ** 0.7);
    const tremor = Math.sin((2 * Math.PI * tremorHz * start) / sampleRate);
    jitter = 0.97 * jitter + drawUniform(-0.009, 0.009);
    shimmer = 0.95 * shimmer + drawUniform(-0.08, 0.08);
    const pitchHz = peakPitchHz * (0.72 + 0.28 * arch ** 0.6) * (1 + 0.012 * tremor + jitter);
    const gains = getHarmonicGains(pitchHz, arch, sampleRate);
    const amplitude = PEAK_AMPLITUDE * arch ** 0.4 * (1 + shimmer);
    const end = Math.min(start + blockLength, output.length);
    for (let index = start; index < end; index++) {
      phase += (2 * Math.PI * pitchHz) / sampleRate;
      output[index] = amplitude * (sumHarmonics(gains, phase) + drawUniform(-0.03, 0.03));
    }
  }
}

function writeGasp(output: Float32Array, { drawUniform }: Voice): void {
  let noise = 0;
  for (let index = 0; index < output.length; index++) {
    noise = 0.5 * noise + drawUniform(-0.03, 0.03);
    output[index] = noise * Math.sin((Math.PI * index) / output.length);
  }
}

/** Shapes the harmonics by the three formants of an infant's vocal tract. The gains sum to 1. */
function getHarmonicGains(pitchHz: number, mouthOpening: number, sampleRate: number): number[] {
  const formantsHz = [800 + 400 * mouthOpening, 1700 + 500 * mouthOpening, 3300];
  const harmonicCount = Math.floor(Math.min(HIGHEST_HARMONIC_HZ, sampleRate / 2) / pitchHz);
  const gains = Array.from({ length: harmonicCount }, (_, index) => {
    const resonances = formantsHz.map(
      (formantHz) => 1 / Math.hypot(1, ((index + 1) * pitchHz - formantHz) / 180),
    );
    return getSum(resonances) / Math.sqrt(index + 1);
  });
  const total = getSum(gains);
  return gains.map((gain) => gain / total);
}

/** Uses the Chebyshev recurrence for sin(n * phase), which spares a phone most of the sines. */
function sumHarmonics(gains: readonly number[], phase: number): number {
  const twiceCosine = 2 * Math.cos(phase);
  let previous = 0;
  let current = Math.sin(phase);
  let sum = 0;
  for (let index = 0; index < gains.length; index++) {
    sum += gains[index] * current;
    const next = twiceCosine * current - previous;
    previous = current;
    current = next;
  }
  return sum;
}
