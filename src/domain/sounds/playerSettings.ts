import * as v from 'valibot';

import { finiteNumberSchema } from '../validation/baseSchemas';

export const TIMER_OPTIONS_MIN = [15, 30, 60] as const;

export const playerSettingsSchema = v.object({
  /** The sound that was last started from the Sounds screen. */
  soundId: v.nullable(v.string()),
  /** The slider position, from 0 to 1. */
  volume: v.pipe(finiteNumberSchema, v.minValue(0), v.maxValue(1)),
  /** Null plays continuously. */
  timerMin: v.nullable(v.picklist(TIMER_OPTIONS_MIN)),
});

export type PlayerSettings = v.InferOutput<typeof playerSettingsSchema>;

export const DEFAULT_PLAYER_SETTINGS: PlayerSettings = { soundId: null, volume: 0.6, timerMin: 30 };
