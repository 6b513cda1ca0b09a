export interface RecordingStatus {
  /** False once the system has interrupted the recording, as for a call. */
  isRecording: boolean;
  durationMs: number;
  /** The current input level in dBFS. */
  levelDb: number;
}

export interface ActiveRecording {
  getStatus(): RecordingStatus;
  /** Releases the microphone, even when it rejects, and resolves to the take's temporary URI. */
  stop(): Promise<string>;
}

/** Records takes: temporary audio files that have not been saved to a `SoundStore`. */
export interface VoiceRecorder {
  /** Requires the microphone permission. */
  start(): Promise<ActiveRecording>;
  /** Deletes the file of every finished take, including those of earlier launches. */
  removeTakes(): Promise<void>;
}
