import * as v from 'valibot';

import { GROWTH_SYSTEMS } from '../units/growth';
import { VOLUME_UNITS } from '../units/volume';

export const preferencesSchema = v.object({
  volumeUnit: v.picklist(VOLUME_UNITS),
  growthSystem: v.picklist(GROWTH_SYSTEMS),
  hasUsedLongPress: v.boolean(),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  volumeUnit: 'ml',
  growthSystem: 'metric',
  hasUsedLongPress: false,
};
