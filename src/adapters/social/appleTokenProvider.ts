import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { getErrorCode } from '../../domain/account/requestError';
import type { SocialToken, SocialTokenProvider } from '../../ports/socialTokenProvider';

async function promptForToken(): Promise<SocialToken> {
  // Apple signs the hash into the token, and Firebase checks it against the raw nonce.
  const rawNonce = randomUUID();
  const { identityToken, fullName } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (identityToken === null) throw new Error('Apple returned no identityToken');
  return {
    method: 'apple',
    idToken: identityToken,
    rawNonce,
    displayName: fullName?.givenName ?? undefined,
  };
}

export function createAppleTokenProvider(): SocialTokenProvider {
  return {
    method: 'apple',
    async requestToken() {
      try {
        return await promptForToken();
      } catch (error) {
        if (getErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
        throw error;
      }
    },
  };
}
