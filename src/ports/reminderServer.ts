import type { SettingsVersion } from '../domain/reminders/settingsVersions';
import type { ServerObserver } from './serverObserver';
import type { Unsubscribe } from './subscription';

export interface ServerSettings extends SettingsVersion {
  pushToken: string | null;
}

/** The signed-in user's reminder settings. Null means that none are stored for the baby. */
export interface ReminderServer {
  subscribeToSettings(babyId: string, observer: ServerObserver<ServerSettings | null>): Unsubscribe;
  /** Atomically stores the result of `getNext` and resolves to it. Rejects when offline. */
  updateSettings(
    babyId: string,
    getNext: (stored: ServerSettings | null) => ServerSettings,
  ): Promise<ServerSettings>;
}
