import { applyFluctuation } from '../dsp/curves';
import { createHighpass, createLowpass, createSoftClipper } from '../dsp/filters';
import { renderGrains } from '../dsp/grains';
import { mixLayers, processLoop } from '../dsp/loop';
import { renderPinkNoise, sampleLogUniform, sampleUniform, type Random } from '../dsp/noise';
import { renderBubble, renderNoiseBurst } from '../dsp/oscillators';
import { applyReverb } from '../dsp/reverb';

/** In multiples of the leaf drops' RMS level. An unusually loud drop would mark the loop. */
const DROP_CEILING = 9;

/** A drop's impact. Larger drops excite lower resonances, which last longer. */
function renderDrop(minimumHz: number, maximumHz: number, random: Random): Float32Array {
  const centerHz = sampleLogUniform(random, minimumHz, maximumHz);
  const decaySec = sampleUniform(random, 3, 7) / centerHz;
  return renderNoiseBurst(
    { centerHz, q: sampleUniform(random, 1.2, 4), attackSec: 0.0003, decaySec },
    random,
  );
}

/** Rain too distant to resolve into drops, and the nearest edge of it, in slow gusts. */
function renderDistantRain(durationSec: number, random: Random): Float32Array {
  const wash = processLoop(renderPinkNoise(durationSec, random), [
    createHighpass(220, 0.5),
    createLowpass(4200, 0.5),
  ]);
  const drops = renderGrains(durationSec, random, {
    grainsPerSec: 900,
    levelRangeDb: 20,
    renderGrain: () => renderDrop(900, 5000, random),
  });
  const mix = mixLayers([
    { samples: wash, levelDb: 0 },
    { samples: applyReverb(drops, { reverbTimeSec: 0.8, wetDb: -4 }), levelDb: -2 },
  ]);
  return applyFluctuation(mix, { rateHz: 0.3, depthDb: 0.9 }, random);
}

/** Separate drops on leaves, on a sill and in a puddle, over a wash of distant rain. */
export function renderRain(durationSec: number, random: Random): Float32Array {
  const leafDrops = renderGrains(durationSec, random, {
    grainsPerSec: 55,
    levelRangeDb: 16,
    renderGrain: () => renderDrop(1300, 6000, random),
  });
  const sillDrops = renderGrains(durationSec, random, {
    grainsPerSec: 9,
    levelRangeDb: 8,
    renderGrain: () => renderDrop(450, 1700, random),
  });
  const puddleDrops = renderGrains(durationSec, random, {
    grainsPerSec: 6,
    levelRangeDb: 12,
    renderGrain: () => renderBubble(sampleLogUniform(random, 1100, 3800)),
  });
  const nearDrops = mixLayers([
    { samples: leafDrops, levelDb: 0 },
    { samples: sillDrops, levelDb: -3 },
    { samples: puddleDrops, levelDb: -10 },
  ]);
  const limitedDrops = processLoop(nearDrops, [createSoftClipper(DROP_CEILING)]);
  const mix = mixLayers([
    { samples: renderDistantRain(durationSec, random), levelDb: 0 },
    { samples: applyReverb(limitedDrops, { reverbTimeSec: 0.5, wetDb: -10 }), levelDb: -3 },
  ]);
  return processLoop(mix, [createLowpass(8000, 0.6)]);
}
