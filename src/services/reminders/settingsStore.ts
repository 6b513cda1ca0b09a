import {
  INITIAL_LOCAL_SETTINGS,
  type LocalSettings,
  localSettingsSchema,
} from '../../domain/reminders/settingsVersions';
import { createRecordSchema } from '../../domain/validation/baseSchemas';
import type { DocumentStorage } from '../storage/documentStorage';
import { openPersistedStore } from '../storage/persistedStore';
import type { Subscribable } from '../subscriptions';

/** This device's copy of the user's reminder settings, by baby. */
export interface SettingsStore extends Subscribable {
  get(babyId: string): LocalSettings;
  update(babyId: string, getNext: (current: LocalSettings) => LocalSettings): Promise<void>;
  remove(babyId: string): Promise<void>;
}

export async function openSettingsStore(storage: DocumentStorage): Promise<SettingsStore> {
  const store = await openPersistedStore(storage, {
    key: 'reminderSettings',
    schema: createRecordSchema(localSettingsSchema),
    defaultState: {},
  });

  function getLocalSettings(babyId: string): LocalSettings {
    return store.getState()[babyId] ?? INITIAL_LOCAL_SETTINGS;
  }

  return {
    subscribe: store.subscribe,
    get: getLocalSettings,
    update: (babyId, getNext) =>
      store.update((state) => {
        const next = getNext(getLocalSettings(babyId));
        return next === getLocalSettings(babyId) ? state : { ...state, [babyId]: next };
      }),
    remove: (babyId) =>
      store.update((state) =>
        Object.fromEntries(Object.entries(state).filter(([id]) => id !== babyId)),
      ),
  };
}
