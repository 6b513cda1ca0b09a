import { randomUUID } from 'node:crypto';

import { isInviteCode } from '../../src/domain/family/inviteCode';
import type { CallableResponses } from '../../src/domain/server/callables';
import { HOUR_MS } from '../../src/domain/time/units';
import { createTestServer, expectRefusal } from './testServer';

const UNKNOWN_CODE = 'ZZZZZZ';

const server = createTestServer();
let babyId: string;
let ownerId: string;
let inviteeId: string;
let code: string;

async function createCode(callerId = ownerId): Promise<string> {
  return (await server.callAs(callerId, 'createInvite', { babyId })).code;
}

function joinAs(userId: string, typedCode = code): Promise<CallableResponses['joinWithInvite']> {
  return server.callAs(userId, 'joinWithInvite', { code: typedCode, displayName: 'Alex' });
}

beforeEach(async () => {
  ({ babyId, ownerId } = await server.createFamily());
  inviteeId = randomUUID();
  code = await createCode();
});
afterAll(server.close);

describe('createInvite', () => {
  test('returns a well-formed code', () => {
    expect(isInviteCode(code)).toBe(true);
  });

  test('sets the expiry 48 hours ahead', async () => {
    const requestedAt = Date.now();
    const { expiresAt } = await server.callAs(ownerId, 'createInvite', { babyId });
    expect(expiresAt).toBeGreaterThanOrEqual(requestedAt + 48 * HOUR_MS);
    expect(expiresAt).toBeLessThanOrEqual(Date.now() + 48 * HOUR_MS);
  });

  test('refuses a member', async () => {
    await expectRefusal(createCode(await server.addMember(babyId)), 'not-owner');
  });

  test('refuses a non-member', async () => {
    await expectRefusal(createCode(inviteeId), 'not-owner');
  });

  test('keeps five codes open at once', async () => {
    for (let index = 0; index < 4; index++) await createCode();
    expect(await joinAs(inviteeId)).toMatchObject({ baby: { id: babyId } });
  });

  test('expires the oldest code when a sixth is created', async () => {
    for (let index = 0; index < 5; index++) await createCode();
    await expectRefusal(joinAs(inviteeId), 'code-expired');
  });
});

describe('joinWithInvite', () => {
  test('grants the member role', async () => {
    await joinAs(inviteeId);
    expect(await server.readRole(babyId, inviteeId)).toBe('member');
  });

  test('returns the baby and the new membership', async () => {
    expect(await joinAs(inviteeId)).toMatchObject({
      baby: { id: babyId, name: 'Mina', ownerId },
      membership: { userId: inviteeId, displayName: 'Alex' },
      wasAlreadyMember: false,
    });
  });

  test('accepts a code in lower case and with spaces', async () => {
    await joinAs(inviteeId, ` ${code.slice(0, 3)} ${code.slice(3)}\n`.toLowerCase());
    expect(await server.readRole(babyId, inviteeId)).toBe('member');
  });

  test('refuses a used code', async () => {
    await joinAs(inviteeId);
    await expectRefusal(joinAs(randomUUID()), 'code-used');
  });

  test('admits one of two simultaneous callers', async () => {
    const userIds = [inviteeId, randomUUID()];
    await Promise.allSettled(userIds.map((userId) => joinAs(userId)));
    const roles = await Promise.all(userIds.map((userId) => server.readRole(babyId, userId)));
    expect(roles.filter(Boolean)).toEqual(['member']);
  });

  test('refuses a late code with "Code expired"', async () => {
    await server.database.invites.doc(code).update({ expiresAt: Date.now() });
    await expect(joinAs(inviteeId)).rejects.toMatchObject({
      message: 'Code expired',
      details: 'code-expired',
    });
  });

  test.each([UNKNOWN_CODE, '', 'ABC', 'AB/CDE', '__AB__'])(
    'refuses %j as unknown',
    async (typedCode) => {
      await expectRefusal(joinAs(inviteeId, typedCode), 'code-unknown');
    },
  );

  test('returns the same membership on a retry', async () => {
    const { membership } = await joinAs(inviteeId);
    expect(await joinAs(inviteeId)).toMatchObject({ membership, wasAlreadyMember: true });
  });

  test("leaves the code unused after an existing member's attempt", async () => {
    await joinAs(await server.addMember(babyId));
    expect(await joinAs(inviteeId)).toMatchObject({ wasAlreadyMember: false });
  });

  test('does not demote an owner who enters their own code', async () => {
    await joinAs(ownerId);
    expect(await server.readRole(babyId, ownerId)).toBe('owner');
  });

  test('does not readmit a removed member with the code that they used', async () => {
    await joinAs(inviteeId);
    await server.callAs(ownerId, 'removeMember', { babyId, userId: inviteeId });
    await expectRefusal(joinAs(inviteeId), 'code-used');
  });

  test('does not readmit a removed member with an earlier code that they left unused', async () => {
    await joinAs(inviteeId, await createCode());
    await server.callAs(ownerId, 'removeMember', { babyId, userId: inviteeId });
    await expectRefusal(joinAs(inviteeId), 'code-unknown');
  });

  test('accepts a code that was created between a removal and its retry', async () => {
    await joinAs(inviteeId);
    await server.callAs(ownerId, 'removeMember', { babyId, userId: inviteeId });
    const laterCode = await createCode();
    await server.callAs(ownerId, 'removeMember', { babyId, userId: inviteeId });
    expect(await joinAs(randomUUID(), laterCode)).toMatchObject({ baby: { id: babyId } });
  });
});

describe('the limit on wrong codes', () => {
  async function enterWrongCodes(count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      await expectRefusal(joinAs(inviteeId, UNKNOWN_CODE), 'code-unknown');
    }
  }

  test('refuses even a valid code after ten failures', async () => {
    await enterWrongCodes(10);
    await expectRefusal(joinAs(inviteeId), 'too-many-attempts');
  });

  test('does not affect another account', async () => {
    await enterWrongCodes(10);
    expect(await joinAs(randomUUID())).toMatchObject({ baby: { id: babyId } });
  });

  test('ends with its window', async () => {
    await enterWrongCodes(10);
    await server.database.rateLimits.doc(inviteeId).update({ windowEndAt: Date.now() });
    expect(await joinAs(inviteeId)).toMatchObject({ baby: { id: babyId } });
  });

  test('is not reset by a successful join', async () => {
    await enterWrongCodes(9);
    await joinAs(inviteeId);
    await enterWrongCodes(1);
    await expectRefusal(joinAs(inviteeId, UNKNOWN_CODE), 'too-many-attempts');
  });

  test('counts simultaneous failures separately', async () => {
    await Promise.all([enterWrongCodes(1), enterWrongCodes(1)]);
    const rateLimit = await server.database.rateLimits.doc(inviteeId).get();
    expect(rateLimit.data()?.failureCount).toBe(2);
  });
});
