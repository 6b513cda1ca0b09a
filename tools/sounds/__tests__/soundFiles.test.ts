import { readdirSync, statSync } from 'node:fs';
import { dirname } from 'node:path';

import { getSum } from '../../../src/domain/math/statistics';
import { BUILTIN_SOUNDS } from '../../../src/domain/sounds/builtinSounds';
import { readWav } from '../../audio/wav';
import { createHighpass } from '../dsp/filters';
import { getMeanSquare, processEvent, SAMPLE_RATE } from '../dsp/loop';
import { measureLoudness } from '../dsp/loudness';
import { scheduleNotes, type TimedNote } from '../music/phrasing';
import { LULLABIES } from '../renderSound';
import { getSoundPath } from '../soundPath';
import { findPitches } from './pitchAnalysis';
import { convertDbToGain } from '../../../src/domain/math/decibels';

const BLOCK_LENGTH = 0.02 * SAMPLE_RATE;
const PITCH_TOLERANCE_SEMITONES = 0.1;

const audioById = Object.fromEntries(
  BUILTIN_SOUNDS.map(({ id }) => [id, readWav(getSoundPath(id))]),
);

/** A click appears as an outlier in the second difference of the signal. */
function getCurvature(loop: Float32Array, index: number): number {
  const [previous, current, next] = [-1, 0, 1].map(
    (offset) => loop[(index + offset + loop.length) % loop.length],
  );
  return Math.abs(previous - 2 * current + next);
}

function isPitchPresent(soundId: string, note: TimedNote, peakCount: number): boolean {
  return findPitches(audioById[soundId], note.startSec)
    .slice(0, peakCount)
    .some((pitch) => Math.abs(pitch - note.midiNumber) < PITCH_TOLERANCE_SEMITONES);
}

test('the directory holds exactly the files of the catalogue', () => {
  const expected = BUILTIN_SOUNDS.map(({ id }) => `${id}.wav`);
  expect(readdirSync(dirname(getSoundPath('rain'))).sort()).toEqual(expected.sort());
});

test('the files total at most 25 MB', () => {
  const sizes = BUILTIN_SOUNDS.map(({ id }) => statSync(getSoundPath(id)).size);
  expect(getSum(sizes)).toBeLessThanOrEqual(25_000_000);
});

describe.each(BUILTIN_SOUNDS)('$id', ({ id, durationSec }) => {
  const { samples, sampleRate } = audioById[id];
  const loudnessLufs = measureLoudness(samples);

  test('has the duration in the catalogue', () => {
    expect(samples.length / sampleRate).toBe(durationSec);
  });

  test('has a loudness of -20 LUFS', () => {
    expect(loudnessLufs).toBeCloseTo(-20, 1);
  });

  test('peaks below -2 dBFS', () => {
    const ceiling = convertDbToGain(-2);
    expect(samples.find((sample) => sample > ceiling || sample < -ceiling)).toBeUndefined();
  });

  test('loses less than 6 LU on a speaker that cuts off at 300 Hz', () => {
    const excerpt = samples.subarray(0, 10 * sampleRate);
    const filtered = processEvent(excerpt, [createHighpass(300), createHighpass(300)]);
    expect(measureLoudness(excerpt) - measureLoudness(filtered)).toBeLessThan(6);
  });

  test('has no gap at the seam', () => {
    const powers = Float64Array.from({ length: samples.length / BLOCK_LENGTH }, (_, index) =>
      getMeanSquare(samples.subarray(index * BLOCK_LENGTH, (index + 1) * BLOCK_LENGTH)),
    );
    const seamPower = Math.min(powers[0], powers[powers.length - 1]);
    const fifthPercentilePower = powers.sort()[Math.floor(0.05 * powers.length)];
    expect(seamPower).toBeGreaterThan(fifthPercentilePower / 2);
  });

  test('has no click at the seam', () => {
    const nearbyCurvatures = Array.from({ length: BLOCK_LENGTH }, (_, index) =>
      getCurvature(samples, index + 1),
    );
    expect(getCurvature(samples, 0)).toBeLessThanOrEqual(Math.max(...nearbyCurvatures));
  });
});

describe.each(BUILTIN_SOUNDS.filter((sound) => sound.category === 'lullaby'))(
  'pitches of $id',
  ({ id, durationSec }) => {
    const { melody, accompaniment } = scheduleNotes(LULLABIES[id], durationSec);

    test('each melody note is the strongest spectral peak at its onset', () => {
      expect(melody.filter((note) => !isPitchPresent(id, note, 1))).toEqual([]);
    });

    test('each accompaniment note is among the eight strongest peaks at its onset', () => {
      expect(accompaniment.filter((note) => !isPitchPresent(id, note, 8))).toEqual([]);
    });
  },
);
