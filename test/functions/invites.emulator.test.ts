import { randomUUID } from 'node:crypto';

import { isInviteCode } from '../../src/domain/family/inviteCode';
import type { CallableResponses } from '../../src/domain/server/callables';
import { HOUR_MS } from '../../src/domain/time/units';
import { createTestServer, expectRefusal } from './testServer';

const UNKNOWN_CODE = 'ZZZZZZ';

const server = createTestServer();
let babyId: string;
let ownerId: string;
let guestId: string;
let code: string;

async function createCode(callerId = ownerId): Promise<string> {
  return (await server.callAs(callerId, 'createInvite', { babyId })).code;
}

function joinAs(userId: string, typedCode = code): Promise<CallableResponses['joinWithInvite']> {
  return server.callAs(userId, 'joinWithInvite', { code: typedCode, displayName: 'Alex' });
}

beforeEach(async () => {
  ({ babyId, ownerId } = await server.createFamily());
  guestId = randomUUID();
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

  test('refuses a stranger', async () => {
    await expectRefusal(createCode(guestId), 'not-owner');
  });

  test('keeps five codes open at once', async () => {
    for (let index = 0; index < 4; index++) await createCode();
    expect(await joinAs(guestId)).toMatchObject({ baby: { id: babyId } });
  });

  test('expires the oldest code when a sixth is created', async () => {
    for (let index = 0; index < 5; index++) await createCode();
    await expectRefusal(joinAs(guestId), 'code-expired');
  });
});

describe('joinWithInvite', () => {
  test('grants the member role', async () => {
    await joinAs(guestId);
    expect(await server.readRole(babyId, guestId)).toBe('member');
  });

  test('returns the baby and the new membership', async () => {
    expect(await joinAs(guestId)).toMatchObject({
      baby: { id: babyId, name: 'Mina', ownerId },
      membership: { userId: guestId, displayName: 'Alex' },
      wasAlreadyMember: false,
    });
  });

  test('accepts a code in lower case and with spaces', async () => {
    await joinAs(guestId, ` ${code.slice(0, 3)} ${code.slice(3)}\n`.toLowerCase());
    expect(await server.readRole(babyId, guestId)).toBe('member');
  });

  test('refuses a used code', async () => {
    await joinAs(guestId);
    await expectRefusal(joinAs(randomUUID()), 'code-used');
  });

  test('admits one of two simultaneous callers', async () => {
    const userIds = [guestId, randomUUID()];
    await Promise.allSettled(userIds.map((userId) => joinAs(userId)));
    const roles = await Promise.all(userIds.map((userId) => server.readRole(babyId, userId)));
    expect(roles.filter(Boolean)).toEqual(['member']);
  });

  test('refuses a late code with "Code expired"', async () => {
    await server.database.invites.doc(code).update({ expiresAt: Date.now() });
    await expect(joinAs(guestId)).rejects.toMatchObject({
      message: 'Code expired',
      details: 'code-expired',
    });
  });

  test.each([UNKNOWN_CODE, '', 'ABC', 'AB/CDE', '__AB__'])(
    'refuses %j as unknown',
    async (typedCode) => {
      await expectRefusal(joinAs(guestId, typedCode), 'code-unknown');
    },
  );

  test('returns the same membership on a retry', async () => {
    const { membership } = await joinAs(guestId);
    expect(await joinAs(guestId)).toMatchObject({ membership, wasAlreadyMember: true });
  });

  test("leaves the code unused after an existing member's attempt", async () => {
    await joinAs(await server.addMember(babyId));
    expect(await joinAs(guestId)).toMatchObject({ wasAlreadyMember: false });
  });

  test('does not demote an owner who enters their own code', async () => {
    await joinAs(ownerId);
    expect(await server.readRole(babyId, ownerId)).toBe('owner');
  });

  test('does not readmit a removed member with the code that they used', async () => {
    await joinAs(guestId);
    await server.callAs(ownerId, 'removeMember', { babyId, userId: guestId });
    await expectRefusal(joinAs(guestId), 'code-used');
  });

  test('does not readmit a removed member with an earlier code that they left unused', async () => {
    await joinAs(guestId, await createCode());
    await server.callAs(ownerId, 'removeMember', { babyId, userId: guestId });
    await expectRefusal(joinAs(guestId), 'code-unknown');
  });

  test('accepts a code that was created between a removal and its retry', async () => {
    await joinAs(guestId);
    await server.callAs(ownerId, 'removeMember', { babyId, userId: guestId });
    const laterCode = await createCode();
    await server.callAs(ownerId, 'removeMember', { babyId, userId: guestId });
    expect(await joinAs(randomUUID(), laterCode)).toMatchObject({ baby: { id: babyId } });
  });
});

describe('the limit on wrong codes', () => {
  async function enterWrongCodes(count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      await expectRefusal(joinAs(guestId, UNKNOWN_CODE), 'code-unknown');
    }
  }

  test('refuses even a valid code after ten failures', async () => {
    await enterWrongCodes(10);
    await expectRefusal(joinAs(guestId), 'too-many-attempts');
  });

  test('does not affect another account', async () => {
    await enterWrongCodes(10);
    expect(await joinAs(randomUUID())).toMatchObject({ baby: { id: babyId } });
  });

  test('ends with its window', async () => {
    await enterWrongCodes(10);
    await server.database.rateLimits.doc(guestId).update({ windowEndAt: Date.now() });
    expect(await joinAs(guestId)).toMatchObject({ baby: { id: babyId } });
  });

  test('is not reset by a successful join', async () => {
    await enterWrongCodes(9);
    await joinAs(guestId);
    await enterWrongCodes(1);
    await expectRefusal(joinAs(guestId, UNKNOWN_CODE), 'too-many-attempts');
  });

  test('counts simultaneous failures separately', async () => {
    await Promise.all([enterWrongCodes(1), enterWrongCodes(1)]);
    const rateLimit = await server.database.rateLimits.doc(guestId).get();
    expect(rateLimit.data()?.failureCount).toBe(2);
  });
});
