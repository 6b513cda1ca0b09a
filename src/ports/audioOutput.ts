import type { BuiltinSoundId } from '../domain/sounds/builtinSounds';
import type { Unsubscribe } from './subscription';

export type AudioSource = { kind: 'builtin'; id: BuiltinSoundId } | { kind: 'file'; uri: string };

export interface AudioTrack {
  source: AudioSource;
  /** Shown on the lock screen. */
  title: string;
  isLooping: boolean;
}

/** `paused` comes from outside the app: a call, unplugged headphones or the lock screen. */
export type AudioOutputStatus = 'playing' | 'paused' | 'finished' | 'failed';

/** The device's single audio channel: it holds at most one track. */
export interface AudioOutput {
  /**
   * Silences the current track, sets the audio mode for playback and loads `track`. Rejects when
   * the file cannot be loaded. A later `load` or `stop` supersedes the call, which then has no effect.
   */
  load(track: AudioTrack): Promise<void>;
  /** Starts the loaded track. Throws when the system refuses, as during a call. */
  play(): void;
  /** `gain` is an amplitude factor from 0 to 1. */
  setGain(gain: number): void;
  /** Silences the output at once and removes the lock-screen controls. */
  stop(): void;
  /**
   * Reports status changes between `play` and the next `load` or `stop`. On phones, `playing` also
   * repeats twice a second, even while JavaScript timers are suspended.
   */
  subscribe(listener: (status: AudioOutputStatus) => void): Unsubscribe;
}
