import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulators';
import { type CallContext, createServerContext } from '../../functions/src/context';
import { applyEdit } from '../../functions/src/events/applyEdit';
import { joinWithInvite } from '../../functions/src/family/joinWithInvite';
import { purgeExpiredData } from '../../functions/src/purge/purgeExpiredData';
import { createAccountServer } from '../../src/adapters/firebase/accountServer';
import { createEventServer } from '../../src/adapters/firebase/eventServer';
import { createFamilyServer } from '../../src/adapters/firebase/familyServer';
import { createReminderServer } from '../../src/adapters/firebase/reminderServer';
import { COLLECTIONS } from '../../src/domain/server/collections';
import { DAY_MS } from '../../src/domain/time/units';
import type { ServerObserver } from '../../src/ports/serverObserver';
import type { Unsubscribe } from '../../src/ports/subscription';
import { createTestServer } from '../functions/testServer';
import { EXPECTED_EVENTS, FIRESTORE_DOCUMENTS, FIXTURE_TIME } from './formatFixtures';

const server = createTestServer();
const clientApp = initializeApp({ projectId: server.app.options.projectId });
connectFirestoreEmulator(getFirestore(clientApp), LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
  mockUserToken: { sub: 'user-mom' },
});
const client = {
  userId: 'user-mom',
  getFirestore: () => getFirestore(clientApp),
  getFunctions: jest.fn(),
};
const events = createEventServer(client);
const family = createFamilyServer(client);

const createContext = (callerId: string): CallContext => ({
  ...createServerContext(server.app),
  callerId,
  now: FIXTURE_TIME,
});

async function storeFixture() {
  const { firestore } = server.database;
  const batch = firestore.batch();
  for (const [path, { syncedAt, ...fields }] of Object.entries(FIRESTORE_DOCUMENTS)) {
    if (typeof syncedAt === 'string') fields.syncedAt = Timestamp.fromDate(new Date(syncedAt));
    batch.set(firestore.doc(path), fields);
  }
  await batch.commit();
}

function readFirstValue<Value>(subscribe: (observer: ServerObserver<Value>) => Unsubscribe) {
  let unsubscribe: Unsubscribe;
  return new Promise<Value>((onValue, onError) => {
    unsubscribe = subscribe({ onValue, onError });
  }).finally(() => unsubscribe());
}

async function buildEdit(eventId: string) {
  const [stored] = await events.fetchEventsById('mina', [eventId]);
  const event = { ...stored, note: 'Edited', updatedAt: FIXTURE_TIME, opId: 'edit' };
  return { operation: 'update' as const, event };
}

afterAll(() => Promise.all([deleteApp(clientApp), server.close()]));

test('the fixture has a document in every collection', () => {
  const collections = Object.keys(FIRESTORE_DOCUMENTS).map((path) => path.split('/').at(-2));
  expect(new Set(collections)).toEqual(new Set(Object.values(COLLECTIONS)));
});

describe('the adapters read', () => {
  beforeAll(storeFixture);

  test('the profile', async () => {
    const record = await readFirstValue(createAccountServer(client).subscribeToAccount);
    expect(record).toEqual({ status: 'active', displayName: 'Mom' });
  });

  test("the account's baby ids", async () => {
    expect(await readFirstValue(family.subscribeToBabyIds)).toEqual(['mina']);
  });

  test('the family', async () => {
    expect(await readFirstValue((observer) => family.subscribeToFamily('mina', observer))).toEqual({
      baby: FIRESTORE_DOCUMENTS['babies/mina'],
      members: [
        FIRESTORE_DOCUMENTS['memberships/mina_user-mom'],
        FIRESTORE_DOCUMENTS['memberships/mina_user-dad'],
      ],
    });
  });

  test('the invite', async () => {
    const invite = await readFirstValue((observer) => family.subscribeToInvite('WREN24', observer));
    expect(invite).toEqual({ isUnused: true });
  });

  test('the reminder settings', async () => {
    const { subscribeToSettings } = createReminderServer(client);
    expect(await readFirstValue((observer) => subscribeToSettings('mina', observer))).toEqual({
      settings: {
        feedOn: true,
        feedLeadMin: 15,
        feedMethod: 'recentFeeds',
        medOn: true,
        mutedMedicines: ['Iron'],
      },
      pushToken: 'push-token',
      updatedAt: FIXTURE_TIME - DAY_MS,
    });
  });

  test('every event', async () => {
    const request = { babyId: 'mina', after: { value: 0, eventId: null }, limit: 50 };
    expect(await events.fetchOldestEvents(request)).toEqual(EXPECTED_EVENTS);
  });
});

describe('the server', () => {
  beforeEach(storeFixture);

  test("accepts the creator's direct edit of an event", async () => {
    expect(await events.writeEdit(await buildEdit('nursing'))).toBe('written');
  });

  test("applies another member's edit of an event", async () => {
    const edit = await buildEdit('bottle');
    expect(await applyEdit(createContext('user-dad'), edit)).toMatchObject({
      outcome: 'applied',
      event: edit.event,
    });
  });

  test('refuses a create whose id is in the purge log', async () => {
    const { event } = await buildEdit('first-memo');
    const replay = { ...event, id: 'purged-memo', updatedAt: event.startAt };
    const result = await applyEdit(createContext('user-mom'), {
      operation: 'create',
      event: replay,
    });
    expect(result.outcome).toBe('gone');
  });

  test('redeems the invite', async () => {
    const request = { code: 'WREN24', displayName: 'Gran' };
    const { membership } = await joinWithInvite(createContext('user-gran'), request);
    expect(membership).toMatchObject({ babyId: 'mina', role: 'member' });
  });

  test('enforces the rate limit', async () => {
    const request = { code: 'WREN24', displayName: 'Alex' };
    await expect(joinWithInvite(createContext('user-limited'), request)).rejects.toMatchObject({
      reason: 'too-many-attempts',
    });
  });

  test('finishes the pending deletions of an account and of a baby', async () => {
    await purgeExpiredData({ ...createServerContext(server.app), now: FIXTURE_TIME });
    const babies = await server.database.babies.get();
    expect(babies.docs.map(({ id }) => id)).toEqual(['mina']);
  });
});
