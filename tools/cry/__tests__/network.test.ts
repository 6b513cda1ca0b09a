import { WINDOW_FRAME_COUNT } from '../../../src/domain/cry/frames';
import { FRAME_FEATURE_COUNT } from '../../../src/domain/cry/melSpectra';
import { advanceNetwork, createActivations } from '../../../src/domain/cry/network';
import { decodeWeights } from '../../../src/domain/cry/weightEncoding';
import { createRandom } from '../../../src/domain/math/random';
import { accumulateGradients } from '../backpropagation';
import { createInitialWeights } from '../optimiser';
import { createZeroWeights, LAYERS } from '../sharedArrays';
import { encodeLayer } from '../weightsFile';

const FEATURES = Float32Array.from(
  { length: WINDOW_FRAME_COUNT * FRAME_FEATURE_COUNT },
  createRandom(1),
);
const WEIGHTS = createInitialWeights(1);

function findLargestIndex(values: Float32Array) {
  return values.reduce(
    (best, value, index) => (Math.abs(value) > Math.abs(values[best]) ? index : best),
    0,
  );
}

function computeFirstLogit(layerIndex: number, weightIndex: number, weightChange: number) {
  const weights = WEIGHTS.map((layer) => layer.slice());
  weights[layerIndex][weightIndex] += weightChange;
  const activations = createActivations();
  advanceNetwork(weights, activations, FEATURES);
  return activations.logits[0];
}

function estimateDerivative(layerIndex: number, weightIndex: number) {
  const step = 1e-4;
  return (
    (computeFirstLogit(layerIndex, weightIndex, step) -
      computeFirstLogit(layerIndex, weightIndex, -step)) /
    (2 * step)
  );
}

test('frame-by-frame inference gives the score that training sees for the whole window', () => {
  const activations = createActivations();
  let score = NaN;
  for (let start = 0; start < FEATURES.length; start += FRAME_FEATURE_COUNT) {
    score = advanceNetwork(
      WEIGHTS,
      activations,
      FEATURES.subarray(start, start + FRAME_FEATURE_COUNT),
    );
  }

  expect(score).toBe(advanceNetwork(WEIGHTS, createActivations(), FEATURES));
});

describe('backpropagation matches finite differences', () => {
  const activations = createActivations();
  const gradients = createZeroWeights();
  advanceNetwork(WEIGHTS, activations, FEATURES);
  const logitGradient = activations.logits.map((_, index) => Number(index === 0));
  accumulateGradients(WEIGHTS, activations, logitGradient, gradients);

  test.each([...LAYERS.keys()])('for the biases of layer %i', (layer) => {
    const index = findLargestIndex(gradients[layer].subarray(0, LAYERS[layer].outputChannels));

    expect(gradients[layer][index] / estimateDerivative(layer, index)).toBeCloseTo(1, 1);
  });

  test.each([...LAYERS.keys()])('for the kernel of layer %i', (layer) => {
    const biasCount = LAYERS[layer].outputChannels;
    const index = biasCount + findLargestIndex(gradients[layer].subarray(biasCount));

    expect(gradients[layer][index] / estimateDerivative(layer, index)).toBeCloseTo(1, 1);
  });
});

test('weights survive encoding to within 1% of the largest', () => {
  const weights = [-1, -0.25, 0, 0.6, 1];

  const [decoded] = decodeWeights([encodeLayer(Float32Array.from(weights))]);

  expect([...decoded]).toEqual(weights.map((weight) => expect.closeTo(weight, 2)));
});

test('the initial weights are in shared memory, so workers see each update', () => {
  expect(WEIGHTS.map((layer) => String(layer.buffer))).toEqual(
    LAYERS.map(() => '[object SharedArrayBuffer]'),
  );
});
