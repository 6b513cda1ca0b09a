import * as v from 'valibot';

import { createTextSchema } from '../text/textLength';
import { getDayStart } from '../time/calendarDay';

export const MAX_NAME_LENGTH = 30;
export const BABY_SEXES = ['female', 'male', 'unspecified'] as const;

/** The fields of a baby that its owner may edit. */
export const babyProfileSchema = v.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  // `isoDate` checks only the format, so it accepts 31 February.
  birthDate: v.pipe(
    v.string(),
    v.isoDate(),
    v.check((day) => !Number.isNaN(getDayStart(day))),
  ),
  sex: v.nullable(v.picklist(BABY_SEXES)),
});
export type BabyProfile = v.InferOutput<typeof babyProfileSchema>;

export interface Baby extends BabyProfile {
  id: string;
  ownerId: string;
  createdAt: number;
}
