import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { COLLECTIONS, getEventsPath } from '../../src/domain/server/collections';
import { shiftDay, toDayKey } from '../../src/domain/time/calendarDay';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/units';
import { getAdminApp } from '../seed/adminApp';
import { generateDemoEvents } from '../seed/demoEvents';
import { seedAccount, seedBaby, seedEvents } from '../seed/seedFamily';
import { DEMO_LOGINS, type TestLogin } from '../seed/testLogins';

const LOG_DAY_COUNT = 30;
const AGE_DAYS = 73;

/** A new account gets a new id, because the id of a deleted account stays refused. */
async function ensureAccount(login: TestLogin): Promise<TestLogin> {
  const { users } = await getAuth(getAdminApp()).getUsers([{ email: login.email }]);
  const account = { ...login, userId: users[0]?.uid ?? randomUUID() };
  if (users.length === 0) await seedAccount(account);
  return account;
}

/** Creates the demo family if it is missing, and extends its log up to the present. */
export const seedDemoFamily = onCall<{ timeZone: string }>(async ({ data }) => {
  // The demo baby sleeps at night in the caller's time zone.
  process.env.TZ = data.timeZone;
  const now = Date.now();
  const firestore = getFirestore(getAdminApp());
  const members = await Promise.all(DEMO_LOGINS.map(ensureAccount));
  const babyId = `demo-${members[0].userId}`;

  const baby = await firestore.doc(`${COLLECTIONS.babies}/${babyId}`).get();
  const birthDate: string = baby.get('birthDate') ?? shiftDay(toDayKey(now), -AGE_DAYS);
  await seedBaby({ babyId, name: 'Mina', birthDate, members });

  const latest = await firestore
    .collection(getEventsPath(babyId))
    .where('startAt', '<=', now)
    .orderBy('startAt', 'desc')
    .limit(1)
    .get();
  const resumeAt = (latest.docs[0]?.get('startAt') ?? 0) + 3 * HOUR_MS;
  const interval = { startAt: Math.max(resumeAt, now - LOG_DAY_COUNT * DAY_MS), endAt: now };
  const authorIds = members.map(({ userId }) => userId);
  await seedEvents(babyId, generateDemoEvents({ interval, birthDate, authorIds }));
});
