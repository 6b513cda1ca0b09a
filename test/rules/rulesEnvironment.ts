import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulators';
import type { CareEvent } from '../../src/domain/events/careEvent';
import { toEventDocument } from '../../src/domain/events/eventDocument';
import { getEventsPath } from '../../src/domain/server/collections';
import { buildBabyDocument, buildMembershipDocument } from '../support/buildDocuments';
import { buildEvent } from '../support/buildEvent';
import { FIXTURE_CONTENT } from '../support/eventFixtures';

/** Each name but `signedOut` is also a uid. `nonMember` owns another baby. */
export const CALLERS = ['owner', 'member', 'removed', 'nonMember', 'signedOut'] as const;
export type Caller = (typeof CALLERS)[number];

export const BABY_ID = 'baby';
export const EVENTS_PATH = getEventsPath(BABY_ID);

export type Client = ReturnType<RulesTestContext['firestore']>;

export interface RulesEnvironment {
  /** Returns the client that is signed in as `userId`, or signed out for `signedOut`. */
  getClient: (userId: string) => Client;
  /** Writes documents by path, bypassing the rules. Null deletes the document. */
  seedDocuments: (documents: Record<string, object | null>) => Promise<void>;
  close: () => Promise<void>;
}

/** Loads `firestore.rules` into a new emulator project that holds two families. */
export async function createRulesEnvironment(): Promise<RulesEnvironment> {
  // The SDK logs a warning for every denied write.
  setLogLevel('error');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID()}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8'),
    },
  });
  const clients = new Map([['signedOut', environment.unauthenticatedContext().firestore()]]);

  function getClient(userId: string): Client {
    const client = clients.get(userId) ?? environment.authenticatedContext(userId).firestore();
    clients.set(userId, client);
    return client;
  }

  function seedDocuments(documents: Record<string, object | null>): Promise<void> {
    return environment.withSecurityRulesDisabled((context) => {
      const client = context.firestore();
      const batch = writeBatch(client);
      for (const [path, data] of Object.entries(documents)) {
        if (data) batch.set(doc(client, path), data);
        else batch.delete(doc(client, path));
      }
      return batch.commit();
    });
  }

  await seedDocuments({
    'babies/baby': buildBabyDocument(BABY_ID, 'owner'),
    'memberships/baby_owner': buildMembershipDocument(BABY_ID, 'owner', 'owner'),
    'memberships/baby_member': buildMembershipDocument(BABY_ID, 'member', 'member'),
    'babies/other': buildBabyDocument('other', 'nonMember'),
    'memberships/other_nonMember': buildMembershipDocument('other', 'nonMember', 'owner'),
  });
  return { getClient, seedDocuments, close: () => environment.cleanup() };
}

/** Returns the document that the device of `userId` writes for an event of their own. */
export function buildEventDocument(
  id: string,
  userId: string,
  fields: Partial<CareEvent> = {},
): object {
  const event = buildEvent({
    ...FIXTURE_CONTENT,
    id,
    babyId: BABY_ID,
    createdBy: userId,
    ...fields,
  });
  return toEventDocument(event, { updatedBy: userId, syncedAt: serverTimestamp() });
}

/** Resolves to whether the rules allowed `operation`. Any other failure rejects. */
export async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    (error: { code?: string }) =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
}
