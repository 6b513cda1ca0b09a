import { createClock } from '../../src/adapters/device/clock';
import {
  ANALYSIS_SAMPLE_RATE,
  FRAME_SAMPLE_COUNT,
  FRAMES_PER_SECOND,
  joinSamples,
} from '../../src/domain/cry/frames';
import { SECOND_MS } from '../../src/domain/time/units';
import type { Clock } from '../../src/ports/clock';
import type { Microphone, MicrophoneBuffer } from '../../src/ports/microphone';
import type { Unsubscribe } from '../../src/ports/subscription';
import { synthesiseCry } from '../cry/synthesiseCry';
import { synthesiseNoise } from '../cry/synthesiseNoise';

interface InjectableMicrophone {
  microphone: Microphone;
  /**
   * Replaces the input with a synthesised cry for a few seconds, even when the real device failed
   * to open. Has no effect while the microphone is closed.
   */
  injectCry(): void;
}

function synthesiseScene(): Float32Array {
  const sampleRate = ANALYSIS_SAMPLE_RATE;
  return joinSamples([
    synthesiseNoise({ durationSec: 1, sampleRate, levelDb: -60 }),
    synthesiseCry({ durationSec: 6, sampleRate, seed: 1 }),
  ]);
}

export function createInjectableMicrophone(
  real: Microphone,
  clock: Clock = createClock(),
): InjectableMicrophone {
  let listener: ((buffer: MicrophoneBuffer) => void) | null = null;
  let cancelInjection: Unsubscribe | null = null;

  function injectSamples(samples: Float32Array): void {
    const remainder = samples.subarray(FRAME_SAMPLE_COUNT);
    cancelInjection =
      remainder.length > 0
        ? clock.setTimer(() => injectSamples(remainder), SECOND_MS / FRAMES_PER_SECOND)
        : null;
    listener?.({
      samples: samples.subarray(0, FRAME_SAMPLE_COUNT),
      sampleRate: ANALYSIS_SAMPLE_RATE,
    });
  }

  return {
    microphone: {
      open(onBuffer) {
        listener = onBuffer;
        return real.open((buffer) => {
          if (!cancelInjection) onBuffer(buffer);
        });
      },
      close() {
        cancelInjection?.();
        cancelInjection = null;
        listener = null;
        return real.close();
      },
    },
    injectCry() {
      if (listener && !cancelInjection) injectSamples(synthesiseScene());
    },
  };
}
