import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createDatabase, type Database } from './database';

/** The dependencies of one function invocation. */
export interface ServerContext {
  database: Database;
  auth: Pick<Auth, 'deleteUser'>;
  /** Server time at the start of the invocation, in epoch milliseconds. */
  now: number;
}

export interface CallContext extends ServerContext {
  /** The uid from the caller's verified ID token. */
  callerId: string;
}

export function createServerContext(app: App): ServerContext {
  return { database: createDatabase(getFirestore(app)), auth: getAuth(app), now: Date.now() };
}
