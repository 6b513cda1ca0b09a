import type { Auth, User as FirebaseUser } from 'firebase/auth';

import { RequestError } from '../../domain/account/requestError';
import type { AppleAuthorizationCode } from '../../ports/socialTokenProvider';

/**
 * The SDK's `revokeAccessToken` always sends the type ACCESS_TOKEN, but iOS issues only an
 * authorization code. This calls the same Identity Toolkit method as Firebase's iOS SDK does: with
 * the type CODE and the bundle identifier that the code was issued to.
 */
export async function revokeAuthorizationCode(
  { config }: Auth,
  user: FirebaseUser,
  { code, bundleId }: AppleAuthorizationCode,
): Promise<void> {
  const url = `${config.apiScheme}://${config.apiHost}/v2/accounts:revokeToken?key=${config.apiKey}`;
  const idToken = await user.getIdToken();
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
  }).catch((error: unknown) => {
    throw new RequestError('unreachable', { cause: error });
  });
  if (!response.ok) {
    throw new Error(`accounts:revokeToken returned ${response.status}: ${await response.text()}`);
  }
}
