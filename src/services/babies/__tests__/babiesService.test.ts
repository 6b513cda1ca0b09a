import {
  createAccountTestDevice,
  createSignedInDevice,
} from '../../../../test/support/accountTestDevice';
import { flushPromises } from '../../../../test/support/fakeDevice';

const TWIN_PROFILE = { name: 'Juno', birthDate: '2024-01-31', sex: null };

describe('loading', () => {
  test('babies are unknown on a new device until the server answers', async () => {
    const device = await createAccountTestDevice();
    device.connection.setSnapshotsPaused(true);
    await device.signIn(device.owner);
    await device.restart();
    expect(device.getBabiesState()).toEqual({ isKnown: false, babies: [], activeBabyId: null });
  });

  test('a confirmed absence of babies survives a restart', async () => {
    const device = await createSignedInDevice('nonMember');
    await device.reopen();
    expect(device.getBabiesState()).toEqual({ isKnown: true, babies: [], activeBabyId: null });
  });

  test('a snapshot equal to the stored copy publishes nothing', async () => {
    const device = await createSignedInDevice('owner');
    await device.reopen();
    const storedState = device.getBabiesState();
    await device.start();
    expect(device.getBabiesState()).toBe(storedState);
  });

  test('a rename keeps the identity of the members and services', async () => {
    const device = await createSignedInDevice('member');
    const [before] = device.getBabiesState().babies;
    device.server.updateBaby('mina', { name: 'Minna' });
    await flushPromises();
    const [after] = device.getBabiesState().babies;
    expect(device.getBabyServices().getBabyName()).toBe('Minna');
    expect(after.members).toBe(before.members);
    expect(after.services).toBe(before.services);
  });

  test('a damaged family list is reloaded without losing the queue', async () => {
    const device = await createSignedInDevice('owner');
    await device.setSyncStatus({ pendingEditCount: 2 });
    device.keyValueStorage.items.set(device.listStoredKeys('families')[0], 'not JSON');
    await device.restart();
    expect(device.getPendingEditCount()).toBe(2);
  });

  test('a member becomes owner when the owner deletes their account', async () => {
    const device = await createSignedInDevice('member');
    device.server.deleteUser(device.owner.id);
    await flushPromises();
    expect(device.getBabiesState().babies[0].role).toBe('owner');
  });
});

describe('adding and switching', () => {
  test('a created baby is selected and started once', async () => {
    const device = await createSignedInDevice('owner');
    await device.getBabies().createBaby('juno', TWIN_PROFILE, 'Mom');
    await flushPromises();
    expect(device.getBabyIds()).toEqual(['mina', 'juno']);
    expect(device.getBabiesState().activeBabyId).toBe('juno');
    expect(device.getBabyServices('juno').start).toHaveBeenCalledTimes(1);
  });

  test('a snapshot taken before the creation does not remove the new baby', async () => {
    const device = await createSignedInDevice('owner');
    await device.reopen();
    const subscribe = jest.spyOn(device.backends[1].family, 'subscribeToBabyIds');
    device.connection.setSnapshotsPaused(true);
    await device.start();
    await device.getBabies().createBaby('juno', TWIN_PROFILE, 'Mom');
    subscribe.mock.calls[0][0].onValue(['mina']);
    await flushPromises();
    expect(device.getBabyIds()).toEqual(['mina', 'juno']);
  });

  test('a failed creation adds nothing', async () => {
    const device = await createSignedInDevice('owner');
    await device.setOnline(false);
    await expect(device.getBabies().createBaby('juno', TWIN_PROFILE, 'Mom')).rejects.toThrow();
    expect(device.getBabyIds()).toEqual(['mina']);
  });

  test('a baby added on another device does not change the selection', async () => {
    const device = await createSignedInDevice('owner');
    device.server.addBaby('juno', device.owner, TWIN_PROFILE);
    await flushPromises();
    expect(device.getBabyIds()).toEqual(['mina', 'juno']);
    expect(device.getBabiesState().activeBabyId).toBe('mina');
  });

  test('the selection survives a restart', async () => {
    const device = await createSignedInDevice('owner');
    device.server.addBaby('juno', device.owner, TWIN_PROFILE);
    await flushPromises();
    device.getBabies().selectBaby('juno');
    await device.restart();
    expect(device.getBabiesState().activeBabyId).toBe('juno');
  });
});

describe('invites', () => {
  test('an unused code survives a restart', async () => {
    const device = await createSignedInDevice('owner');
    await device.getBabies().invites.createInvite('mina');
    await device.reopen();
    expect(device.getBabies().invites.store.getState().mina?.code).toBe('WREN22');
  });

  test('a watched code is dropped once it is used', async () => {
    const device = await createSignedInDevice('owner');
    const { invites } = device.getBabies();
    await invites.createInvite('mina');
    invites.watchInvite('WREN22');
    await device.server
      .connectDevice()
      .openBackend(device.nonMember.id)
      .family.joinWithInvite('WREN22', 'Sam');
    await flushPromises();
    expect(invites.store.getState()).toEqual({});
  });
});
