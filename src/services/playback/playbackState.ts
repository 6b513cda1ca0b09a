import type { Sound } from '../../domain/sounds/sound';

/** The feature that started a playback. */
export type PlaybackOwner = 'sounds' | 'preview' | 'monitor' | 'bedtime';

export interface PlayRequest {
  sound: Sound;
  owner: PlaybackOwner;
  /** The instant at which the sound has faded out, or null to play until stopped. */
  endsAt: number | null;
  /** Defaults to a short fade. */
  fadeInMs?: number;
  /** The file of an unsaved take. It plays once, and `sound` only describes it. */
  takeUri?: string;
}

/** `superseded`: a later `play` or `stop` came before the sound started. */
export type PlayResult = 'playing' | 'failed' | 'superseded';

export interface Playback extends PlayRequest {
  /** `paused` is an interruption from outside the app; `stopping` is the short fade after `stop`. */
  status: 'loading' | 'playing' | 'paused' | 'stopping';
}

export interface PlaybackState {
  /** Null only while the output is silent. */
  current: Playback | null;
  /** The last request whose sound could not be played, until the next request or `dismissFailure`. */
  failure: PlayRequest | null;
}
