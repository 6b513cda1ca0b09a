import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { BulkWriter, type Query } from 'firebase-admin/firestore';

import { createServerContext } from '../../functions/src/context';
import { PAGE_SIZE } from '../../functions/src/paging';
import { purgeExpiredData } from '../../functions/src/purge/purgeExpiredData';
import type { CareEvent } from '../../src/domain/events/careEvent';
import { DAY_MS } from '../../src/domain/time/units';
import { BABY_PROFILE, buildDeletionRequestDocument } from '../support/buildDocuments';
import { buildEvent } from '../support/buildEvent';
import { FIXTURE_CONTENT } from '../support/eventFixtures';
import { createTestServer, expectRefusal } from './testServer';

const server = createTestServer();
const { database } = server;
const auth = getAuth(server.app);
let babyId: string;
let ownerId: string;

beforeEach(async () => {
  ({ babyId, ownerId } = await server.createFamily());
});
afterAll(server.close);

function requestDeletion(userId: string): Promise<null> {
  return server.callAs(userId, 'requestDeletion', {});
}

function buildOwnerEvent(fields: Partial<CareEvent> = {}): CareEvent {
  return buildEvent({ ...FIXTURE_CONTENT, babyId, createdBy: ownerId, ...fields });
}

async function countDocuments<Document>(query: Query<Document>): Promise<number> {
  return (await query.count().get()).data().count;
}

async function readRequestStatus(userId: string): Promise<string | undefined> {
  return (await database.deletionRequests.doc(userId).get()).data()?.status;
}

async function readOwnerId(): Promise<string | undefined> {
  return (await database.babies.doc(babyId).get()).data()?.ownerId;
}

