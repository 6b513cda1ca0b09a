import { getSum } from '../../../src/domain/math/statistics';
import type { Score, ScoreNote } from './notation';

export interface TimedNote {
  midiNumber: number;
  startSec: number;
  durationSec: number;
  /** Linear amplitude in (0, 1]. */
  velocity: number;
}

export interface Arrangement {
  /** One bar of introduction followed by phrases of four bars. */
  score: Score;
  /** Accompaniment notes are sustained until the next multiple of this many steps. */
  pedalSteps: number;
  /** Amplitude of the accompaniment relative to the melody. */
  accompanimentGain: number;
}

interface Schedule {
  melody: TimedNote[];
  accompaniment: TimedNote[];
}

const BARS_PER_PHRASE = 4;
const INTRODUCTION_BARS = 1;
/** Keeps the first attack away from the seam. */
const LEAD_IN_SEC = 0.25;
/** The fraction by which steps lengthen at the end of a phrase. */
const RITARDANDO = 0.1;

/** Returns a value in [0, 1). The introduction counts as the last bar of a phrase. */
function getPhrasePosition({ stepsPerBar }: Score, step: number): number {
  return ((step / stepsPerBar + BARS_PER_PHRASE - INTRODUCTION_BARS) / BARS_PER_PHRASE) % 1;
}

/** Each phrase is loudest in its middle, and notes between beats are softer. */
function getVelocity(score: Score, step: number): number {
  const phraseGain = 0.8 + 0.2 * Math.sin(Math.PI * getPhrasePosition(score, step));
  return step % 2 === 0 ? phraseGain : 0.86 * phraseGain;
}

/** Returns the start time of every step, followed by the end time of the last step. */
function getStepTimesSec(score: Score, durationSec: number): number[] {
  const stepLengths = Array.from(
    { length: score.barCount * score.stepsPerBar },
    (_, step) => 1 + RITARDANDO * getPhrasePosition(score, step) ** 4,
  );
  const unitSec = durationSec / getSum(stepLengths);
  return Array.from(
    { length: stepLengths.length + 1 },
    (_, step) => LEAD_IN_SEC + unitSec * getSum(stepLengths.slice(0, step)),
  );
}

/** Gives each note a time and a velocity, at the tempo at which the score fills `durationSec`. */
export function scheduleNotes(
  { score, pedalSteps, accompanimentGain }: Arrangement,
  durationSec: number,
): Schedule {
  const stepTimesSec = getStepTimesSec(score, durationSec);
  const scheduleNote = (
    { midiNumber, startStep }: ScoreNote,
    endStep: number,
    gain: number,
  ): TimedNote => ({
    midiNumber,
    startSec: stepTimesSec[startStep],
    durationSec: stepTimesSec[endStep] - stepTimesSec[startStep],
    velocity: gain * getVelocity(score, startStep),
  });
  return {
    melody: score.melody.map((note) => scheduleNote(note, note.startStep + note.stepCount, 1)),
    accompaniment: score.accompaniment.map((note) => {
      const endStep = Math.ceil((note.startStep + note.stepCount) / pedalSteps) * pedalSteps;
      return scheduleNote(note, endStep, accompanimentGain);
    }),
  };
}
