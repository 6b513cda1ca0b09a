import * as v from 'valibot';

import { integerSchema } from '../validation/baseSchemas';
import { parseValue } from '../validation/parseValue';
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
  reminderSettingsSchema,
} from './reminderSettings';

export interface SettingsVersion {
  settings: ReminderSettings;
  updatedAt: number;
}

export const localSettingsSchema = v.object({
  settings: reminderSettingsSchema,
  updatedAt: integerSchema,
  unsentChanges: v.nullable(v.partial(reminderSettingsSchema)),
});

/** A device's copy. `settings` already includes `unsentChanges`. */
export type LocalSettings = v.InferOutput<typeof localSettingsSchema>;

export const INITIAL_LOCAL_SETTINGS: LocalSettings = {
  settings: DEFAULT_REMINDER_SETTINGS,
  updatedAt: 0,
  unsentChanges: null,
};

/** Throws if `changes` is invalid. The result is newer than `local` even when `now` is not. */
export function applyLocalChanges(
  local: LocalSettings,
  changes: Partial<ReminderSettings>,
  now: number,
): LocalSettings {
  return {
    settings: parseValue(reminderSettingsSchema, { ...local.settings, ...changes }),
    updatedAt: Math.max(now, local.updatedAt + 1),
    unsentChanges: { ...local.unsentChanges, ...changes },
  };
}

/** Last write wins. Returns `local` itself when `server` adds nothing to it. */
export function applyServerVersion(
  local: LocalSettings,
  { settings, updatedAt }: SettingsVersion,
): LocalSettings {
  const isAcknowledgement = updatedAt === local.updatedAt && local.unsentChanges !== null;
  return updatedAt > local.updatedAt || isAcknowledgement
    ? { settings, updatedAt, unsentChanges: null }
    : local;
}

/**
 * Returns what the server should hold. Only changed fields are applied to `server`, so a device
 * that has never received the settings cannot replace the others with its defaults.
 */
export function mergeIntoServerVersion(
  local: LocalSettings,
  server: SettingsVersion | null,
): SettingsVersion {
  if (server && server.updatedAt >= local.updatedAt) return server;
  return {
    settings: { ...(server ?? local).settings, ...local.unsentChanges },
    updatedAt: local.updatedAt,
  };
}
