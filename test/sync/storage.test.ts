import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { createCacheBudget } from '../../src/services/sync/cacheBudget';
import { buildEvent } from '../support/buildEvent';
import {
  buildHistory,
  buildMemo,
  createTestFamily,
  NOW,
  type TestDevice,
  type TestFamily,
} from './support/testDevice';

const getDayBefore = (dayCount: number) => ({
  startAt: NOW - dayCount * DAY_MS,
  endAt: NOW - (dayCount - 1) * DAY_MS,
});

describe('with 70,000 events at 86 a day', () => {
  const family = createTestFamily();
  let device: TestDevice;

  beforeAll(async () => {
    family.database.commit(buildHistory(70_000, Math.round(DAY_MS / 86)));
    device = await family.addDevice();
    await family.clock.advance(5 * MINUTE_MS);
  });

  beforeEach(() => {
    device.disk.readKeys.length = 0;
    device.disk.writtenKeys.length = 0;
  });

  test('the download stops at the cache cap', () => {
    expect(device.getStatus().isBackfilling).toBe(false);
    expect(device.disk.getSize()).toBeLessThan(2_550_000);
    expect(device.client.session.readCount).toBeLessThan(30_000);
  });

  test('opening reads only the recent chunks', async () => {
    await device.reopen();
    expect(device.disk.readKeys.filter((key) => key.includes('chunk')).length).toBeLessThanOrEqual(
      5,
    );
    expect(device.listNotes().length).toBeGreaterThan(21 * 86);
  });

  test('a relaunch downloads no evicted history again', async () => {
    await device.restart();
    expect(device.client.session.readCount).toBeLessThan(5);
  });

  test('a save rewrites the queue, one chunk and the manifest', async () => {
    await device.save('a', buildMemo('New'));
    expect(new Set(device.disk.writtenKeys).size).toBe(3);
  });
});

