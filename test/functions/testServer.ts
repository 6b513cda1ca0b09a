import { randomUUID } from 'node:crypto';

import { type App, deleteApp } from 'firebase-admin/app';
import { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/v2/https';

import { getAdminApp } from '../../dev/seed/adminApp';
import type { Callable } from '../../functions/src/callable';
import { createServerContext } from '../../functions/src/context';
import { createFunctions } from '../../functions/src/createFunctions';
import type { Database } from '../../functions/src/database';
import type { CareEvent } from '../../src/domain/events/careEvent';
import { toEventDocument } from '../../src/domain/events/eventDocument';
import { getMembershipId, type Role } from '../../src/domain/family/membership';
import type { CallableName, CallableResponses } from '../../src/domain/server/callables';
import type { RefusalReason } from '../../src/domain/server/refusal';
import {
  buildBabyDocument,
  buildMembershipDocument,
  buildSettingsDocument,
  buildUserDocument,
} from '../support/buildDocuments';

interface TestFamily {
  babyId: string;
  ownerId: string;
}

interface TestServer {
  app: App;
  database: Database;
  /** Runs a callable in this process as `callerId`, or signed out when it is null. */
  callAs: <Name extends CallableName>(
    callerId: string | null,
    name: Name,
    data: unknown,
  ) => Promise<CallableResponses[Name]>;
  /** The emulator runs no schedules, so this invokes the scheduled function directly. */
  runPurge: () => Promise<void>;
  createFamily: () => Promise<TestFamily>;
  /** Creates a user with a membership and reminder settings, and resolves to their uid. */
  addMember: (babyId: string) => Promise<string>;
  storeEvents: (events: CareEvent[], syncedAt?: number) => Promise<void>;
  readRole: (babyId: string, userId: string) => Promise<Role | undefined>;
  close: () => Promise<void>;
}

/** Uses a new emulator project, so that the purge cannot reach the data of other tests. */
export function createTestServer(): TestServer {
  const app = getAdminApp(`demo-functions-${randomUUID()}`);
  const { database } = createServerContext(app);
  const functions = createFunctions({ app });
  const callables: { [Name in CallableName]: Callable<Name> } = functions;

  async function addMember(babyId: string, role: Role = 'member'): Promise<string> {
    const userId = randomUUID();
    const membership = { ...buildMembershipDocument(babyId, userId, role), joinedAt: Date.now() };
    await database.firestore
      .batch()
      .set(database.users.doc(userId), buildUserDocument(userId))
      .set(database.memberships.doc(membership.id), membership)
      .set(database.reminderSettings.doc(membership.id), buildSettingsDocument(babyId, userId))
      .commit();
    return userId;
  }

  async function createFamily(): Promise<TestFamily> {
    const babyId = randomUUID();
    const ownerId = await addMember(babyId, 'owner');
    await database.babies.doc(babyId).set(buildBabyDocument(babyId, ownerId));
    return { babyId, ownerId };
  }

  async function storeEvents(events: CareEvent[], syncedAt = Date.now()): Promise<void> {
    const batch = database.firestore.batch();
    for (const event of events) {
      const metadata = { updatedBy: event.createdBy, syncedAt: Timestamp.fromMillis(syncedAt) };
      batch.set(database.getEvents(event.babyId).doc(event.id), toEventDocument(event, metadata));
    }
    await batch.commit();
  }

  async function readRole(babyId: string, userId: string): Promise<Role | undefined> {
    const membership = await database.memberships.doc(getMembershipId(babyId, userId)).get();
    return membership.data()?.role;
  }

  return {
    app,
    database,
    callAs: (callerId, name, data) =>
      callables[name].run({
        data,
        auth: callerId ? { uid: callerId } : undefined,
      } as CallableRequest),
    runPurge: async () =>
      functions.purgeExpiredData.run({ scheduleTime: new Date().toISOString() }),
    createFamily,
    addMember,
    storeEvents,
    readRole,
    close: () => deleteApp(app),
  };
}

export function expectRefusal(call: Promise<unknown>, reason: RefusalReason): Promise<void> {
  return expect(call).rejects.toMatchObject({ details: reason });
}
