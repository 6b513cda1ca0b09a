import type { Microphone, MicrophoneBuffer } from '../../src/ports/microphone';
import { synthesiseCry } from '../cry/synthesiseCry';

const CRY_DURATION_SEC = 6;
const CRY_SEED = 1;

interface InjectableMicrophone {
  microphone: Microphone;
  /** Mixes a synthesised cry into the open stream. Has no effect while the stream is closed. */
  injectCry(): void;
}

export function createInjectableMicrophone(real: Microphone): InjectableMicrophone {
  /** Null while the stream is closed or has delivered nothing. */
  let sampleRate: number | null = null;
  let remainingCry: Float32Array = new Float32Array();

  function mixCry(buffer: MicrophoneBuffer): MicrophoneBuffer {
    sampleRate = buffer.sampleRate;
    if (remainingCry.length === 0) return buffer;
    const samples = buffer.samples.map((sample, index) => sample + (remainingCry[index] ?? 0));
    remainingCry = remainingCry.subarray(samples.length);
    return { samples, sampleRate };
  }

  return {
    microphone: {
      open: (onBuffer) => real.open((buffer) => onBuffer(mixCry(buffer))),
      close() {
        sampleRate = null;
        remainingCry = new Float32Array();
        return real.close();
      },
    },
    injectCry() {
      if (sampleRate === null) return;
      remainingCry = synthesiseCry({ durationSec: CRY_DURATION_SEC, sampleRate, seed: CRY_SEED });
    },
  };
}
