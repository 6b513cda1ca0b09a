import { OVERLAP_MS } from '../../src/domain/sync/checkpoint';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { buildEvent } from '../support/buildEvent';
import {
  BABY_ID,
  buildHistory,
  buildMemo,
  createTestFamily,
  NOW,
  type TestDevice,
  type TestFamily,
} from './support/testDevice';

let family: TestFamily;
beforeEach(() => void (family = createTestFamily()));

describe('a new device', () => {
  test('shows today before older history arrives', async () => {
    family = createTestFamily({ getLatencyMs: () => 50 });
    family.database.commit(buildHistory(3000, HOUR_MS));
    const device = await family.addDevice();
    await family.clock.advance(300);
    expect(device.log.recentEvents.getState().at(-1)?.startAt).toBe(NOW);
    expect(device.client.session.readCount).toBeLessThan(250);
  });

  test('does not take being offline for an empty log', async () => {
    family.database.commit(buildHistory(3, HOUR_MS));
    const device = await family.addDevice({ isOffline: true });
    await family.clock.advance(MINUTE_MS);
    expect(device.getStatus().hasRecentEvents).toBe(false);
    await device.reconnect();
    expect(device.getStatus().hasRecentEvents).toBe(true);
    expect(device.listNotes()).toHaveLength(3);
  });

  test('finishes its first sync on a slow link without resetting it', async () => {
    family = createTestFamily({ getLatencyMs: () => 2 * SECOND_MS });
    family.database.commit(buildHistory(3, HOUR_MS));
    const device = await family.addDevice();
    const resetConnection = jest.spyOn(device.client.events, 'resetConnection');
    await family.clock.advance(MINUTE_MS);
    expect(device.listNotes()).toHaveLength(3);
    expect(resetConnection).not.toHaveBeenCalled();
  });

  test('resumes an interrupted download where it stopped', async () => {
    family = createTestFamily({ getLatencyMs: () => 50 });
    family.database.commit(buildHistory(2000, HOUR_MS));
    const device = await family.addDevice();
    await family.clock.advance(SECOND_MS);
    expect(device.getStatus()).toMatchObject({ hasRecentEvents: true, isBackfilling: true });
    const { readCount } = device.client.session;
    await device.restart();
    await family.clock.advance(10 * SECOND_MS);
    expect(readCount + device.client.session.readCount).toBeLessThan(2100);
    expect((await device.loadRange()).events).toHaveLength(2000);
  });
});

describe('the cursor', () => {
  test('an edit that was queued for days still arrives', async () => {
    const [mom, dad] = [await family.addDevice({ isOffline: true }), await family.addDevice()];
    await mom.save('a', buildMemo('Queued'));
    family.clock.setTime(NOW + 3 * DAY_MS);
    await dad.save('b', buildMemo('Newer'));
    dad.kill();
    await mom.reconnect();
    await dad.restart();
    expect(dad.listNotes()).toEqual(['Queued', 'Newer']);
  });

  test('a batch larger than a page arrives whole', async () => {
    const device = await family.addDevice();
    family.database.commit(buildHistory(450, MINUTE_MS));
    await family.clock.advance(0);
    expect(device.listNotes()).toHaveLength(450);
  });

  test.each(['chunk', 'manifest'])(
    'a change survives a kill before the %s is written',
    async (document) => {
      const device = await family.addDevice();
      device.freezeBefore((key) => key.includes(document));
      family.database.commit(buildHistory(3, 8 * DAY_MS));
      await family.clock.advance(0);
      await device.restart();
      await device.reopen();
      expect(device.listNotes()).toHaveLength(3);
    },
  );

  describe.each([1, 50])('behind a window of %i changes', (changeCount) => {
    const lateStamp = (NOW - SECOND_MS) * 1000;
    const events = buildHistory(changeCount, MINUTE_MS);
    let device: TestDevice;

    beforeEach(async () => {
      device = await family.addDevice();
      family.database.commit(events, lateStamp - 1);
      family.database.commit([buildEvent({ type: 'memo', startAt: NOW })]);
      await family.clock.advance(0);
    });

    test('a record that committed late is found at the next launch', async () => {
      device.kill();
      family.database.commit([buildEvent({ type: 'memo', startAt: NOW, note: 'Late' })], lateStamp);
      await device.restart();
      expect(device.listNotes()).toContain('Late');
    });

    test('an edit that commits after the next launch is found once the overlap has passed', async () => {
      await device.restart();
      family.database.commit(
        [{ ...events[0], note: 'Late', updatedAt: events[0].updatedAt + 1 }],
        lateStamp,
      );
      await family.clock.advance(OVERLAP_MS);
      expect(device.listNotes()).toContain('Late');
    });
  });
});

