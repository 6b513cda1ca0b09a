import * as v from 'valibot';

import type { User } from '../../src/domain/account/user';
import type { SocialTokenProvider } from '../../src/ports/socialTokenProvider';
import { openSessionService } from '../../src/services/account/sessionService';
import { openBabiesService } from '../../src/services/babies/babiesService';
import type { AccountScope, BabyScope } from '../../src/services/scope';
import { openPersistedStore } from '../../src/services/storage/persistedStore';
import { createFakeAccountBackend, FAKE_PASSWORD } from './fakeAccountBackend';
import {
  createFakeClock,
  createFakeNotifier,
  createMemoryStorage,
  createTestStorage,
  flushPromises,
} from './fakeDevice';

/** Stands in for a baby's services. Its sync status is stored, like the real edit queue. */
async function openFakeBabyServices({
  storage,
  getBabyName,
}: BabyScope & { getBabyName: () => string }) {
  const status = await openPersistedStore(storage, {
    key: 'queue',
    schema: v.any(),
    defaultState: { pendingEditCount: 0, pendingImportCount: 0, refusedEdits: [] },
  });
  return { eventLog: { status }, getBabyName, start: jest.fn(), dispose: jest.fn() };
}

async function openAccountServices(scope: AccountScope) {
  const babies = await openBabiesService({
    ...scope,
    openBabyServices: openFakeBabyServices as never,
  });
  return { babies, start: babies.start, dispose: babies.dispose };
}

/**
 * A phone with the real session and babies services, and a server on which Mom owns the baby
 * "mina" and Dad is a member.
 */
export async function createAccountTestDevice() {
  const clock = createFakeClock(Date.UTC(2024, 2, 1));
  const server = createFakeAccountBackend(clock.getTime);
  const [owner, member, nonMember] = ['Mom', 'Dad', 'Sam'].map((name) => server.addUser(name));
  server.addBaby('mina', owner);
  server.addMember('mina', member);

  const connection = server.connectDevice();
  const keyValueStorage = createMemoryStorage();
  const notifier = createFakeNotifier();
  const backends: ReturnType<typeof connection.openBackend>[] = [];
  const socialTokenProviders: SocialTokenProvider[] = [];
  const recordingOwnerIds = new Set([owner.id, member.id]);

  const openSession = () =>
    openSessionService({
      clock,
      notifier,
      auth: connection.auth,
      socialTokenProviders,
      storage: createTestStorage(keyValueStorage).storage,
      openAccountServices,
      openBackend(userId: string) {
        backends.push({ ...connection.openBackend(userId), close: jest.fn() });
        return backends.at(-1);
      },
      createSoundStore: (userId: string) => ({
        list: async () => (recordingOwnerIds.has(userId) ? [{ id: userId, name: 'Song' }] : []),
        remove: async (id: string) => recordingOwnerIds.delete(id),
      }),
    } as never);

  function getSignedInState() {
    const state = device.session.store.getState();
    if (state.status !== 'signedIn') throw new Error('Expected a signed-in session');
    return state;
  }

  const device = {
    clock,
    server,
    connection,
    keyValueStorage,
    notifier,
    backends,
    socialTokenProviders,
    recordingOwnerIds,
    owner,
    member,
    nonMember,
    session: await openSession(),
    getUser: () => getSignedInState().user,
    getBabies: () => getSignedInState().services.babies,
    getBabiesState: () => device.getBabies().store.getState(),
    getBabyIds: () => device.getBabiesState().babies.map(({ baby }) => baby.id),
    getBabyServices: (babyId = 'mina') =>
      device.getBabiesState().babies.find(({ baby }) => baby.id === babyId)
        ?.services as unknown as Awaited<ReturnType<typeof openFakeBabyServices>>,
    setSyncStatus: (fields: object) =>
      device.getBabyServices().eventLog.status.update((status) => ({ ...status, ...fields })),
    getPendingEditCount: () => device.getBabyServices().eventLog.status.getState().pendingEditCount,
    listStoredKeys: (text: string) =>
      [...keyValueStorage.items.keys()].filter((key) => key.includes(text)),
    scheduleNotification: (id: string) =>
      notifier.schedule(
        { id, channel: 'reminders', title: id, body: '', target: { screen: 'monitor' } },
        Infinity,
      ),
    async signIn({ email }: User) {
      await device.session.signInWithPassword({ email: String(email), password: FAKE_PASSWORD });
      await flushPromises();
    },
    async setOnline(isOnline: boolean) {
      connection.setOnline(isOnline);
      await flushPromises();
    },
    /** Reopens the app from its storage and stops before `start`. */
    async reopen() {
      await device.session.dispose();
      device.session = await openSession();
    },
    async start() {
      device.session.start();
      await flushPromises();
    },
    async restart() {
      await device.reopen();
      await device.start();
    },
  };
  await device.start();
  return device;
}

export async function createSignedInDevice(role: 'owner' | 'member' | 'nonMember') {
  const device = await createAccountTestDevice();
  await device.signIn(device[role]);
  return device;
}
