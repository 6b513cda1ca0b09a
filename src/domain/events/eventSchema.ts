import * as v from 'valibot';

import { idSchema } from '../server/id';
import { createTextSchema } from '../text/textLength';
import { DAY_MS } from '../time/units';
import { GROWTH_MEASURES } from '../units/growth';
import { finiteNumberSchema, integerSchema } from '../validation/baseSchemas';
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
}): v.GenericSchema<unknown, number | null> {
  return v.nullable(
    v.pipe(finiteNumberSchema, v.minValue(range.minimum), v.maxValue(range.maximum)),
  );
}

function hasValidEnd({ type, startAt, endAt }: EventContent): boolean {
  if (endAt === null) return type !== 'sleep';
  return endAt > startAt && endAt - startAt <= MAX_SPAN_MS;
}

const instantSchema = v.pipe(
  integerSchema,
  v.minValue(EVENT_LIMITS.minInstant),
  v.maxValue(EVENT_LIMITS.maxInstant),
);
const sideDurationSchema = v.nullable(
  v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_SPAN_MS)),
);

const contentShape = {
  type: v.picklist(EVENT_TYPES),
  startAt: instantSchema,
  endAt: v.nullable(instantSchema),
  pauses: v.pipe(
    v.array(v.strictObject({ startAt: instantSchema, endAt: instantSchema })),
    v.maxLength(EVENT_LIMITS.maxPauseCount),
  ),
  amountMl: createRangeSchema({
    minimum: EVENT_LIMITS.minAmountMl,
    maximum: EVENT_LIMITS.maxAmountMl,
  }),
  breastSide: v.nullable(v.picklist(BREAST_SIDES)),
  leftMs: sideDurationSchema,
  rightMs: sideDurationSchema,
  lastSide: v.nullable(v.picklist(NURSING_SIDES)),
  diaperKind: v.nullable(v.picklist(DIAPER_KINDS)),
  medicineName: v.nullable(createTextSchema(EVENT_LIMITS.maxMedicineNameLength)),
  dose: v.nullable(createTextSchema(EVENT_LIMITS.maxDoseLength)),
  note: v.nullable(createTextSchema(EVENT_LIMITS.maxNoteLength)),
  weightKg: createRangeSchema(GROWTH_MEASURES.weightKg),
  lengthCm: createRangeSchema(GROWTH_MEASURES.lengthCm),
  headCm: createRangeSchema(GROWTH_MEASURES.headCm),
};

const END_ERROR = `endAt must be after startAt, within ${EVENT_LIMITS.maxSpanDays} days of it, and set for sleep`;

function createEndCheck<Content extends EventContent>(): v.CheckAction<Content, string> {
  return v.check<Content, string>(hasValidEnd, END_ERROR);
}

const eventShape = {
  ...contentShape,
  id: idSchema,
  babyId: idSchema,
  createdBy: idSchema,
  updatedAt: instantSchema,
  opId: idSchema,
  deleted: v.boolean(),
};

/**
 * What may be stored. Nothing here depends on the current time, so a record made on a device
 * with a wrong clock still syncs; the editor rejects future times.
 */
export const careEventSchema: v.GenericSchema<unknown, CareEvent> = v.pipe(
  v.strictObject(eventShape),
  createEndCheck(),
);

/** Extracts the event from a stored document, dropping server fields and those of later versions. */
export const storedEventSchema: v.GenericSchema<unknown, CareEvent> = v.pipe(
  v.object(eventShape),
  createEndCheck(),
);
