import { randomUUID } from 'node:crypto';

import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import * as v from 'valibot';

import { BABY_SEXES, babyProfileSchema, MAX_NAME_LENGTH } from '../../src/domain/family/baby';
import { toDayKey } from '../../src/domain/time/calendarDay';
import { DAY_MS } from '../../src/domain/time/units';
import {
  BABY_PROFILE,
  buildDeletionRequestDocument,
  buildSettingsDocument,
  buildUserDocument,
} from '../support/buildDocuments';
import { applyOverrides } from '../support/eventFixtures';
import {
  BABY_ID,
  createRulesEnvironment,
  isAllowed,
  type RulesEnvironment,
} from './rulesEnvironment';

let rules: RulesEnvironment;
beforeAll(async () => {
  rules = await createRulesEnvironment();
  await rules.seedDocuments({ 'users/owner': buildUserDocument('owner') });
});
afterAll(() => rules.close());

function canOwnerUpdate(path: string, change: object): Promise<boolean> {
  return isAllowed(updateDoc(doc(rules.getClient('owner'), path), change));
}

function canCreateUser(userId: string, overrides: object = {}): Promise<boolean> {
  const user = applyOverrides(buildUserDocument(userId), overrides);
  return isAllowed(setDoc(doc(rules.getClient(userId), 'users', userId), user));
}

describe.each<[string, unknown, boolean]>([
  ['30 Latin letters', 'a'.repeat(MAX_NAME_LENGTH), true],
  ['30 Korean letters', '민'.repeat(MAX_NAME_LENGTH), true],
  ['30 emoji', '🐣'.repeat(MAX_NAME_LENGTH), true],
  ['31 Latin letters', 'a'.repeat(MAX_NAME_LENGTH + 1), false],
  ['31 emoji', '🐣'.repeat(MAX_NAME_LENGTH + 1), false],
  ['no characters', '', false],
  ['the wrong type', 7, false],
])('a name of %s', (_description, name, isValid) => {
  test('gets the same verdict from the rules and the shared schema', async () => {
    expect({
      schema: v.is(babyProfileSchema, { ...BABY_PROFILE, name }),
      babyUpdate: await canOwnerUpdate('babies/baby', { name }),
      userUpdate: await canOwnerUpdate('users/owner', { displayName: name }),
      userCreate: await canCreateUser(randomUUID(), { displayName: name }),
    }).toEqual({ schema: isValid, babyUpdate: isValid, userUpdate: isValid, userCreate: isValid });
  });
});

describe('users', () => {
  test.each([
    { plan: 'premium' },
    { role: 'owner' },
    { id: 'owner' },
    { authSubject: 'owner' },
    { createdAt: 'today' },
    { createdAt: undefined },
    { schemaVersion: 2 },
  ])('a create with %p is denied', async (overrides) => {
    expect(await canCreateUser('member', overrides)).toBe(false);
  });

  test.each([{ plan: 'premium' }, { authSubject: 'member' }, { createdAt: Date.UTC(2020, 0) }])(
    'an update with %p is denied',
    async (change) => {
      expect(await canOwnerUpdate('users/owner', change)).toBe(false);
    },
  );

  test("a deleted user's unexpired token cannot recreate the profile", async () => {
    await rules.seedDocuments({
      'deletionRequests/deleted': buildDeletionRequestDocument('deleted'),
    });
    expect(await canCreateUser('deleted')).toBe(false);
  });
});

describe('babies', () => {
  test.each([...BABY_SEXES.map((sex) => ({ sex })), { sex: null }, { birthDate: '2024-02-29' }])(
    'the owner can set %p',
    async (change) => {
      expect(await canOwnerUpdate('babies/baby', change)).toBe(true);
    },
  );

  test.each([
    { ownerId: 'member' },
    { plan: 'premium' },
    { id: 'other' },
    { createdAt: Date.UTC(2020, 0) },
    { schemaVersion: 2 },
    { sex: 'other' },
    { birthDate: '2023-02-29' },
    { birthDate: '2024-04-31' },
    { birthDate: '2024-13-01' },
    { birthDate: '2024-3-1' },
    { birthDate: 20240301 },
  ])('the owner cannot set %p', async (change) => {
    expect(await canOwnerUpdate('babies/baby', change)).toBe(false);
  });

  test('the owner cannot remove a profile field', async () => {
    expect(await canOwnerUpdate('babies/baby', { sex: deleteField() })).toBe(false);
  });

  test("today's date on a clock that is a day fast is accepted as a birth date", async () => {
    expect(await canOwnerUpdate('babies/baby', { birthDate: toDayKey(Date.now() + DAY_MS) })).toBe(
      true,
    );
  });

  test('a birth date in the future is denied', async () => {
    expect(
      await canOwnerUpdate('babies/baby', { birthDate: toDayKey(Date.now() + 4 * DAY_MS) }),
    ).toBe(false);
  });
});

describe('reminderSettings', () => {
  function canWriteSettings(overrides: object, id = 'baby_member'): Promise<boolean> {
    const settings = applyOverrides(buildSettingsDocument(BABY_ID, 'member'), overrides);
    return isAllowed(setDoc(doc(rules.getClient('member'), 'reminderSettings', id), settings));
  }

  test.each([
    { feedLeadMin: 0 },
    { feedLeadMin: 30 },
    { feedMethod: 'dailyPattern' },
    { pushToken: null },
    { mutedMedicines: ['vitamin d', '해열제 💊'] },
  ])('%p is accepted', async (overrides) => {
    expect(await canWriteSettings(overrides)).toBe(true);
  });

  test.each([
    { plan: 'premium' },
    { userId: 'owner' },
    { babyId: 'other' },
    { schemaVersion: 2 },
    { feedOn: 1 },
    { medOn: 'yes' },
    { medOn: undefined },
    { feedLeadMin: -1 },
    { feedLeadMin: 31 },
    { feedLeadMin: 2.5 },
    { feedMethod: 'other' },
    { pushToken: 7 },
    { updatedAt: 0 },
    { mutedMedicines: 'iron' },
    { mutedMedicines: [7] },
    { mutedMedicines: [{ name: 'iron' }] },
    { mutedMedicines: ['a'.repeat(61)] },
  ])('%p is denied', async (overrides) => {
    expect(await canWriteSettings(overrides)).toBe(false);
  });

  test('more than 50 muted medicines are denied', async () => {
    expect(await canWriteSettings({ mutedMedicines: Array(51).fill('iron') })).toBe(false);
  });

  test("a member cannot store their settings under another member's id", async () => {
    expect(await canWriteSettings({}, 'baby_owner')).toBe(false);
  });
});
