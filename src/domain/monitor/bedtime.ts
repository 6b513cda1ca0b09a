import * as v from 'valibot';

import type { Stopwatch } from '../stopwatch/stopwatch';
import { createRecordSchema } from '../validation/baseSchemas';

/** None is continuous, because the monitor listens only once the sound has ended. */
export const BEDTIME_PLAY_MINUTES = [5, 15, 30, 60] as const;

export const bedtimeStateSchema = v.object({
  playMin: v.picklist(BEDTIME_PLAY_MINUTES),
  /** By baby id, the event id of the sleep stopwatch that the last bedtime started. */
  sleepEventIds: createRecordSchema(v.string()),
});

export type BedtimeState = v.InferOutput<typeof bedtimeStateSchema>;

export const DEFAULT_BEDTIME_STATE: BedtimeState = { playMin: 15, sleepEventIds: {} };

/** A bedtime lasts as long as its sleep is being timed, whichever screen ends that stopwatch. */
export function isBedtimeRunning(
  state: BedtimeState,
  babyId: string,
  stopwatch: Stopwatch | null,
): boolean {
  return (
    stopwatch !== null &&
    stopwatch.state !== 'stopped' &&
    stopwatch.eventId === state.sleepEventIds[babyId]
  );
}
