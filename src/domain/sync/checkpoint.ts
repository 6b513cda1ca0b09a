import * as v from 'valibot';

import type { CareEvent } from '../events/careEvent';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { finiteNumberSchema, integerSchema } from '../validation/baseSchemas';
import { ALL_TIME } from './chunks';

/** A write is stamped when its request arrives, and becomes visible at most this much later. */
export const OVERLAP_MS = 2 * MINUTE_MS;
export const OVERLAP_MICROSECONDS = OVERLAP_MS * 1000;

/** The server purges deleted events after 30 days; an older copy could miss a deletion. */
const MAX_CHECKPOINT_AGE_MS = 25 * DAY_MS;

export interface EventChange {
  event: CareEvent;
  /** The server's stamp of the write, in epoch microseconds. */
  syncedAt: number;
}

export const cursorSchema = v.object({
  value: finiteNumberSchema,
  eventId: v.nullable(v.string()),
});

/**
 * A position in a list that is ordered by one field and then by id. With a null `eventId` it lies
 * after every event whose field equals `value`.
 */
export type Cursor = v.InferOutput<typeof cursorSchema>;

/** The cursor before every event of a newest-first list. */
export const HISTORY_START: Cursor = { value: ALL_TIME.endAt, eventId: null };

const digestSchema = v.object({
  count: integerSchema,
  updatedAtSum: v.pipe(v.string(), v.regex(/^\d+$/)),
});

/** Summarises a set of event versions. The sum is decimal text, because it can exceed 2^53. */
export type Digest = v.InferOutput<typeof digestSchema>;

export const EMPTY_DIGEST: Digest = { count: 0, updatedAtSum: '0' };

export const checkpointSchema = v.object({
  /** The last change received, by `syncedAt`. */
  cursor: cursorSchema,
  /** No write with a `syncedAt` up to this one can still appear. */
  verifiedUntil: finiteNumberSchema,
  /** Summarises the known changes after `verifiedUntil`. */
  digest: digestSchema,
  /** The device time of the last snapshot that the server confirmed. */
  confirmedAt: finiteNumberSchema,
});

export type Checkpoint = v.InferOutput<typeof checkpointSchema>;

export function isCheckpointExpired({ confirmedAt }: Checkpoint, now: number): boolean {
  return Math.abs(now - confirmedAt) > MAX_CHECKPOINT_AGE_MS;
}

/** Compares the sums as doubles, the precision in which the Firestore client returns them. */
export function areDigestsEqual(first: Digest, second: Digest): boolean {
  return first.count === second.count && Number(first.updatedAtSum) === Number(second.updatedAtSum);
}

export function getChangeCursor({ event, syncedAt }: EventChange): Cursor {
  return { value: syncedAt, eventId: event.id };
}

/** Returns the cursor after a newest-first `page`. An empty page is the end of the history. */
export function getHistoryCursor(page: readonly CareEvent[]): Cursor {
  const oldest = page.at(-1);
  return oldest ? { value: oldest.startAt, eventId: oldest.id } : { value: 0, eventId: null };
}

/** Returns the instant from which all events precede a newest-first `cursor`. */
export function getCoverageStart({ value, eventId }: Cursor): number {
  return eventId === null ? value : value + 1;
}

/** Compares two cursors of an ascending list. */
export function getLaterCursor(first: Cursor, second: Cursor): Cursor {
  if (first.value !== second.value) return first.value > second.value ? first : second;
  if (first.eventId === null || second.eventId === null) return { ...first, eventId: null };
  return first.eventId > second.eventId ? first : second;
}
