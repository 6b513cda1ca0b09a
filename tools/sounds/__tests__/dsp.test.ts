import { createRandom } from '../../../src/domain/math/random';
import { createDrift } from '../dsp/curves';
import { addEvent, createSilence, getMeanSquare, renderCurve, SAMPLE_RATE } from '../dsp/loop';
import { measureLoudness } from '../dsp/loudness';
import { renderHarmonicTone } from '../dsp/oscillators';
import { applyReverb } from '../dsp/reverb';
import { renderRain } from '../recipes/rain';

test('an event that passes the end of a loop wraps to its start', () => {
  const loop = new Float32Array(4);
  addEvent(loop, new Float32Array([1, 2, 3]), 3 / SAMPLE_RATE, 1);
  expect([...loop]).toEqual([2, 3, 0, 1]);
});

test('reverberation of the last sample decays from the start of the loop', () => {
  const impulse = createSilence(1).fill(1, -1);
  const output = applyReverb(impulse, { reverbTimeSec: 1, wetDb: 0 });
  const earlyPower = getMeanSquare(output.subarray(0, SAMPLE_RATE / 2));
  const latePower = getMeanSquare(output.subarray(SAMPLE_RATE / 2, -1));
  expect(earlyPower).toBeGreaterThan(100 * latePower);
});

test('a drift ends its period at its starting value', () => {
  const drift = createDrift(10, 2, createRandom(1));
  expect(drift(9.9999)).toBeCloseTo(drift(0), 5);
});

test('a tone with a fractional cycle count is continuous at the seam', () => {
  const tone = renderHarmonicTone(1, () => 10.4, [1], createRandom(1));
  expect(tone[tone.length - 1]).toBeCloseTo(tone[0], 2);
});

test('a full-scale 997 Hz sine is within 0.2 LU of the BS.1770 reference of -3.01 LUFS', () => {
  const sine = renderCurve(1, (timeSec) => Math.sin(2 * Math.PI * 997 * timeSec));
  expect(Math.abs(measureLoudness(sine) + 3.01)).toBeLessThan(0.2);
});

test('a recipe renders the same samples from the same seed', () => {
  expect(renderRain(0.2, createRandom(7))).toEqual(renderRain(0.2, createRandom(7)));
});
