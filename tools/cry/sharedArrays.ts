import {
  CONVOLUTION_LAYERS,
  HIDDEN_LAYER,
  OUTPUT_LAYER,
  type NetworkWeights,
} from '../../src/domain/cry/architecture';
import { countWeights } from '../../src/domain/cry/convolution';

export const LAYERS = [...CONVOLUTION_LAYERS, HIDDEN_LAYER, OUTPUT_LAYER];

/** Worker threads receive such an array by reference. */
export function createSharedArray(length: number): Float32Array {
  return new Float32Array(new SharedArrayBuffer(length * Float32Array.BYTES_PER_ELEMENT));
}

export function createZeroWeights(): NetworkWeights {
  return LAYERS.map((shape) => createSharedArray(countWeights(shape)));
}
