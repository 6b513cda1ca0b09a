import type { PasswordCredentials, SignUpDetails } from '../domain/account/accountForms';
import type { User } from '../domain/account/user';
import type { RevocationToken, SocialToken } from './socialTokenProvider';
import type { Unsubscribe } from './subscription';

/** Sign-in. An expected refusal or a transport failure rejects with a `RequestError`. */
export interface AuthGateway {
  /** Calls `listener` once the stored sign-in is restored, offline too, and then on each change. */
  subscribe(listener: () => void): Unsubscribe;
  /** Null until the stored sign-in is restored, and after it expires or is revoked. */
  getCurrentUser(): User | null;
  signInWithPassword(credentials: PasswordCredentials): Promise<User>;
  signInWithToken(token: SocialToken): Promise<User>;
  signUp(details: SignUpDetails): Promise<User>;
  /** Also resolves when `email` has no account, so that addresses cannot be enumerated. */
  sendPasswordReset(email: string): Promise<void>;
  /** True when Apple is among the current user's sign-in methods. */
  isAppleLinked(): boolean;
  /** Rejects when `token` belongs to another Apple account than the current user's. */
  revokeAppleToken(token: RevocationToken): Promise<void>;
  signOut(): Promise<void>;
}
