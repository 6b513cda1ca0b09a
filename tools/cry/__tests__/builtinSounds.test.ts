import { synthesiseCry } from '../../../dev/cry/synthesiseCry';
import { synthesiseNoise } from '../../../dev/cry/synthesiseNoise';
import { joinSamples, measureLevelDb } from '../../../src/domain/cry/frames';
import { convertDbToGain } from '../../../src/domain/math/decibels';
import { BUILTIN_SOUNDS } from '../../../src/domain/sounds/builtinSounds';
import { readWav } from '../../audio/wav';
import { SAMPLE_RATE as sampleRate } from '../../sounds/dsp/loop';
import { getSoundPath } from '../../sounds/soundPath';
import { findTriggers } from '../findTriggers';

const LEAD_IN_SEC = 11;
const CRY_ABOVE_SOUND_DB = 18;
const QUIET_ROOM = synthesiseNoise({ durationSec: LEAD_IN_SEC, sampleRate, levelDb: -60 });
const CRY = synthesiseCry({ durationSec: 3, sampleRate, seed: 2 }).map((sample) => sample / 10);

describe.each(BUILTIN_SOUNDS)('$title, played by a second phone', ({ id }) => {
  const { samples } = readWav(getSoundPath(id));

  test('does not trigger, even at high sensitivity', () => {
    const scene = { samples: joinSamples([QUIET_ROOM, samples]), sampleRate };

    expect(findTriggers(scene, { sensitivity: 'high', useRecogniser: true })).toEqual([]);
  });

  test('does not hide a cry', () => {
    const gain = convertDbToGain(
      measureLevelDb(CRY) - CRY_ABOVE_SOUND_DB - measureLevelDb(samples),
    );
    const cryTrack = joinSamples([new Float32Array(LEAD_IN_SEC * sampleRate), CRY]);
    const scene = {
      samples: cryTrack.map((sample, index) => sample + gain * samples[index]),
      sampleRate,
    };

    const [firstTrigger] = findTriggers(scene, { sensitivity: 'medium', useRecogniser: true });

    expect(firstTrigger).toBeGreaterThan(LEAD_IN_SEC);
  });
});
