import type { LayerShape } from './convolution';
import { WINDOW_FRAME_COUNT } from './frames';
import { BAND_COUNT } from './melSpectra';

/** The values that describe one frame after the last convolution. */
export const EMBEDDING_SIZE = 64;
const HIDDEN_SIZE = 32;
/** Class 0 is crying. Naming the other sounds too makes the learned features more general. */
export const CLASS_COUNT = 48;

const CONVOLUTION = {
  kernelRows: 3,
  kernelBands: 3,
  rowStride: 1,
  bandStride: 2,
  outputRows: WINDOW_FRAME_COUNT,
  isRectified: true,
};
const DENSE = {
  inputBands: 1,
  kernelRows: 1,
  kernelBands: 1,
  rowStride: 1,
  bandStride: 1,
  outputRows: 1,
  outputBands: 1,
};

export const CONVOLUTION_LAYERS: readonly LayerShape[] = [
  {
    ...CONVOLUTION,
    inputBands: BAND_COUNT,
    inputChannels: 1,
    kernelRows: 4,
    kernelBands: 5,
    rowStride: 2,
    outputRows: 2 * WINDOW_FRAME_COUNT,
    outputBands: 23,
    outputChannels: 8,
  },
  {
    ...CONVOLUTION,
    inputBands: 23,
    inputChannels: 8,
    rowStride: 2,
    outputBands: 11,
    outputChannels: 24,
  },
  { ...CONVOLUTION, inputBands: 11, inputChannels: 24, outputBands: 5, outputChannels: 32 },
  {
    ...CONVOLUTION,
    inputBands: 5,
    inputChannels: 32,
    kernelBands: 5,
    outputBands: 1,
    outputChannels: EMBEDDING_SIZE,
  },
];

/** Its input is the mean and the maximum of each embedding value over the window. */
export const HIDDEN_LAYER: LayerShape = {
  ...DENSE,
  inputChannels: 2 * EMBEDDING_SIZE,
  outputChannels: HIDDEN_SIZE,
  isRectified: true,
};

export const OUTPUT_LAYER: LayerShape = {
  ...DENSE,
  inputChannels: HIDDEN_SIZE,
  outputChannels: CLASS_COUNT,
  isRectified: false,
};

export const HIDDEN_LAYER_INDEX = CONVOLUTION_LAYERS.length;
export const OUTPUT_LAYER_INDEX = HIDDEN_LAYER_INDEX + 1;

/** One array a layer: the convolutions, the hidden layer, the output layer. */
export type NetworkWeights = readonly Float32Array[];
