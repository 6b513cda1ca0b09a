import {
  type BedtimeState,
  bedtimeStateSchema,
  DEFAULT_BEDTIME_STATE,
  isBedtimeRunning,
} from '../../domain/monitor/bedtime';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type { Unsubscribe } from '../../ports/subscription';
import type { BabiesService } from '../babies/babiesService';
import type { MonitorService } from '../monitor/monitorService';
import type { PlaybackService } from '../playback/playbackService';
import type { PlayResult } from '../playback/playbackState';
import type { SoundLibrary } from '../playback/soundLibrary';
import type { AccountScope } from '../scope';
import type { Service } from '../service';
import { openPersistedStore } from '../storage/persistedStore';
import type { ReadonlyStore } from '../store';
import { FALLBACK_SOUND_ID } from '../../domain/sounds/sound';
import { combineCleanups, subscribeToAll } from '../subscriptions';

const FADE_IN_MS = 2 * SECOND_MS;

/**
 * Ties the bedtime sound and the monitor to a sleep stopwatch. The caller starts and saves that
 * stopwatch, because both steps can need an answer from the user.
 */
export interface BedtimeService extends Service {
  store: ReadonlyStore<BedtimeState>;
  setPlayMinutes(playMin: BedtimeState['playMin']): Promise<void>;
  /** Plays the bedtime sound of `babyId` and starts the monitor, if the microphone is allowed. */
  beginBedtime(babyId: string, sleepEventId: string): Promise<PlayResult>;
  /** Stops the sound and the monitor, unless another baby's bedtime still needs them. */
  endBedtime(babyId: string): void;
}

type BedtimeDependencies = Pick<AccountScope, 'storage' | 'clock'> & {
  babies: Pick<BabiesService, 'store'>;
  soundLibrary: SoundLibrary;
  playback: PlaybackService;
  monitor: MonitorService;
};

export async function openBedtimeService({
  storage,
  clock,
  babies,
  soundLibrary,
  playback,
  monitor,
}: BedtimeDependencies): Promise<BedtimeService> {
  const store = await openPersistedStore(storage, {
    key: 'bedtime',
    schema: bedtimeStateSchema,
    defaultState: DEFAULT_BEDTIME_STATE,
  });
  let defaultSoundId = getDefaultSoundId();
  let unsubscribe: Unsubscribe | undefined;

  function getDefaultSoundId(): string {
    const { activeBabyId } = babies.store.getState();
    return activeBabyId === null
      ? FALLBACK_SOUND_ID
      : soundLibrary.getBedtimeSound(activeBabyId).id;
  }

  /** The monitor's sound follows the active baby's bedtime sound, unless the user selected another. */
  function updateMonitorSound(): void {
    const previousSoundId = defaultSoundId;
    defaultSoundId = getDefaultSoundId();
    if (
      defaultSoundId !== previousSoundId &&
      monitor.settings.getState().soundId === previousSoundId
    ) {
      monitor.updateSettings({ soundId: defaultSoundId });
    }
  }

  function stopSoundAndMonitor(): void {
    monitor.stopSession();
    void playback.stop();
  }

  function isSiblingAsleep(babyId: string): boolean {
    return babies.store
      .getState()
      .babies.some(
        ({ baby, services }) =>
          baby.id !== babyId &&
          isBedtimeRunning(store.getState(), baby.id, services.stopwatch.store.getState()),
      );
  }

  return {
    store,
    setPlayMinutes: (playMin) => store.update((state) => ({ ...state, playMin })),
    async beginBedtime(babyId, sleepEventId) {
      const endsAt = clock.getTime() + store.getState().playMin * MINUTE_MS;
      const [, playResult] = await Promise.all([
        store.update((state) => ({
          ...state,
          sleepEventIds: { ...state.sleepEventIds, [babyId]: sleepEventId },
        })),
        playback.play({
          sound: soundLibrary.getBedtimeSound(babyId),
          owner: 'bedtime',
          endsAt,
          fadeInMs: FADE_IN_MS,
        }),
        monitor.startSession(),
      ]);
      return playResult;
    },
    endBedtime(babyId) {
      if (!isSiblingAsleep(babyId)) stopSoundAndMonitor();
    },
    start() {
      unsubscribe = combineCleanups([
        subscribeToAll([babies.store, soundLibrary.state], updateMonitorSound),
        // An account without a baby has no screen from which the monitor could be stopped.
        babies.store.subscribe((state) => {
          if (state.babies.length === 0) stopSoundAndMonitor();
        }),
      ]);
    },
    dispose: () => unsubscribe?.(),
  };
}
