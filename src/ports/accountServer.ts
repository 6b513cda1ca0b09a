import type { ServerObserver } from './serverObserver';
import type { Unsubscribe } from './subscription';

export type AccountRecord =
  { status: 'missing' } | { status: 'active'; displayName: string } | { status: 'deleted' };

/** The signed-in user's own documents. Requests reject with a `RequestError` and are never queued. */
export interface AccountServer {
  subscribeToAccount(observer: ServerObserver<AccountRecord>): Unsubscribe;
  /** Leaves an existing profile as it is. */
  createProfile(displayName: string): Promise<void>;
  updateDisplayName(displayName: string): Promise<void>;
  requestDeletion(): Promise<void>;
}