describe('with a year of events and a small cache', () => {
  const history = buildHistory(730, 12 * HOUR_MS);
  const birthWeight = buildEvent({
    type: 'development',
    startAt: NOW - 400 * DAY_MS,
    weightKg: 3.4,
  });
  let family: TestFamily;
  let device: TestDevice;

  beforeEach(async () => {
    family = createTestFamily();
    family.database.commit([birthWeight, ...history], (NOW - HOUR_MS) * 1000);
    device = await family.addDevice({ cacheBudget: createCacheBudget(20_000) });
    await device.restart();
  });

  async function restartOffline() {
    device.setLink('down');
    await device.restart();
  }

  describe('a range', () => {
    test('is complete at once for the last 30 days', () => {
      const { status, events } = device.log
        .queryRange({ startAt: NOW - 30 * DAY_MS, endAt: NOW })
        .getState();
      expect([status, events.length]).toEqual(['complete', 60]);
    });

    test('includes a sleep that began the day before', async () => {
      const { startAt } = getDayBefore(3);
      await device.save(
        'night',
        buildMemo('Night', { type: 'sleep', startAt: startAt - HOUR_MS, endAt: startAt + HOUR_MS }),
      );
      expect((await device.loadRange(getDayBefore(3))).events[0].id).toBe('night');
    });

    test('keeps its identity when another day changes', async () => {
      const query = device.log.queryRange(getDayBefore(3));
      const state = query.getState();
      await device.save('a', buildMemo('Today'));
      expect(query.getState()).toBe(state);
    });

    test('notifies its subscriber of a change from another device', async () => {
      const query = device.log.queryRange(getDayBefore(300));
      let events = query.getState().events;
      query.subscribe(() => (events = query.getState().events));
      await family.clock.advance(0);
      family.database.commit([{ ...events[0], deleted: true, updatedAt: NOW }]);
      await family.clock.advance(0);
      expect(events).toHaveLength(1);
    });

    test('loads from disk offline', async () => {
      await restartOffline();
      expect(device.log.queryRange(getDayBefore(70)).getState().status).toBe('loading');
      expect(await device.loadRange(getDayBefore(70))).toMatchObject({
        status: 'complete',
        events: [{}, {}],
      });
    });

    test('that was evicted is incomplete offline, and completes on reconnecting', async () => {
      await restartOffline();
      const query = device.log.queryRange(getDayBefore(300));
      query.subscribe(() => {});
      await family.clock.advance(0);
      expect(query.getState().status).toBe('incomplete');
      await device.reconnect();
      expect(query.getState()).toMatchObject({ status: 'complete', events: [{}, {}] });
    });
  });

  describe('an event that another device moves is not doubled', () => {
    test.each([
      ['from a chunk on disk to today', 70, 0],
      ['from today to a chunk on disk', 0, 70],
      ['from a chunk on disk to an evicted one', 70, 300],
    ])('%s', async (_, fromDay, toDay) => {
      const event = history[729 - fromDay * 2];
      const startAt = NOW - toDay * DAY_MS + 1;
      family.database.commit([{ ...event, startAt, updatedAt: NOW + 1 }]);
      await family.clock.advance(0);
      await restartOffline();
      expect(
        (await device.loadRange(getDayBefore(fromDay))).events.map(({ id }) => id),
      ).not.toContain(event.id);
      await device.reconnect();
      expect((await device.loadRange()).events.filter(({ id }) => id === event.id)).toMatchObject([
        { startAt },
      ]);
    });
  });

  describe('evicted history', () => {
    test('keeps its growth records on the device', async () => {
      await device.reopen();
      expect(device.log.growthEvents.getState()).toEqual([birthWeight]);
    });

    test('still tells when logging began, which a backdated birth weight does not change', async () => {
      await device.reopen();
      expect(device.log.firstEventAt.getState()).toBe(history[0].startAt);
    });

    test('gives a new first event when the first is deleted', async () => {
      await device.delete(history[0].id);
      expect(device.log.firstEventAt.getState()).toBe(history[1].startAt);
    });

    test('is fetched for an export', async () => {
      expect(await family.waitFor(device.log.fetchAllEvents())).toEqual([birthWeight, ...history]);
    });

    test('is exported whole although one request fails', async () => {
      jest
        .spyOn(device.client.events, 'fetchHistory')
        .mockRejectedValueOnce(new Error('unavailable'));
      expect(await family.waitFor(device.log.fetchAllEvents())).toHaveLength(731);
    });

    test('makes an export fail offline', async () => {
      await restartOffline();
      await expect(family.waitFor(device.log.fetchAllEvents(), MINUTE_MS)).rejects.toThrow(
        'did not confirm',
      );
    });
  });

  describe('a full disk', () => {
    test('evicts cached events instead of refusing an edit', async () => {
      await restartOffline();
      device.disk.quota = device.disk.getSize();
      await device.save('a', buildMemo('Saved'));
      await device.reopen();
      expect(device.listNotes()).toContain('Saved');
      expect(device.problems).toEqual([]);
    });

    test('refuses an edit, and says so, when nothing is left to evict', async () => {
      device.disk.quota = 0;
      await expect(device.log.saveEvent('a', buildMemo('Refused'))).rejects.toThrow('full');
      expect(device.listNotes()).not.toContain('Refused');
      expect(device.problems).toEqual(['full']);
    });

    test('loses none of the events that it evicted or could not store', async () => {
      device.disk.quota = 1000;
      await device.save('a', buildMemo('Saved'));
      family.database.commit(buildHistory(20, MINUTE_MS));
      await family.clock.advance(0);
      device.disk.quota = Infinity;
      await device.restart();
      expect((await device.loadRange()).events).toHaveLength(family.listServerEvents().length);
    });
  });

  describe.each(['{"version":1,"da', '{"version":1,"data":[[7]]}'])('damaged as %s', (text) => {
    const damageDocument = (pattern: RegExp, index = -1) =>
      device.disk.items.set(device.disk.listKeys(pattern).at(index) ?? '', text);

    test.each([
      ['a recent chunk', /events\/chunk/, -1],
      ['an old chunk', /events\/chunk/, 1],
      ['the manifest', /events\/manifest/, 0],
      ['the pinned events', /events\/pinned/, 0],
    ])('%s is reported and downloaded again', async (_, pattern, index) => {
      const storedSize = device.disk.getSize();
      damageDocument(pattern, index);
      await device.restart();
      await device.loadRange(getDayBefore(90));
      expect(device.problems).toEqual(['damaged']);
      await restartOffline();
      expect(device.disk.getSize()).toBeGreaterThan(storedSize * 0.9);
      expect(device.log.growthEvents.getState()).toHaveLength(1);
      expect(
        (await device.loadRange({ startAt: NOW - 80 * DAY_MS, endAt: NOW })).events,
      ).toHaveLength(160);
    });

    test('a chunk leaves its range incomplete offline, and the queue whole', async () => {
      await restartOffline();
      await device.save('a', buildMemo('Queued'));
      damageDocument(/events\/chunk/);
      await device.restart();
      expect(await device.loadRange(getDayBefore(0))).toMatchObject({
        status: 'incomplete',
        events: [{ note: 'Queued' }],
      });
    });
  });
});

describe('twins', () => {
  async function addTwins() {
    const family = createTestFamily();
    const cacheBudget = createCacheBudget(30_000);
    family.database.commit(
      ['first', 'second'].flatMap((babyId) => buildHistory(730, 12 * HOUR_MS, babyId)),
    );
    const first = await family.addDevice({ userId: 'mom', babyId: 'first', cacheBudget });
    const addBaby = (babyId: string) =>
      family.addDevice({ userId: 'mom', babyId, cacheBudget, disk: first.disk });
    return { first, disk: first.disk, addBaby };
  }

  test('share one cache cap', async () => {
    const { first, disk, addBaby } = await addTwins();
    await addBaby('second');
    await first.save('a', buildMemo('Any write trims the cache'));
    expect(disk.getSize()).toBeLessThan(34_000);
  });

  test("on a full disk, one baby's edit evicts the other's cache", async () => {
    const { disk, addBaby } = await addTwins();
    const newborn = await addBaby('newborn');
    disk.quota = disk.getSize();
    await newborn.save('a', buildMemo('Saved'));
    expect(newborn.listNotes()).toEqual(['Saved']);
  });
});
