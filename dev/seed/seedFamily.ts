import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import type { EventContent } from '../../src/domain/events/careEvent';
import { toEventDocument } from '../../src/domain/events/eventDocument';
import { getMembershipId } from '../../src/domain/family/membership';
import { COLLECTIONS, getEventsPath } from '../../src/domain/server/collections';
import { addSchemaVersion } from '../../src/domain/server/documents';
import type { DayKey } from '../../src/domain/time/calendarDay';
import { getAdminApp } from './adminApp';
import type { TestLogin } from './testLogins';

const BATCH_SIZE = 500;

export type SeedEvent = EventContent & { createdBy: string };

interface SeedBaby {
  babyId: string;
  name: string;
  birthDate: DayKey;
  /** The first is the owner. */
  members: readonly TestLogin[];
}

async function writeDocument<Fields extends { id: string }>(
  collection: string,
  fields: Fields,
): Promise<void> {
  await getFirestore(getAdminApp()).doc(`${collection}/${fields.id}`).set(addSchemaVersion(fields));
}

export async function seedAccount({
  userId,
  displayName,
  email,
  password,
}: TestLogin): Promise<void> {
  await getAuth(getAdminApp()).createUser({ uid: userId, displayName, email, password });
  await writeDocument(COLLECTIONS.users, {
    id: userId,
    authSubject: userId,
    displayName,
    createdAt: Date.now(),
  });
}

export async function seedBaby({ babyId, name, birthDate, members }: SeedBaby): Promise<void> {
  const createdAt = Date.now();
  const ownerId = members[0].userId;
  await writeDocument(COLLECTIONS.babies, {
    id: babyId,
    name,
    birthDate,
    sex: null,
    ownerId,
    createdAt,
  });
  for (const [index, { userId, displayName }] of members.entries()) {
    await writeDocument(COLLECTIONS.memberships, {
      id: getMembershipId(babyId, userId),
      babyId,
      userId,
      displayName,
      role: userId === ownerId ? 'owner' : 'member',
      joinedAt: createdAt + index,
    });
  }
}

export async function seedEvents(babyId: string, events: readonly SeedEvent[]): Promise<void> {
  const firestore = getFirestore(getAdminApp());
  for (let offset = 0; offset < events.length; offset += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const event of events.slice(offset, offset + BATCH_SIZE)) {
      const id = randomUUID();
      const updatedAt = Math.min(event.endAt ?? event.startAt, Date.now());
      batch.set(
        firestore.doc(`${getEventsPath(babyId)}/${id}`),
        toEventDocument(
          { ...event, id, babyId, updatedAt, opId: randomUUID(), deleted: false },
          { updatedBy: event.createdBy, syncedAt: FieldValue.serverTimestamp() },
        ),
      );
    }
    await batch.commit();
  }
}
