import type { NetworkWeights } from './architecture';
import { createFeatureScaler } from './featureScaler';
import { joinSamples, WINDOW_FRAME_COUNT } from './frames';
import { createMelAnalyser } from './melSpectra';
import { advanceNetwork, createActivations } from './network';

export interface Recogniser {
  /** Only queues the frame: a quiet room costs no analysis. */
  addFrame(frame: Float32Array): void;
  /** Returns the log-odds that the last 3 s hold crying. */
  scoreWindow(): number;
  resetWindow(): void;
}

export function createRecogniser(weights: NetworkWeights): Recogniser {
  const analyse = createMelAnalyser();
  let scaleFeatures = createFeatureScaler();
  let activations = createActivations();
  let queuedFrames: Float32Array[] = [];
  let hasGap = false;

  return {
    addFrame(frame) {
      if (queuedFrames.length === WINDOW_FRAME_COUNT) {
        queuedFrames.shift();
        hasGap = true;
      }
      queuedFrames.push(frame);
    },
    scoreWindow() {
      if (hasGap) {
        scaleFeatures = createFeatureScaler();
        activations = createActivations();
        hasGap = false;
      }
      const features = scaleFeatures(analyse(joinSamples(queuedFrames)));
      queuedFrames = [];
      return advanceNetwork(weights, activations, features);
    },
    resetWindow() {
      queuedFrames = [];
      hasGap = true;
    },
  };
}
