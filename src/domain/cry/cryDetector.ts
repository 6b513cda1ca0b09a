import { createBaseline } from './baseline';
import { createFrameAssembler, type FrameAssembler } from './frameAssembler';
import {
  DIGITAL_SILENCE_DB,
  FRAMES_PER_SECOND,
  measureLevelDb,
  WINDOW_FRAME_COUNT,
} from './frames';
import { createRecogniser } from './recogniser';
import {
  LOUDNESS_MARGIN_DB,
  MINIMUM_CRY_SCORE,
  RECOGNISER_LOUD_FRAME_COUNT,
  type Sensitivity,
} from './sensitivity';
import { decodeWeights } from './weightEncoding';
import encodedWeights from './weights.json';

/** 70% of the window. */
const RULE_LOUD_FRAME_COUNT = 21;
/** A quiet bedroom, assumed until the real room has been heard. */
const ASSUMED_BASELINE_DB = -60;
/** The baseline may be the crying itself until this many frames in a row have held none. */
const WARM_UP_FRAME_COUNT = 10 * FRAMES_PER_SECOND;

/** 'notCrying' means that the recogniser classified a loud window as not crying. */
export type FrameVerdict = 'quiet' | 'loud' | 'notCrying' | 'crying';

export interface FrameAnalysis {
  /** RMS level in dBFS; always finite. */
  levelDb: number;
  /** The baseline plus the sensitivity's margin; always finite. */
  thresholdDb: number;
  isDigitalSilence: boolean;
  verdict: FrameVerdict;
}

export interface CryDetectorOptions {
  sensitivity: Sensitivity;
  /** When false, loudness alone decides. */
  useRecogniser: boolean;
}

export interface CryDetector {
  /** Takes mono samples in [-1, 1] and returns one analysis for each 100 ms frame completed. */
  processSamples(samples: Float32Array, sampleRate: number): FrameAnalysis[];
  /** Clears the 3 s window and any partial frame, and keeps the baseline. */
  resetWindow(): void;
  /** While frozen, frames are classified but do not enter the baseline. */
  setBaselineFrozen(isFrozen: boolean): void;
}

export function createCryDetector({ sensitivity, useRecogniser }: CryDetectorOptions): CryDetector {
  const marginDb = LOUDNESS_MARGIN_DB[sensitivity];
  const minimumScore = MINIMUM_CRY_SCORE[sensitivity];
  const baseline = createBaseline();
  const recogniser = useRecogniser ? createRecogniser(decodeWeights(encodedWeights)) : null;
  let input: { sampleRate: number; assembleFrames: FrameAssembler } | null = null;
  let recentFrames: { levelDb: number; isLoud: boolean }[] = [];
  let warmUpFramesLeft = WARM_UP_FRAME_COUNT;
  let isBaselineFrozen = false;

  function classifyWindow(): FrameVerdict | null {
    const loudCount = recentFrames.filter((frame) => frame.isLoud).length;
    if (!recogniser) return loudCount >= RULE_LOUD_FRAME_COUNT ? 'crying' : null;
    const meetsLoudFrameCount = loudCount >= RECOGNISER_LOUD_FRAME_COUNT;
    if (!meetsLoudFrameCount && !isAudibleDuringWarmUp()) return null;
    const score = recogniser.scoreWindow();
    if (score.sustained >= minimumScore) return 'crying';
    return meetsLoudFrameCount && score.latest < minimumScore ? 'notCrying' : null;
  }

  function isAudibleDuringWarmUp(): boolean {
    if (warmUpFramesLeft === 0) return false;
    const audibleFrames = recentFrames.filter(
      (frame) => frame.levelDb > ASSUMED_BASELINE_DB + marginDb,
    );
    return audibleFrames.length >= RECOGNISER_LOUD_FRAME_COUNT;
  }

  function analyseFrame(frame: Float32Array): FrameAnalysis {
    const levelDb = measureLevelDb(frame);
    const isDigitalSilence = levelDb === DIGITAL_SILENCE_DB;
    const isBaselineFrame = !isDigitalSilence && !isBaselineFrozen;
    if (isBaselineFrame) baseline.addLevel(levelDb);
    const thresholdDb = (baseline.getLevelDb() ?? ASSUMED_BASELINE_DB) + marginDb;
    const isLoud = levelDb > thresholdDb;

    recentFrames = [...recentFrames.slice(1 - WINDOW_FRAME_COUNT), { levelDb, isLoud }];
    recogniser?.addFrame(isDigitalSilence ? frame.fill(0) : frame);
    const verdict = classifyWindow() ?? (isLoud ? 'loud' : 'quiet');
    if (warmUpFramesLeft > 0 && isBaselineFrame) {
      warmUpFramesLeft = verdict === 'crying' ? WARM_UP_FRAME_COUNT : warmUpFramesLeft - 1;
    }
    return { levelDb, thresholdDb, isDigitalSilence, verdict };
  }

  return {
    processSamples(samples, sampleRate) {
      if (input?.sampleRate !== sampleRate) {
        input = { sampleRate, assembleFrames: createFrameAssembler(sampleRate) };
      }
      return input.assembleFrames(samples).map(analyseFrame);
    },
    resetWindow() {
      input = null;
      recentFrames = [];
      recogniser?.resetWindow();
    },
    setBaselineFrozen(isFrozen) {
      isBaselineFrozen = isFrozen;
    },
  };
}
