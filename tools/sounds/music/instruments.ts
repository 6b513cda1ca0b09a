import { createEnvelope } from '../dsp/curves';
import { addEvent, applyGain } from '../dsp/loop';
import type { Random } from '../dsp/noise';
import {
  AUDIBLE_TIME_CONSTANTS,
  renderModes,
  renderNoiseBurst,
  type Mode,
} from '../dsp/oscillators';
import { convertMidiToHz } from './notation';
import type { TimedNote } from './phrasing';

/** A modal model: each note is a sum of decaying sinusoids and the noise of the mechanism. */
export interface Instrument {
  getModes: (frequencyHz: number, velocity: number) => Mode[];
  attackSec: number;
  /** Time constant of the damping that starts when a note is released. */
  releaseSec: number;
  mechanismNoise: { centerHz: number; decaySec: number; gain: number };
}

type ModeRatio = readonly [frequencyRatio: number, gain: number, decayRatio: number];

function scaleModes(ratios: ModeRatio[], frequencyHz: number, decaySec: number): Mode[] {
  return ratios.map(([frequencyRatio, gain, decayRatio]) => ({
    frequencyHz: frequencyHz * frequencyRatio,
    gain,
    decaySec: decaySec * decayRatio,
  }));
}

/** Lower notes decay more slowly: twice the time constant two octaves down. */
function getDecaySec(frequencyHz: number, decayAtA4Sec: number): number {
  return decayAtA4Sec * Math.sqrt(440 / frequencyHz);
}

const HARMONIC_NUMBERS = Array.from({ length: 14 }, (_, index) => index + 1);

const TINE_MODES: ModeRatio[] = [
  [1, 0.87, 1],
  [1.0016, 0.13, 1.2], // A second tine of the same pitch, which beats slowly with the first.
  [2, 0.07, 0.5], // Harmonics from the comb's contact with the case.
  [3, 0.025, 0.3],
  [6.267, 0.16, 0.16], // Bending modes of a bar that is clamped at one end.
  [17.55, 0.05, 0.04],
];

/** Steel tines plucked by the pins of a cylinder, almost undamped. */
export const MUSIC_BOX: Instrument = {
  getModes: (frequencyHz) => scaleModes(TINE_MODES, frequencyHz, getDecaySec(frequencyHz, 1.2)),
  attackSec: 0.002,
  releaseSec: 0.6,
  mechanismNoise: { centerHz: 2600, decaySec: 0.003, gain: 0.12 },
};

const BAR_MODES: ModeRatio[] = [
  [1, 0.7, 1],
  [1, 0.3, 0.2], // The resonator box radiates part of the energy quickly.
  [2, 0.13, 0.4],
  [2.756, 0.07, 0.07], // Bending modes of a free bar are at 2.756 and 5.404.
  [4, 0.05, 0.22],
  [5.404, 0.025, 0.04],
];

/** Steel bars over wooden resonators, struck by felt hammers. */
export const CELESTA: Instrument = {
  getModes: (frequencyHz) => scaleModes(BAR_MODES, frequencyHz, getDecaySec(frequencyHz, 1.5)),
  attackSec: 0.006,
  releaseSec: 0.3,
  mechanismNoise: { centerHz: 700, decaySec: 0.012, gain: 0.16 },
};

const HARP_PLUCK_POSITION = 0.29;

/** Gut strings plucked by a fingertip: harmonic partials, of which the upper ones decay first. */
export const HARP: Instrument = {
  getModes: (frequencyHz, velocity) => {
    const ratios = HARMONIC_NUMBERS.map((harmonic): ModeRatio => {
      const pluckGain = Math.sin(Math.PI * harmonic * HARP_PLUCK_POSITION);
      return [harmonic, pluckGain / harmonic ** (1.8 - 0.3 * velocity), harmonic ** -0.9];
    });
    return scaleModes(ratios, frequencyHz, getDecaySec(frequencyHz, 1.3));
  },
  attackSec: 0.005,
  releaseSec: 0.55,
  mechanismNoise: { centerHz: 320, decaySec: 0.018, gain: 0.25 },
};

const PIANO_STRIKE_POSITION = 1 / 8;

/** Stiff strings in detuned pairs, struck through felt: a fast decay, then a long aftersound. */
export const SOFT_PIANO: Instrument = {
  getModes: (frequencyHz, velocity) => {
    const inharmonicity = 0.0007 * (frequencyHz / 440);
    const feltCutoffHz = (700 + 800 * velocity) * (frequencyHz / 440) ** 0.7;
    const ratios = HARMONIC_NUMBERS.flatMap((harmonic): ModeRatio[] => {
      const ratio = harmonic * Math.sqrt(1 + inharmonicity * (harmonic ** 2 - 1));
      const strikeGain = Math.sin(Math.PI * harmonic * PIANO_STRIKE_POSITION) / harmonic ** 1.5;
      const gain = strikeGain / Math.hypot(1, ((frequencyHz * ratio) / feltCutoffHz) ** 2);
      const decayRatio = harmonic ** -0.55;
      return [
        [ratio, 1.7 * gain, 0.25 * decayRatio],
        [ratio * 1.0003, 0.65 * gain, decayRatio],
        [ratio * 0.9995, 0.3 * gain, decayRatio],
      ];
    });
    return scaleModes(ratios, frequencyHz, getDecaySec(frequencyHz, 2.8));
  },
  attackSec: 0.008,
  releaseSec: 0.2,
  mechanismNoise: { centerHz: 240, decaySec: 0.03, gain: 0.35 },
};

export function renderNote(instrument: Instrument, note: TimedNote, random: Random): Float32Array {
  const { attackSec, releaseSec, mechanismNoise } = instrument;
  const modes = instrument.getModes(convertMidiToHz(note.midiNumber), note.velocity);
  const samples = renderModes(note.durationSec + AUDIBLE_TIME_CONSTANTS * releaseSec, modes);
  const noise = renderNoiseBurst({ ...mechanismNoise, q: 1.5, attackSec }, random);
  addEvent(samples, noise, 0, mechanismNoise.gain);
  const attack = createEnvelope([0, 0], [attackSec, 1]);
  return applyGain(samples, (timeSec) =>
    timeSec < note.durationSec
      ? attack(timeSec)
      : Math.exp((note.durationSec - timeSec) / releaseSec),
  );
}
