import { createFeatureScaler } from '../../src/domain/cry/featureScaler';
import {
  ANALYSIS_SAMPLE_RATE,
  FRAME_SAMPLE_COUNT,
  measureLevelDb,
  WINDOW_FRAME_COUNT,
} from '../../src/domain/cry/frames';
import { createMelAnalyser, FRAME_FEATURE_COUNT } from '../../src/domain/cry/melSpectra';
import { measureActiveLevelDb, splitFrames, type Clip } from './clips';
import { addRoomEcho, drawBandGains } from './roomAcoustics';
import { createSampler, type Sampler } from './sampling';

const WINDOW_SAMPLE_COUNT = WINDOW_FRAME_COUNT * FRAME_SAMPLE_COUNT;
const WINDOW_FEATURE_COUNT = WINDOW_FRAME_COUNT * FRAME_FEATURE_COUNT;
const AUDIBLE_RANGE_DB = 10;
const MINIMUM_AUDIBLE_FRAME_COUNT = 7;

/** Returns the features of a randomly augmented clip. Equal arguments give equal features. */
type ExampleRenderer = (clipIndex: number, seed: number) => Float32Array;

export function createExampleRenderer(clips: readonly Clip[]): ExampleRenderer {
  const analyse = createMelAnalyser();
  const windowEnds = clips.map((clip) => listWindowEnds(clip.samples));
  const others = clips.filter((clip) => !clip.isCry);
  const backgrounds = others.map((clip) => analyse(clip.samples));
  const noiseSampler = createSampler(0);
  const noise = analyse(
    new Float32Array(60 * ANALYSIS_SAMPLE_RATE).map(() => noiseSampler.drawUniform(-1, 1)),
  );

  return (clipIndex, seed) => {
    const sampler = createSampler(seed);
    const { samples, isCry } = clips[clipIndex];
    const ends = windowEnds[clipIndex];
    const end = ends[sampler.drawIndex(ends.length)] + sampler.drawIndex(FRAME_SAMPLE_COUNT);
    // The wider range moves voices and animals into an infant's pitch, which makes them harder.
    const speed =
      isCry || sampler.drawBoolean(0.5)
        ? sampler.drawLogUniform(0.85, 1.18)
        : sampler.drawLogUniform(0.65, 1.6);
    const excerpt = cutExcerpt(samples, end, speed);
    if (sampler.drawBoolean(0.5)) addRoomEcho(excerpt, sampler);

    const mix = new Float32Array(WINDOW_FEATURE_COUNT);
    addToMix(mix, analyse(excerpt), drawBandGains(sampler.drawUniform(-4, 4), sampler), 0);
    const noiseGains = drawBandGains(sampler.drawUniform(-7, 1), sampler);
    addToMix(mix, cutWindow(noise, sampler), noiseGains, sampler.drawUniform(-45, -14));
    if (sampler.drawBoolean(0.3)) {
      const background = cutWindow(backgrounds[sampler.drawIndex(backgrounds.length)], sampler);
      addToMix(
        mix,
        background,
        drawBandGains(0, sampler),
        sampler.drawUniform(-25, isCry ? -6 : 0),
      );
    }
    return createFeatureScaler()(mix);
  };
}

/** Lists the sample indices at which a window ends that the detector could ask about. */
function listWindowEnds(samples: Float32Array): number[] {
  const floorDb = measureActiveLevelDb(samples) - AUDIBLE_RANGE_DB;
  const audibleFlags = splitFrames(samples).map((frame) => measureLevelDb(frame) > floorDb);
  const counts = Array.from(
    { length: audibleFlags.length + WINDOW_FRAME_COUNT },
    (_, end) =>
      audibleFlags.slice(Math.max(0, end - WINDOW_FRAME_COUNT), end).filter(Boolean).length,
  );
  const requiredCount = Math.min(MINIMUM_AUDIBLE_FRAME_COUNT, Math.max(...counts));
  return (
    [...counts.keys()]
      .filter((end) => counts[end] >= requiredCount)
      // Windows that reach past the clip's end hold nothing new, so one in four is enough.
      .filter((end) => end <= audibleFlags.length || end % 4 === 0)
      .map((end) => end * FRAME_SAMPLE_COUNT)
  );
}

/** Returns the window that ends at sample `end`, played at `speed`, which also shifts its pitch. */
function cutExcerpt(samples: Float32Array, end: number, speed: number): Float32Array {
  const excerpt = new Float32Array(WINDOW_SAMPLE_COUNT);
  for (let index = 0; index < excerpt.length; index++) {
    const position = end - (excerpt.length - index) * speed;
    const before = Math.floor(position);
    if (before < 0 || before + 1 >= samples.length) continue;
    excerpt[index] =
      samples[before] + (position - before) * (samples[before + 1] - samples[before]);
  }
  return excerpt;
}

function cutWindow(bandPowers: Float32Array, sampler: Sampler): Float32Array {
  const spareFrameCount = Math.max(0, bandPowers.length / FRAME_FEATURE_COUNT - WINDOW_FRAME_COUNT);
  const start = sampler.drawIndex(spareFrameCount + 1) * FRAME_FEATURE_COUNT;
  return bandPowers.subarray(start, start + WINDOW_FEATURE_COUNT);
}

/** Adds `bandPowers`, filtered by `bandGains`, with its loudest spectrum at `peakDb`. */
function addToMix(
  mix: Float32Array,
  bandPowers: Float32Array,
  bandGains: readonly number[],
  peakDb: number,
): void {
  const bandCount = bandGains.length;
  let peakPower = 0;
  for (let start = 0; start < bandPowers.length; start += bandCount) {
    let power = 0;
    for (let band = 0; band < bandCount; band++)
      power += bandPowers[start + band] * bandGains[band];
    peakPower = Math.max(peakPower, power);
  }
  if (peakPower === 0) return;
  const gain = 10 ** (peakDb / 10) / peakPower;
  for (let index = 0; index < bandPowers.length; index++) {
    mix[index] += gain * bandGains[index % bandCount] * bandPowers[index];
  }
}
