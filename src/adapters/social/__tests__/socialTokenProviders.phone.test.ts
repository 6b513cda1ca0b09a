import { createHash } from 'node:crypto';

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createAppleTokenProvider } from '../appleTokenProvider';
import { createGoogleTokenProvider } from '../googleTokenProvider';
import type { SocialSettings } from '../socialSettings';
import { createSocialTokenProviders } from '../socialTokenProviders';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
  statusCodes: {
    IN_PROGRESS: 'IN_PROGRESS',
    PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'com.example.app' } },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const listMethods = (settings: SocialSettings) =>
  createSocialTokenProviders(settings).map(({ method }) => method);

afterEach(() => jest.clearAllMocks());

describe('availability', () => {
  test('offers nothing without settings', () => {
    expect(listMethods({})).toEqual([]);
  });

  test('offers Apple on iOS only', () => {
    expect(listMethods({ isAppleSignInEnabled: true })).toEqual(
      Platform.select({ ios: ['apple'], android: [] }),
    );
  });

  test('Google needs its own client id on iOS', () => {
    expect(listMethods({ googleWebClientId: 'web' })).toEqual(
      Platform.select({ ios: [], android: ['google'] }),
    );
    expect(listMethods({ googleWebClientId: 'web', googleIosClientId: 'ios' })).toEqual(['google']);
  });
});

describe('Google', () => {
  const { requestToken } = createGoogleTokenProvider({ webClientId: 'web' });

  test('returns the identity token for the configured client', async () => {
    jest
      .mocked(GoogleSignin.signIn)
      .mockResolvedValueOnce({ type: 'success', data: { idToken: 'token' } } as never);
    expect(await requestToken()).toEqual({ method: 'google', idToken: 'token' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web' });
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValueOnce({ type: 'cancelled', data: null });
    expect(await requestToken()).toBeNull();
  });

  test('reports missing Play services as an unavailable provider', async () => {
    jest
      .mocked(GoogleSignin.hasPlayServices)
      .mockRejectedValueOnce({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });
    await expect(requestToken()).rejects.toMatchObject({ reason: 'provider-unavailable' });
  });
});

describe('Apple', () => {
  const { requestToken, requestRevocationToken } = createAppleTokenProvider();

  beforeEach(() => {
    jest
      .mocked(signInAsync)
      .mockResolvedValue({
        identityToken: 'token',
        authorizationCode: 'code',
        fullName: { givenName: 'Avery' },
      } as never);
  });

  test('returns the identity token and the given name', async () => {
    expect(await requestToken()).toMatchObject({
      method: 'apple',
      idToken: 'token',
      displayName: 'Avery',
    });
  });

  test('sends Apple the SHA-256 hash of the returned nonce', async () => {
    const token = await requestToken();
    const nonce = createHash('sha256').update(String(token?.rawNonce)).digest('hex');
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce }));
  });

  test("returns the authorization code and the app's bundle id for a revocation", async () => {
    expect(await requestRevocationToken()).toMatchObject({
      type: 'authorizationCode',
      code: 'code',
      bundleId: 'com.example.app',
      identity: { idToken: 'token' },
    });
  });

  test('returns no revocation token when the user cancels', async () => {
    jest.mocked(signInAsync).mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    expect(await requestRevocationToken()).toBeNull();
  });

  test('uses a new nonce for each request', async () => {
    expect((await requestToken())?.rawNonce).not.toBe((await requestToken())?.rawNonce);
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(signInAsync).mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
    expect(await requestToken()).toBeNull();
  });
});
