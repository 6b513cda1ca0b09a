import {
  CONVOLUTION_LAYERS,
  EMBEDDING_SIZE,
  HIDDEN_LAYER,
  HIDDEN_LAYER_INDEX,
  OUTPUT_LAYER,
  OUTPUT_LAYER_INDEX,
  type NetworkWeights,
} from './architecture';
import { applyLayer } from './convolution';
import { WINDOW_FRAME_COUNT } from './frames';
import { FRAME_FEATURE_COUNT } from './melSpectra';

/** Every intermediate value for one window. */
export interface Activations {
  /** The input of each convolution, oldest row first, then the output of the last one. */
  featureMaps: Float32Array[];
  pooled: Float32Array;
  hidden: Float32Array;
  logits: Float32Array;
}

export function createActivations(): Activations {
  const inputs = CONVOLUTION_LAYERS.map((shape) => {
    const rowCount = (shape.outputRows - 1) * shape.rowStride + shape.kernelRows;
    return new Float32Array(rowCount * shape.inputBands * shape.inputChannels);
  });
  return {
    featureMaps: [...inputs, new Float32Array(WINDOW_FRAME_COUNT * EMBEDDING_SIZE)],
    pooled: new Float32Array(HIDDEN_LAYER.inputChannels),
    hidden: new Float32Array(HIDDEN_LAYER.outputChannels),
    logits: new Float32Array(OUTPUT_LAYER.outputChannels),
  };
}

/**
 * Slides the window in `activations` on by the frames in `features` (one window at most) and
 * returns its log-odds of crying. The convolutions are causal, so only new rows are computed.
 */
export function advanceNetwork(
  weights: NetworkWeights,
  activations: Activations,
  features: Float32Array,
): number {
  const { featureMaps, pooled, hidden, logits } = activations;
  const frameCount = features.length / FRAME_FEATURE_COUNT;
  featureMaps[0].copyWithin(0, features.length);
  featureMaps[0].set(features, featureMaps[0].length - features.length);
  CONVOLUTION_LAYERS.forEach((shape, index) => {
    const rowCount = (frameCount * shape.outputRows) / WINDOW_FRAME_COUNT;
    const output = featureMaps[index + 1];
    output.copyWithin(0, rowCount * shape.outputBands * shape.outputChannels);
    applyLayer(shape, weights[index], featureMaps[index], output, rowCount);
  });
  poolEmbeddings(featureMaps[CONVOLUTION_LAYERS.length], pooled);
  applyLayer(HIDDEN_LAYER, weights[HIDDEN_LAYER_INDEX], pooled, hidden, 1);
  applyLayer(OUTPUT_LAYER, weights[OUTPUT_LAYER_INDEX], hidden, logits, 1);
  return getCryLogOdds(logits);
}

/** Writes each channel's mean over time, then each channel's maximum, to `pooled`. */
function poolEmbeddings(embeddings: Float32Array, pooled: Float32Array): void {
  const channelCount = pooled.length / 2;
  const valueCount = embeddings.length;
  for (let channel = 0; channel < channelCount; channel++) {
    let sum = 0;
    let maximum = 0;
    for (let index = channel; index < valueCount; index += channelCount) {
      const value = embeddings[index];
      sum += value;
      if (value > maximum) maximum = value;
    }
    pooled[channel] = sum / WINDOW_FRAME_COUNT;
    pooled[channelCount + channel] = maximum;
  }
}

function getCryLogOdds(logits: Float32Array): number {
  const otherLogits = logits.subarray(1);
  const maximum = Math.max(...otherLogits);
  const otherOdds = otherLogits.reduce((sum, logit) => sum + Math.exp(logit - maximum), 0);
  return logits[0] - maximum - Math.log(otherOdds);
}
