import type { PasswordCredentials, SignUpDetails } from '../../domain/account/accountForms';
import type { User } from '../../domain/account/user';
import type { SocialTokenProvider } from '../../ports/socialTokenProvider';
import type { AccountServices } from '../composition/accountServices';
import type { Service } from '../service';
import type { ReadonlyStore } from '../store';

/** Why a session ended, unless the user simply signed out. */
export type SessionEnd =
  | { reason: 'expired'; email: string | null }
  | { reason: 'deleted'; hasAppleRevocationFailed?: boolean };

export type SessionState =
  | { status: 'signedOut'; end: SessionEnd | null }
  | { status: 'signedIn'; user: User; services: AccountServices };

/** The signed-in account and its services. Server requests reject with a `RequestError`. */
export interface SessionService extends Service {
  store: ReadonlyStore<SessionState>;
  signInWithPassword(credentials: PasswordCredentials): Promise<void>;
  /** Also resolves when the user cancels the provider's prompt. */
  signInWithProvider(provider: SocialTokenProvider): Promise<void>;
  signUp(details: SignUpDetails): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  updateDisplayName(displayName: string): Promise<void>;
  /** Keeps the account's data on the device, unsent edits included. */
  signOut(): Promise<void>;
  /**
   * Deletes the account on the server, then wipes its data from the device. An account that uses
   * Apple is first prompted to revoke its token; cancelling that prompt deletes nothing.
   */
  deleteAccount(): Promise<void>;
}
