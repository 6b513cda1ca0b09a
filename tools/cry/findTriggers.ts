import { createCryDetector, type CryDetectorOptions } from '../../src/domain/cry/cryDetector';
import { FRAMES_PER_SECOND, WINDOW_FRAME_COUNT } from '../../src/domain/cry/frames';
import type { MonoAudio } from '../audio/wav';

/** Returns the seconds at which crying is detected after a whole window without any. */
export function findTriggers(
  { samples, sampleRate }: MonoAudio,
  options: CryDetectorOptions,
): number[] {
  const cryingFrames = createCryDetector(options)
    .processSamples(samples, sampleRate)
    .flatMap(({ verdict }, index) => (verdict === 'crying' ? [index] : []));
  return cryingFrames
    .filter((frame, index) => index === 0 || frame - cryingFrames[index - 1] > WINDOW_FRAME_COUNT)
    .map((frame) => (frame + 1) / FRAMES_PER_SECOND);
}
