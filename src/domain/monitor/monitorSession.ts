import * as v from 'valibot';

import { finiteNumberSchema, integerSchema } from '../validation/baseSchemas';
import { monitorSettingsSchema } from './monitorSettings';

const cryEventSchema = v.object({
  detectedAt: finiteNumberSchema,
  /** Null until the lullaby has ended; 0 when it never started. */
  playedMs: v.nullable(finiteNumberSchema),
  hasPlaybackFailed: v.boolean(),
  /** What the monitor heard once it listened again. */
  outcome: v.picklist(['unknown', 'quiet', 'criedAgain']),
});

/** A period without listening, other than a lullaby and its cooldown. */
const gapSchema = v.object({
  reason: v.picklist(['background', 'permission', 'recorder', 'interruption', 'noInput', 'sound']),
  startedAt: finiteNumberSchema,
  endedAt: v.nullable(finiteNumberSchema),
});

export const monitorSessionSchema = v.object({
  ...monitorSettingsSchema.entries,
  id: v.string(),
  startedAt: finiteNumberSchema,
  /** The last instant at which the session is known to have run. */
  updatedAt: finiteNumberSchema,
  endedAt: v.nullable(finiteNumberSchema),
  /** True when the app's process ended while the session ran. */
  wasKilled: v.boolean(),
  state: v.picklist(['listening', 'detected', 'playing', 'cooldown', 'stopped']),
  triggers: integerSchema,
  /** Oldest first. */
  cries: v.array(cryEventSchema),
  /** The most recent gaps, oldest first. Only the last one can be open. */
  gaps: v.array(gapSchema),
  /** The total length of all closed gaps, except those in which a sleep sound played. */
  pausedMs: finiteNumberSchema,
});

export type CryEvent = v.InferOutput<typeof cryEventSchema>;
export type Gap = v.InferOutput<typeof gapSchema>;
export type GapReason = Gap['reason'];
export type PauseReason = Exclude<GapReason, 'sound'>;
export type MonitorSession = v.InferOutput<typeof monitorSessionSchema>;

export function updateLastCry(session: MonitorSession, changes: Partial<CryEvent>): MonitorSession {
  const lastIndex = session.cries.length - 1;
  return {
    ...session,
    cries: session.cries.map((cry, index) => (index === lastIndex ? { ...cry, ...changes } : cry)),
  };
}
