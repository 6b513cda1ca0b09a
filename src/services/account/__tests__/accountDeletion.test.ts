import { createSignedInDevice } from '../../../../test/support/accountTestDevice';
import { flushPromises } from '../../../../test/support/fakeDevice';

async function createDeviceWithData() {
  const device = await createSignedInDevice('owner');
  await device.setSyncStatus({ pendingEditCount: 2 });
  await device.scheduleNotification('feed-mina');
  return device;
}

function expectOwnerDataWiped(device: Awaited<ReturnType<typeof createDeviceWithData>>) {
  expect(device.session.store.getState().status).toBe('signedOut');
  expect(device.listStoredKeys(device.owner.id)).toEqual([]);
  expect(device.recordingOwnerIds).not.toContain(device.owner.id);
  expect(device.notifier.scheduled.size).toBe(0);
}

afterEach(() => jest.restoreAllMocks());

describe('account deletion', () => {
  test('wipes records, recordings and notifications', async () => {
    const device = await createDeviceWithData();
    await device.session.deleteAccount();
    expectOwnerDataWiped(device);
    expect(device.keyValueStorage.items.size).toBe(0);
  });

  test('keeps the data of another account on the same phone', async () => {
    const device = await createSignedInDevice('member');
    await device.setSyncStatus({ pendingEditCount: 4 });
    await device.session.signOut();
    await device.signIn(device.owner);
    await device.session.deleteAccount();
    await device.signIn(device.member);
    expect(device.getPendingEditCount()).toBe(4);
    expect(device.recordingOwnerIds).toContain(device.member.id);
  });

  test('succeeds when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const device = await createDeviceWithData();
    device.keyValueStorage.isFull = true;
    await device.session.deleteAccount();
    expectOwnerDataWiped(device);
  });

  test('rejects offline and deletes nothing', async () => {
    const device = await createDeviceWithData();
    await device.setOnline(false);
    await expect(device.session.deleteAccount()).rejects.toMatchObject({ reason: 'unreachable' });
    await device.restart();
    expect(device.getPendingEditCount()).toBe(2);
  });

  test('a failed attempt does not turn a later expiry into a wipe', async () => {
    const device = await createDeviceWithData();
    await device.setOnline(false);
    await expect(device.session.deleteAccount()).rejects.toThrow();
    await device.setOnline(true);
    device.connection.revokeSignIn();
    await flushPromises();
    await device.signIn(device.owner);
    expect(device.getPendingEditCount()).toBe(2);
  });

  test('a failed attempt does not turn a damaged session key into a wipe', async () => {
    const device = await createDeviceWithData();
    await device.setOnline(false);
    await expect(device.session.deleteAccount()).rejects.toThrow();
    device.keyValueStorage.items.set('hushwren/session', '{');
    await device.restart();
    expect(device.getPendingEditCount()).toBe(2);
  });

  test('wipes the quarantined copy of a damaged session key', async () => {
    const device = await createDeviceWithData();
    device.keyValueStorage.items.set('hushwren/session', '{"data":{"email":"mom@example.com"');
    await device.restart();
    await device.session.deleteAccount();
    expect(device.listStoredKeys('session')).toEqual([]);
  });

  test('finishes on the next launch when the response was lost', async () => {
    const device = await createDeviceWithData();
    await device.setOnline(false);
    await expect(device.session.deleteAccount()).rejects.toThrow();
    await device.reopen();
    device.server.deleteUser(device.owner.id);
    device.connection.revokeSignIn();
    await device.start();
    expectOwnerDataWiped(device);
  });

  test('finishes on the next launch when the wipe was interrupted', async () => {
    const device = await createDeviceWithData();
    device.connection.setSnapshotsPaused(true);
    jest.spyOn(device.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('Killed'));
    await expect(device.session.deleteAccount()).rejects.toThrow('Killed');
    await device.restart();
    expectOwnerDataWiped(device);
  });

  test('a deletion on another device wipes this one while its token is still valid', async () => {
    const device = await createDeviceWithData();
    device.server.deleteUser(device.owner.id);
    await flushPromises();
    expectOwnerDataWiped(device);
  });

  test('a late write by a disposed service is rejected', async () => {
    const device = await createDeviceWithData();
    const { status } = device.getBabyServices().eventLog;
    await device.session.deleteAccount();
    await expect(status.update(() => ({}))).rejects.toThrow('destroyed');
  });
});
