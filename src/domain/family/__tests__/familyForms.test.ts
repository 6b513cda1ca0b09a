import * as v from 'valibot';

import { createBabyFormSchema, inviteFormSchema } from '../familyForms';

const parseBirthDate = (birthDate: string) =>
  v.safeParse(createBabyFormSchema('2024-03-01'), { name: 'Mina', birthDate, sex: null });

test('accepts a baby born today', () => {
  expect(parseBirthDate('2024-03-01').success).toBe(true);
});

test.each([
  ['', 'Choose the birth date.'],
  ['2024-03-02', 'The birth date cannot be in the future.'],
  ['0024-03-01', 'Check the year.'],
])('rejects the birth date %j', (birthDate, expectedMessage) => {
  expect(parseBirthDate(birthDate).issues?.[0].message).toBe(expectedMessage);
});

test('normalises the case and spacing of an invite code', () => {
  expect(v.parse(inviteFormSchema, { code: ' abc 234 ' })).toEqual({ code: 'ABC234' });
});

test.each([
  ['ABC23', /6 letters and digits/],
  ['ABC230', /never 0, O, 1 or I/],
])('rejects the invite code %j and names the cause', (code, expectedMessage) => {
  expect(v.safeParse(inviteFormSchema, { code }).issues?.[0].message).toMatch(expectedMessage);
});
