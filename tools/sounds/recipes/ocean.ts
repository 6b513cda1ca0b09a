import { applyFluctuation, createAttackDecay, createEnvelope } from '../dsp/curves';
import { createBandpass, createHighpass, createLowpass } from '../dsp/filters';
import { renderGrains } from '../dsp/grains';
import {
  addEvent,
  applyGain,
  createSilence,
  mixLayers,
  processEvent,
  processLoop,
} from '../dsp/loop';
import { renderPinkNoise, sampleLogUniform, sampleUniform, type Random } from '../dsp/noise';
import { renderBubble, renderNoiseBurst } from '../dsp/oscillators';
import { convertDbToGain } from '../../../src/domain/math/decibels';

/** Times are measured from the start of the wave's swell. */
interface Wave {
  breakSec: number;
  endSec: number;
  /** Lowpass cutoff at the loudest moment of the break. */
  brightnessHz: number;
}

const MEAN_WAVE_PERIOD_SEC = 9;

/** Water rising: a rumble that grows louder and brighter until the crest falls. */
function renderSwell({ breakSec, endSec }: Wave, random: Random): Float32Array {
  const cutoff = createEnvelope([0, 300], [breakSec + 0.5, 1100], [breakSec + 3, 400]);
  const noise = processEvent(renderPinkNoise(endSec, random), [
    createHighpass(110),
    createLowpass(cutoff),
  ]);
  return applyGain(noise, createEnvelope([0, 0], [breakSec, 1], [breakSec + 3, 0]));
}

/** The crest falls in three overlapping sections, each farther along the shore. */
function renderBreak({ breakSec, endSec, brightnessHz }: Wave, random: Random): Float32Array {
  const samples = createSilence(endSec);
  let startSec = breakSec - 0.5;
  for (const gain of [1, sampleUniform(random, 0.5, 0.9), sampleUniform(random, 0.3, 0.6)]) {
    const durationSec = endSec - startSec;
    const attackSec = sampleUniform(random, 1.1, 1.7);
    const cutoff = createEnvelope([0, 700], [attackSec, brightnessHz], [attackSec + 4, 1200]);
    const noise = processEvent(renderPinkNoise(durationSec, random), [
      createHighpass(200),
      createLowpass(cutoff, 0.55),
    ]);
    const turbulence = applyFluctuation(noise, { rateHz: 14, depthDb: 2.5 }, random);
    addEvent(samples, applyGain(turbulence, createAttackDecay(attackSec, 2)), startSec, gain);
    startSec += sampleUniform(random, 0.4, 1.1);
  }
  return applyGain(samples, createEnvelope([endSec - 3, 1], [endSec, 0]));
}

/** Small bubbles bursting as the water runs up the sand. */
function renderFoam({ breakSec, endSec }: Wave, random: Random): Float32Array {
  const bubbles = renderGrains(endSec, random, {
    grainsPerSec: 2500,
    levelRangeDb: 22,
    renderGrain: () => renderBubble(sampleLogUniform(random, 1500, 7500)),
  });
  const level = createEnvelope(
    [breakSec, 0],
    [breakSec + 2.4, 1],
    [breakSec + 6, 0.25],
    [endSec, 0],
  );
  return applyGain(bubbles, level);
}

/** Water draining through shingle, falling in pitch as it recedes. */
function renderBackwash({ breakSec, endSec }: Wave, random: Random): Float32Array {
  const center = createEnvelope([breakSec + 3, 2200], [endSec, 550]);
  const water = processEvent(renderPinkNoise(endSec, random), [createBandpass(center, 0.8)]);
  const shingle = renderGrains(endSec, random, {
    grainsPerSec: 300,
    levelRangeDb: 8,
    renderGrain: () => {
      const centerHz = sampleLogUniform(random, 900, 3600);
      return renderNoiseBurst({ centerHz, q: 5, attackSec: 0.0005, decaySec: 0.002 }, random);
    },
  });
  const mix = mixLayers([
    { samples: applyFluctuation(water, { rateHz: 7, depthDb: 2 }, random), levelDb: 0 },
    { samples: shingle, levelDb: -9 },
  ]);
  return applyGain(mix, createEnvelope([breakSec + 2.5, 0], [breakSec + 5.2, 1], [endSec, 0]));
}

function renderWave(breakSec: number, random: Random): Float32Array {
  const wave: Wave = {
    breakSec,
    endSec: breakSec + sampleUniform(random, 8.5, 10.5),
    brightnessHz: sampleLogUniform(random, 2200, 4600),
  };
  return mixLayers([
    { samples: renderSwell(wave, random), levelDb: sampleUniform(random, -6, -3) },
    { samples: renderBreak(wave, random), levelDb: 0 },
    { samples: renderFoam(wave, random), levelDb: sampleUniform(random, -14, -10) },
    { samples: renderBackwash(wave, random), levelDb: sampleUniform(random, -8, -5) },
  ]);
}

/** Waves that build, break and draw back, over distant surf that fills the time between them. */
export function renderOcean(durationSec: number, random: Random): Float32Array {
  const waves = createSilence(durationSec);
  const waveCount = Math.round(durationSec / MEAN_WAVE_PERIOD_SEC);
  for (let index = 0; index < waveCount; index++) {
    const breakSec = sampleUniform(random, 3.2, 4.6);
    const startSec = (index * durationSec) / waveCount + sampleUniform(random, 1.3, 3.5) - breakSec;
    const gain = convertDbToGain(sampleUniform(random, -2.5, 0));
    addEvent(waves, renderWave(breakSec, random), startSec, gain);
  }
  const surf = processLoop(renderPinkNoise(durationSec, random), [
    createHighpass(120),
    createLowpass(1700, 0.5),
  ]);
  return mixLayers([
    { samples: waves, levelDb: 0 },
    { samples: applyFluctuation(surf, { rateHz: 0.4, depthDb: 1.2 }, random), levelDb: -6 },
  ]);
}
