import * as v from 'valibot';

import { careEventSchema } from '../../src/domain/events/eventSchema';
import { decideEdit } from '../../src/domain/server/editDecision';
import { RefusalError } from '../../src/domain/server/refusal';
import { type EventChange, getChangeCursor } from '../../src/domain/sync/checkpoint';
import type { Clock } from '../../src/ports/clock';
import type { ChangeObserver, Edit, EventServer, PageRequest } from '../../src/ports/eventServer';
import { createFakeDatabase } from '../sync/support/fakeDatabase';
import { createFakeLink } from '../sync/support/fakeLink';

export interface FakeServerOptions {
  /** The delay of each network hop, and between a write's stamp and its commit. */
  getLatencyMs?: () => number;
  /** Shortens pages, so that a small log has page boundaries. */
  maxPageSize?: number;
}

const toEvents = (changes: EventChange[]) => changes.map(({ event }) => event);

/** Firestore, its rules and `applyEdit` in memory. test/sync/serverContract.ts checks it against the emulator. */
export function createFakeEventServer(clock: Clock, options: FakeServerOptions = {}) {
  const { getLatencyMs, maxPageSize = Infinity } = options;
  const database = createFakeDatabase(clock, maxPageSize);

  async function waitForLatency() {
    if (getLatencyMs) await new Promise<void>((resolve) => clock.setTimer(resolve, getLatencyMs()));
  }

  function connect(userId: string) {
    const link = createFakeLink(waitForLatency);
    const session = { hasToken: true, readCount: 0 };
    const isAllowed = (babyId: string) => session.hasToken && database.isMember(babyId, userId);

    function readChanges(babyId: string, select: () => EventChange[], documentsPerRead = 1) {
      return link.sendRequest(() => {
        if (!isAllowed(babyId)) throw new Error('permission-denied');
        const changes = select();
        session.readCount += Math.max(Math.ceil(changes.length / documentsPerRead), 1);
        return changes;
      });
    }

    const readMatching = (
      babyId: string,
      isMatch: (change: EventChange) => boolean,
      documentsPerRead = 1,
    ) => readChanges(babyId, () => database.listChanges(babyId).filter(isMatch), documentsPerRead);

    function commitEdits(edits: Edit[]) {
      return link.sendWrite(async () => {
        const syncedAt = database.createStamp();
        await waitForLatency();
        if (!session.hasToken || !edits.every((edit) => database.allowsWrite(edit, userId)))
          return 'refused';
        database.commit(
          edits.map(({ event }) => event),
          syncedAt,
        );
        return 'written';
      });
    }

    function applyEdit(edit: Edit) {
      const { babyId, id } = edit.event;
      const serverTime = clock.getTime();
      if (!session.hasToken) throw new Error('unauthenticated');
      if (!v.is(careEventSchema, edit.event)) throw new RefusalError('invalid-request');
      if (!isAllowed(babyId)) return { outcome: 'not-member', event: null, serverTime } as const;
      if (edit.operation === 'create' && edit.event.createdBy !== userId)
        throw new RefusalError('invalid-request');
      if (database.isPurgedReplay(edit.event))
        return { outcome: 'gone', event: null, serverTime } as const;
      const result = decideEdit(edit, database.findEvent(babyId, id) ?? null, serverTime);
      if (result.outcome === 'applied') database.commit([result.event]);
      return { ...result, serverTime };
    }

    function watchChanges(request: PageRequest, observer: ChangeObserver) {
      const delivered = new Set<EventChange>();
      const stream = link.openStream({
        onInterrupted: observer.onInterrupted,
        onRefresh() {
          if (!isAllowed(request.babyId)) {
            unsubscribe();
            return observer.onError(new Error('permission-denied'));
          }
          const page = database.selectPage(request, ({ syncedAt }) => syncedAt, 1);
          const changes = page.filter((change) => !delivered.has(change));
          changes.forEach((change) => delivered.add(change));
          session.readCount += changes.length;
          const isPageFull = page.length >= Math.min(request.limit, maxPageSize);
          observer.onChanges(changes, isPageFull, changes.map(getChangeCursor).at(-1));
        },
      });
      const stopCommits = database.subscribe(stream.refresh);
      function unsubscribe() {
        stopCommits();
        stream.close();
      }
      session.readCount += 1;
      return unsubscribe;
    }

    const events: EventServer = {
      writeEdit: (edit) => commitEdits([edit]),
      createEvents: (created) =>
        commitEdits(created.map((event) => ({ operation: 'create', event }))),
      applyEdit: (edit) => link.sendRequest(() => applyEdit(edit)),
      watchChanges,
      fetchChanges: (request) =>
        readChanges(request.babyId, () =>
          database
            .selectPage(request, ({ syncedAt }) => syncedAt, 1)
            .filter(({ syncedAt }) => syncedAt <= request.maxSyncedAt),
        ),
      async fetchDigest({ babyId, afterSyncedAt, maxSyncedAt }) {
        const changes = await readMatching(
          babyId,
          ({ syncedAt }) => syncedAt > afterSyncedAt && syncedAt <= maxSyncedAt,
          1000,
        );
        const sum = changes.reduce(
          (total, { event }) => total + BigInt(event.updatedAt),
          BigInt(0),
        );
        return { count: changes.length, updatedAtSum: String(BigInt(Number(sum))) };
      },
      async fetchLatestSyncedAt(babyId) {
        const request = {
          babyId,
          after: { value: Number.MAX_SAFE_INTEGER, eventId: null },
          limit: 2,
        };
        const changes = await readChanges(babyId, () =>
          database.selectPage(request, ({ syncedAt }) => syncedAt, -1),
        );
        return changes.at(0)?.syncedAt ?? 0;
      },
      fetchHistory: (request) =>
        readChanges(request.babyId, () =>
          database
            .selectPage(request, ({ event }) => event.startAt, -1)
            .filter(({ event }) => event.startAt >= request.minStartAt),
        ).then(toEvents),
      fetchOldestEvents: (request) =>
        readChanges(request.babyId, () =>
          database.selectPage(request, ({ event }) => event.startAt, 1),
        ).then(toEvents),
      fetchGrowthEvents: (babyId) =>
        readMatching(babyId, ({ event }) => event.type === 'development').then(toEvents),
      fetchEventsById: (babyId, eventIds) =>
        readMatching(babyId, ({ event }) => eventIds.includes(event.id)).then(toEvents),
      resetConnection: async () => link.reset(),
    };
    return { events, link, session };
  }

  return { database, connect };
}
