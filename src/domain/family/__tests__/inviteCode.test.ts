import { generateInviteCode, isInviteCode, normalizeInviteCode } from '../inviteCode';

const UNIFORM_CODES = Array.from({ length: 32 }, (_, index) =>
  generateInviteCode((count) => index % count),
);

test('codes draw on 32 distinct symbols', () => {
  expect(new Set(UNIFORM_CODES).size).toBe(32);
});

test('no code contains a look-alike character', () => {
  expect(UNIFORM_CODES.join('')).not.toMatch(/[0O1I]/);
});

test('every generated code is well-formed', () => {
  expect(UNIFORM_CODES.filter(isInviteCode)).toEqual(UNIFORM_CODES);
});

test.each(['abc234', ' ABC 234\n', 'abc-234', 'ABC–234', 'ＡＢＣ　２３４', '\u200EABC\u00A0234'])(
  '%j normalizes to ABC234',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('ABC234');
  },
);

test.each(['', 'ABC23', 'ABC2345', 'ABC230', 'AB/234'])('%j is not a code', (text) => {
  expect(isInviteCode(text)).toBe(false);
});
