import * as v from 'valibot';

import type { CareEvent } from '../events/careEvent';
import { careEventSchema } from '../events/eventSchema';
import { type Baby, babyProfileSchema, MAX_NAME_LENGTH } from '../family/baby';
import type { Membership } from '../family/membership';
import { createTextSchema } from '../text/textLength';
import { createRecordSchema } from '../validation/baseSchemas';
import { idSchema } from './id';

const displayNameSchema = createTextSchema(MAX_NAME_LENGTH);

export const REQUEST_SCHEMAS = {
  /** The device chooses `babyId`, so a retry returns the baby that the first attempt created. */
  createBaby: v.strictObject({
    babyId: idSchema,
    profile: v.strictObject(babyProfileSchema.entries),
    displayName: displayNameSchema,
  }),
  createInvite: v.strictObject({ babyId: idSchema }),
  /** `code` is the text as typed, in any case and with any spacing. */
  joinWithInvite: v.strictObject({ code: v.string(), displayName: displayNameSchema }),
  removeMember: v.strictObject({ babyId: idSchema, userId: idSchema }),
  leaveBaby: v.strictObject({ babyId: idSchema }),
  deleteBaby: v.strictObject({ babyId: idSchema }),
  requestDeletion: createRecordSchema(v.never()),
  /** A soft delete is an `update` whose event has `deleted` set. */
  applyEdit: v.strictObject({
    operation: v.picklist(['create', 'update']),
    event: careEventSchema,
  }),
};

export type CallableName = keyof typeof REQUEST_SCHEMAS;

export type CallableRequests = {
  [Name in CallableName]: v.InferOutput<(typeof REQUEST_SCHEMAS)[Name]>;
};

/** `event` is the version that the server holds after the call. */
export type EditResult =
  | { outcome: 'applied' | 'duplicate' | 'superseded'; event: CareEvent }
  | { outcome: 'gone' | 'not-member'; event: null };

export interface CallableResponses {
  createBaby: { baby: Baby; membership: Membership };
  createInvite: { code: string; expiresAt: number };
  joinWithInvite: { baby: Baby; membership: Membership; wasAlreadyMember: boolean };
  removeMember: null;
  leaveBaby: null;
  deleteBaby: null;
  requestDeletion: null;
  /** `serverTime` lets the device correct its clock offset. */
  applyEdit: EditResult & { serverTime: number };
}
