import {
  type Auth,
  getAuth,
  OAuthProvider,
  reauthenticateWithCredential,
  reauthenticateWithPopup,
  revokeAccessToken,
} from 'firebase/auth';

import type { RevocationToken } from '../../../ports/socialTokenProvider';
import { createAuthGateway } from '../authGateway';
import { createPopupProvider } from '../popupProvider';

jest.mock('firebase/auth', () => ({
  OAuthProvider: jest.requireActual('firebase/auth').OAuthProvider,
  getAuth: jest.fn(),
  reauthenticateWithCredential: jest.fn(),
  reauthenticateWithPopup: jest.fn(),
  revokeAccessToken: jest.fn(),
}));

const CODE: RevocationToken = {
  type: 'authorizationCode',
  code: 'apple-code',
  bundleId: 'com.example.app',
  identity: { method: 'apple', idToken: 'apple-id-token', rawNonce: 'nonce' },
};
const auth = {
  config: { apiScheme: 'https', apiHost: 'auth.invalid', apiKey: 'key' },
  currentUser: {
    providerData: [{ providerId: 'google.com' }, { providerId: 'apple.com' }],
    getIdToken: async () => 'firebase-id-token',
  },
} as Auth;
const gateway = createAuthGateway(() => auth);
const fetchSpy = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getAuth).mockReturnValue(auth);
  fetchSpy.mockResolvedValue(new Response('{}'));
});

test('Apple counts as linked when it is not the first sign-in method', () => {
  expect(gateway.isAppleLinked()).toBe(true);
});

describe('on iOS', () => {
  test('the authorization code is sent with the type CODE and the bundle id', async () => {
    await gateway.revokeAppleToken(CODE);
    const [url, request] = fetchSpy.mock.calls[0];
    expect(url).toBe('https://auth.invalid/v2/accounts:revokeToken?key=key');
    expect(request?.headers).toMatchObject({ 'X-Ios-Bundle-Identifier': 'com.example.app' });
    expect(JSON.parse(request?.body as string)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'firebase-id-token',
    });
  });

  test("another Apple account's code is not sent", async () => {
    jest.mocked(reauthenticateWithCredential).mockRejectedValueOnce(new Error('user-mismatch'));
    await expect(gateway.revokeAppleToken(CODE)).rejects.toThrow('user-mismatch');
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('an error response rejects', async () => {
    fetchSpy.mockResolvedValue(new Response('OPERATION_NOT_ALLOWED', { status: 400 }));
    await expect(gateway.revokeAppleToken(CODE)).rejects.toThrow('400: OPERATION_NOT_ALLOWED');
  });

  test('a network failure rejects as unreachable', async () => {
    fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
    await expect(gateway.revokeAppleToken(CODE)).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('in a browser', () => {
  const requestToken = () => createPopupProvider('apple').requestRevocationToken?.();

  test('the popup yields the access token', async () => {
    const credential = new OAuthProvider('apple.com').credential({ accessToken: 'access' });
    jest.mocked(reauthenticateWithPopup).mockResolvedValueOnce({} as never);
    jest.spyOn(OAuthProvider, 'credentialFromResult').mockReturnValueOnce(credential);
    expect(await requestToken()).toEqual({ type: 'accessToken', accessToken: 'access' });
  });

  test('closing the popup yields null', async () => {
    jest
      .mocked(reauthenticateWithPopup)
      .mockRejectedValueOnce({ code: 'auth/popup-closed-by-user' });
    expect(await requestToken()).toBeNull();
  });

  test('the access token is revoked through the SDK', async () => {
    await gateway.revokeAppleToken({ type: 'accessToken', accessToken: 'access' });
    expect(revokeAccessToken).toHaveBeenCalledWith(auth, 'access');
  });
});
