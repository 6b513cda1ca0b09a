import * as v from 'valibot';

import { SENSITIVITIES } from '../cry/sensitivity';
import { FALLBACK_SOUND_ID } from '../sounds/sound';
import { integerSchema } from '../validation/baseSchemas';

export const PLAY_MINUTES = { minimum: 5, maximum: 30 };

export const monitorSettingsSchema = v.object({
  soundId: v.string(),
  sensitivity: v.picklist(SENSITIVITIES),
  playMin: v.pipe(
    integerSchema,
    v.minValue(PLAY_MINUTES.minimum),
    v.maxValue(PLAY_MINUTES.maximum),
  ),
  /** When false, loudness alone decides what counts as crying. */
  isRecogniserOn: v.boolean(),
});

export type MonitorSettings = v.InferOutput<typeof monitorSettingsSchema>;

export const DEFAULT_MONITOR_SETTINGS: MonitorSettings = {
  soundId: FALLBACK_SOUND_ID,
  sensitivity: 'medium',
  playMin: 15,
  isRecogniserOn: true,
};
