import type { SignInMethod } from '../domain/account/user';

export type SocialMethod = Exclude<SignInMethod, 'password'>;

export interface SocialToken {
  method: SocialMethod;
  idToken: string;
  /** The nonce whose SHA-256 hash is inside `idToken`. */
  rawNonce?: string;
  /** Apple leaves the name out of `idToken` and reports it on the first sign-in only. */
  displayName?: string;
}

/** What iOS issues in place of an access token. */
export interface AppleAuthorizationCode {
  type: 'authorizationCode';
  code: string;
  bundleId: string;
  /** From the same prompt. It shows which Apple account `code` belongs to. */
  identity: SocialToken;
}

export type RevocationToken = AppleAuthorizationCode | { type: 'accessToken'; accessToken: string };

/** Obtains an identity token from Google or Apple. An entry hands in only those that can work. */
export interface SocialTokenProvider {
  method: SocialMethod;
  /**
   * Shows the provider's prompt. Resolves to null when there is no token to exchange: the user
   * cancelled, or a browser popup completed the sign-in itself.
   */
  requestToken(): Promise<SocialToken | null>;
  /** Apple only: prompts the signed-in user again. Resolves to null when they cancel. */
  requestRevocationToken?(): Promise<RevocationToken | null>;
}
