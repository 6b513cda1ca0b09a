import { createBabyFormSchema, inviteFormSchema } from '../familyForms';

const parseBirthDate = (birthDate: string) =>
  createBabyFormSchema('2024-03-01').safeParse({ name: 'Mina', birthDate, sex: null });

test('accepts a baby born today', () => {
  expect(parseBirthDate('2024-03-01').success).toBe(true);
});

test.each([
  ['', 'Choose the birth date.'],
  ['2024-03-02', 'The birth date cannot be in the future.'],
  ['0024-03-01', 'Check the year.'],
])('rejects the birth date %j', (birthDate, expectedMessage) => {
  expect(parseBirthDate(birthDate).error?.issues[0].message).toBe(expectedMessage);
});

test('normalises the case and spacing of an invite code', () => {
  expect(inviteFormSchema.parse({ code: ' abc 234 ' })).toEqual({ code: 'ABC234' });
});

test.each([
  ['ABC23', /6 letters and digits/],
  ['ABC230', /never 0, O, 1 or I/],
])('rejects the invite code %j and names the cause', (code, expectedMessage) => {
  expect(inviteFormSchema.safeParse({ code }).error?.issues[0].message).toMatch(expectedMessage);
});
