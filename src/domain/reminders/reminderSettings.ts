import * as v from 'valibot';

import { FEED_METHODS } from '../estimates/nextFeed';
import { normalizeMedicineName } from '../medication/medicineName';
import { integerSchema } from '../validation/baseSchemas';

/** `firestore.rules` states the same two limits. */
export const MAX_FEED_LEAD_MIN = 30;
const MAX_MUTED_COUNT = 50;

export const reminderSettingsSchema = v.object({
  feedOn: v.boolean(),
  feedLeadMin: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_FEED_LEAD_MIN)),
  feedMethod: v.picklist(FEED_METHODS),
  medOn: v.boolean(),
  mutedMedicines: v.array(v.string()),
});

/** One user's choices for one baby. */
export type ReminderSettings = v.InferOutput<typeof reminderSettingsSchema>;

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
