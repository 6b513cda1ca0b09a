import type { MicrophoneBuffer } from '../../src/ports/microphone';

export function createFakeMicrophone() {
  let listener: ((buffer: MicrophoneBuffer) => void) | null = null;
  const microphone = {
    /** When false, `open` rejects, as it does during a call. */
    isAvailable: true,
    openCount: 0,
    isOpen: () => listener !== null,
    async open(onBuffer: (buffer: MicrophoneBuffer) => void) {
      if (listener) throw new Error('The microphone is already open');
      if (!microphone.isAvailable) throw new Error('The microphone is unavailable');
      microphone.openCount += 1;
      listener = onBuffer;
    },
    async close() {
      listener = null;
    },
    /** Delivers `samples` if the stream is open. */
    emitBuffer: (samples: Float32Array, sampleRate = 16_000) => listener?.({ samples, sampleRate }),
  };
  return microphone;
}

export function createFakeWakeLock() {
  const wakeLock = {
    isHeld: false,
    /** When false, `acquire` rejects. */
    isAvailable: true,
    async acquire() {
      if (!wakeLock.isAvailable) throw new Error('The wake lock was refused');
      wakeLock.isHeld = true;
    },
    async release() {
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}
