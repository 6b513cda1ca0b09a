import {
  getDeadline,
  hasInterruptionTimedOut,
  type OwnSound,
} from '../../domain/monitor/monitorState';
import { FALLBACK_SOUND_ID } from '../../domain/sounds/sound';
import { SECOND_MS } from '../../domain/time/units';
import type { Unsubscribe } from '../../ports/subscription';
import type { PlaybackService } from '../playback/playbackService';
import type { Playback, PlaybackState } from '../playback/playbackState';
import type { SoundLibrary } from '../playback/soundLibrary';
import type { AccountScope } from '../scope';
import type { MonitorRun } from './monitorRun';
import { combineCleanups } from '../subscriptions';

const LULLABY_FADE_IN_MS = 4 * SECOND_MS;

export type PlaybackDependencies = Pick<AccountScope, 'microphone'> & {
  playback: PlaybackService;
  soundLibrary: SoundLibrary;
};

function toOwnSound(playback: Playback | null): OwnSound | null {
  if (!playback) return null;
  const { sound, endsAt, owner, status } = playback;
  return {
    title: sound.title,
    endsAt,
    isLullaby: owner === 'monitor',
    isInterrupted: status === 'paused',
  };
}

/** Plays the lullaby while `run` is in the playing state, and reports every sound of the app to it. */
export function connectPlayback(
  run: MonitorRun,
  { microphone, playback, soundLibrary }: PlaybackDependencies,
): Unsubscribe {
  let isLullabyDue = false;

  function startLullaby(soundId: string): void {
    void playback.play({
      sound: soundLibrary.getSound(soundId),
      owner: 'monitor',
      endsAt: getDeadline(run.state.getState()),
      fadeInMs: LULLABY_FADE_IN_MS,
    });
  }

  /** A paused playback would keep the microphone closed although nothing is audible. */
  function stopInterruptedSound(): void {
    if (playback.state.getState().current?.status === 'paused') void playback.stop();
  }

  function reportSound(): void {
    run.dispatch({
      type: 'conditionsChanged',
      changes: { sound: toOwnSound(playback.state.getState().current) },
    });
  }

  function handlePlaybackChange(
    { current, failure }: PlaybackState,
    previous: PlaybackState,
  ): void {
    if (isLullabyDue && previous.current?.owner === 'monitor' && current?.owner !== 'monitor') {
      if (!failure) run.dispatch({ type: 'lullabyEnded' });
      else if (failure.sound.id === FALLBACK_SOUND_ID) run.dispatch({ type: 'lullabyFailed' });
      else startLullaby(FALLBACK_SOUND_ID);
    }
    reportSound();
  }

  function handleRunChange(): void {
    const state = run.state.getState();
    const wasLullabyDue = isLullabyDue;
    isLullabyDue = state.session.state === 'playing';
    if (isLullabyDue && !wasLullabyDue) startLullaby(state.session.soundId);
    if (wasLullabyDue && !isLullabyDue) void playback.stop('monitor');
    if (hasInterruptionTimedOut(state)) stopInterruptedSound();
  }

  stopInterruptedSound();
  reportSound();
  return combineCleanups([
    // On iOS an open stream silences playback, and closing it later would end the audio session.
    playback.addBeforePlayHook(() => microphone.close()),
    playback.state.subscribe(handlePlaybackChange),
    run.state.subscribe(handleRunChange),
  ]);
}
