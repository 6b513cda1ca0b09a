import * as z from 'zod/mini';

export const TIMER_OPTIONS_MIN = [15, 30, 60] as const;

export const playerSettingsSchema = z.object({
  /** The sound that was last started from the Sounds screen. */
  soundId: z.nullable(z.string()),
  /** The slider position, from 0 to 1. */
  volume: z.number().check(z.gte(0), z.lte(1)),
  /** Null plays continuously. */
  timerMin: z.nullable(z.literal(TIMER_OPTIONS_MIN)),
});

export type PlayerSettings = z.infer<typeof playerSettingsSchema>;

export const DEFAULT_PLAYER_SETTINGS: PlayerSettings = { soundId: null, volume: 0.6, timerMin: 30 };
