import fc from 'fast-check';
import { createFrameAssembler } from '../frameAssembler';
import { measureLevelDb } from '../frames';

const SAMPLE_RATES = [8000, 16_000, 22_050, 44_100, 48_000];

function synthesiseTone(durationSec: number, sampleRate: number) {
  return new Float32Array(durationSec * sampleRate).map((_, index) =>
    Math.sin((2 * Math.PI * 440 * index) / sampleRate),
  );
}

test.each(SAMPLE_RATES)('1 s of a tone at %i Hz gives ten frames at its level', (sampleRate) => {
  const frames = createFrameAssembler(sampleRate)(synthesiseTone(1, sampleRate));

  expect(frames.map(measureLevelDb)).toEqual(Array(10).fill(expect.closeTo(-3.01, 1)));
});

test('any buffer size gives the same frames', () => {
  const property = fc.property(
    fc.constantFrom(...SAMPLE_RATES),
    fc.integer({ min: 1, max: 5000 }),
    (sampleRate, bufferSize) => {
      const samples = synthesiseTone(0.2, sampleRate);
      const assembleFrames = createFrameAssembler(sampleRate);
      const frames = [];
      for (let start = 0; start < samples.length; start += bufferSize) {
        frames.push(...assembleFrames(samples.subarray(start, start + bufferSize)));
      }

      const expected = createFrameAssembler(sampleRate)(samples);
      expect(frames.map(measureLevelDb)).toEqual(expected.map(measureLevelDb));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test.each([0, -16_000, NaN])('rejects a sample rate of %d', (sampleRate) => {
  expect(() => createFrameAssembler(sampleRate)).toThrow(`received ${sampleRate}`);
});
