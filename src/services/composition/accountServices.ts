import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesSchema,
} from '../../domain/preferences/preferences';
import { type BabiesService, openBabiesService } from '../babies/babiesService';
import { type BedtimeService, openBedtimeService } from '../bedtime/bedtimeService';
import { type MonitorService, openMonitorService } from '../monitor/monitorService';
import { openPlaybackService, type PlaybackService } from '../playback/playbackService';
import { openSoundLibrary, type SoundLibrary } from '../playback/soundLibrary';
import { openReminderService, type ReminderService } from '../reminders/reminderService';
import type { AccountScope } from '../scope';
import type { Service } from '../service';
import { openPersistedStore, type PersistedStore } from '../storage/persistedStore';
import { createCacheBudget } from '../sync/cacheBudget';
import { openBabyServices } from './babyServices';
import { combineServices } from './combineServices';

export interface AccountServices extends Service {
  userId: string;
  preferences: PersistedStore<Preferences>;
  babies: BabiesService;
  soundLibrary: SoundLibrary;
  playback: PlaybackService;
  monitor: MonitorService;
  bedtime: BedtimeService;
  reminders: ReminderService;
}

export async function openAccountServices(scope: AccountScope): Promise<AccountServices> {
  const cacheBudget = createCacheBudget();
  const [preferences, babies, soundLibrary] = await Promise.all([
    openPersistedStore(scope.storage, {
      key: 'preferences',
      schema: preferencesSchema,
      defaultState: DEFAULT_PREFERENCES,
    }),
    openBabiesService({
      ...scope,
      openBabyServices: (babyScope) => openBabyServices({ ...babyScope, cacheBudget }),
    }),
    openSoundLibrary(scope),
  ]);
  const [playback, reminders] = await Promise.all([
    openPlaybackService({ ...scope, soundLibrary }),
    openReminderService({ ...scope, babies }),
  ]);
  const monitor = await openMonitorService({ ...scope, soundLibrary, playback });
  const bedtime = await openBedtimeService({ ...scope, babies, soundLibrary, playback, monitor });

  return {
    userId: scope.userId,
    preferences,
    babies,
    soundLibrary,
    playback,
    monitor,
    bedtime,
    reminders,
    ...combineServices([babies, soundLibrary, playback, monitor, bedtime, reminders]),
  };
}
