import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulators';
import { seedAccount, seedBaby, seedEvents } from '../../dev/seed/seedFamily';
import { createTestLogin } from '../../dev/seed/testLogins';
import { createClock } from '../../src/adapters/device/clock';
import { createEventServer } from '../../src/adapters/firebase/eventServer';
import { HISTORY_START } from '../../src/domain/sync/checkpoint';
import { DAY_MS } from '../../src/domain/time/units';
import type { EventLog } from '../../src/services/sync/eventLog';
import { openEventLog } from '../../src/services/sync/openEventLog';
import { createEmitter, createFakeLifecycle, createTestStorage } from '../support/fakeDevice';
import { type ContractAccount, describeServerContract, waitUntil } from './serverContract';
import { buildMemo, NOW } from './support/testDevice';

async function createAccount() {
  const login = createTestLogin(randomUUID(), 'Sam');
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, login.userId);
  connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(app), LOOPBACK_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, EMULATOR_PORTS.functions);
  await seedAccount(login);
  await signInWithEmailAndPassword(getAuth(app), login.email, login.password);
  const context = {
    userId: login.userId,
    getFirestore: () => getFirestore(app),
    getFunctions: () => getFunctions(app),
  };
  return { ...login, events: createEventServer(context) };
}

let accounts: Awaited<ReturnType<typeof createAccount>>[];

async function createFamily() {
  const [owner, member, nonMember] = accounts;
  const babyId = randomUUID();
  await seedBaby({ babyId, name: 'Mina', birthDate: '2025-01-01', members: [owner, member] });
  return { babyId, owner, member, nonMember };
}

beforeAll(async () => {
  // The SDK logs every refusal, and these tests cause them on purpose.
  setLogLevel('silent');
  accounts = await Promise.all([createAccount(), createAccount(), createAccount()]);
});
afterAll(() => Promise.all(getApps().map(deleteApp)));

describe('the Firestore adapter', () => describeServerContract(createFamily));

describe('event logs on Firestore', () => {
  const logs: EventLog[] = [];
  afterEach(() => logs.splice(0).forEach((log) => log.dispose()));

  async function openLog(account: ContractAccount, babyId: string) {
    const log = await openEventLog({
      userId: account.userId,
      babyId,
      backend: account,
      storage: createTestStorage().storage,
      clock: createClock(),
      lifecycle: createFakeLifecycle(),
      connectivity: createEmitter<boolean>(),
      createId: randomUUID,
    });
    logs.push(log);
    return log;
  }

  test('two members who import overlapping files at once end with one copy of each record', async () => {
    const { babyId, owner, member } = await createFamily();
    const records = Array.from({ length: 40 }, (_, index) => ({
      id: `record-${index}`,
      content: buildMemo('Imported', { startAt: NOW - index * DAY_MS }),
    }));
    const [first, second] = [await openLog(owner, babyId), await openLog(member, babyId)];
    await first.importEvents(records.slice(0, 35));
    await second.importEvents(records.slice(3));

    logs.forEach((log) => log.start());
    await waitUntil(() => logs.every(({ status }) => status.getState().pendingImportCount === 0));

    const events = await first.fetchAllEvents();
    expect(events).toHaveLength(40);
    expect(await second.fetchAllEvents()).toEqual(events);
  });

  describe('events of a type that a later release added', () => {
    let babyId: string;
    let log: EventLog;

    beforeEach(async () => {
      const family = await createFamily();
      babyId = family.babyId;
      log = await openLog(family.owner, babyId);
      jest.spyOn(console, 'warn').mockImplementation();
    });
    afterEach(() => jest.restoreAllMocks());

    function storeEvents(count: number, fields: object) {
      const event = { ...buildMemo('Readable'), createdBy: 'author', ...fields };
      return seedEvents(babyId, new Array(count).fill(event));
    }

    test('do not keep the log from confirming that it is up to date', async () => {
      log.start();
      await waitUntil(() => log.status.getState().connection === 'online');
      await storeEvents(1, { type: 'temperature' });
      expect(await log.confirmUpToDate()).toBe(true);
    });

    test('do not hide older history when they fill a page', async () => {
      await storeEvents(1, { startAt: NOW - DAY_MS });
      await storeEvents(2, { type: 'temperature' });
      const request = { babyId, after: HISTORY_START, minStartAt: 0, limit: 2 };
      expect(await accounts[0].events.fetchHistory(request)).toMatchObject([{ type: 'memo' }]);
    });
  });
});
