import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { getErrorCode } from '../../domain/account/requestError';
import type { SocialToken, SocialTokenProvider } from '../../ports/socialTokenProvider';

async function showPrompt(): Promise<{ identity: SocialToken; code: string | null }> {
  // Apple signs the hash into the token, and Firebase checks it against the raw nonce.
  const rawNonce = randomUUID();
  const { identityToken, authorizationCode, fullName } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (identityToken === null) throw new Error('Apple returned no identityToken');
  const displayName = fullName?.givenName ?? undefined;
  return {
    identity: { method: 'apple', idToken: identityToken, rawNonce, displayName },
    code: authorizationCode,
  };
}

function handlePromptError(error: unknown): null {
  if (getErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
  throw error;
}

export function createAppleTokenProvider(): Required<SocialTokenProvider> {
  return {
    method: 'apple',
    requestToken: () => showPrompt().then(({ identity }) => identity, handlePromptError),
    async requestRevocationToken() {
      const result = await showPrompt().catch(handlePromptError);
      if (!result) return null;
      const { identity, code } = result;
      const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
      if (!code) throw new Error('Apple returned no authorizationCode');
      if (!bundleId) throw new Error('The app config has no ios.bundleIdentifier');
      return { type: 'authorizationCode', code, bundleId, identity };
    },
  };
}
