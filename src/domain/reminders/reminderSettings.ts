import * as z from 'zod/mini';

import { FEED_METHODS } from '../estimates/nextFeed';
import { normalizeMedicineName } from '../medication/medicineName';

/** `firestore.rules` states the same two limits. */
export const MAX_FEED_LEAD_MIN = 30;
const MAX_MUTED_COUNT = 50;

export const reminderSettingsSchema = z.object({
  feedOn: z.boolean(),
  feedLeadMin: z.int().check(z.minimum(0), z.maximum(MAX_FEED_LEAD_MIN)),
  feedMethod: z.enum(FEED_METHODS),
  medOn: z.boolean(),
  mutedMedicines: z.array(z.string()),
});

/** One user's choices for one baby. */
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  feedOn: false,
  feedLeadMin: 10,
  feedMethod: 'recentFeeds',
  medOn: false,
  mutedMedicines: [],
};

export function isAnyReminderOn({ feedOn, medOn }: ReminderSettings): boolean {
  return feedOn || medOn;
}

export function isMedicineMuted({ mutedMedicines }: ReminderSettings, name: string): boolean {
  return mutedMedicines.map(normalizeMedicineName).includes(normalizeMedicineName(name));
}

/** Returns the next `mutedMedicines`. A full list drops its oldest name. */
export function toggleMutedMedicine(settings: ReminderSettings, name: string): string[] {
  if (isMedicineMuted(settings, name)) {
    const key = normalizeMedicineName(name);
    return settings.mutedMedicines.filter((muted) => normalizeMedicineName(muted) !== key);
  }
  // The security rules refuse a line break in a muted name.
  return [...settings.mutedMedicines, name.replace(/\s/g, ' ')].slice(-MAX_MUTED_COUNT);
}
