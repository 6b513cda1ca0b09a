import {
  DEFAULT_PLAYER_SETTINGS,
  type PlayerSettings,
  playerSettingsSchema,
} from '../../domain/sounds/playerSettings';
import type { Sound } from '../../domain/sounds/sound';
import { MINUTE_MS } from '../../domain/time/units';
import type { AccountScope } from '../scope';
import type { Service } from '../service';
import type { ReadonlyStore } from '../store';
import type { PlayResult } from './playbackState';
import { createPlayer, type PlayerControls } from './player';
import type { SoundLibrary, SoundLibraryState } from './soundLibrary';
import { openOptimisticStore } from '../storage/optimisticStore';
import { combineCleanups } from '../subscriptions';

/** The app's only player. The Sounds screen, the Recorder, the monitor and bedtime share it. */
export interface PlaybackService extends Service, PlayerControls {
  settings: ReadonlyStore<PlayerSettings>;
  /** Plays `sound` for the Sounds screen with the chosen timer, and remembers it. */
  playWithTimer(sound: Sound): Promise<PlayResult>;
  /** Restarts a paused playback with its owner and deadline unchanged. */
  resume(): Promise<void>;
  /** `volume` is a slider position from 0 to 1. It applies to every owner. */
  setVolume(volume: number): void;
  /** Also restarts the countdown of a playback that the Sounds screen owns. */
  setTimer(timerMin: PlayerSettings['timerMin']): void;
}

type PlaybackDependencies = Pick<
  AccountScope,
  'storage' | 'audioOutput' | 'clock' | 'lifecycle'
> & {
  soundLibrary: SoundLibrary;
};

export async function openPlaybackService(
  dependencies: PlaybackDependencies,
): Promise<PlaybackService> {
  const { storage, clock, lifecycle, soundLibrary } = dependencies;
  const settings = await openOptimisticStore(storage, {
    key: 'player',
    schema: playerSettingsSchema,
    defaultState: DEFAULT_PLAYER_SETTINGS,
  });
  const { setDeadline, refresh, dispose, ...controls } = createPlayer({
    ...dependencies,
    getVolume: () => settings.getState().volume,
  });
  const unsubscribe = combineCleanups([
    lifecycle.subscribe(refresh),
    soundLibrary.state.subscribe(stopRemovedSound),
  ]);

  function getTimerDeadline(): number | null {
    const { timerMin } = settings.getState();
    return timerMin === null ? null : clock.getTime() + timerMin * MINUTE_MS;
  }

  function stopRemovedSound({ sounds }: SoundLibraryState): void {
    const { current } = controls.state.getState();
    if (!current || current.takeUri || sounds.some(({ id }) => id === current.sound.id)) return;
    void controls.stop();
  }

  return {
    ...controls,
    settings,
    playWithTimer(sound) {
      settings.applyChanges({ soundId: sound.id });
      return controls.play({ sound, owner: 'sounds', endsAt: getTimerDeadline() });
    },
    async resume() {
      const { current } = controls.state.getState();
      if (current?.status === 'paused') await controls.play(current);
    },
    setVolume(volume) {
      settings.applyChanges({ volume });
      refresh();
    },
    setTimer(timerMin) {
      settings.applyChanges({ timerMin });
      if (controls.state.getState().current?.owner === 'sounds') setDeadline(getTimerDeadline());
    },
    // No sound loads before the first `play`.
    start: () => undefined,
    dispose() {
      unsubscribe();
      dispose();
    },
  };
}
