import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { getAdminApp } from '../../../dev/seed/adminApp';
import { generateDemoEvents } from '../../../dev/seed/demoEvents';
import { seedAccount, seedBaby, type SeedEvent, seedEvents } from '../../../dev/seed/seedFamily';
import { createTestLogin, type TestLogin } from '../../../dev/seed/testLogins';
import { type CareEvent, createEventContent } from '../../../src/domain/events/careEvent';
import { getEventsPath } from '../../../src/domain/server/collections';
import { shiftDay, toDayKey } from '../../../src/domain/time/calendarDay';
import { DAY_MS } from '../../../src/domain/time/units';

type EventFields = Pick<SeedEvent, 'type' | 'startAt'> & Partial<SeedEvent>;

/** Yesterday, so that any time of the test day is in the server's past. */
export const TEST_DAY = shiftDay(toDayKey(Date.now()), -1);

/** Returns the instant of `time` ("14:00") on the test day, or `dayOffset` days from it. */
export const getTestTime = (time: string, dayOffset = 0) =>
  Date.parse(`${shiftDay(TEST_DAY, dayOffset)}T${time}Z`);

export async function createAccount(displayName = 'Mom') {
  const login = createTestLogin(randomUUID(), displayName);
  await seedAccount(login);
  return login;
}

/** The first of `members` is the owner and the default author of events. */
export async function createBaby(members: TestLogin[], name = 'Mina', ageDays = 73) {
  const babyId = randomUUID();
  const birthDate = shiftDay(TEST_DAY, -ageDays);
  const authorIds = members.map(({ userId }) => userId);
  await seedBaby({ babyId, name, birthDate, members });

  return {
    babyId,
    addEvents: (events: EventFields[]) =>
      seedEvents(
        babyId,
        events.map((fields) => ({ createdBy: authorIds[0], ...createEventContent(fields) })),
      ),
    addDemoDays(dayCount: number, endAt: number) {
      const interval = { startAt: endAt - dayCount * DAY_MS, endAt };
      return seedEvents(babyId, generateDemoEvents({ interval, birthDate, authorIds }));
    },
    /** Returns the documents in Firestore, deleted ones included. */
    async readEvents() {
      const snapshot = await getFirestore(getAdminApp())
        .collection(getEventsPath(babyId))
        .orderBy('startAt')
        .get();
      return snapshot.docs.map((document) => document.data() as CareEvent);
    },
  };
}

/** Creates Mina with her owner, Mom, and a member, Dad. */
export async function createFamily() {
  const [owner, member] = await Promise.all([createAccount('Mom'), createAccount('Dad')]);
  return { owner, member, ...(await createBaby([owner, member])) };
}
