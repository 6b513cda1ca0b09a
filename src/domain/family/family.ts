import * as z from 'zod/mini';

import { type Baby, babyProfileSchema } from './baby';
import { type Membership, ROLES } from './membership';

/** A baby and its members, longest-standing first. */
export interface Family {
  baby: Baby;
  members: readonly Membership[];
}

export const familySchema = z.object({
  baby: z.extend(babyProfileSchema, { id: z.string(), ownerId: z.string(), createdAt: z.number() }),
  members: z.readonly(
    z.array(
      z.object({
        id: z.string(),
        babyId: z.string(),
        userId: z.string(),
        role: z.enum(ROLES),
        displayName: z.string(),
        joinedAt: z.number(),
      }),
    ),
  ),
}) satisfies z.ZodMiniType<Family>;

export const issuedInviteSchema = z.object({ code: z.string(), expiresAt: z.number() });
export type IssuedInvite = z.infer<typeof issuedInviteSchema>;
