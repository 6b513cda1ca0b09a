import {
  browserPopupRedirectResolver,
  getAuth,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithPopup,
} from 'firebase/auth';

import { getErrorCode } from '../../domain/account/requestError';
import type { SocialMethod, SocialTokenProvider } from '../../ports/socialTokenProvider';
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

/** Browser only. The popup completes the sign-in, which the session observes through Auth. */
export function createPopupProvider(method: SocialMethod): SocialTokenProvider {
  return {
    method,
    async requestToken() {
      try {
        await signInWithPopup(getAuth(), createAuthProvider(method), browserPopupRedirectResolver);
      } catch (error) {
        if (!CANCELLATION_CODES.includes(getErrorCode(error))) throwRequestError(error);
      }
      return null;
    },
  };
}
