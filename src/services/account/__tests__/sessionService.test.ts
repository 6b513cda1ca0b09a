import {
  createAccountTestDevice,
  createSignedInDevice,
} from '../../../../test/support/accountTestDevice';
import { flushPromises } from '../../../../test/support/fakeDevice';

afterEach(() => jest.restoreAllMocks());

describe('sign-in', () => {
  test('a wrong password rejects and opens no account', async () => {
    const { session } = await createAccountTestDevice();
    const attempt = session.signInWithPassword({ email: 'mom@example.com', password: 'wrong' });
    await expect(attempt).rejects.toMatchObject({ reason: 'wrong-credentials' });
    expect(session.store.getState().status).toBe('signedOut');
  });

  test('sign-up creates the profile with the typed name', async () => {
    const device = await createAccountTestDevice();
    await device.session.signUp({
      displayName: 'Nana',
      email: 'nana@example.com',
      password: 'long enough',
    });
    await flushPromises();
    expect(device.server.records.get(device.getUser().id)).toEqual({
      status: 'active',
      displayName: 'Nana',
    });
  });

  test('two concurrent attempts open the account once', async () => {
    const device = await createAccountTestDevice();
    await Promise.all([device.signIn(device.owner), device.signIn(device.owner)]);
    expect(device.backends).toHaveLength(1);
  });

  test('a provider token signs in', async () => {
    const device = await createAccountTestDevice();
    const token = { method: 'apple', idToken: 'token', displayName: 'Avery' } as const;
    await device.session.signInWithProvider({ method: 'apple', requestToken: async () => token });
    expect(device.getUser()).toMatchObject({ displayName: 'Avery', signInMethod: 'apple' });
  });

  test('a cancelled provider prompt is not an error', async () => {
    const { session } = await createAccountTestDevice();
    await session.signInWithProvider({ method: 'google', requestToken: async () => null });
    expect(session.store.getState()).toEqual({ status: 'signedOut', end: null });
  });

  test('a sign-in completed by a popup opens the account', async () => {
    const device = await createAccountTestDevice();
    await device.connection.auth.signInWithToken({ method: 'google', idToken: 'popup-user' });
    await flushPromises();
    expect(device.getUser().id).toBe('popup-user');
  });

  test('succeeds when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = await createAccountTestDevice();
    device.keyValueStorage.isFull = true;
    await device.signIn(device.owner);
    expect(device.getBabyIds()).toEqual(['mina']);
  });
});

describe('restart', () => {
  test('restores the user and babies without consulting Auth', async () => {
    const device = await createSignedInDevice('owner');
    const subscribe = jest.spyOn(device.connection.auth, 'subscribe');
    const getCurrentUser = jest.spyOn(device.connection.auth, 'getCurrentUser');
    await device.reopen();
    expect(device.getUser()).toEqual(device.owner);
    expect(device.getBabyIds()).toEqual(['mina']);
    expect(subscribe).not.toHaveBeenCalled();
    expect(getCurrentUser).not.toHaveBeenCalled();
  });

  test('starts no service before start is called', async () => {
    const device = await createSignedInDevice('owner');
    await device.reopen();
    expect(device.getBabyServices().start).not.toHaveBeenCalled();
    await device.start();
    expect(device.getBabyServices().start).toHaveBeenCalledTimes(1);
  });

  test('recovers a damaged session record from Auth, with the queue intact', async () => {
    const device = await createSignedInDevice('owner');
    await device.setSyncStatus({ pendingEditCount: 2 });
    device.keyValueStorage.items.set('hushwren/session', '{"version":1,"da');
    await device.restart();
    expect(device.getPendingEditCount()).toBe(2);
  });
});

describe('display name', () => {
  test('follows a change made on another device', async () => {
    const device = await createSignedInDevice('owner');
    device.server.setRecord(device.owner.id, { status: 'active', displayName: 'Mama' });
    await flushPromises();
    expect(device.getUser().displayName).toBe('Mama');
  });

  test('is not reverted by the older name in Auth after an offline restart', async () => {
    const device = await createSignedInDevice('owner');
    await device.session.updateDisplayName('Mama');
    await device.setOnline(false);
    await device.restart();
    expect(device.getUser().displayName).toBe('Mama');
  });
});

describe('missing or expired token', () => {
  test('a revoked sign-in ends the session and names the account', async () => {
    const device = await createSignedInDevice('owner');
    device.connection.revokeSignIn();
    await flushPromises();
    expect(device.session.store.getState()).toEqual({
      status: 'signedOut',
      end: { reason: 'expired', email: 'mom@example.com' },
    });
  });

  test('the queue survives a sign-in that expired while the app was closed', async () => {
    const device = await createSignedInDevice('owner');
    await device.setSyncStatus({ pendingEditCount: 9 });
    await device.reopen();
    device.connection.revokeSignIn();
    await device.start();
    await device.signIn(device.owner);
    expect(device.getPendingEditCount()).toBe(9);
  });
});

describe('sign-out and a second account', () => {
  test('sign-out disposes of the services, closes the backend and cancels notifications', async () => {
    const device = await createSignedInDevice('owner');
    const { dispose } = device.getBabyServices();
    await device.scheduleNotification('feed-mina');
    await device.session.signOut();
    expect(dispose).toHaveBeenCalledTimes(1);
    expect(device.backends[0].close).toHaveBeenCalledTimes(1);
    expect(device.notifier.scheduled.size).toBe(0);
  });

  test('sign-out persists across a restart', async () => {
    const device = await createSignedInDevice('owner');
    await device.session.signOut();
    await device.restart();
    expect(device.session.store.getState()).toEqual({ status: 'signedOut', end: null });
  });

  test('an unrelated second account sees no baby', async () => {
    const device = await createSignedInDevice('owner');
    await device.session.signOut();
    await device.signIn(device.nonMember);
    expect(device.getBabyIds()).toEqual([]);
  });

  test('a member of the same family does not inherit the queue', async () => {
    const device = await createSignedInDevice('owner');
    await device.setSyncStatus({ pendingEditCount: 3 });
    await device.session.signOut();
    await device.signIn(device.member);
    expect(device.getPendingEditCount()).toBe(0);
  });

  test('the first account finds its queue on return', async () => {
    const device = await createSignedInDevice('owner');
    await device.setSyncStatus({ pendingEditCount: 3 });
    await device.session.signOut();
    await device.signIn(device.member);
    await device.session.signOut();
    await device.signIn(device.owner);
    expect(device.getPendingEditCount()).toBe(3);
  });
});
