import { addEvent, createSilence } from './loop';
import type { Random } from './noise';
import { convertDbToGain } from '../../../src/domain/math/decibels';

interface GrainOptions {
  grainsPerSec: number;
  /** Grain levels lie between 0 and -levelRangeDb; quiet grains are the more frequent. */
  levelRangeDb: number;
  renderGrain: () => Float32Array;
}

/** Places short events, such as drops or bubbles, at independent random times in a loop. */
export function renderGrains(
  durationSec: number,
  random: Random,
  { grainsPerSec, levelRangeDb, renderGrain }: GrainOptions,
): Float32Array {
  const loop = createSilence(durationSec);
  for (let index = 0; index < durationSec * grainsPerSec; index++) {
    const gain = convertDbToGain(-levelRangeDb * Math.sqrt(random()));
    addEvent(loop, renderGrain(), durationSec * random(), gain);
  }
  return loop;
}
