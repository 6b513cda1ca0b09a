import * as z from 'zod/mini';

import { SENSITIVITIES } from '../cry/sensitivity';
import { FALLBACK_SOUND_ID } from '../sounds/sound';

export const PLAY_MINUTES = { minimum: 5, maximum: 30 };

export const monitorSettingsSchema = z.object({
  soundId: z.string(),
  sensitivity: z.enum(SENSITIVITIES),
  playMin: z.int().check(z.gte(PLAY_MINUTES.minimum), z.lte(PLAY_MINUTES.maximum)),
  /** When false, loudness alone decides what counts as crying. */
  isRecogniserOn: z.boolean(),
});

export type MonitorSettings = z.infer<typeof monitorSettingsSchema>;

export const DEFAULT_MONITOR_SETTINGS: MonitorSettings = {
  soundId: FALLBACK_SOUND_ID,
  sensitivity: 'medium',
  playMin: 15,
  isRecogniserOn: true,
};
