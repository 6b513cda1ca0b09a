import { applyFluctuation, createDrift } from '../dsp/curves';
import { createComb, createHighpass, createLowpass, createResonance } from '../dsp/filters';
import { applyGain, mixLayers, processLoop, type Curve } from '../dsp/loop';
import { renderPinkNoise, type Random } from '../dsp/noise';
import { renderHarmonicTone } from '../dsp/oscillators';
import { applyReverb } from '../dsp/reverb';
import { convertDbToGain } from '../../../src/domain/math/decibels';

/** 14,100 revolutions a minute. */
const SHAFT_HZ = 235;
/** The impeller has seven blades, which emphasises harmonics 7 and 14. */
const MOTOR_HARMONICS = [0.8, 1, 0.65, 0.5, 0.35, 0.3, 0.7, 0.2, 0.17, 0.15, 0.1, 0.1, 0.08, 0.25];
const BRUSH_ROLL_HZ = 54;
const BRUSH_ROLL_HARMONICS = [0.3, 1, 0.5, 0.7, 0.3, 0.5, 0.2, 0.35, 0.15, 0.2];
const STROKE_PERIOD_SEC = 4;

/** How far the carpet seals the nozzle, in [-1, 1], over uneven forward and backward strokes. */
function createNozzleSeal(durationSec: number, random: Random): Curve {
  const strokeHz = Math.round(durationSec / STROKE_PERIOD_SEC) / durationSec;
  const phaseDrift = createDrift(durationSec, 0.25, random);
  const pressureDrift = createDrift(durationSec, 0.4, random);
  return (timeSec) =>
    0.55 * Math.sin(2 * Math.PI * strokeHz * timeSec + phaseDrift(timeSec)) +
    0.45 * pressureDrift(timeSec);
}

/** A sealed nozzle unloads the impeller, so the motor speeds up. */
function renderMotor(durationSec: number, seal: Curve, random: Random): Float32Array {
  const flutter = createDrift(durationSec, 25, random);
  const getMotorFrequency: Curve = (timeSec) =>
    SHAFT_HZ * (1 + 0.011 * seal(timeSec) + 0.002 * flutter(timeSec));
  const tone = renderHarmonicTone(durationSec, getMotorFrequency, MOTOR_HARMONICS, random);
  return applyFluctuation(tone, { rateHz: 70, depthDb: 2 }, random);
}

/** Air rushing through the nozzle and the hose. */
function renderSuction(durationSec: number, seal: Curve, random: Random): Float32Array {
  const air = processLoop(renderPinkNoise(durationSec, random), [
    createHighpass(300, 0.6),
    createComb(0.0061, 0.22),
    createResonance((timeSec) => 1050 + 130 * seal(timeSec), 1.6, 6),
    createResonance((timeSec) => 2600 + 280 * seal(timeSec), 1.8, 7),
    createLowpass(5200, 0.6),
  ]);
  return applyGain(air, (timeSec) => convertDbToGain(-0.8 * seal(timeSec)));
}

/** An upright cleaner moving slowly over carpet in the next room. */
export function renderVacuumCleaner(durationSec: number, random: Random): Float32Array {
  const seal = createNozzleSeal(durationSec, random);
  const getBrushFrequency: Curve = (timeSec) => BRUSH_ROLL_HZ * (1 - 0.015 * seal(timeSec));
  const brushRoll = renderHarmonicTone(
    durationSec,
    getBrushFrequency,
    BRUSH_ROLL_HARMONICS,
    random,
  );
  const mix = mixLayers([
    { samples: renderSuction(durationSec, seal, random), levelDb: 0 },
    { samples: renderMotor(durationSec, seal, random), levelDb: -3 },
    { samples: applyFluctuation(brushRoll, { rateHz: 30, depthDb: 3 }, random), levelDb: -10 },
  ]);
  return applyReverb(mix, { reverbTimeSec: 0.5, wetDb: -8 });
}
