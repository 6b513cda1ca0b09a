/** A convolution over [row][band][channel] values, where a row is a step in time. */
export interface LayerShape {
  inputBands: number;
  inputChannels: number;
  kernelRows: number;
  kernelBands: number;
  rowStride: number;
  bandStride: number;
  outputRows: number;
  outputBands: number;
  /** A multiple of 8. */
  outputChannels: number;
  isRectified: boolean;
}

/** The non-zero inputs under the kernel. Most rectified inputs are zero and cost nothing. */
interface Patch {
  length: number;
  values: number[];
  inputIndices: number[];
  weightOffsets: number[];
}

/** A layer's weights are its biases, then its kernel as [row][band][input][output channel]. */
export function countWeights(shape: LayerShape): number {
  return (1 + shape.kernelRows * shape.kernelBands * shape.inputChannels) * shape.outputChannels;
}

export function createPatch(): Patch {
  return { length: 0, values: [], inputIndices: [], weightOffsets: [] };
}

/** Fills `patch` for the output at `position`, which counts [row][band] pairs. */
export function gatherPatch(
  shape: LayerShape,
  input: Float32Array,
  position: number,
  patch: Patch,
): void {
  const { inputBands, inputChannels, outputBands, outputChannels } = shape;
  const { values, inputIndices, weightOffsets } = patch;
  const firstRow = Math.floor(position / outputBands) * shape.rowStride;
  const firstBand = (position % outputBands) * shape.bandStride;
  let length = 0;
  let weightOffset = outputChannels;
  for (let row = firstRow; row < firstRow + shape.kernelRows; row++) {
    const start = (row * inputBands + firstBand) * inputChannels;
    const end = start + shape.kernelBands * inputChannels;
    for (let index = start; index < end; index++, weightOffset += outputChannels) {
      const value = input[index];
      if (value === 0) continue;
      values[length] = value;
      inputIndices[length] = index;
      weightOffsets[length++] = weightOffset;
    }
  }
  patch.length = length;
}

/** Computes the last `rowCount` rows of `output`. */
export function applyLayer(
  shape: LayerShape,
  weights: Float32Array,
  input: Float32Array,
  output: Float32Array,
  rowCount: number,
): void {
  const { outputRows, outputBands, outputChannels } = shape;
  const firstPosition = (outputRows - rowCount) * outputBands;
  const start = output.length - rowCount * outputBands * outputChannels;
  const patch = createPatch();
  for (let index = 0; index < rowCount * outputBands; index++) {
    gatherPatch(shape, input, firstPosition + index, patch);
    multiplyPatch(patch, weights, outputChannels, output, start + index * outputChannels);
  }
  if (!shape.isRectified) return;
  for (let index = output.length - 1; index >= start; index--) {
    if (output[index] < 0) output[index] = 0;
  }
}

/** Sums 8 channels a pass: without a JIT, loop overhead costs more than the arithmetic. */
function multiplyPatch(
  patch: Patch,
  weights: Float32Array,
  channelCount: number,
  output: Float32Array,
  outputOffset: number,
): void {
  const { length, values, weightOffsets } = patch;
  for (let channel = 0; channel < channelCount; channel += 8) {
    let sum0 = weights[channel];
    let sum1 = weights[channel + 1];
    let sum2 = weights[channel + 2];
    let sum3 = weights[channel + 3];
    let sum4 = weights[channel + 4];
    let sum5 = weights[channel + 5];
    let sum6 = weights[channel + 6];
    let sum7 = weights[channel + 7];
    for (let index = 0; index < length; index++) {
      const value = values[index];
      const offset = weightOffsets[index] + channel;
      sum0 += value * weights[offset];
      sum1 += value * weights[offset + 1];
      sum2 += value * weights[offset + 2];
      sum3 += value * weights[offset + 3];
      sum4 += value * weights[offset + 4];
      sum5 += value * weights[offset + 5];
      sum6 += value * weights[offset + 6];
      sum7 += value * weights[offset + 7];
    }
    const target = outputOffset + channel;
    output[target] = sum0;
    output[target + 1] = sum1;
    output[target + 2] = sum2;
    output[target + 3] = sum3;
    output[target + 4] = sum4;
    output[target + 5] = sum5;
    output[target + 6] = sum6;
    output[target + 7] = sum7;
  }
}
