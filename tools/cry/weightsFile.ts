import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { NetworkWeights } from '../../src/domain/cry/architecture';
import { ZERO_POINT, type EncodedLayer } from '../../src/domain/cry/weightEncoding';

export const WEIGHTS_PATH = join(__dirname, '../../src/domain/cry/weights.json');

export function encodeLayer(weights: Float32Array): EncodedLayer {
  const peak = weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0);
  const scale = peak / (ZERO_POINT - 1);
  const bytes = Uint8Array.from(weights, (weight) => Math.round(weight / scale) + ZERO_POINT);
  return { scale, base64: Buffer.from(bytes).toString('base64') };
}

export function writeWeights(weights: NetworkWeights): void {
  writeFileSync(WEIGHTS_PATH, `${JSON.stringify(weights.map(encodeLayer), null, 2)}\n`);
}
