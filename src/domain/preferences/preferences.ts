import * as z from 'zod/mini';

import { GROWTH_SYSTEMS } from '../units/growth';
import { VOLUME_UNITS } from '../units/volume';

export const preferencesSchema = z.object({
  volumeUnit: z.enum(VOLUME_UNITS),
  growthSystem: z.enum(GROWTH_SYSTEMS),
  hasUsedLongPress: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  volumeUnit: 'ml',
  growthSystem: 'metric',
  hasUsedLongPress: false,
};
