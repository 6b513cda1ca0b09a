/**
 * A score has one bar per line: the melody, `|`, then the accompaniment. Each token is one step
 * (an eighth note): a pitch such as `F#4` or `Bb5`, `.` to hold the previous token, or `-` to rest.
 */

export interface ScoreNote {
  midiNumber: number;
  startStep: number;
  stepCount: number;
}

export interface Score {
  melody: ScoreNote[];
  accompaniment: ScoreNote[];
  stepsPerBar: number;
  barCount: number;
}

const HOLD = '.';
const REST = '-';
const LETTER_SEMITONES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { b: -1, '': 0, '#': 1 };

function parsePitch(token: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(token);
  if (!match) throw new Error(`Invalid pitch "${token}": expected a name such as C4, F#4 or Bb5`);
  const [, letter, accidental, octave] = match;
  return 12 * (Number(octave) + 1) + LETTER_SEMITONES[letter] + ACCIDENTAL_SEMITONES[accidental];
}

function parseVoice(tokens: string[]): ScoreNote[] {
  return tokens.flatMap((token, startStep) => {
    if (token === HOLD || token === REST) return [];
    let stepCount = 1;
    while (tokens[startStep + stepCount] === HOLD) stepCount++;
    return [{ midiNumber: parsePitch(token), startStep, stepCount }];
  });
}

/** Throws when a pitch is invalid or a bar's length differs from that of the first bar. */
export function parseScore(notation: string): Score {
  const lines = notation.trim().split('\n');
  const bars = lines.map((line) => line.split('|').map((voice) => voice.trim().split(/\s+/)));
  const stepsPerBar = bars[0][0].length;
  bars.forEach((voices, index) => {
    if (voices.length !== 2 || voices.some((tokens) => tokens.length !== stepsPerBar)) {
      throw new Error(`Invalid bar ${index + 1}: expected 2 voices of ${stepsPerBar} steps`);
    }
  });
  return {
    melody: parseVoice(bars.flatMap(([melody]) => melody)),
    accompaniment: parseVoice(bars.flatMap(([, accompaniment]) => accompaniment)),
    stepsPerBar,
    barCount: bars.length,
  };
}

/** Equal temperament with A4 (MIDI number 69) at 440 Hz. */
export function convertMidiToHz(midiNumber: number): number {
  return 440 * 2 ** ((midiNumber - 69) / 12);
}
