import {
  browserPopupRedirectResolver,
  getAuth,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithPopup,
  signInWithPopup,
} from 'firebase/auth';

import { getErrorCode, RequestError } from '../../domain/account/requestError';
import type {
  RevocationToken,
  SocialMethod,
  SocialTokenProvider,
} from '../../ports/socialTokenProvider';
import { throwRequestError } from './requestErrors';

const CANCELLATION_CODES = [
  'auth/popup-closed-by-user',
  'auth/cancelled-popup-request',
  'auth/user-cancelled',
];

function createAuthProvider(method: SocialMethod): GoogleAuthProvider | OAuthProvider {
  if (method === 'google') {
    const google = new GoogleAuthProvider();
    google.setCustomParameters({ prompt: 'select_account' });
    return google;
  }
  const apple = new OAuthProvider('apple.com');
  apple.addScope('email');
  apple.addScope('name');
  return apple;
}

function handlePopupError(error: unknown): null {
  return CANCELLATION_CODES.includes(getErrorCode(error)) ? null : throwRequestError(error);
}

async function requestAppleAccessToken(): Promise<RevocationToken | null> {
  const user = getAuth().currentUser;
  if (!user) throw new RequestError('session-expired');
  const result = await reauthenticateWithPopup(
    user,
    createAuthProvider('apple'),
    browserPopupRedirectResolver,
  ).catch(handlePopupError);
  if (!result) return null;
  const accessToken = OAuthProvider.credentialFromResult(result)?.accessToken;
  if (!accessToken) throw new Error('Apple returned no accessToken');
  return { type: 'accessToken', accessToken };
}

/** Browser only. The popup completes the sign-in, which the session observes through Auth. */
export function createPopupProvider(method: SocialMethod): SocialTokenProvider {
  return {
    method,
    async requestToken() {
      const provider = createAuthProvider(method);
      await signInWithPopup(getAuth(), provider, browserPopupRedirectResolver).catch(
        handlePopupError,
      );
      return null;
    },
    requestRevocationToken: method === 'apple' ? requestAppleAccessToken : undefined,
  };
}
