import type { NetworkWeights } from './architecture';

/** The byte that encodes a weight of zero. */
export const ZERO_POINT = 128;

/** A layer's weights, one byte each: weight = (byte - `ZERO_POINT`) * `scale`. */
export interface EncodedLayer {
  scale: number;
  base64: string;
}

export function decodeWeights(layers: readonly EncodedLayer[]): NetworkWeights {
  return layers.map(({ scale, base64 }) => {
    const bytes = atob(base64);
    return new Float32Array(bytes.length).map(
      (_, index) => (bytes.charCodeAt(index) - ZERO_POINT) * scale,
    );
  });
}
