import { createSignedInDevice } from '../../../../test/support/accountTestDevice';
import { flushPromises } from '../../../../test/support/fakeDevice';

async function removeMember(device: Awaited<ReturnType<typeof createSignedInDevice>>) {
  device.server.removeMember('mina', device.member.id);
  await flushPromises();
}

describe('removal by the owner', () => {
  test('disposes of the services and destroys the stored copy', async () => {
    const device = await createSignedInDevice('member');
    await device.setSyncStatus({ pendingEditCount: 1 });
    const { dispose } = device.getBabyServices();
    await removeMember(device);
    expect(device.getBabiesState()).toEqual({ isKnown: true, babies: [], activeBabyId: null });
    expect(dispose).toHaveBeenCalledTimes(1);
    expect(device.listStoredKeys('babies/mina')).toEqual([]);
  });

  test('destroys the stored copy when the list of families was damaged', async () => {
    const device = await createSignedInDevice('member');
    await device.setSyncStatus({ pendingEditCount: 1 });
    await device.session.signOut();
    await removeMember(device);
    device.keyValueStorage.items.set(device.listStoredKeys('families')[0], '{');
    await device.signIn(device.member);
    expect(device.listStoredKeys('babies/mina')).toEqual([]);
  });

  test("keeps a current baby's edits when the list of families was damaged", async () => {
    const device = await createSignedInDevice('member');
    await device.setSyncStatus({ pendingEditCount: 1 });
    device.keyValueStorage.items.set(device.listStoredKeys('families')[0], '{');
    await device.restart();
    expect(device.getPendingEditCount()).toBe(1);
  });

  test('cancels only the notifications of that baby', async () => {
    const device = await createSignedInDevice('member');
    await device.scheduleNotification('feed-mina');
    await device.scheduleNotification('feed-juno');
    await removeMember(device);
    expect([...device.notifier.scheduled.keys()]).toEqual(['feed-juno']);
  });

  test('selects a remaining baby', async () => {
    const device = await createSignedInDevice('member');
    device.server.addBaby('juno', device.member);
    await flushPromises();
    await removeMember(device);
    expect(device.getBabiesState().activeBabyId).toBe('juno');
  });

  test('keeps the baby while the device is offline', async () => {
    const device = await createSignedInDevice('member');
    await device.setOnline(false);
    await removeMember(device);
    await device.restart();
    expect(device.getBabyIds()).toEqual(['mina']);
  });

  test('reports pending edits and those already refused for lack of membership', async () => {
    const device = await createSignedInDevice('member');
    await device.setOnline(false);
    await removeMember(device);
    await device.setSyncStatus({
      pendingEditCount: 2,
      refusedEdits: [{ reason: 'not-member' }, { reason: 'gone' }],
    });
    await device.setOnline(true);
    expect(device.getBabies().removals.getState()).toEqual([
      { babyId: 'mina', babyName: 'Mina', unsentEditCount: 3 },
    ]);
  });

  test('the notice survives a restart until it is dismissed', async () => {
    const device = await createSignedInDevice('member');
    await removeMember(device);
    await device.restart();
    expect(device.getBabies().removals.getState()).toHaveLength(1);
    await device.getBabies().dismissRemoval('mina');
    expect(device.getBabies().removals.getState()).toEqual([]);
  });

  test('rejoining clears the notice', async () => {
    const device = await createSignedInDevice('member');
    await removeMember(device);
    device.server.addMember('mina', device.member);
    await flushPromises();
    expect(device.getBabies().removals.getState()).toEqual([]);
  });

  test('rejoining gives the baby writable storage again', async () => {
    const device = await createSignedInDevice('member');
    await removeMember(device);
    device.server.addMember('mina', device.member);
    await flushPromises();
    await device.setSyncStatus({ pendingEditCount: 1 });
    expect(device.listStoredKeys('babies/mina')).toHaveLength(1);
  });
});

describe('leaving', () => {
  test.each([
    ['the snapshot', false],
    ['the response', true],
  ])('removes the baby without a notice when %s arrives first', async (_, areSnapshotsPaused) => {
    const device = await createSignedInDevice('member');
    device.connection.setSnapshotsPaused(areSnapshotsPaused);
    await device.getBabies().leaveBaby('mina');
    expect(device.getBabyIds()).toEqual([]);
    device.connection.setSnapshotsPaused(false);
    await flushPromises();
    expect(device.getBabies().removals.getState()).toEqual([]);
  });

  test('a family snapshot taken before leaving does not restore the baby', async () => {
    const device = await createSignedInDevice('member');
    await device.reopen();
    const subscribe = jest.spyOn(device.backends[1].family, 'subscribeToFamily');
    await device.start();
    const [staleFamily] = device.server.families.values();
    device.connection.setSnapshotsPaused(true);
    await device.getBabies().leaveBaby('mina');
    subscribe.mock.calls[0][1].onValue(staleFamily);
    await flushPromises();
    expect(device.getBabyIds()).toEqual([]);
  });

  test('a refusal keeps the baby', async () => {
    const device = await createSignedInDevice('owner');
    await expect(device.getBabies().leaveBaby('mina')).rejects.toMatchObject({
      reason: 'last-owner',
    });
    expect(device.getBabyIds()).toEqual(['mina']);
  });
});

describe('deleting a baby', () => {
  test.each([
    ['the snapshot', false],
    ['the response', true],
  ])('shows the owner no notice when %s arrives first', async (_, areSnapshotsPaused) => {
    const device = await createSignedInDevice('owner');
    device.connection.setSnapshotsPaused(areSnapshotsPaused);
    await device.getBabies().deleteBaby('mina');
    expect(device.getBabyIds()).toEqual([]);
    device.connection.setSnapshotsPaused(false);
    await flushPromises();
    expect(device.getBabies().removals.getState()).toEqual([]);
  });

  test("destroys a member's stored copy", async () => {
    const device = await createSignedInDevice('member');
    await device.setSyncStatus({ pendingEditCount: 1 });
    device.server.deleteBaby('mina');
    await flushPromises();
    expect(device.listStoredKeys('babies/mina')).toEqual([]);
  });

  test('rejects offline and keeps the baby', async () => {
    const device = await createSignedInDevice('owner');
    await device.setOnline(false);
    await expect(device.getBabies().deleteBaby('mina')).rejects.toMatchObject({
      reason: 'unreachable',
    });
    expect(device.getBabyIds()).toEqual(['mina']);
  });
});
