import { generateDemoEvents } from '../../dev/seed/demoEvents';
import { shiftDay, toDayKey } from '../../src/domain/time/calendarDay';
import { DAY_MS } from '../../src/domain/time/units';
import type { Ports } from '../../src/ports/ports';
import { buildEvent } from './buildEvent';
import { createFakeAccountBackend } from './fakeAccountBackend';
import { createFakeAudioOutput, createFakeVoiceRecorder } from './fakeAudio';
import {
  createEmitter,
  createFakeClock,
  createFakeLifecycle,
  createFakeNotifier,
  createFakePermission,
  createIdSequence,
  createMemoryStorage,
} from './fakeDevice';
import { createFakeEventServer } from './fakeEventServer';
import { createFakeMicrophone, createFakeWakeLock } from './fakeMicrophone';
import { createFakeReminderServer } from './fakeReminderServer';
import { TEST_LOCALE } from './testLocale';

const BABY_ID = 'mina';
const BABY_AGE_DAYS = 70;
const LOG_DAY_COUNT = 8;

/** A server on which Mom owns Mina, Dad is a member, and both have logged until `now`. */
function createDemoServer(now: number) {
  const clock = createFakeClock(now);
  const accounts = createFakeAccountBackend(clock.getTime);
  const events = createFakeEventServer(clock);
  const [owner, member, stranger] = ['Mom', 'Dad', 'Sam'].map((name) => accounts.addUser(name));
  const birthDate = shiftDay(toDayKey(now), -BABY_AGE_DAYS);
  accounts.addBaby(BABY_ID, owner, { birthDate });
  accounts.addMember(BABY_ID, member);
  const demoEvents = generateDemoEvents({
    interval: { startAt: now - LOG_DAY_COUNT * DAY_MS, endAt: now },
    birthDate,
    authorIds: [owner.id, member.id],
  });
  events.database.commit(demoEvents.map((event) => ({ ...buildEvent(event), babyId: BABY_ID })));
  return { clock, accounts, events, users: { owner, member, stranger } };
}

/**
 * The ports of a signed-out phone with empty storage, connected to the demo server. Like the release
 * entry's, they have no `createSoundStore` and no `pushGateway`.
 */
export function createFakePorts(now: number) {
  const { clock, accounts, events, users } = createDemoServer(now);
  const accountConnection = accounts.connectDevice();
  const reminders = createFakeReminderServer().connectDevice();
  const connectivity = createEmitter<boolean>();

  function openBackend(userId: string) {
    const eventConnection = events.connect(userId);
    connectivity.subscribe((isOnline) => eventConnection.link.setState(isOnline ? 'up' : 'down'));
    return { ...accountConnection.openBackend(userId), events: eventConnection.events, reminders };
  }

  const ports = {
    clock,
    connectivity,
    keyValueStorage: createMemoryStorage(),
    lifecycle: createFakeLifecycle(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    notifier: { ...createFakeNotifier(), firesWhileClosed: true, openExactAlarmSettings: null },
    textSharing: { copyText: jest.fn(), shareText: jest.fn() },
    printer: { printHtml: jest.fn() },
    fileExchange: { pickCsvFiles: jest.fn(), shareCsvFile: jest.fn() },
    audioOutput: createFakeAudioOutput(),
    voiceRecorder: createFakeVoiceRecorder(clock),
    microphone: createFakeMicrophone(),
    microphonePermission: createFakePermission(),
    wakeLock: createFakeWakeLock(),
    createId: createIdSequence(),
    getLocale: () => TEST_LOCALE,
    openSystemSettings: jest.fn(),
    acquireStorageLock: null,
    auth: accountConnection.auth,
    openBackend,
    socialTokenProviders: [],
  } satisfies Ports;

  return {
    ports,
    users,
    listServerEvents: () => events.database.listChanges(BABY_ID).map(({ event }) => event),
    setOnline(isOnline: boolean) {
      accountConnection.setOnline(isOnline);
      reminders.setOnline(isOnline);
      connectivity.emit(isOnline);
    },
  };
}
