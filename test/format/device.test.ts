import { SECOND_MS } from '../../src/domain/time/units';
import { openAppServices } from '../../src/services/composition/appServices';
import { FAKE_PASSWORD } from '../support/fakeAccountBackend';
import { createFakePorts } from '../support/fakePorts';
import { DEVICE_DOCUMENTS, EXPECTED_EVENTS, FIXTURE_TIME } from './formatFixtures';

const getStoredData = (key: string) => DEVICE_DOCUMENTS[`hushwren/users/user-mom/${key}`].data;

/** Opens the real services, without starting them, on a phone that holds the fixture. */
async function openFixture() {
  const device = createFakePorts(FIXTURE_TIME);
  const { auth, clock, keyValueStorage } = device.ports;
  for (const [key, document] of Object.entries(DEVICE_DOCUMENTS)) {
    keyValueStorage.items.set(key, JSON.stringify(document));
  }
  const getItem = jest.spyOn(keyValueStorage, 'getItem');
  await auth.signInWithPassword({ email: 'mom@example.com', password: FAKE_PASSWORD });

  const app = await openAppServices(device.ports);
  const session = app.session.store.getState();
  if (session.status !== 'signedIn') throw new Error('Expected a signed-in session');
  const [openBaby] = session.services.babies.store.getState().babies;

  return {
    ...device,
    ...openBaby.services,
    app,
    user: session.user,
    account: session.services,
    listReadKeys: () => getItem.mock.calls.map(([key]) => key),
    async startOffline() {
      app.ensureStarted();
      device.setOnline(false);
      await clock.advance(SECOND_MS);
    },
    async loadAllEvents() {
      const query = openBaby.services.eventLog.queryRange({ startAt: 0, endAt: FIXTURE_TIME });
      const unsubscribe = query.subscribe(() => {});
      await clock.advance(SECOND_MS);
      unsubscribe();
      return query.getState();
    },
  };
}

let phone: Awaited<ReturnType<typeof openFixture>>;

beforeEach(async () => {
  phone = await openFixture();
});
afterEach(() => phone.app.session.dispose());

describe('the whole storage', () => {
  beforeEach(async () => {
    await phone.startOffline();
    await phone.loadAllEvents();
  });

  test('opens without a report of damage', () => {
    expect(phone.app.storageProblem.getState()).toBeNull();
  });

  test('has exactly the keys that the app reads, besides those of a deleted account', () => {
    const expectedKeys = Object.keys(DEVICE_DOCUMENTS).filter((key) => !key.includes('user-sam'));
    expect(new Set(phone.listReadKeys())).toEqual(new Set(expectedKeys));
  });

  test('loses the account that is marked for deletion', async () => {
    const keys = await phone.ports.keyValueStorage.getAllKeys();
    expect(keys.filter((key) => key.includes('user-sam'))).toEqual([]);
  });
});

describe('the account', () => {
  test('has its session', () => {
    expect(phone.user).toEqual(DEVICE_DOCUMENTS['hushwren/session'].data);
  });

  test('has its families', () => {
    const { babies, activeBabyId } = phone.account.babies.store.getState();
    const families = babies.map(({ baby, members }) => ({ baby, members }));
    expect({ families, activeBabyId }).toEqual(getStoredData('families'));
  });

  test.each<[string, () => { getState(): unknown }]>([
    ['preferences', () => phone.account.preferences],
    ['removals', () => phone.account.babies.removals],
    ['invites', () => phone.account.babies.invites.store],
    ['player', () => phone.account.playback.settings],
    ['monitorSettings', () => phone.account.monitor.settings],
    ['monitorHistory', () => phone.account.monitor.history],
    ['bedtime', () => phone.account.bedtime.store],
    ['babies/mina/stopwatch', () => phone.stopwatch.store],
  ])('has the content of %s', (key, getStore) => {
    expect(getStore().getState()).toEqual(getStoredData(key));
  });

  test('has its recording as the bedtime sound', () => {
    expect(phone.account.soundLibrary.getBedtimeSound('mina')).toEqual({
      kind: 'voice',
      id: 'recording-1',
      title: 'Dad humming',
      durationSec: 42.5,
    });
  });

  test('reports the monitor session that was running', () => {
    const { summary } = phone.account.monitor.store.getState();
    expect(summary).toMatchObject({ id: 'session-2', wasKilled: true });
  });

  test('has its reminder settings', () => {
    const settings = phone.account.reminders.getSettings('mina');
    expect(getStoredData('reminderSettings')).toHaveProperty('mina.settings', settings);
  });

  test('does not schedule a dismissed reminder again', async () => {
    await phone.startOffline();
    expect(phone.account.reminders.store.getState().mina).toEqual({ due: [], upcoming: [] });
  });
});

describe('the event log', () => {
  test('shows the cached events with the queue and the import outbox laid over them', async () => {
    const cachedEvents = EXPECTED_EVENTS.filter(({ id, deleted }) => !deleted && id !== 'bottle');
    const expectedEvents = [
      ...cachedEvents,
      expect.objectContaining({ id: 'bottle', amountMl: 150 }),
      expect.objectContaining({ id: 'unsent-memo', note: 'First laugh' }),
      expect.objectContaining({ id: 'imported-diaper', diaperKind: 'wet' }),
    ];
    await phone.startOffline();

    const { events, status } = await phone.loadAllEvents();

    expect(status).toBe('complete');
    expect(events).toHaveLength(expectedEvents.length);
    expect(events).toEqual(expect.arrayContaining(expectedEvents));
  });

  test('reports the unsent records and the refused edit', () => {
    expect(phone.eventLog.status.getState()).toMatchObject({
      pendingEditCount: 2,
      pendingImportCount: 1,
      refusedEdits: [{ reason: 'gone', event: { id: 'purged-memo', note: 'Too late' } }],
    });
  });

  test('sends the queue and the import outbox once online', async () => {
    await phone.startOffline();
    phone.setOnline(true);
    await phone.ports.clock.advance(SECOND_MS);
    expect(phone.listServerEvents().map(({ id }) => id)).toEqual(
      expect.arrayContaining(['unsent-memo', 'imported-diaper']),
    );
  });
});
