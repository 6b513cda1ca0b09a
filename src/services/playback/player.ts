import { createStore } from 'zustand/vanilla';

import { getVolumeGain } from '../../domain/sounds/gain';
import { SECOND_MS } from '../../domain/time/units';
import type { AudioOutputStatus, AudioTrack } from '../../ports/audioOutput';
import type { Unsubscribe } from '../../ports/subscription';
import type { AccountScope } from '../scope';
import type { ReadonlyStore } from '../store';
import { createEnvelope } from './envelope';
import type {
  Playback,
  PlaybackOwner,
  PlaybackState,
  PlayRequest,
  PlayResult,
} from './playbackState';
import type { SoundLibrary } from './soundLibrary';

const FADE_IN_MS = 300;
const FADE_OUT_MS = 300;
const SWITCH_FADE_MS = 100;
const RESUME_FADE_MS = 2 * SECOND_MS;
const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

export interface PlayerControls {
  state: ReadonlyStore<PlaybackState>;
  /** Replaces whatever plays. Resets the audio mode before the sound starts, and never rejects. */
  play(request: PlayRequest): Promise<PlayResult>;
  /** Fades out and resolves once silent. With `owner`, it leaves other owners' playback alone. */
  stop(owner?: PlaybackOwner): Promise<void>;
  dismissFailure(): void;
  /** `hook` is awaited by every `play`, after the state says `loading` and before the audio mode is set. */
  addBeforePlayHook(hook: () => Promise<void>): Unsubscribe;
}

interface Player extends PlayerControls {
  setDeadline(endsAt: number | null): void;
  /** Applies the current volume and checks the deadline. */
  refresh(): void;
  dispose(): void;
}

type PlayerDependencies = Pick<AccountScope, 'audioOutput' | 'clock'> & {
  soundLibrary: SoundLibrary;
  getVolume: () => number;
};

export function createPlayer({
  audioOutput,
  clock,
  soundLibrary,
  getVolume,
}: PlayerDependencies): Player {
  const state = createStore<PlaybackState>(() => ({ current: null, failure: null }));
  const beforePlayHooks = new Set<() => Promise<void>>();
  // Every command increments the id, which cancels an earlier command that is still awaiting.
  let latestCommandId = 0;
  let isDisposed = false;

  const envelope = createEnvelope({
    clock,
    onGain: (gain) => audioOutput.setGain(gain * getVolumeGain(getVolume())),
    onDeadline: () => endPlayback(),
    onDeadlineShift: (endsAt) => updateCurrent({ endsAt }),
  });
  const unsubscribe = audioOutput.subscribe(handleOutputStatus);

  function updateCurrent(changes: Partial<Playback>): void {
    const { current } = state.getState();
    if (current) state.setState({ current: { ...current, ...changes } });
  }

  function endPlayback(failure: PlayRequest | null = null): void {
    latestCommandId++;
    envelope.setDeadline(null);
    envelope.mute();
    audioOutput.stop();
    state.setState({ current: null, failure });
  }

  function handleOutputStatus(outputStatus: AudioOutputStatus): void {
    const { current } = state.getState();
    if (!current) return;
    const isFadingOut = current.status === 'loading' || current.status === 'stopping';

    if (outputStatus === 'playing' && current.status === 'paused') {
      envelope.fadeIn(RESUME_FADE_MS);
      updateCurrent({ status: 'playing' });
    } else if (outputStatus === 'playing') {
      envelope.update();
    } else if (isFadingOut) {
      envelope.mute();
    } else if (outputStatus === 'paused') {
      envelope.mute();
      updateCurrent({ status: 'paused' });
    } else {
      endPlayback(outputStatus === 'failed' ? current : null);
    }
  }

  async function getTrack({ sound, takeUri }: PlayRequest): Promise<AudioTrack> {
    const { title } = sound;
    if (takeUri) return { title, source: { kind: 'file', uri: takeUri }, isLooping: false };
    return { title, source: await soundLibrary.getAudioSource(sound), isLooping: true };
  }

  function loadTrack(track: AudioTrack): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.setTimer(
        () => reject(new Error(`Loading timed out after ${LOAD_TIMEOUT_MS} ms`)),
        LOAD_TIMEOUT_MS,
      );
      audioOutput.load(track).finally(cancelTimeout).then(resolve, reject);
    });
  }

  async function play(request: PlayRequest): Promise<PlayResult> {
    if (isDisposed) return 'superseded';
    const commandId = ++latestCommandId;
    envelope.setDeadline(null);
    const silence = envelope.fadeOut(SWITCH_FADE_MS);
    state.setState({ current: { ...request, status: 'loading' }, failure: null });
    try {
      await Promise.all([silence, ...[...beforePlayHooks].map((hook) => hook())]);
      const track = await getTrack(request);
      if (commandId !== latestCommandId) return 'superseded';
      await loadTrack(track);
      if (commandId !== latestCommandId) return 'superseded';
      audioOutput.play();
    } catch (error) {
      if (commandId !== latestCommandId) return 'superseded';
      console.warn(`Failed to play sound "${request.sound.id}":`, error);
      endPlayback(request);
      return 'failed';
    }
    // The timer can change while the sound loads, so the deadline is read from the state.
    envelope.setDeadline(state.getState().current?.endsAt ?? null);
    envelope.fadeIn(request.fadeInMs ?? FADE_IN_MS);
    updateCurrent({ status: 'playing' });
    return 'playing';
  }

  async function stop(owner?: PlaybackOwner): Promise<void> {
    const { current } = state.getState();
    if (!current || (owner && current.owner !== owner)) return;
    const commandId = ++latestCommandId;
    const silence = envelope.fadeOut(FADE_OUT_MS);
    if (current.status !== 'stopping') updateCurrent({ status: 'stopping' });
    await silence;
    if (commandId === latestCommandId) endPlayback();
  }

  function refresh(): void {
    if (state.getState().current) envelope.update();
  }

  return {
    state,
    play,
    stop,
    refresh,
    dismissFailure: () => state.setState({ failure: null }),
    addBeforePlayHook(hook) {
      beforePlayHooks.add(hook);
      return () => void beforePlayHooks.delete(hook);
    },
    setDeadline(endsAt) {
      envelope.setDeadline(endsAt);
      updateCurrent({ endsAt });
      refresh();
    },
    dispose() {
      isDisposed = true;
      unsubscribe();
      if (state.getState().current) endPlayback();
    },
  };
}
