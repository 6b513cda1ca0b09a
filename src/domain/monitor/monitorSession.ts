import * as z from 'zod/mini';

import { monitorSettingsSchema } from './monitorSettings';

const cryEventSchema = z.object({
  detectedAt: z.number(),
  /** Null until the lullaby has ended; 0 when it never started. */
  playedMs: z.nullable(z.number()),
  hasPlaybackFailed: z.boolean(),
  /** What the monitor heard once it listened again. */
  outcome: z.enum(['unknown', 'quiet', 'criedAgain']),
});

/** A period without listening, other than a lullaby and its cooldown. */
const gapSchema = z.object({
  reason: z.enum(['background', 'permission', 'recorder', 'interruption', 'noInput', 'sound']),
  startedAt: z.number(),
  endedAt: z.nullable(z.number()),
});

export const monitorSessionSchema = z.extend(monitorSettingsSchema, {
  id: z.string(),
  startedAt: z.number(),
  /** The last instant at which the session is known to have run. */
  updatedAt: z.number(),
  endedAt: z.nullable(z.number()),
  /** True when the app's process ended while the session ran. */
  wasKilled: z.boolean(),
  state: z.enum(['listening', 'detected', 'playing', 'cooldown', 'stopped']),
  triggers: z.int(),
  /** Oldest first. */
  cries: z.array(cryEventSchema),
  /** The most recent gaps, oldest first. Only the last one can be open. */
  gaps: z.array(gapSchema),
  /** The total length of all closed gaps, except those in which a sleep sound played. */
  pausedMs: z.number(),
});

export type CryEvent = z.infer<typeof cryEventSchema>;
export type Gap = z.infer<typeof gapSchema>;
export type GapReason = Gap['reason'];
export type PauseReason = Exclude<GapReason, 'sound'>;
export type MonitorSession = z.infer<typeof monitorSessionSchema>;

export function updateLastCry(session: MonitorSession, changes: Partial<CryEvent>): MonitorSession {
  const lastIndex = session.cries.length - 1;
  return {
    ...session,
    cries: session.cries.map((cry, index) => (index === lastIndex ? { ...cry, ...changes } : cry)),
  };
}
