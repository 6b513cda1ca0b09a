import { createAccountTestDevice } from '../../../../test/support/accountTestDevice';
import { flushPromises } from '../../../../test/support/fakeDevice';
import { RequestError } from '../../../domain/account/requestError';
import type { RevocationToken, SocialTokenProvider } from '../../../ports/socialTokenProvider';

const TOKEN: RevocationToken = { type: 'accessToken', accessToken: 'token' };

async function createAppleDevice() {
  const device = await createAccountTestDevice();
  const requestRevocationToken = jest.fn().mockResolvedValue(TOKEN);
  const provider: SocialTokenProvider = {
    method: 'apple',
    requestToken: async () => ({ method: 'apple', idToken: 'avery' }),
    requestRevocationToken,
  };
  device.socialTokenProviders.push(provider);
  await device.session.signInWithProvider(provider);
  await flushPromises();
  return {
    ...device,
    requestRevocationToken,
    revokeAppleToken: jest.spyOn(device.connection.auth, 'revokeAppleToken'),
    getAccountStatus: (userId = 'avery') => device.server.records.get(userId)?.status,
  };
}

let device: Awaited<ReturnType<typeof createAppleDevice>>;

beforeEach(async () => {
  device = await createAppleDevice();
});
afterEach(() => jest.restoreAllMocks());

test('deletion revokes the token while the account still exists', async () => {
  const statuses: unknown[] = [];
  device.revokeAppleToken.mockImplementation(async () => {
    statuses.push(device.getAccountStatus());
  });
  await device.session.deleteAccount();
  expect(device.revokeAppleToken).toHaveBeenCalledWith(TOKEN);
  expect([...statuses, device.getAccountStatus()]).toEqual(['active', 'deleted']);
});

test("cancelling Apple's prompt deletes nothing", async () => {
  device.requestRevocationToken.mockResolvedValue(null);
  await device.session.deleteAccount();
  expect(device.getAccountStatus()).toBe('active');
});

test('a lost connection during the revocation leaves the account for a retry', async () => {
  device.revokeAppleToken.mockRejectedValue(new RequestError('unreachable'));
  await expect(device.session.deleteAccount()).rejects.toMatchObject({ reason: 'unreachable' });
  expect(device.getAccountStatus()).toBe('active');
});

test('a refused revocation is reported and does not prevent the deletion', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  device.revokeAppleToken.mockRejectedValue(new Error('OPERATION_NOT_ALLOWED'));
  await device.session.deleteAccount();
  expect(device.session.store.getState()).toMatchObject({
    end: { reason: 'deleted', hasAppleRevocationFailed: true },
  });
});

test('a device without Apple sign-in reports that the token remains', async () => {
  device.socialTokenProviders.length = 0;
  await device.session.deleteAccount();
  expect(device.session.store.getState()).toMatchObject({
    end: { reason: 'deleted', hasAppleRevocationFailed: true },
  });
});

test('an account that does not use Apple is not prompted', async () => {
  await device.session.signOut();
  await device.signIn(device.owner);
  await device.session.deleteAccount();
  expect(device.requestRevocationToken).not.toHaveBeenCalled();
});

test("a session that ends during Apple's prompt is not deleted", async () => {
  device.requestRevocationToken.mockImplementation(async () => {
    await device.session.signOut();
    return TOKEN;
  });
  await device.session.deleteAccount();
  expect(device.getAccountStatus()).toBe('active');
});
