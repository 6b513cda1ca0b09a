import * as z from 'zod/mini';

import { idSchema } from '../server/id';
import { createTextSchema } from '../text/textLength';
import { DAY_MS } from '../time/units';
import { GROWTH_MEASURES } from '../units/growth';
import {
  BREAST_SIDES,
  type CareEvent,
  DIAPER_KINDS,
  EVENT_TYPES,
  type EventContent,
  NURSING_SIDES,
} from './careEvent';
import { EVENT_LIMITS } from './eventLimits';

const MAX_SPAN_MS = EVENT_LIMITS.maxSpanDays * DAY_MS;

function createRangeSchema(range: {
  minimum: number;
  maximum: number;
}): z.ZodMiniType<number | null> {
  return z.nullable(z.number().check(z.gte(range.minimum), z.lte(range.maximum)));
}

function hasValidEnd({ type, startAt, endAt }: EventContent): boolean {
  if (endAt === null) return type !== 'sleep';
  return endAt > startAt && endAt - startAt <= MAX_SPAN_MS;
}

const instantSchema = z.int().check(z.gte(EVENT_LIMITS.minInstant), z.lte(EVENT_LIMITS.maxInstant));
const sideDurationSchema = z.nullable(z.int().check(z.gte(0), z.lte(MAX_SPAN_MS)));

const contentShape = {
  type: z.enum(EVENT_TYPES),
  startAt: instantSchema,
  endAt: z.nullable(instantSchema),
  pauses: z
    .array(z.strictObject({ startAt: instantSchema, endAt: instantSchema }))
    .check(z.maxLength(EVENT_LIMITS.maxPauseCount)),
  amountMl: createRangeSchema({
    minimum: EVENT_LIMITS.minAmountMl,
    maximum: EVENT_LIMITS.maxAmountMl,
  }),
  breastSide: z.nullable(z.enum(BREAST_SIDES)),
  leftMs: sideDurationSchema,
  rightMs: sideDurationSchema,
  lastSide: z.nullable(z.enum(NURSING_SIDES)),
  diaperKind: z.nullable(z.enum(DIAPER_KINDS)),
  medicineName: z.nullable(createTextSchema(EVENT_LIMITS.maxMedicineNameLength)),
  dose: z.nullable(createTextSchema(EVENT_LIMITS.maxDoseLength)),
  note: z.nullable(createTextSchema(EVENT_LIMITS.maxNoteLength)),
  weightKg: createRangeSchema(GROWTH_MEASURES.weightKg),
  lengthCm: createRangeSchema(GROWTH_MEASURES.lengthCm),
  headCm: createRangeSchema(GROWTH_MEASURES.headCm),
};

const endCheck = z.refine<EventContent>(hasValidEnd, {
  path: ['endAt'],
  error: `endAt must be after startAt, within ${EVENT_LIMITS.maxSpanDays} days of it, and set for sleep`,
});

/**
 * What may be stored. Nothing here depends on the current time, so a record made on a device
 * with a wrong clock still syncs; the editor rejects future times.
 */
export const eventContentSchema: z.ZodMiniType<EventContent> = z
  .strictObject(contentShape)
  .check(endCheck);

const eventShape = {
  ...contentShape,
  id: idSchema,
  babyId: idSchema,
  createdBy: idSchema,
  updatedAt: instantSchema,
  opId: idSchema,
  deleted: z.boolean(),
};

export const careEventSchema: z.ZodMiniType<CareEvent> = z.strictObject(eventShape).check(endCheck);

/** Extracts the event from a stored document, dropping server fields and those of later versions. */
export const storedEventSchema: z.ZodMiniType<CareEvent> = z.object(eventShape).check(endCheck);
