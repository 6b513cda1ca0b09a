import { randomUUID } from 'node:crypto';

import { getMembershipId } from '../../src/domain/family/membership';
import type { CallableResponses } from '../../src/domain/server/callables';
import { toDayKey } from '../../src/domain/time/calendarDay';
import { DAY_MS } from '../../src/domain/time/units';
import { BABY_PROFILE } from '../support/buildDocuments';
import { createTestServer, expectRefusal } from './testServer';

const server = createTestServer();
let babyId: string;
let ownerId: string;
let memberId: string;

beforeEach(async () => {
  ({ babyId, ownerId } = await server.createFamily());
  memberId = await server.addMember(babyId);
});
afterAll(server.close);

describe('createBaby', () => {
  function createBaby(
    profileFields: object = {},
    id: string = randomUUID(),
  ): Promise<CallableResponses['createBaby']> {
    const profile = { ...BABY_PROFILE, ...profileFields };
    return server.callAs(memberId, 'createBaby', { babyId: id, profile, displayName: 'Alex' });
  }

  test('stores the profile with the caller as ownerId', async () => {
    const { baby } = await createBaby();
    const snapshot = await server.database.babies.doc(baby.id).get();
    expect(snapshot.data()).toMatchObject({ ...BABY_PROFILE, ownerId: memberId, schemaVersion: 1 });
  });

  test('grants the owner role', async () => {
    const { baby } = await createBaby();
    expect(await server.readRole(baby.id, memberId)).toBe('owner');
  });

  test('returns the same baby on a retry', async () => {
    const response = await createBaby();
    expect(await createBaby({}, response.baby.id)).toEqual(response);
  });

  test("refuses the id of another owner's baby", async () => {
    await expectRefusal(createBaby({}, babyId), 'baby-id-in-use');
  });

  test.each(['민', '🐣'])('accepts a name of 30 times %s', async (character) => {
    const name = character.repeat(30);
    expect(await createBaby({ name })).toMatchObject({ baby: { name } });
  });

  test.each([
    { name: '' },
    { name: '민'.repeat(31) },
    { birthDate: '2023-02-29' },
    { sex: 'other' },
    { ownerId: 'another-user' },
    { plan: 'premium' },
  ])('refuses a profile with %p', async (profileFields) => {
    await expectRefusal(createBaby(profileFields), 'invalid-request');
  });

  test("accepts today's date from a clock that is a day fast", async () => {
    const birthDate = toDayKey(Date.now() + DAY_MS);
    expect(await createBaby({ birthDate })).toMatchObject({ baby: { birthDate } });
  });

  test('refuses a birth date in the future', async () => {
    await expectRefusal(
      createBaby({ birthDate: toDayKey(Date.now() + 4 * DAY_MS) }),
      'birth-date-in-future',
    );
  });
});

describe('removeMember', () => {
  function removeMember(callerId: string, userId: string): Promise<null> {
    return server.callAs(callerId, 'removeMember', { babyId, userId });
  }

  test('deletes the membership', async () => {
    await removeMember(ownerId, memberId);
    expect(await server.readRole(babyId, memberId)).toBeUndefined();
  });

  test("deletes the member's reminder settings", async () => {
    await removeMember(ownerId, memberId);
    const settings = await server.database.reminderSettings
      .doc(getMembershipId(babyId, memberId))
      .get();
    expect(settings.exists).toBe(false);
  });

  test('succeeds on a retry', async () => {
    await removeMember(ownerId, memberId);
    expect(await removeMember(ownerId, memberId)).toBeNull();
  });

  test('refuses a member', async () => {
    await expectRefusal(removeMember(memberId, ownerId), 'not-owner');
  });

  test('refuses the owner of another baby', async () => {
    const otherFamily = await server.createFamily();
    await expectRefusal(removeMember(otherFamily.ownerId, memberId), 'not-owner');
  });

  test('refuses to remove the owner', async () => {
    await expectRefusal(removeMember(ownerId, ownerId), 'last-owner');
  });
});

describe('leaveBaby', () => {
  test("deletes the caller's membership", async () => {
    await server.callAs(memberId, 'leaveBaby', { babyId });
    expect(await server.readRole(babyId, memberId)).toBeUndefined();
  });

  test('succeeds on a retry', async () => {
    await server.callAs(memberId, 'leaveBaby', { babyId });
    expect(await server.callAs(memberId, 'leaveBaby', { babyId })).toBeNull();
  });

  test('refuses the last owner', async () => {
    await expectRefusal(server.callAs(ownerId, 'leaveBaby', { babyId }), 'last-owner');
  });
});
