import { synthesiseCry } from '../../../../dev/cry/synthesiseCry';
import { synthesiseNoise } from '../../../../dev/cry/synthesiseNoise';
import { createCryDetector, type CryDetector } from '../cryDetector';
import { ANALYSIS_SAMPLE_RATE, measureLevelDb } from '../frames';
import { SENSITIVITIES, type Sensitivity } from '../sensitivity';
import encodedWeights from '../weights.json';

const CRY = synthesiseCry({ durationSec: 3, sampleRate: ANALYSIS_SAMPLE_RATE, seed: 1 });
const QUIET_ROOM = synthesiseNoise({
  durationSec: 11,
  sampleRate: ANALYSIS_SAMPLE_RATE,
  levelDb: -60,
});
const LOUD_NOISE = synthesiseNoise({
  durationSec: 3,
  sampleRate: ANALYSIS_SAMPLE_RATE,
  levelDb: -32,
});

function createDetector(sensitivity: Sensitivity = 'medium') {
  return createCryDetector({ sensitivity, useRecogniser: true });
}

function createSettledDetector(sensitivity?: Sensitivity) {
  const detector = createDetector(sensitivity);
  listVerdicts(detector, QUIET_ROOM);
  return detector;
}

function listVerdicts(
  detector: CryDetector,
  samples: Float32Array,
  sampleRate = ANALYSIS_SAMPLE_RATE,
) {
  return detector.processSamples(samples, sampleRate).map(({ verdict }) => verdict);
}

function mixCry(levelDb: number, background: Float32Array) {
  const gain = 10 ** ((levelDb - measureLevelDb(CRY)) / 20);
  return CRY.map((sample, index) => gain * sample + background[index]);
}

describe('in a quiet room', () => {
  test.each(SENSITIVITIES)('a cry is recognised at %s sensitivity', (sensitivity) => {
    expect(listVerdicts(createSettledDetector(sensitivity), CRY)).toContain('crying');
  });

  test.each([8000, 44_100, 48_000])('a cry sampled at %i Hz is recognised', (sampleRate) => {
    const cry = synthesiseCry({ durationSec: 3, sampleRate, seed: sampleRate });

    expect(listVerdicts(createSettledDetector(), cry, sampleRate)).toContain('crying');
  });

  test('a faint cry triggers at high sensitivity but not at low', () => {
    const faintCry = mixCry(-46, QUIET_ROOM);

    expect(listVerdicts(createSettledDetector('high'), faintCry)).toContain('crying');
    expect(listVerdicts(createSettledDetector('low'), faintCry)).not.toContain('crying');
  });

  test('loud noise is notCrying from its eighth frame on', () => {
    const expected = [...Array(7).fill('loud'), ...Array(23).fill('notCrying')];

    expect(listVerdicts(createSettledDetector(), LOUD_NOISE)).toEqual(expected);
  });

  test('a cry is confirmed over three frames, and is never notCrying meanwhile', () => {
    const verdictsOnceAsked = listVerdicts(createSettledDetector(), CRY).slice(7);
    const verdictsBeforeTrigger = verdictsOnceAsked.slice(0, verdictsOnceAsked.indexOf('crying'));

    expect(verdictsBeforeTrigger.slice(-2)).toEqual(['loud', 'loud']);
  });

  test('a cry from before resetWindow does not make later noise trigger', () => {
    const detector = createSettledDetector();
    listVerdicts(detector, CRY);
    detector.resetWindow();

    expect(listVerdicts(detector, LOUD_NOISE)).not.toContain('crying');
  });

  test('a cry after corrupt samples is recognised', () => {
    const detector = createSettledDetector();
    listVerdicts(detector, new Float32Array(4000).fill(Infinity));

    expect(listVerdicts(detector, CRY)).toContain('crying');
  });
});

describe('when listening begins', () => {
  const cryWithinMargin = mixCry(-22, LOUD_NOISE);

  test('a cry that leaves no quiet baseline is recognised', () => {
    expect(listVerdicts(createDetector(), cryWithinMargin)).toContain('crying');
  });

  test('a cry that never stops is recognised again after each lullaby', () => {
    const detector = createDetector();
    for (let lullabyCount = 0; lullabyCount < 5; lullabyCount++) {
      expect(listVerdicts(detector, cryWithinMargin)).toContain('crying');
      detector.resetWindow();
    }
  });

  test('steady room noise stays quiet, however loud', () => {
    expect(listVerdicts(createDetector('high'), LOUD_NOISE)).toEqual(Array(30).fill('quiet'));
  });
});

test('the weights are under 200 KB', () => {
  expect(JSON.stringify(encodedWeights).length).toBeLessThan(200_000);
});
