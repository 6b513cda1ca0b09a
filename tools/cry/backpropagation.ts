import {
  CONVOLUTION_LAYERS,
  EMBEDDING_SIZE,
  HIDDEN_LAYER_INDEX,
  OUTPUT_LAYER_INDEX,
  type NetworkWeights,
} from '../../src/domain/cry/architecture';
import { createPatch, gatherPatch, type LayerShape } from '../../src/domain/cry/convolution';
import { WINDOW_FRAME_COUNT } from '../../src/domain/cry/frames';
import type { Activations } from '../../src/domain/cry/network';
import { LAYERS } from './sharedArrays';

interface LayerPass {
  shape: LayerShape;
  weights: Float32Array;
  weightGradient: Float32Array;
  input: Float32Array;
}

/** Adds to `gradients` the weights' gradient, given that of the logits in `activations`. */
export function accumulateGradients(
  weights: NetworkWeights,
  activations: Activations,
  logitGradient: Float32Array,
  gradients: NetworkWeights,
): void {
  function getPass(index: number, input: Float32Array): LayerPass {
    return {
      shape: LAYERS[index],
      weights: weights[index],
      weightGradient: gradients[index],
      input,
    };
  }

  const { featureMaps, pooled, hidden } = activations;
  let gradient = backpropagateLayer(getPass(OUTPUT_LAYER_INDEX, hidden), logitGradient);
  gradient = backpropagateLayer(getPass(HIDDEN_LAYER_INDEX, pooled), gradient);
  gradient = backpropagatePooling(featureMaps[CONVOLUTION_LAYERS.length], gradient);
  for (let index = CONVOLUTION_LAYERS.length - 1; index >= 0; index--) {
    gradient = backpropagateLayer(getPass(index, featureMaps[index]), gradient);
  }
}

/** Returns the input's gradient. It is zero where the input is, which is the ReLU's derivative. */
function backpropagateLayer(
  { shape, weights, weightGradient, input }: LayerPass,
  outputGradient: Float32Array,
): Float32Array {
  const { outputChannels } = shape;
  const positionCount = shape.outputRows * shape.outputBands;
  const outputStart = outputGradient.length - positionCount * outputChannels;
  const inputGradient = new Float32Array(input.length);
  const activeChannels = new Int32Array(outputChannels);
  const activeGradients = new Float64Array(outputChannels);
  const patch = createPatch();
  for (let position = 0; position < positionCount; position++) {
    let activeCount = 0;
    for (let channel = 0; channel < outputChannels; channel++) {
      const gradient = outputGradient[outputStart + position * outputChannels + channel];
      weightGradient[channel] += gradient;
      activeChannels[activeCount] = channel;
      activeGradients[activeCount] = gradient;
      activeCount += Number(gradient !== 0);
    }
    if (activeCount === 0) continue;
    gatherPatch(shape, input, position, patch);
    for (let index = 0; index < patch.length; index++) {
      const value = patch.values[index];
      const weightOffset = patch.weightOffsets[index];
      let sum = 0;
      for (let active = 0; active < activeCount; active++) {
        const weightIndex = weightOffset + activeChannels[active];
        const gradient = activeGradients[active];
        sum += weights[weightIndex] * gradient;
        weightGradient[weightIndex] += value * gradient;
      }
      inputGradient[patch.inputIndices[index]] += sum;
    }
  }
  return inputGradient;
}

function backpropagatePooling(
  embeddings: Float32Array,
  pooledGradient: Float32Array,
): Float32Array {
  const gradient = new Float32Array(embeddings.length);
  const channelCount = EMBEDDING_SIZE;
  for (let channel = 0; channel < channelCount; channel++) {
    const meanGradient = pooledGradient[channel] / WINDOW_FRAME_COUNT;
    let maximumIndex = channel;
    for (let index = channel; index < embeddings.length; index += channelCount) {
      if (embeddings[index] > 0) gradient[index] = meanGradient;
      if (embeddings[index] > embeddings[maximumIndex]) maximumIndex = index;
    }
    if (embeddings[maximumIndex] > 0)
      gradient[maximumIndex] += pooledGradient[channelCount + channel];
  }
  return gradient;
}
