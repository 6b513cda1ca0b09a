import { ANALYSIS_SAMPLE_RATE } from '../../src/domain/cry/frames';
import type { Clip } from './clips';
import { createSampler, type Sampler } from './sampling';
import { createSharedArray } from './sharedArrays';

const CLIP_COUNT = 60;
const CLIP_DURATION_SEC = 5;
const SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 12];

interface Instrument {
  harmonicGains: number[];
  attackSec: number;
  decayPerSec: number;
  vibratoHz: number;
  vibratoDepth: number;
}

/** Returns random tunes, beeps and sirens: the recordings hold few toys, ringtones or songs. */
export function synthesiseToneClips(seed: number): Clip[] {
  const sampler = createSampler(seed);
  return Array.from({ length: CLIP_COUNT }, (_, index) => ({
    isCry: false,
    category: 'synthetic_tones',
    sourceId: `tones-${index}`,
    samples: sampler.drawBoolean(0.2) ? synthesiseSiren(sampler) : synthesiseTune(sampler),
  }));
}

function drawInstrument(sampler: Sampler): Instrument {
  const rollOff = sampler.drawUniform(0, 2);
  return {
    harmonicGains: Array.from(
      { length: 7 },
      (_, index) => sampler.drawLogUniform(0.02, 0.1) / (index + 1) ** rollOff,
    ),
    attackSec: sampler.drawLogUniform(0.003, 0.15),
    decayPerSec: sampler.drawLogUniform(0.1, 6),
    vibratoHz: sampler.drawUniform(4.5, 7),
    vibratoDepth: sampler.drawLogUniform(0.001, 0.025),
  };
}

function synthesiseSiren(sampler: Sampler): Float32Array {
  const samples = createSharedArray(CLIP_DURATION_SEC * ANALYSIS_SAMPLE_RATE);
  const sweep = {
    decayPerSec: 0,
    vibratoHz: sampler.drawLogUniform(0.15, 4),
    vibratoDepth: sampler.drawUniform(0.1, 0.35),
  };
  addNote(samples, sampler.drawUniform(450, 1000), { ...drawInstrument(sampler), ...sweep });
  return samples;
}

function synthesiseTune(sampler: Sampler): Float32Array {
  const samples = createSharedArray(CLIP_DURATION_SEC * ANALYSIS_SAMPLE_RATE);
  const instrument = drawInstrument(sampler);
  const rootHz = sampler.drawLogUniform(200, 700);
  const beatLength = Math.round(sampler.drawLogUniform(0.15, 0.8) * ANALYSIS_SAMPLE_RATE);
  const sustainRatio = sampler.drawUniform(0.6, 1.4);
  for (let start = 0; start < samples.length;) {
    const length = beatLength * (1 + sampler.drawIndex(2));
    const pitchHz = rootHz * 2 ** (SCALE_SEMITONES[sampler.drawIndex(SCALE_SEMITONES.length)] / 12);
    addNote(samples.subarray(start, start + length * sustainRatio), pitchHz, instrument);
    start += length;
  }
  return samples;
}

function addNote(output: Float32Array, pitchHz: number, instrument: Instrument): void {
  const { harmonicGains, attackSec, decayPerSec, vibratoHz, vibratoDepth } = instrument;
  const stepSec = 1 / ANALYSIS_SAMPLE_RATE;
  let phase = 0;
  for (let index = 0; index < output.length; index++) {
    const timeSec = index * stepSec;
    const fade = Math.min(1, timeSec / attackSec, ((output.length - index) * stepSec) / attackSec);
    const vibrato = 1 + vibratoDepth * Math.sin(2 * Math.PI * vibratoHz * timeSec);
    phase = (phase + 2 * Math.PI * pitchHz * vibrato * stepSec) % (2 * Math.PI);
    const tone = harmonicGains.reduce(
      (sum, gain, harmonic) => sum + gain * Math.sin((harmonic + 1) * phase),
      0,
    );
    output[index] += tone * fade * Math.exp(-decayPerSec * timeSec);
  }
}
