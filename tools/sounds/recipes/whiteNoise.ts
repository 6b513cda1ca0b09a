import { createHighpass, createHighShelf } from '../dsp/filters';
import { processLoop } from '../dsp/loop';
import { renderWhiteNoise, type Random } from '../dsp/noise';

/** Unmodulated flat noise. The top octave is attenuated because small speakers exaggerate it. */
export function renderSoftWhiteNoise(durationSec: number, random: Random): Float32Array {
  return processLoop(renderWhiteNoise(durationSec, random), [
    createHighpass(50),
    createHighShelf(4800, -8),
  ]);
}
