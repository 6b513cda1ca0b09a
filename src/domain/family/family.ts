import * as v from 'valibot';

import { finiteNumberSchema } from '../validation/baseSchemas';
import { type Baby, babyProfileSchema } from './baby';
import { type Membership, ROLES } from './membership';

/** A baby and its members, longest-standing first. */
export interface Family {
  baby: Baby;
  members: readonly Membership[];
}

export const familySchema = v.object({
  baby: v.object({
    ...babyProfileSchema.entries,
    id: v.string(),
    ownerId: v.string(),
    createdAt: finiteNumberSchema,
  }),
  members: v.pipe(
    v.array(
      v.object({
        id: v.string(),
        babyId: v.string(),
        userId: v.string(),
        role: v.picklist(ROLES),
        displayName: v.string(),
        joinedAt: finiteNumberSchema,
      }),
    ),
    v.readonly(),
  ),
}) satisfies v.GenericSchema<unknown, Family>;

export const issuedInviteSchema = v.object({ code: v.string(), expiresAt: finiteNumberSchema });
export type IssuedInvite = v.InferOutput<typeof issuedInviteSchema>;
