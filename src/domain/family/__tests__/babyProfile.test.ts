import * as v from 'valibot';

import { babyProfileSchema } from '../baby';

const isValidBirthDate = (birthDate: string) =>
  v.is(babyProfileSchema, { name: 'Mina', birthDate, sex: null });

test('a profile accepts a leap day as the birth date', () => {
  expect(isValidBirthDate('2024-02-29')).toBe(true);
});

test.each(['2023-02-29', '2024-02-31', '2024-04-31', '20240101', '2024-01-01T00:00'])(
  'a profile rejects the birth date %j',
  (birthDate) => {
    expect(isValidBirthDate(birthDate)).toBe(false);
  },
);