describe('a relaunch with 7,000 events and nothing new reads under 30 documents', () => {
  const events = buildHistory(7000, HOUR_MS);

  async function countRelaunchReads(device: TestDevice) {
    await device.restart();
    await family.clock.advance(10 * MINUTE_MS);
    return device.client.session.readCount;
  }

  test('when they were logged over months', async () => {
    events.forEach((event) => family.database.commit([event], event.startAt * 1000));
    expect(await countRelaunchReads(await family.addDevice())).toBeLessThan(10);
  });

  test('when they were all written just before the first launch', async () => {
    family.database.commit(events);
    expect(await countRelaunchReads(await family.addDevice())).toBeLessThan(20);
  });

  test('when this device has just imported them', async () => {
    family = createTestFamily({ getLatencyMs: () => 10 });
    const device = await family.addDevice();
    const records = events.map(({ id, startAt }) => ({
      id,
      content: buildMemo('Imported', { startAt }),
    }));
    await family.waitFor(device.log.importEvents(records), 5 * SECOND_MS);
    expect(family.listServerEvents()).toHaveLength(7000);
    expect(await countRelaunchReads(device)).toBeLessThan(20);
  });
});

describe('a device that was away for 31 days', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await family.addDevice();
    await device.save('kept', buildMemo('Kept'));
  });

  function purgeEventWhileOffline(eventId: string) {
    device.setLink('down');
    family.clock.setTime(NOW + 31 * DAY_MS);
    family.database.purgeEvent(BABY_ID, eventId);
  }

  const listAllNotes = async () => (await device.loadRange()).events.map(({ note }) => note);

  test.each(['closed', 'suspended'])('drops a purged record after being %s', async (state) => {
    await device.save('purged', buildMemo('Purged'));
    purgeEventWhileOffline('purged');
    if (state === 'closed') await device.restart();
    await device.reconnect();
    await device.restart();
    expect(await listAllNotes()).toEqual(['Kept']);
  });

  test('keeps its copy until it is online', async () => {
    purgeEventWhileOffline('kept');
    await device.restart();
    expect(await listAllNotes()).toEqual(['Kept']);
  });

  test('keeps its queue', async () => {
    device.setLink('down');
    await device.save('queued', buildMemo('Queued'));
    purgeEventWhileOffline('other');
    await device.reconnect();
    expect(await listAllNotes()).toEqual(['Kept', 'Queued']);
    expect(family.listServerEvents()).toHaveLength(2);
  });

  test.each(['create', 'edit'])(
    'does not revive a purged record with a queued %s',
    async (operation) => {
      if (operation === 'edit') await device.save('purged', buildMemo('Original'));
      device.setLink('send-only');
      await device.save('purged', buildMemo('Queued'));
      purgeEventWhileOffline('purged');
      await device.reconnect();
      expect(await listAllNotes()).toEqual(['Kept']);
      expect(device.getStatus().refusedEdits).toMatchObject([{ reason: 'gone' }]);
    },
  );
});

describe('confirmUpToDate', () => {
  test('waits until the latest change has arrived', async () => {
    const device = await family.addDevice();
    device.setLink('down', { isReported: false });
    family.database.commit(buildHistory(1, HOUR_MS));
    await family.clock.advance(5 * SECOND_MS);
    device.setLink('up', { isReported: false });
    const result = device.log
      .confirmUpToDate()
      .then((isCurrent) => [isCurrent, device.listNotes().length]);
    expect(await family.waitFor(result, MINUTE_MS)).toEqual([true, 1]);
  });

  test('resolves to false offline', async () => {
    const device = await family.addDevice();
    device.setLink('down');
    expect(await family.waitFor(device.log.confirmUpToDate(), MINUTE_MS)).toBe(false);
  });
});