describe('requestDeletion', () => {
  test("removes the user's documents in every family", async () => {
    await server.callAs(ownerId, 'createInvite', { babyId });
    await server.callAs(ownerId, 'createBaby', {
      babyId: randomUUID(),
      profile: BABY_PROFILE,
      displayName: 'Sam',
    });

    await requestDeletion(ownerId);

    expect({
      users: await countDocuments(database.users.where('id', '==', ownerId)),
      memberships: await countDocuments(database.memberships.where('userId', '==', ownerId)),
      invites: await countDocuments(database.invites.where('createdBy', '==', ownerId)),
      settings: await countDocuments(database.reminderSettings.where('userId', '==', ownerId)),
    }).toEqual({ users: 0, memberships: 0, invites: 0, settings: 0 });
  });

  test('removes the Auth user', async () => {
    await auth.createUser({ uid: ownerId });
    await requestDeletion(ownerId);
    await expect(auth.getUser(ownerId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('keeps a queued baby queued on a retry', async () => {
    await requestDeletion(ownerId);
    await requestDeletion(ownerId);
    const request = await database.deletionRequests.doc(ownerId).get();
    expect(request.data()).toMatchObject({ status: 'pending', orphanedBabyIds: [babyId] });
  });

  test('by the owner promotes only the longest-standing member', async () => {
    const firstMemberId = await server.addMember(babyId);
    const secondMemberId = await server.addMember(babyId);

    await requestDeletion(ownerId);

    expect(await readOwnerId()).toBe(firstMemberId);
    expect(await server.readRole(babyId, firstMemberId)).toBe('owner');
    expect(await server.readRole(babyId, secondMemberId)).toBe('member');
  });

  test('by a member keeps the owner', async () => {
    await requestDeletion(await server.addMember(babyId));
    await server.runPurge();
    expect(await readOwnerId()).toBe(ownerId);
  });

  test("leaves the user's events editable by the remaining family", async () => {
    const memberId = await server.addMember(babyId);
    const event = buildOwnerEvent();
    await server.storeEvents([event]);
    await requestDeletion(ownerId);
    await server.runPurge();

    const edit = { operation: 'update', event: { ...event, updatedAt: Date.now(), opId: 'edit' } };
    expect(await server.callAs(memberId, 'applyEdit', edit)).toMatchObject({ outcome: 'applied' });
  });

  test('by both members at once leaves no baby behind', async () => {
    const memberId = await server.addMember(babyId);
    await Promise.allSettled([requestDeletion(ownerId), requestDeletion(memberId)]);
    await server.runPurge();
    expect(await readOwnerId()).toBeUndefined();
  });
});

describe('a deletion that was interrupted after recording its request', () => {
  async function interruptDeletion(userId: string): Promise<void> {
    await database.deletionRequests.doc(userId).set(buildDeletionRequestDocument(userId));
  }

  test('is finished by the purge', async () => {
    await auth.createUser({ uid: ownerId });
    await interruptDeletion(ownerId);

    await server.runPurge();

    expect(await server.readRole(babyId, ownerId)).toBeUndefined();
    expect(await readOwnerId()).toBeUndefined();
    await expect(auth.getUser(ownerId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test("admits nobody through the user's remaining invites", async () => {
    const { code } = await server.callAs(ownerId, 'createInvite', { babyId });
    await interruptDeletion(ownerId);
    await expectRefusal(
      server.callAs(randomUUID(), 'joinWithInvite', { code, displayName: 'Alex' }),
      'code-unknown',
    );
  });

  test('stays pending without blocking later requests when it fails again', async () => {
    const laterFamily = await server.createFamily();
    await interruptDeletion(ownerId);
    await requestDeletion(laterFamily.ownerId);
    async function deleteUser(userId: string): Promise<void> {
      if (userId === ownerId) throw new Error('Auth is unavailable');
    }

    const purge = purgeExpiredData({ ...createServerContext(server.app), auth: { deleteUser } });

    await expect(purge).rejects.toThrow('purge step(s) failed');
    expect(await readRequestStatus(ownerId)).toBe('pending');
    expect(await readRequestStatus(laterFamily.ownerId)).toBe('done');
  });
});

describe('purgeExpiredData', () => {
  test("removes a sole member's baby with its events", async () => {
    await server.storeEvents(Array.from({ length: 50 }, () => buildOwnerEvent()));
    await requestDeletion(ownerId);

    await server.runPurge();

    expect(await readOwnerId()).toBeUndefined();
    expect(await countDocuments(database.getEvents(babyId))).toBe(0);
  });

  test("keeps a baby's id reserved while any of its events remain", async () => {
    await server.storeEvents([buildOwnerEvent()]);
    await requestDeletion(ownerId);
    const deleteSpy = jest
      .spyOn(BulkWriter.prototype, 'delete')
      .mockRejectedValueOnce(new Error('Firestore is unavailable'));
    await expect(server.runPurge()).rejects.toThrow('purge step(s) failed');
    deleteSpy.mockRestore();

    const request = { babyId, profile: BABY_PROFILE, displayName: 'Alex' };
    await expectRefusal(server.callAs(randomUUID(), 'createBaby', request), 'baby-id-in-use');
  });

  test('marks a deletion request done', async () => {
    await requestDeletion(ownerId);
    await server.runPurge();
    expect(await readRequestStatus(ownerId)).toBe('done');
  });

  test.each([
    { deleted: true, ageDays: 30, expectedCount: 0 },
    { deleted: true, ageDays: 29, expectedCount: 1 },
    { deleted: false, ageDays: 400, expectedCount: 1 },
  ])(
    'leaves $expectedCount of an event with deleted $deleted, synced $ageDays days ago',
    async ({ deleted, ageDays, expectedCount }) => {
      await server.storeEvents([buildOwnerEvent({ deleted })], Date.now() - ageDays * DAY_MS);
      await server.runPurge();
      expect(await countDocuments(database.getEvents(babyId))).toBe(expectedCount);
    },
  );

  test('pages through tombstones of several babies that share one syncedAt', async () => {
    const babyIds = [babyId, randomUUID()];
    const syncedAt = Date.now() - 31 * DAY_MS;
    for (const id of babyIds) {
      const tombstones = Array.from({ length: PAGE_SIZE + 1 }, () =>
        buildOwnerEvent({ babyId: id, deleted: true }),
      );
      await server.storeEvents(tombstones, syncedAt);
    }

    await server.runPurge();

    expect(await Promise.all(babyIds.map((id) => countDocuments(database.getEvents(id))))).toEqual([
      0, 0,
    ]);
  });

  test.each([
    { ageDays: 30, expectedCount: 0 },
    { ageDays: 29, expectedCount: 1 },
  ])(
    'leaves $expectedCount of an invite that expired $ageDays days ago',
    async ({ ageDays, expectedCount }) => {
      const { code } = await server.callAs(ownerId, 'createInvite', { babyId });
      await database.invites.doc(code).update({ expiresAt: Date.now() - ageDays * DAY_MS });
      await server.runPurge();
      expect(await countDocuments(database.invites.where('babyId', '==', babyId))).toBe(
        expectedCount,
      );
    },
  );
});
