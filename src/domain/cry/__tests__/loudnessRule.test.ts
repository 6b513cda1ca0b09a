import { createCryDetector, type CryDetector } from '../cryDetector';
import { ANALYSIS_SAMPLE_RATE, FRAME_SAMPLE_COUNT } from '../frames';
import type { Sensitivity } from '../sensitivity';

const ROOM_DB = -70;
const LOUD_DB = -30;
const SILENCE_DB = -Infinity;

/** Feeds `frameCount` frames at `levelDb` and returns the analysis of the last. */
function feedFrames(detector: CryDetector, frameCount: number, levelDb: number) {
  const samples = new Float32Array(frameCount * FRAME_SAMPLE_COUNT).fill(10 ** (levelDb / 20));
  return detector.processSamples(samples, ANALYSIS_SAMPLE_RATE).at(-1);
}

function createSettledDetector(sensitivity: Sensitivity = 'medium') {
  const detector = createCryDetector({ sensitivity, useRecogniser: false });
  feedFrames(detector, 600, ROOM_DB);
  return detector;
}

describe('the threshold', () => {
  test.each([
    ['high', 10],
    ['medium', 15],
    ['low', 20],
  ] as const)('at %s sensitivity is %i dB above the room', (sensitivity, marginDb) => {
    const analysis = feedFrames(createSettledDetector(sensitivity), 1, ROOM_DB);

    expect(analysis?.thresholdDb).toBeCloseTo(ROOM_DB + marginDb);
  });

  test('rises once less than 20% of the last 60 s is quiet', () => {
    const detector = createSettledDetector();

    expect(feedFrames(detector, 480, LOUD_DB)?.thresholdDb).toBeCloseTo(ROOM_DB + 15);
    expect(feedFrames(detector, 1, LOUD_DB)?.thresholdDb).toBeCloseTo(LOUD_DB + 15);
  });

  test('ignores digital silence at the start', () => {
    const detector = createCryDetector({ sensitivity: 'medium', useRecogniser: false });
    feedFrames(detector, 50, SILENCE_DB);

    expect(feedFrames(detector, 30, -40)?.verdict).toBe('quiet');
  });
});

describe('the verdict', () => {
  test('turns to crying at 70% of 3 s', () => {
    const detector = createSettledDetector();

    expect(feedFrames(detector, 20, LOUD_DB)?.verdict).toBe('loud');
    expect(feedFrames(detector, 1, LOUD_DB)?.verdict).toBe('crying');
  });

  test.each([
    [9, 'crying'],
    [10, 'loud'],
  ])('on 21 loud frames around %i quiet ones is %s', (quietCount, expected) => {
    const detector = createSettledDetector();
    feedFrames(detector, 10, LOUD_DB);
    feedFrames(detector, quietCount, ROOM_DB);

    expect(feedFrames(detector, 11, LOUD_DB)?.verdict).toBe(expected);
  });

  test('is crying again after two loud minutes with the baseline frozen', () => {
    const detector = createSettledDetector();
    detector.setBaselineFrozen(true);
    feedFrames(detector, 1200, LOUD_DB);
    detector.setBaselineFrozen(false);
    detector.resetWindow();

    expect(feedFrames(detector, 21, LOUD_DB)?.verdict).toBe('crying');
  });
});

describe('resetWindow', () => {
  test('clears the loud frames so far', () => {
    const detector = createSettledDetector();
    feedFrames(detector, 20, LOUD_DB);
    detector.resetWindow();

    expect(feedFrames(detector, 20, LOUD_DB)?.verdict).toBe('loud');
  });

  test('clears a partial frame', () => {
    const detector = createSettledDetector();
    feedFrames(detector, 0.5, LOUD_DB);
    detector.resetWindow();

    expect(feedFrames(detector, 1, ROOM_DB)?.levelDb).toBeCloseTo(ROOM_DB);
  });
});

test.each([SILENCE_DB, NaN])(
  'a frame at %d dB is digital silence with a finite level',
  (levelDb) => {
    expect(feedFrames(createSettledDetector(), 1, levelDb)).toMatchObject({
      levelDb: -120,
      isDigitalSilence: true,
      verdict: 'quiet',
    });
  },
);
