import fc from 'fast-check';
import * as v from 'valibot';

import { getEndFadeMs, getVolumeGain } from '../gain';
import { recordingNameSchema } from '../recordingRules';
import { getOverviewBars, getRecentBars } from '../waveform';

describe('getVolumeGain', () => {
  it('raises the level by the same number of decibels at every slider step', () => {
    for (let step = 0; step < 20; step++) {
      const ratio = getVolumeGain((step + 1) / 20) / getVolumeGain(step / 20);
      expect(20 * Math.log10(ratio)).toBeCloseTo(1.5);
    }
  });

  it('does not amplify at the top of the slider', () => {
    expect(getVolumeGain(1)).toBe(1);
  });
});

describe('getEndFadeMs', () => {
  it.each([
    [10_000, 1000],
    [3_600_000, 30_000],
  ])('ends a playback of %d ms with a fade of %d ms', (durationMs, expectedMs) => {
    expect(getEndFadeMs(durationMs)).toBe(expectedMs);
  });
});

describe('recordingNameSchema', () => {
  it.each([
    ['  Dad ', 'Dad'],
    ['🌙'.repeat(20), '🌙'.repeat(20)],
    ['자장'.repeat(10).normalize('NFD'), '자장'.repeat(10)],
  ])('accepts "%s"', (input, expectedName) => {
    expect(v.parse(recordingNameSchema, input)).toBe(expectedName);
  });

  it.each(['', '   ', 'a'.repeat(21)])('rejects "%s" and names the limits', (input) => {
    expect(v.safeParse(recordingNameSchema, input).issues?.[0].message).toContain('1 to 20');
  });
});

describe('waveform', () => {
  it('puts the newest level at the end of the live bars', () => {
    expect(getRecentBars([-120, 0], 4)).toEqual([0, 0, 0, 1]);
  });

  it('keeps a single peak in the overview of a take of any length', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1200 }), fc.nat(), (length, offset) => {
        const levelsDb = Array.from({ length }, (_, index) =>
          index === offset % length ? 0 : -120,
        );
        expect(Math.max(...getOverviewBars(levelsDb, 46))).toBe(1);
      }),
      { seed: 3 },
    );
  });
});
