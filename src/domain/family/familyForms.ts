import * as v from 'valibot';

import { EVENT_LIMITS } from '../events/eventLimits';
import { type DayKey, toDayKey } from '../time/calendarDay';
import { type BabyProfile, babyProfileSchema } from './baby';
import { INVITE_CODE_LENGTH, isInviteCode, normalizeInviteCode } from './inviteCode';
import { createNameField } from './nameField';

/** `birthDate` is an empty string until the user picks one. */
export function createBabyFormSchema(today: DayKey): v.GenericSchema<BabyProfile> {
  return v.object({
    name: createNameField('Enter a name. A nickname is fine.'),
    birthDate: v.pipe(
      v.string(),
      v.nonEmpty('Choose the birth date.'),
      v.check((day) => day <= today, 'The birth date cannot be in the future.'),
      v.check((day) => day >= toDayKey(EVENT_LIMITS.minInstant), 'Check the year.'),
    ),
    sex: babyProfileSchema.entries.sex,
  });
}

export const inviteFormSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform(normalizeInviteCode),
    v.codePoints(INVITE_CODE_LENGTH, `The code has ${INVITE_CODE_LENGTH} letters and digits.`),
    v.check(isInviteCode, 'Codes have only letters and digits, and never 0, O, 1 or I.'),
  ),
});
