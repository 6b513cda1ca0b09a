import * as z from 'zod/mini';

import { createTextSchema } from '../text/textLength';

export const MAX_NAME_LENGTH = 30;
export const BABY_SEXES = ['female', 'male', 'unspecified'] as const;

/** The fields of a baby that its owner may edit. */
export const babyProfileSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  birthDate: z.iso.date(),
  sex: z.nullable(z.enum(BABY_SEXES)),
});
export type BabyProfile = z.infer<typeof babyProfileSchema>;

export interface Baby extends BabyProfile {
  id: string;
  ownerId: string;
  createdAt: number;
}
