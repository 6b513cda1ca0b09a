import type { NetworkWeights } from '../../src/domain/cry/architecture';
import {
  ANALYSIS_SAMPLE_RATE,
  measureLevelDb,
  WINDOW_FRAME_COUNT,
} from '../../src/domain/cry/frames';
import { createRecogniser } from '../../src/domain/cry/recogniser';
import { LOUDNESS_MARGIN_DB, RECOGNISER_LOUD_FRAME_COUNT } from '../../src/domain/cry/sensitivity';
import { createRandom } from '../../src/domain/math/random';
import { getMean } from '../../src/domain/math/statistics';
import { convertDbToGain } from '../../src/domain/math/decibels';
import { renderPinkNoise } from '../sounds/dsp/noise';
import { measureActiveLevelDb, splitFrames, type Clip } from './clips';

const ROOM_LEVELS_DB = [-60, -50];
const CLIP_LEVEL_DB = -30;
const NOISE_DURATION_SEC = 20;
const PADDING_SAMPLE_COUNT = 3 * ANALYSIS_SAMPLE_RATE;
const CANDIDATE_SCORES = Array.from({ length: 13 }, (_, index) => index / 2);

interface TuningRow {
  minimumScore: number;
  caughtPercent: string;
  falsePercent: string;
}

/** Returns what each candidate for `MINIMUM_CRY_SCORE` would do to `clips` at the medium margin. */
export function buildTuningReport(weights: NetworkWeights, clips: readonly Clip[]): TuningRow[] {
  const noise = renderPinkNoise(NOISE_DURATION_SEC, createRandom(1));
  const [cryScores, otherScores] = [true, false].map((isCry) =>
    clips
      .filter((clip) => clip.isCry === isCry)
      .flatMap((clip) =>
        ROOM_LEVELS_DB.map((roomDb) =>
          measurePeakScore(weights, renderScene(clip, noise, roomDb), roomDb),
        ),
      ),
  );
  return CANDIDATE_SCORES.map((minimumScore) => ({
    minimumScore,
    caughtPercent: formatShareAbove(cryScores, minimumScore),
    falsePercent: formatShareAbove(otherScores, minimumScore),
  }));
}

function renderScene({ samples }: Clip, noise: Float32Array, roomDb: number): Float32Array {
  const room = noise.subarray(0, samples.length + 2 * PADDING_SAMPLE_COUNT);
  const roomGain = convertDbToGain(roomDb - measureLevelDb(room));
  const clipGain = convertDbToGain(CLIP_LEVEL_DB - measureActiveLevelDb(samples));
  return room.map(
    (sample, index) => roomGain * sample + clipGain * (samples[index - PADDING_SAMPLE_COUNT] ?? 0),
  );
}

function measurePeakScore(weights: NetworkWeights, scene: Float32Array, roomDb: number): number {
  const recogniser = createRecogniser(weights);
  const loudFlags: boolean[] = [];
  let peakScore = -Infinity;
  for (const frame of splitFrames(scene)) {
    recogniser.addFrame(frame);
    loudFlags.push(measureLevelDb(frame) > roomDb + LOUDNESS_MARGIN_DB.medium);
    const loudCount = loudFlags.slice(-WINDOW_FRAME_COUNT).filter(Boolean).length;
    if (loudCount >= RECOGNISER_LOUD_FRAME_COUNT)
      peakScore = Math.max(peakScore, recogniser.scoreWindow().sustained);
  }
  return peakScore;
}

function formatShareAbove(scores: readonly number[], minimumScore: number): string {
  return (100 * getMean(scores.map((score) => Number(score >= minimumScore)))).toFixed(1);
}
