import { randomUUID } from 'node:crypto';

import { addSchemaVersion } from '../../src/domain/server/documents';
import { BABY_PROFILE } from '../support/buildDocuments';
import { buildEvent } from '../support/buildEvent';
import { FIXTURE_CONTENT } from '../support/eventFixtures';
import { createTestServer, expectRefusal } from './testServer';

const server = createTestServer();
const { database } = server;
let babyId: string;
let ownerId: string;
let memberId: string;

beforeEach(async () => {
  ({ babyId, ownerId } = await server.createFamily());
  memberId = await server.addMember(babyId);
});
afterAll(server.close);

const deleteBabyAs = (callerId: string) => server.callAs(callerId, 'deleteBaby', { babyId });

const createBabyAs = (callerId: string, id: string) =>
  server.callAs(callerId, 'createBaby', { babyId: id, profile: BABY_PROFILE, displayName: 'Sam' });

test("removes every member's membership and reminder settings at once", async () => {
  await deleteBabyAs(ownerId);
  const memberships = await database.memberships.where('babyId', '==', babyId).get();
  const settings = await database.reminderSettings.where('babyId', '==', babyId).get();
  expect([memberships.size, settings.size]).toEqual([0, 0]);
});

test('refuses a member', async () => {
  await expectRefusal(deleteBabyAs(memberId), 'not-owner');
});

test('refuses a non-member', async () => {
  await expectRefusal(deleteBabyAs(randomUUID()), 'not-owner');
});

test('admits nobody through an earlier invite', async () => {
  const { code } = await server.callAs(ownerId, 'createInvite', { babyId });
  await deleteBabyAs(ownerId);
  const join = server.callAs(randomUUID(), 'joinWithInvite', { code, displayName: 'Alex' });
  await expectRefusal(join, 'code-unknown');
});

test('keeps a former member from reclaiming the id before the purge', async () => {
  await deleteBabyAs(ownerId);
  await expectRefusal(createBabyAs(memberId, babyId), 'baby-id-in-use');
});

test('can be repeated before and after the purge', async () => {
  await deleteBabyAs(ownerId);
  expect(await deleteBabyAs(ownerId)).toBeNull();
  await server.runPurge();
  expect(await deleteBabyAs(ownerId)).toBeNull();
});

test('leaves no document of the baby after the purge', async () => {
  const event = buildEvent({ ...FIXTURE_CONTENT, babyId });
  await server.storeEvents([event]);
  await database.purgeLogs.doc(babyId).set(addSchemaVersion({ eventIds: ['purged'] }));

  await deleteBabyAs(ownerId);
  await server.runPurge();

  const snapshots = await database.firestore.getAll(
    database.getEvents(babyId).doc(event.id),
    database.babies.doc(babyId),
    database.purgeLogs.doc(babyId),
    database.babyDeletions.doc(babyId),
  );
  expect(snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path)).toEqual([]);
});

test("keeps the owner's other baby", async () => {
  const { baby } = await createBabyAs(ownerId, randomUUID());
  await deleteBabyAs(ownerId);
  await server.runPurge();
  expect((await database.babies.doc(baby.id).get()).exists).toBe(true);
  expect(await server.readRole(baby.id, ownerId)).toBe('owner');
});
