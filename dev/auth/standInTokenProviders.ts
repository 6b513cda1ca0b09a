import type { SocialMethod, SocialTokenProvider } from '../../src/ports/socialTokenProvider';

/** The Auth emulator accepts a JSON object of claims in place of a signed identity token. */
function createStandInProvider(method: SocialMethod, name: string): SocialTokenProvider {
  const claims = {
    sub: `stand-in-${method}`,
    email: `${method}@example.com`,
    email_verified: true,
    name,
  };
  return {
    method,
    requestToken: () => Promise.resolve({ method, idToken: JSON.stringify(claims) }),
  };
}

export function createStandInTokenProviders(): SocialTokenProvider[] {
  return [createStandInProvider('apple', 'Avery'), createStandInProvider('google', 'Gabi')];
}
