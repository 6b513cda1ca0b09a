import type { NetworkWeights } from './architecture';
import { createFeatureScaler } from './featureScaler';
import { joinSamples, WINDOW_FRAME_COUNT } from './frames';
import { createMelAnalyser } from './melSpectra';
import { advanceNetwork, createActivations } from './network';

/** A creak or a bark can resemble a cry for one window, but rarely for several in a row. */
const SUSTAINED_WINDOW_COUNT = 3;

/** Log-odds that the last 3 s hold crying. */
interface CryScore {
  latest: number;
  /** The lowest score of the last few frames; -Infinity unless each of them was scored. */
  sustained: number;
}

interface Recogniser {
  /** Only queues the frame: a quiet room costs no analysis. */
  addFrame(frame: Float32Array): void;
  scoreWindow(): CryScore;
  resetWindow(): void;
}

export function createRecogniser(weights: NetworkWeights): Recogniser {
  const analyse = createMelAnalyser();
  let scaleFeatures = createFeatureScaler();
  let activations = createActivations();
  let queuedFrames: Float32Array[] = [];
  let hasGap = false;
  const recentScores = new Float64Array(SUSTAINED_WINDOW_COUNT).fill(-Infinity);

  return {
    addFrame(frame) {
      if (queuedFrames.length === WINDOW_FRAME_COUNT) {
        queuedFrames.shift();
        hasGap = true;
      }
      queuedFrames.push(frame);
    },
    scoreWindow() {
      if (hasGap || queuedFrames.length > 1) recentScores.fill(-Infinity);
      if (hasGap) {
        scaleFeatures = createFeatureScaler();
        activations = createActivations();
        hasGap = false;
      }
      const features = scaleFeatures(analyse(joinSamples(queuedFrames)));
      queuedFrames = [];
      const latest = advanceNetwork(weights, activations, features);
      recentScores.copyWithin(1, 0);
      recentScores[0] = latest;
      return { latest, sustained: Math.min(...recentScores) };
    },
    resetWindow() {
      queuedFrames = [];
      hasGap = true;
    },
  };
}
