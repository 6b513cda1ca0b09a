export interface MicrophoneBuffer {
  /** Mono PCM in [-1, 1]. The length varies between buffers. */
  samples: Float32Array;
  sampleRate: number;
}

/**
 * A stream of raw microphone input that is never written to a file. On iOS an open stream silences
 * playback, and closing it deactivates the audio session. Calls must not overlap.
 */
export interface Microphone {
  /**
   * Rejects when the permission is missing or the device is unavailable. An open stream can stop
   * delivering buffers without notice, as it does during a call.
   */
  open(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void>;
  /** Has no effect when the stream is not open. */
  close(): Promise<void>;
}
