import { createEventContent, type EventContent } from '../../../src/domain/events/careEvent';
import { ALL_TIME } from '../../../src/domain/sync/chunks';
import type { TimeInterval } from '../../../src/domain/time/interval';
import { createDocumentStorage } from '../../../src/services/storage/documentStorage';
import { type CacheBudget, createCacheBudget } from '../../../src/services/sync/cacheBudget';
import { openEventLog } from '../../../src/services/sync/openEventLog';
import { buildEvent } from '../../support/buildEvent';
import {
  createEmitter,
  createFakeClock,
  createFakeLifecycle,
  createIdSequence,
} from '../../support/fakeDevice';
import { createFakeEventServer, type FakeServerOptions } from '../../support/fakeEventServer';
import { createFakeDisk } from './fakeDisk';
import type { LinkState } from './fakeLink';

export const NOW = Date.UTC(2025, 5, 15, 12);
export const BABY_ID = 'baby-1';

export const buildMemo = (note: string, fields: Partial<EventContent> = {}) =>
  createEventContent({ type: 'memo', startAt: NOW, note, ...fields });

/** Returns `count` diapers, `spacingMs` apart, oldest first and ending at `NOW`. */
export const buildHistory = (count: number, spacingMs: number, babyId = BABY_ID) =>
  Array.from({ length: count }, (_, index) =>
    buildEvent({
      type: 'diaper',
      diaperKind: 'wet',
      startAt: NOW - (count - 1 - index) * spacingMs,
      babyId,
    }),
  );

interface DeviceOptions {
  userId?: string;
  babyId?: string;
  clockSkewMs?: number;
  cacheBudget?: CacheBudget;
  disk?: ReturnType<typeof createFakeDisk>;
  isOffline?: boolean;
}

/** A fake server and clock, and devices that run the real event log against them. */
export function createTestFamily(serverOptions?: FakeServerOptions) {
  const clock = createFakeClock(NOW);
  const server = createFakeEventServer(clock, serverOptions);
  let deviceCount = 0;

  async function addDevice(options: DeviceOptions = {}) {
    const name = String(++deviceCount);
    const {
      babyId = BABY_ID,
      cacheBudget = createCacheBudget(),
      disk = createFakeDisk(),
    } = options;
    const settings = {
      userId: options.userId ?? `user-${name}`,
      clockSkewMs: options.clockSkewMs ?? 0,
    };
    const createId = createIdSequence(`op-${name}`);
    const connectivity = createEmitter<boolean>();
    const lifecycle = createFakeLifecycle();
    const problems: string[] = [];
    let linkState: LinkState = options.isOffline ? 'down' : 'up';

    async function openApp() {
      const { userId } = settings;
      const { keyValueStorage, freezeBefore } = disk.mount();
      const client = server.connect(userId);
      client.link.setState(linkState);
      const storage = createDocumentStorage({
        keyValueStorage,
        createId,
        reportProblem: (problem) => problems.push(problem),
      });
      const log = await openEventLog({
        userId,
        babyId,
        createId,
        connectivity,
        lifecycle,
        cacheBudget,
        backend: client,
        storage: storage.createScope(`${userId}/${babyId}`),
        clock: { ...clock, getTime: () => clock.getTime() + settings.clockSkewMs },
      });
      return { log, client, freezeBefore };
    }

    const device = {
      ...(await openApp()),
      settings,
      disk,
      lifecycle,
      problems,
      /** With `isReported` false, the device's connectivity hint misses the change. */
      setLink(state: LinkState, { isReported = true, isSilent = false } = {}) {
        linkState = state;
        device.client.link.setState(state, { isSilent });
        if (isReported) connectivity.emit(state !== 'down');
      },
      kill() {
        device.freezeBefore(() => true);
        device.log.dispose();
        device.client.link.setState('down');
      },
      /** Opens the log from disk without starting it, as for the first screen. */
      async reopen() {
        device.kill();
        Object.assign(device, await openApp());
      },
      async restart() {
        await device.reopen();
        startEventLog();
        await clock.advance(0);
      },
      async reconnect() {
        device.setLink('up');
        await clock.advance(0);
      },
      /** Saves, then flushes all work that needs no clock advance. */
      async save(eventId: string, content: EventContent) {
        await device.log.saveEvent(eventId, content);
        await clock.advance(0);
      },
      async delete(eventId: string) {
        await device.log.deleteEvent(eventId);
        await clock.advance(0);
      },
      async loadRange(interval: TimeInterval = ALL_TIME, waitMs = 0) {
        const query = device.log.queryRange(interval);
        const unsubscribe = query.subscribe(() => {});
        await clock.advance(waitMs);
        unsubscribe();
        return query.getState();
      },
      getStatus: () => device.log.status.getState(),
      listNotes: () => device.log.recentEvents.getState().map(({ note }) => note),
    };

    function startEventLog() {
      device.log.start();
      connectivity.emit(linkState !== 'down');
    }

    startEventLog();
    await clock.advance(0);
    return device;
  }

  return {
    clock,
    database: server.database,
    addDevice,
    listServerEvents: () => server.database.listChanges(BABY_ID).map(({ event }) => event),
    /** Resolves with `promise`, which may wait for timers of up to `waitMs`. */
    async waitFor<Result>(promise: Promise<Result>, waitMs = 0) {
      const [result] = await Promise.all([promise, clock.advance(waitMs)]);
      return result;
    },
  };
}

export type TestFamily = ReturnType<typeof createTestFamily>;
export type TestDevice = Awaited<ReturnType<TestFamily['addDevice']>>;
