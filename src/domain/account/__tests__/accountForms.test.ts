import * as v from 'valibot';

import { displayNameFormSchema, signInFormSchema, signUpFormSchema } from '../accountForms';
import { deriveDisplayName } from '../user';

const parseEmail = (email: string) => v.safeParse(signInFormSchema, { email, password: 'x' });
const parseName = (displayName: string) => v.safeParse(displayNameFormSchema, { displayName });

test.each([' Mom@Example.COM ', 'ｍｏｍ＠example．com'])(
  'normalises the email address %j',
  (email) => {
    expect(parseEmail(email)).toMatchObject({
      success: true,
      output: { email: 'mom@example.com' },
    });
  },
);

test.each(["o'neil+baby@mail.example.co.uk", 'oma@müller.example'])(
  'accepts the email address %j',
  (email) => {
    expect(parseEmail(email).success).toBe(true);
  },
);

test.each(['', 'mom', 'mom@example', 'mom@example,com', 'mom @example.com', 'mom@example..com'])(
  'rejects the email address %j',
  (email) => {
    expect(parseEmail(email).success).toBe(false);
  },
);

test('keeps the spaces of a password', () => {
  expect(v.parse(signInFormSchema, { email: 'a@example.com', password: ' a b ' }).password).toBe(
    ' a b ',
  );
});

test('sign-up rejects a password of seven characters', () => {
  const result = v.safeParse(signUpFormSchema, {
    displayName: 'Mom',
    email: 'a@example.com',
    password: '1234567',
  });
  expect(result.issues).toMatchObject([{ path: [{ key: 'password' }] }]);
});

test.each([
  ['Korean letters', '민'.repeat(30)],
  ['decomposed Korean letters', '민'.normalize('NFD').repeat(30)],
  ['emoji', '🐣'.repeat(30)],
])('accepts a name of 30 %s', (_, name) => {
  expect(parseName(name)).toMatchObject({
    success: true,
    output: { displayName: name.normalize('NFC') },
  });
});

test.each(['', '   ', 'a'.repeat(31)])('rejects the name %j', (name) => {
  expect(parseName(name).success).toBe(false);
});

test('collapses the whitespace in a name', () => {
  expect(parseName('  Nana \n Jo ')).toMatchObject({
    success: true,
    output: { displayName: 'Nana Jo' },
  });
});

test.each([
  [null, 'Caregiver'],
  [' ', 'Caregiver'],
  ['🐣'.repeat(40), '🐣'.repeat(30)],
  [`${'a'.repeat(29)} b`, 'a'.repeat(29)],
])('derives a valid display name from the provider name %j', (providedName, expected) => {
  expect(deriveDisplayName(providedName)).toBe(expected);
});
