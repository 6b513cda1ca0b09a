import { setTimeout as sleep } from 'node:timers/promises';

import type { CareEvent } from '../../src/domain/events/careEvent';
import {
  type Cursor,
  type EventChange,
  getChangeCursor,
  getHistoryCursor,
  HISTORY_START,
} from '../../src/domain/sync/checkpoint';
import { createImportedEvent } from '../../src/domain/sync/importRecord';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { EventServer } from '../../src/ports/eventServer';
import { buildEvent } from '../support/buildEvent';
import { buildMemo, NOW } from './support/testDevice';

export interface ContractAccount {
  userId: string;
  events: EventServer;
}

interface ContractFamily {
  babyId: string;
  owner: ContractAccount;
  member: ContractAccount;
  nonMember: ContractAccount;
}

const FIRST: Cursor = { value: 0, eventId: null };

/** Jest's test timeout ends the wait. */
export async function waitUntil(isDone: () => boolean) {
  while (!isDone()) await sleep(10);
}

/** What the event log relies on. `createFamily` returns a new baby without events. */
export function describeServerContract(createFamily: () => Promise<ContractFamily>) {
  let babyId: string;
  let owner: ContractAccount;
  let member: ContractAccount;
  let nonMember: ContractAccount;
  let stopWatching = () => {};

  beforeEach(async () => void ({ babyId, owner, member, nonMember } = await createFamily()));
  afterEach(() => stopWatching());

  const buildOwnEvent = (id: string, fields: Partial<CareEvent> = {}) =>
    buildEvent({
      type: 'memo',
      startAt: NOW,
      id,
      babyId,
      createdBy: owner.userId,
      updatedAt: Date.now(),
      ...fields,
    });
  const reviseEvent = (event: CareEvent, fields: Partial<CareEvent> = {}) => ({
    operation: 'update' as const,
    event: { ...event, updatedAt: event.updatedAt + 1, opId: 'op-2', ...fields },
  });
  const listIds = (events: readonly CareEvent[]) => events.map(({ id }) => id);
  const fetchChanges = (after = FIRST, limit = 10, maxSyncedAt = (Date.now() + DAY_MS) * 1000) =>
    owner.events.fetchChanges({ babyId, after, limit, maxSyncedAt });

  async function storeEvent(id = 'a', fields: Partial<CareEvent> = {}) {
    const event = buildOwnEvent(id, fields);
    expect(await owner.events.writeEdit({ operation: 'create', event })).toBe('written');
    return event;
  }

  function watchChanges({ events }: ContractAccount, after = FIRST, limit = 10) {
    const received = {
      changes: [] as EventChange[],
      snapshotCount: 0,
      isPageFull: false,
      hasFailed: false,
    };
    stopWatching = events.watchChanges(
      { babyId, after, limit },
      {
        onChanges(changes, isPageFull) {
          received.changes.push(...changes);
          received.snapshotCount += 1;
          received.isPageFull = isPageFull;
        },
        onInterrupted() {},
        onError: () => (received.hasFailed = true),
      },
    );
    return received;
  }

  describe('a direct write', () => {
    test('is read back by another member', async () => {
      const event = await storeEvent('a', { note: 'First smile' });
      expect(await member.events.fetchEventsById(babyId, ['a', 'missing'])).toEqual([event]);
    });

    test('replaces an older version', async () => {
      const edit = reviseEvent(await storeEvent(), { deleted: true });
      await owner.events.writeEdit(edit);
      expect(await member.events.fetchEventsById(babyId, ['a'])).toEqual([edit.event]);
    });

    test('is refused when repeated', async () => {
      expect(await owner.events.writeEdit({ operation: 'create', event: await storeEvent() })).toBe(
        'refused',
      );
    });

    test("is refused for another member's event", async () => {
      expect(await member.events.writeEdit(reviseEvent(await storeEvent()))).toBe('refused');
    });

    test('is refused when it updates a missing event', async () => {
      expect(await owner.events.writeEdit(reviseEvent(buildOwnEvent('a')))).toBe('refused');
    });

    test('is refused when stamped a day ahead', async () => {
      const event = buildOwnEvent('a', { updatedAt: Date.now() + DAY_MS });
      expect(await owner.events.writeEdit({ operation: 'create', event })).toBe('refused');
    });

    test('of an imported batch stores nothing when one id exists', async () => {
      await storeEvent('a');
      const batch = ['a', 'b'].map((id) =>
        createImportedEvent({ id, content: buildMemo(id) }, { babyId, ...owner }),
      );
      expect(await owner.events.createEvents(batch)).toBe('refused');
      expect(await owner.events.fetchEventsById(babyId, ['b'])).toEqual([]);
    });
  });

  describe('applyEdit', () => {
    test("applies another member's edit", async () => {
      const edit = reviseEvent(await storeEvent(), { note: 'Corrected' });
      expect(await member.events.applyEdit(edit)).toMatchObject({
        outcome: 'applied',
        event: edit.event,
      });
    });

    test('recognises a repeated edit', async () => {
      const event = await storeEvent();
      expect(await owner.events.applyEdit({ operation: 'create', event })).toMatchObject({
        outcome: 'duplicate',
        event,
      });
    });

    test('answers a stale edit with the newer version', async () => {
      const event = await storeEvent();
      const edit = reviseEvent(event, { updatedAt: event.updatedAt - 1 });
      expect(await owner.events.applyEdit(edit)).toMatchObject({ outcome: 'superseded', event });
    });

    test('restamps an edit from a fast clock', async () => {
      const event = buildOwnEvent('a', { updatedAt: Date.now() + DAY_MS });
      const result = await owner.events.applyEdit({ operation: 'create', event });
      expect(result.event).toEqual({ ...event, updatedAt: result.serverTime });
    });

    test('reports a missing event', async () => {
      expect(await owner.events.applyEdit(reviseEvent(buildOwnEvent('a')))).toMatchObject({
        outcome: 'gone',
      });
    });

    test('reports a missing membership', async () => {
      expect(await nonMember.events.applyEdit(reviseEvent(buildOwnEvent('a')))).toMatchObject({
        outcome: 'not-member',
      });
    });

    test('refuses invalid content', async () => {
      const edit = reviseEvent(buildOwnEvent('a'), { amountMl: 501 });
      await expect(owner.events.applyEdit(edit)).rejects.toMatchObject({
        reason: 'invalid-request',
      });
    });
  });

  describe('reads', () => {
    beforeEach(async () => {
      await owner.events.createEvents([
        buildOwnEvent('a', { startAt: NOW - DAY_MS, type: 'development' }),
        buildOwnEvent('b'),
        buildOwnEvent('c'),
      ]);
    });

    test('page through the changes of one batch', async () => {
      const firstPage = await fetchChanges(FIRST, 2);
      const secondPage = await fetchChanges(getChangeCursor(firstPage[1]), 2);
      expect([...firstPage, ...secondPage].map(({ event }) => event.id)).toEqual(['a', 'b', 'c']);
    });

    test('find no change after the latest stamp', async () => {
      const value = await owner.events.fetchLatestSyncedAt(babyId);
      expect(await fetchChanges(FIRST, 10, value)).toHaveLength(3);
      expect(await fetchChanges({ value, eventId: null })).toEqual([]);
    });

    test('summarise a window of changes', async () => {
      const changes = await fetchChanges();
      const sum = changes.reduce((total, { event }) => total + event.updatedAt, 0);
      const digest = await owner.events.fetchDigest({
        babyId,
        afterSyncedAt: 0,
        maxSyncedAt: changes[2].syncedAt,
      });
      expect(digest).toEqual({ count: 3, updatedAtSum: String(sum) });
    });

    test('page back through events with the same start, down to a bound', async () => {
      const request = { babyId, minStartAt: NOW - MINUTE_MS };
      const firstPage = await owner.events.fetchHistory({
        ...request,
        after: HISTORY_START,
        limit: 1,
      });
      const secondPage = await owner.events.fetchHistory({
        ...request,
        after: getHistoryCursor(firstPage),
        limit: 5,
      });
      expect(listIds([...firstPage, ...secondPage])).toEqual(['c', 'b']);
    });

    test('list the oldest events', async () => {
      expect(
        listIds(await owner.events.fetchOldestEvents({ babyId, after: FIRST, limit: 2 })),
      ).toEqual(['a', 'b']);
    });

    test('list the growth records', async () => {
      expect(listIds(await owner.events.fetchGrowthEvents(babyId))).toEqual(['a']);
    });

    test('are refused to a non-member', async () => {
      await expect(nonMember.events.fetchGrowthEvents(babyId)).rejects.toThrow();
    });
  });

  describe('a listener', () => {
    test('confirms an empty log', async () => {
      const received = watchChanges(member);
      await waitUntil(() => received.snapshotCount > 0);
      expect(received).toMatchObject({ changes: [], isPageFull: false });
    });

    test("delivers its own client's write once, with the server's stamp", async () => {
      const received = watchChanges(owner);
      await storeEvent('a');
      await storeEvent('b');
      await waitUntil(() => received.changes.length >= 2);
      expect(received.changes).toEqual(await fetchChanges());
    });

    test('never delivers a refused write', async () => {
      const received = watchChanges(owner);
      await owner.events.writeEdit({
        operation: 'create',
        event: buildOwnEvent('a', { amountMl: 501 }),
      });
      const event = await storeEvent('b');
      await waitUntil(() => received.changes.length > 0);
      expect(received.changes).toMatchObject([{ event }]);
    });

    test('reports a full page', async () => {
      await owner.events.createEvents(['a', 'b', 'c'].map((id) => buildOwnEvent(id)));
      const received = watchChanges(member, FIRST, 2);
      await waitUntil(() => received.isPageFull);
      expect(received.changes).toHaveLength(2);
    });

    test('confirms again after simultaneous resets', async () => {
      const received = watchChanges(member);
      await waitUntil(() => received.snapshotCount > 0);
      await Promise.all([member.events.resetConnection(0), member.events.resetConnection(0)]);
      await waitUntil(() => received.snapshotCount > 1);
      expect(received.hasFailed).toBe(false);
    });

    test('fails for a non-member', async () => {
      const received = watchChanges(nonMember);
      await waitUntil(() => received.hasFailed);
      expect(received.snapshotCount).toBe(0);
    });
  });
}
