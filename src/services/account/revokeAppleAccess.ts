import { RequestError } from '../../domain/account/requestError';
import type { Ports } from '../../ports/ports';

type RevocationOutcome = 'not-needed' | 'revoked' | 'cancelled' | 'failed';

/**
 * Revokes the signed-in user's Sign in with Apple token. Rejects only when the server is
 * unreachable: any other failure can be permanent, and must not prevent deleting the account.
 */
export async function revokeAppleAccess({
  auth,
  socialTokenProviders,
}: Pick<Ports, 'auth' | 'socialTokenProviders'>): Promise<RevocationOutcome> {
  if (!auth.isAppleLinked()) return 'not-needed';
  const provider = socialTokenProviders.find(({ method }) => method === 'apple');
  if (!provider?.requestRevocationToken) return 'failed';
  try {
    const token = await provider.requestRevocationToken();
    if (!token) return 'cancelled';
    await auth.revokeAppleToken(token);
    return 'revoked';
  } catch (error) {
    if (error instanceof RequestError && error.reason === 'unreachable') throw error;
    console.warn('Failed to revoke the Apple token:', error);
    return 'failed';
  }
}
