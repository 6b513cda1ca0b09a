import { applyFluctuation, createDrift } from '../dsp/curves';
import { createBandpass, createHighpass, createLowpass, createResonance } from '../dsp/filters';
import { mixLayers, processLoop, type Curve } from '../dsp/loop';
import { renderPinkNoise, type Random } from '../dsp/noise';
import { renderHarmonicTone } from '../dsp/oscillators';

/** Magnetic forces in the motor pulse at twice the 60 Hz mains frequency. */
const HUM_HZ = 120;
const HUM_HARMONICS = [1, 0.75, 0.85, 0.65, 0.45, 0.25, 0.2, 0.12];
/** An induction motor turns just below mains speed, so its harmonics beat against the hum. */
const COMPRESSOR_HZ = 59.4;
const COMPRESSOR_HARMONICS = [0.7, 0.6, 1, 0.35, 0.6, 0.25, 0.35, 0.1, 0.15];
/** 1,050 revolutions a minute. */
const FAN_HZ = 17.5;
/** Depth of the airflow's modulation: slight imbalance at harmonic 1, five blades at harmonic 5. */
const FAN_MODULATION = [0.08, 0, 0, 0, 0.22];

/** Air moved by the fan's blades through a resonant cabinet. */
function renderFan(durationSec: number, random: Random): Float32Array {
  const air = processLoop(renderPinkNoise(durationSec, random), [
    createHighpass(110),
    createResonance(410, 2.5, 5),
    createResonance(730, 3, 5),
    createLowpass(1250, 0.6),
  ]);
  const drift = createDrift(durationSec, 0.2, random);
  const getFanFrequency: Curve = (timeSec) => FAN_HZ * (1 + 0.006 * drift(timeSec));
  const modulation = renderHarmonicTone(durationSec, getFanFrequency, FAN_MODULATION, random);
  const airflow = air.map((sample, index) => sample * (1 + modulation[index]));
  return applyFluctuation(airflow, { rateHz: 1.5, depthDb: 0.4 }, random);
}

/** A window unit: mains hum, a compressor, a fan and faint hiss from the grille. */
export function renderAirConditioner(durationSec: number, random: Random): Float32Array {
  const hum = renderHarmonicTone(durationSec, () => HUM_HZ, HUM_HARMONICS, random);
  const compressor = renderHarmonicTone(
    durationSec,
    () => COMPRESSOR_HZ,
    COMPRESSOR_HARMONICS,
    random,
  );
  const grille = processLoop(renderPinkNoise(durationSec, random), [createBandpass(3200, 0.9)]);
  return mixLayers([
    { samples: renderFan(durationSec, random), levelDb: 0 },
    { samples: hum, levelDb: -4 },
    { samples: compressor, levelDb: -14 },
    { samples: grille, levelDb: -19 },
  ]);
}
