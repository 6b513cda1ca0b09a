import { applyFluctuation, createAttackDecay, createEnvelope } from '../dsp/curves';
import { createBandpass, createHighpass, createLowpass, createSoftClipper } from '../dsp/filters';
import {
  addEvent,
  applyGain,
  createSilence,
  mixLayers,
  processEvent,
  processLoop,
} from '../dsp/loop';
import { renderPinkNoise, renderWhiteNoise, sampleUniform, type Random } from '../dsp/noise';
import { renderModes, type Mode } from '../dsp/oscillators';
import { applyReverb } from '../dsp/reverb';

/** A resting adult's pulse. */
const BEATS_PER_MINUTE = 69;
const BREATHS_PER_MINUTE = 13.5;
/** The interval between the first and the second heart sound. */
const SYSTOLE_SEC = 0.31;

const HEART_SOUND_SEC = 0.45;
const CHEST_MODES: Mode[] = [
  { frequencyHz: 58, gain: 1, decaySec: 0.055 },
  { frequencyHz: 104, gain: 0.8, decaySec: 0.045 },
  { frequencyHz: 171, gain: 0.6, decaySec: 0.035 },
];

/**
 * A valve closing; a higher `pitchRatio` also shortens the sound. A phone's speaker reproduces
 * little below 300 Hz, so a dull impact and the harmonics of soft clipping carry the beat there.
 */
function renderHeartSound(pitchRatio: number, random: Random): Float32Array {
  const modes = CHEST_MODES.map(({ frequencyHz, gain, decaySec }) => ({
    frequencyHz: frequencyHz * pitchRatio,
    gain,
    decaySec: decaySec / pitchRatio,
  }));
  const chest = applyGain(renderModes(HEART_SOUND_SEC, modes), createEnvelope([0, 0], [0.02, 1]));
  const noise = processLoop(renderWhiteNoise(HEART_SOUND_SEC, random), [
    createBandpass(380 * pitchRatio, 1.6),
    createLowpass(700),
  ]);
  const mix = mixLayers([
    { samples: chest, levelDb: 0 },
    { samples: applyGain(noise, createAttackDecay(0.018, 0.03 / pitchRatio)), levelDb: 1 },
  ]);
  return processEvent(mix, [createSoftClipper(4), createLowpass(750)]);
}

/** One pulse of arterial flow: faster blood is louder and brighter. */
function renderFlowPulse(random: Random): Float32Array {
  const cutoff = createEnvelope([0, 330], [0.15, sampleUniform(random, 760, 860)], [0.7, 360]);
  const noise = processEvent(renderWhiteNoise(2, random), [
    createHighpass(170),
    createLowpass(cutoff, 1.4),
  ]);
  return applyGain(noise, createAttackDecay(0.13, 0.28));
}

/** The pulse quickens and slows with each breath (respiratory sinus arrhythmia). */
function getBeatTimesSec(durationSec: number): number[] {
  const beatCount = Math.round((durationSec * BEATS_PER_MINUTE) / 60);
  const breathCount = Math.round((durationSec * BREATHS_PER_MINUTE) / 60);
  return Array.from({ length: beatCount }, (_, index) => {
    const loopFraction = (index + 0.3) / beatCount;
    return durationSec * loopFraction + 0.016 * Math.sin(2 * Math.PI * breathCount * loopFraction);
  });
}

/** A two-part heartbeat and pulsing blood flow, muffled by fluid. */
export function renderWomb(durationSec: number, random: Random): Float32Array {
  const heart = createSilence(durationSec);
  const flow = createSilence(durationSec);
  for (const beatSec of getBeatTimesSec(durationSec)) {
    const gain = sampleUniform(random, 0.92, 1);
    addEvent(heart, renderHeartSound(1, random), beatSec, gain);
    addEvent(heart, renderHeartSound(1.18, random), beatSec + SYSTOLE_SEC, 0.85 * gain);
    addEvent(flow, renderFlowPulse(random), beatSec + 0.03, gain);
  }
  const fluid = processLoop(renderPinkNoise(durationSec, random), [
    createHighpass(70),
    createLowpass(560),
  ]);
  const mix = mixLayers([
    { samples: heart, levelDb: 0 },
    { samples: flow, levelDb: -4.5 },
    { samples: applyFluctuation(fluid, { rateHz: 0.5, depthDb: 1.2 }, random), levelDb: -7 },
  ]);
  return applyReverb(processLoop(mix, [createLowpass(1200)]), { reverbTimeSec: 0.35, wetDb: -12 });
}
