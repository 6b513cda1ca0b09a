import fc from 'fast-check';

import { getNextUpdatedAt, isNewerVersion } from '../eventVersion';

const versionArbitrary = fc.record({ updatedAt: fc.nat(3), opId: fc.constantFrom('a', 'B', '1') });

test('of two different versions exactly one is newer', () => {
  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, (first, second) => {
      fc.pre(first.updatedAt !== second.updatedAt || first.opId !== second.opId);
      expect(isNewerVersion(first, second)).toBe(!isNewerVersion(second, first));
    }),
    { seed: 1 },
  );
});

test('a version is not newer than itself', () => {
  const version = { updatedAt: 1, opId: 'a' };
  expect(isNewerVersion(version, version)).toBe(false);
});

test('an edit supersedes the previous version whatever the clock reads', () => {
  fc.assert(
    fc.property(versionArbitrary, fc.nat(6), (previous, now) => {
      const edit = { updatedAt: getNextUpdatedAt(now, previous), opId: '0' };
      expect(isNewerVersion(edit, previous)).toBe(true);
    }),
    { seed: 1 },
  );
});
