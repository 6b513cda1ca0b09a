import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { createCacheBudget } from '../../src/services/sync/cacheBudget';
import {
  BABY_ID,
  buildMemo,
  createTestFamily,
  NOW,
  type TestDevice,
  type TestFamily,
} from './support/testDevice';

const buildRecords = (count: number, spacingMs = MINUTE_MS) =>
  Array.from({ length: count }, (_, index) => ({
    id: String(index).padStart(36, '0'),
    content: buildMemo('Imported', { startAt: NOW - index * spacingMs }),
  }));

let family: TestFamily;
let mom: TestDevice;

beforeEach(async () => {
  family = createTestFamily();
  mom = await family.addDevice({ userId: 'mom' });
});

async function importRecords(device: TestDevice, records: ReturnType<typeof buildRecords>) {
  await family.waitFor(device.log.importEvents(records));
}

test('imported records show offline, and wait apart from edits', async () => {
  mom.setLink('down');
  await importRecords(mom, buildRecords(400));
  expect(mom.listNotes()).toHaveLength(400);
  expect(mom.getStatus()).toMatchObject({ pendingImportCount: 400, pendingEditCount: 0 });
});

test('13,000 records imported offline survive a restart', async () => {
  mom.setLink('down');
  await importRecords(mom, buildRecords(13_000, HOUR_MS));
  await mom.restart();
  expect(mom.getStatus()).toMatchObject({
    pendingImportCount: 13_000,
    wasImportInterrupted: false,
  });
});

test('an upload that was killed resumes', async () => {
  mom.freezeBefore(() => family.listServerEvents().length > 200);
  await importRecords(mom, buildRecords(700));
  expect(family.listServerEvents().length).toBeLessThan(700);
  await mom.restart();
  expect(family.listServerEvents()).toHaveLength(700);
  expect(mom.disk.listKeys(/import-batch/)).toEqual([]);
});

test('an edit is delivered while an import is still being sent', async () => {
  family = createTestFamily({ getLatencyMs: () => 100 });
  const device = await family.addDevice();
  await importRecords(device, buildRecords(3000));
  await device.save('edit', buildMemo('Now'));
  await family.clock.advance(500);
  expect(family.database.findEvent(BABY_ID, 'edit')).toBeDefined();
  expect(device.getStatus().pendingImportCount).toBeGreaterThan(2000);
});

test('an invalid record rejects the import and adds nothing', async () => {
  const records = [
    ...buildRecords(2),
    { id: 'invalid', content: buildMemo('Too much', { amountMl: 501 }) },
  ];
  await expect(mom.log.importEvents(records)).rejects.toThrow('amountMl');
  expect(mom.listNotes()).toEqual([]);
});

test('importing twice offline adds nothing', async () => {
  mom.setLink('down');
  await Promise.all([importRecords(mom, buildRecords(3)), importRecords(mom, buildRecords(3))]);
  expect(mom.getStatus().pendingImportCount).toBe(3);
});

test('a record can be edited or deleted before it is sent', async () => {
  const records = buildRecords(3);
  mom.setLink('down');
  await importRecords(mom, records);
  await mom.save(records[0].id, buildMemo('Edited'));
  await mom.delete(records[1].id);
  await mom.reconnect();
  expect((await family.addDevice()).listNotes()).toEqual(['Imported', 'Edited']);
  expect(mom.getStatus().refusedEdits).toEqual([]);
});

describe.each([
  ['the same device', async () => mom],
  ['a new device of the same member', () => family.addDevice({ userId: 'mom', isOffline: true })],
  ['another member who has not synced', () => family.addDevice({ userId: 'dad', isOffline: true })],
])('a second import from %s', (_, getDevice) => {
  const records = buildRecords(6);

  async function repeatImport() {
    const device = await getDevice();
    await importRecords(device, records);
    await device.reconnect();
    expect(device.getStatus()).toMatchObject({ pendingImportCount: 0, refusedEdits: [] });
    return device;
  }

  beforeEach(() => importRecords(mom, records.slice(0, 4)));

  test('adds only the new records', async () => {
    const device = await repeatImport();
    expect(device.log.recentEvents.getState()).toEqual(mom.log.recentEvents.getState());
    expect(family.listServerEvents()).toHaveLength(6);
  });

  test('keeps a later edit', async () => {
    await mom.save(records[0].id, buildMemo('Edited'));
    expect((await repeatImport()).listNotes()).toContain('Edited');
  });

  test('does not revive a deleted record', async () => {
    await mom.delete(records[0].id);
    expect((await repeatImport()).listNotes()).toHaveLength(5);
  });

  test('does not revive a purged record', async () => {
    await mom.delete(records[0].id);
    family.database.purgeEvent(BABY_ID, records[0].id);
    expect((await repeatImport()).listNotes()).toHaveLength(5);
  });
});

test('a write that the rules refuse loses neither its batch nor itself', async () => {
  const records = buildRecords(20);
  const pauses = Array.from({ length: 9 }, (_, index) => ({
    startAt: NOW + index * 10,
    endAt: NOW + index * 10 + 5,
  }));
  records[7].content = buildMemo('Restless', { type: 'sleep', endAt: NOW + HOUR_MS, pauses });
  await importRecords(mom, records);
  expect(family.listServerEvents()).toHaveLength(20);
});

test('a missing token keeps the outbox', async () => {
  mom.client.session.hasToken = false;
  await importRecords(mom, buildRecords(20));
  mom.client.session.hasToken = true;
  await family.clock.advance(MINUTE_MS);
  expect(family.listServerEvents()).toHaveLength(20);
});

describe('an import several times the size of the storage', () => {
  const records = buildRecords(3000, DAY_MS / 4);
  let device: TestDevice;

  beforeEach(async () => {
    mom.kill();
    device = await family.addDevice({ cacheBudget: createCacheBudget(30_000), isOffline: true });
    device.disk.quota = 60_000;
    await importRecords(device, records);
  });

  test('is sent whole', async () => {
    await device.reconnect();
    expect(family.listServerEvents()).toHaveLength(3000);
    expect(device.problems).toEqual([]);
  });

  test('leaves room for edits', async () => {
    await device.save('edit', buildMemo('Saved'));
    expect(device.getStatus().pendingEditCount).toBe(1);
  });

  test('says so when it was interrupted, until it is run again', async () => {
    await device.restart();
    await device.reconnect();
    await device.restart();
    expect(device.getStatus().wasImportInterrupted).toBe(true);
    await importRecords(device, records);
    expect(device.getStatus().wasImportInterrupted).toBe(false);
    expect(family.listServerEvents()).toHaveLength(3000);
  });
});
