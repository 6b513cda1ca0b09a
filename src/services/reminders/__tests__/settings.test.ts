import { createLocalPushGateway } from '../../../../dev/push/localPushGateway';
import { flushPromises } from '../../../../test/support/fakeDevice';
import { parseTime } from '../../../domain/reminders/__tests__/planFixtures';
import { DEFAULT_REMINDER_SETTINGS } from '../../../domain/reminders/reminderSettings';
import { openTestDevice } from './reminderTestDevice';

const createGateway = (token: string) => ({
  ...createLocalPushGateway(),
  registerDevice: jest.fn(async () => token),
});

describe('on one device', () => {
  test('an offline change survives a restart and is uploaded on reconnection', async () => {
    const device = await openTestDevice({ isOnline: false });
    await device.updateSettings({ feedLeadMin: 25 });
    await device.restartAt('05-10 08:10');
    expect(device.getSettings().feedLeadMin).toBe(25);

    device.connection.setOnline(true);
    await flushPromises();
    expect(device.server.writes).toMatchObject([{ settings: { feedLeadMin: 25 } }]);
  });

  test('a failed upload is retried', async () => {
    const device = await openTestDevice();
    jest.spyOn(device.connection, 'updateSettings').mockRejectedValueOnce(new Error('Unavailable'));
    await device.updateSettings({ medOn: true });
    await device.advanceTo('05-10 08:02');
    expect(device.server.writes).toHaveLength(1);
  });

  test('a change that cannot be stored rejects and has no effect', async () => {
    const device = await openTestDevice();
    device.keyValueStorage.isFull = true;
    await expect(device.updateSettings({ medOn: true })).rejects.toThrow('storage is full');
    expect(device.getSettings()).toEqual(DEFAULT_REMINDER_SETTINGS);
  });

  test.each([-1, 31, 2.5])('a lead time of %d is rejected', async (feedLeadMin) => {
    const device = await openTestDevice();
    await expect(device.updateSettings({ feedLeadMin })).rejects.toThrow('feedLeadMin');
  });

  test('a medicine is unmuted regardless of case and spacing', async () => {
    const device = await openTestDevice();
    for (const name of ['Vitamin D', 'Iron', 'vitamin  d'])
      await device.service.toggleMute('mina', name);
    expect(device.getSettings().mutedMedicines).toEqual(['Iron']);
  });

  test('muted names stay within the limits of the security rules', async () => {
    const device = await openTestDevice();
    for (let index = 0; index <= 50; index++)
      await device.service.toggleMute('mina', `Drops\n${index}`);
    expect(device.getSettings().mutedMedicines).toHaveLength(50);
    expect(device.getSettings().mutedMedicines.at(-1)).toBe('Drops 50');
  });
});

describe('on two devices', () => {
  test('a new device receives the settings and writes nothing', async () => {
    const first = await openTestDevice();
    await first.updateSettings({ medOn: true, feedMethod: 'dailyPattern' });
    const second = await openTestDevice({ server: first.server });
    expect(second.getSettings()).toEqual(first.getSettings());
    expect(first.server.writes).toHaveLength(1);
  });

  test('a change on a device that has never synced keeps the other stored fields', async () => {
    const first = await openTestDevice();
    await first.updateSettings({ medOn: true, feedLeadMin: 20 });
    const second = await openTestDevice({ server: first.server, isOnline: false });
    await second.advanceTo('05-10 08:01');
    await second.updateSettings({ feedOn: true });

    second.connection.setOnline(true);
    await flushPromises();

    expect(first.getSettings()).toMatchObject({ feedOn: true, medOn: true, feedLeadMin: 20 });
    expect(second.getSettings()).toEqual(first.getSettings());
  });

  test('an older offline change loses to a newer one', async () => {
    const first = await openTestDevice({ isOnline: false });
    await first.updateSettings({ feedLeadMin: 5 });
    const second = await openTestDevice({ server: first.server });
    await second.advanceTo('05-10 08:01');
    await second.updateSettings({ feedLeadMin: 30 });

    first.connection.setOnline(true);
    await flushPromises();

    expect([first, second].map((device) => device.getSettings().feedLeadMin)).toEqual([30, 30]);
  });

  test('a device whose clock is behind can still change what it has received', async () => {
    const first = await openTestDevice();
    await first.updateSettings({ feedLeadMin: 5 });
    const second = await openTestDevice({ server: first.server });
    second.clock.setTime(parseTime('05-09 08:00'));
    await second.updateSettings({ feedLeadMin: 30 });
    expect(first.getSettings().feedLeadMin).toBe(30);
  });
});

describe('the push token', () => {
  test('is not stored for a user who has no settings', async () => {
    const device = await openTestDevice({ pushGateway: createGateway('phone') });
    expect(device.server.writes).toEqual([]);
  });

  test('is that of the device that started last, written once per device', async () => {
    const first = await openTestDevice({ pushGateway: createGateway('phone') });
    await first.updateSettings({ medOn: true });
    await openTestDevice({ server: first.server, pushGateway: createGateway('tablet') });
    expect(first.server.writes).toMatchObject([
      { pushToken: 'phone', settings: { medOn: true } },
      { pushToken: 'tablet', settings: { medOn: true } },
    ]);
  });

  test('is kept by a device without a gateway', async () => {
    const first = await openTestDevice({ pushGateway: createGateway('phone') });
    await first.updateSettings({ medOn: true });
    const second = await openTestDevice({ server: first.server });
    await second.updateSettings({ feedOn: true });
    expect(first.server.writes.at(-1)).toMatchObject({
      pushToken: 'phone',
      settings: { feedOn: true },
    });
  });

  test('follows on foregrounding after a failed registration', async () => {
    const pushGateway = createGateway('phone');
    pushGateway.registerDevice.mockRejectedValueOnce(new Error('Unreachable'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const device = await openTestDevice({ pushGateway });
    await device.updateSettings({ medOn: true });

    device.lifecycle.setForeground(true);
    await flushPromises();

    expect(device.server.writes.map(({ pushToken }) => pushToken)).toEqual([null, 'phone']);
  });
});
