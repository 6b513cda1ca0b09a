import * as z from 'zod/mini';

import { EVENT_LIMITS } from '../events/eventLimits';
import { type DayKey, toDayKey } from '../time/calendarDay';
import { type BabyProfile, babyProfileSchema } from './baby';
import { INVITE_CODE_LENGTH, isInviteCode, normalizeInviteCode } from './inviteCode';
import { createNameField } from './nameField';

/** `birthDate` is an empty string until the user picks one. */
export function createBabyFormSchema(today: DayKey): z.ZodMiniType<BabyProfile, BabyProfile> {
  return z.object({
    name: createNameField('Enter a name. A nickname is fine.'),
    birthDate: z.string().check(
      z.minLength(1, 'Choose the birth date.'),
      z.refine((day) => day <= today, 'The birth date cannot be in the future.'),
      z.refine((day) => day >= toDayKey(EVENT_LIMITS.minInstant), 'Check the year.'),
    ),
    sex: babyProfileSchema.shape.sex,
  });
}

export const inviteFormSchema = z.object({
  code: z
    .string()
    .check(
      z.overwrite(normalizeInviteCode),
      z.length(INVITE_CODE_LENGTH, `The code has ${INVITE_CODE_LENGTH} letters and digits.`),
      z.refine(isInviteCode, 'Codes have only letters and digits, and never 0, O, 1 or I.'),
    ),
});
