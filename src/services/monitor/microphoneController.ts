import type { Microphone, MicrophoneBuffer } from '../../ports/microphone';
import { createSerialQueue } from '../serialQueue';

/**
 * Wraps `microphone` so that calls may overlap: they take effect in call order, `open` restarts an
 * open stream, and no buffer is delivered after `close` has been called.
 */
export function createMicrophoneController(microphone: Microphone): Microphone {
  const enqueue = createSerialQueue();
  let listener: ((buffer: MicrophoneBuffer) => void) | null = null;

  return {
    open(onBuffer) {
      listener = onBuffer;
      return enqueue(async () => {
        await microphone.close();
        if (listener) await microphone.open((buffer) => listener?.(buffer));
      });
    },
    close() {
      listener = null;
      return enqueue(() => microphone.close());
    },
  };
}
