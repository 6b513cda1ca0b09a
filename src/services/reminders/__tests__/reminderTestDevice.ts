import { createStore } from 'zustand/vanilla';

import {
  createFakeClock,
  createFakeLifecycle,
  createFakeNotifier,
  createFakePermission,
  createTestStorage,
  flushPromises,
} from '../../../../test/support/fakeDevice';
import { createFakeReminderServer } from '../../../../test/support/fakeReminderServer';
import type { CareEvent } from '../../../domain/events/careEvent';
import { formatFireTime, parseTime } from '../../../domain/reminders/__tests__/planFixtures';
import type { ReminderSettings } from '../../../domain/reminders/reminderSettings';
import { SECOND_MS } from '../../../domain/time/units';
import type { PushGateway } from '../../../ports/pushGateway';
import { openReminderService } from '../reminderService';
import { TEST_LOCALE } from '../../../../test/support/testLocale';

const getLocale = () => TEST_LOCALE;

export function createTestBaby(name: string, events: CareEvent[] = []) {
  const recentEvents = createStore(() => events);
  const status = createStore(() => ({ connection: 'online' }));
  const eventLog = { recentEvents, status, confirmUpToDate: jest.fn(async () => true) };
  const stopwatch = { store: createStore<{ kind: string } | null>(() => null) };
  return {
    baby: { id: name.toLowerCase(), name },
    services: { eventLog, stopwatch },
    setEvents: (nextEvents: CareEvent[]) => recentEvents.setState(nextEvents, true),
  };
}

/** A started reminder service for Mina at 08:00 on 10 May, with both reminders off. */
export async function openTestDevice({
  events = [] as CareEvent[],
  server = createFakeReminderServer(),
  permission = createFakePermission(),
  pushGateway = undefined as PushGateway | undefined,
  firesWhileClosed = true,
  isOnline = true,
} = {}) {
  const clock = createFakeClock(parseTime('05-10 08:00'));
  const lifecycle = createFakeLifecycle();
  const notifier = { ...createFakeNotifier(permission), firesWhileClosed };
  const { storage, keyValueStorage } = createTestStorage();
  const connection = server.connectDevice();
  const mina = createTestBaby('Mina', events);
  const babies = createStore(() => ({ babies: [mina], activeBabyId: 'mina' }));
  connection.setOnline(isOnline);

  const openService = () =>
    openReminderService({
      clock,
      lifecycle,
      notifier,
      storage,
      pushGateway,
      babies: { store: babies },
      backend: { reminders: connection },
      getLocale,
    } as never);

  const device = {
    ...mina.services,
    clock,
    lifecycle,
    notifier,
    getLocale,
    keyValueStorage,
    server,
    connection,
    babies,
    setEvents: mina.setEvents,
    service: await openService(),
    /** Runs the timer that follows a change. */
    flushChanges: () => clock.advance(SECOND_MS),
    getSettings: () => device.service.getSettings('mina'),
    listDue: () => device.service.store.getState().mina?.due ?? [],
    listScheduledTimes: () => [...notifier.scheduled.values()].map(formatFireTime).sort(),
    receiveOnNextSync(nextEvents: CareEvent[]) {
      device.eventLog.confirmUpToDate.mockImplementationOnce(async () => {
        mina.setEvents(nextEvents);
        return true;
      });
    },
    async updateSettings(changes: Partial<ReminderSettings>, babyId = 'mina') {
      await device.service.updateSettings(babyId, changes);
      await device.flushChanges();
    },
    /** Lets time pass until `time`, with the system firing each scheduled notification. */
    async advanceTo(time: string) {
      for (;;) {
        const [next] = [...notifier.scheduled.values()].sort(
          (first, second) => first.fireAt - second.fireAt,
        );
        if (!next || next.fireAt > parseTime(time)) break;
        await clock.advance(next.fireAt - clock.getTime());
        if (notifier.scheduled.delete(next.id)) await notifier.show(next);
      }
      await clock.advance(parseTime(time) - clock.getTime());
    },
    /** Closes the app, and opens it again at `time`. */
    async restartAt(time: string) {
      await device.service.dispose();
      await device.advanceTo(time);
      device.service = await openService();
      device.service.start();
      await flushPromises();
    },
  };
  device.service.start();
  await flushPromises();
  return device;
}
