import {
  type Auth,
  type AuthCredential,
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  revokeAccessToken,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type User as FirebaseUser,
} from 'firebase/auth';

import { getErrorCode, RequestError } from '../../domain/account/requestError';
import { deriveDisplayName, type SignInMethod, type User } from '../../domain/account/user';
import type { AuthGateway } from '../../ports/authGateway';
import type { RevocationToken, SocialToken } from '../../ports/socialTokenProvider';
import { revokeAuthorizationCode } from './appleRevocation';
import { throwRequestError } from './requestErrors';

const METHODS_BY_PROVIDER_ID: Partial<Record<string, SignInMethod>> = {
  'google.com': 'google',
  'apple.com': 'apple',
};

function toUser({ uid, email, displayName, providerData }: FirebaseUser): User {
  return {
    id: uid,
    email,
    displayName: deriveDisplayName(displayName),
    signInMethod: METHODS_BY_PROVIDER_ID[providerData.at(0)?.providerId ?? ''] ?? 'password',
  };
}

function createCredential({ method, idToken, rawNonce }: SocialToken): AuthCredential {
  return method === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

/** The user is already signed in, so a failure here must not fail the sign-in or lose the name. */
async function assignDisplayName(firebaseUser: FirebaseUser, providedName: string): Promise<User> {
  const displayName = deriveDisplayName(providedName);
  await updateProfile(firebaseUser, { displayName }).catch((error: unknown) =>
    console.warn('Failed to store displayName in the Auth profile:', error),
  );
  return { ...toUser(firebaseUser), displayName };
}

function throwTokenError(error: unknown): never {
  // For a token, this code does not mean a wrong password.
  if (getErrorCode(error) === 'auth/invalid-credential') {
    throw new RequestError('provider-unavailable', { cause: error });
  }
  throwRequestError(error);
}

async function revokeAppleToken(auth: Auth, token: RevocationToken): Promise<void> {
  const user = auth.currentUser;
  if (!user) throw new RequestError('session-expired');
  if (token.type === 'accessToken') return revokeAccessToken(auth, token.accessToken);
  await reauthenticateWithCredential(user, createCredential(token.identity));
  await revokeAuthorizationCode(auth, user, token);
}

export function createAuthGateway(getAuth: () => Auth): AuthGateway {
  return {
    subscribe: (listener) => onAuthStateChanged(getAuth(), listener),
    getCurrentUser() {
      const { currentUser } = getAuth();
      return currentUser && toUser(currentUser);
    },
    async signInWithPassword({ email, password }) {
      const { user } = await signInWithEmailAndPassword(getAuth(), email, password).catch(
        throwRequestError,
      );
      return toUser(user);
    },
    async signInWithToken(token) {
      const { user } = await signInWithCredential(getAuth(), createCredential(token)).catch(
        throwTokenError,
      );
      return token.displayName && !user.displayName
        ? assignDisplayName(user, token.displayName)
        : toUser(user);
    },
    async signUp({ email, password, displayName }) {
      const { user } = await createUserWithEmailAndPassword(getAuth(), email, password).catch(
        throwRequestError,
      );
      return assignDisplayName(user, displayName);
    },
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(getAuth(), email);
      } catch (error) {
        if (getErrorCode(error) !== 'auth/user-not-found') throwRequestError(error);
      }
    },
    isAppleLinked: () =>
      getAuth().currentUser?.providerData.some(({ providerId }) => providerId === 'apple.com') ??
      false,
    revokeAppleToken: (token) => revokeAppleToken(getAuth(), token).catch(throwRequestError),
    signOut: () => signOut(getAuth()),
  };
}
