import { createLocalPushGateway } from '../../../../dev/push/localPushGateway';
import { createFakePermission, flushPromises } from '../../../../test/support/fakeDevice';
import {
  buildDoses,
  buildFeeds,
  parseTime,
} from '../../../domain/reminders/__tests__/planFixtures';
import { MINUTE_MS } from '../../../domain/time/units';
import { createTestBaby, openTestDevice } from './reminderTestDevice';

const DOSES = buildDoses(['05-08 09:00', '05-09 09:00']);
const DOSES_WITH_TODAY = [...DOSES, ...buildDoses(['05-10 08:00'])];
const FEEDS = buildFeeds(['05-10 01:00', '05-10 04:00', '05-10 07:00']);

async function openEnabledDevice(options: Parameters<typeof openTestDevice>[0] = {}) {
  const device = await openTestDevice({ events: DOSES, ...options });
  await device.updateSettings({ feedOn: true, medOn: true });
  return device;
}

describe('scheduling', () => {
  test('nothing is scheduled until a reminder is turned on', async () => {
    const device = await openTestDevice({ events: [...DOSES, ...FEEDS] });
    expect(device.listScheduledTimes()).toEqual([]);
  });

  test("the next feed and tomorrow's dose are scheduled ahead", async () => {
    const device = await openEnabledDevice({ events: [...DOSES, ...FEEDS] });
    expect(device.listScheduledTimes()).toEqual(['05-10 09:30', '05-10 09:50', '05-11 09:30']);
  });

  test('a new feed replaces the scheduled reminder', async () => {
    const device = await openEnabledDevice({ events: FEEDS });
    device.setEvents([...FEEDS, ...buildFeeds(['05-10 08:00'])]);
    await device.flushChanges();
    expect(device.listScheduledTimes()).toEqual(['05-10 10:10']);
  });

  test('a change of lead time moves the scheduled reminder', async () => {
    const device = await openEnabledDevice({ events: FEEDS });
    await device.updateSettings({ feedLeadMin: 30 });
    expect(device.listScheduledTimes()).toEqual(['05-10 09:30']);
  });

  test('starting a feed stopwatch cancels the feed reminder', async () => {
    const device = await openEnabledDevice({ events: FEEDS });
    device.stopwatch.store.setState({ kind: 'nursing' });
    await device.flushChanges();
    expect(device.listScheduledTimes()).toEqual([]);
  });

  test('turning reminders off cancels them and no other notification', async () => {
    const device = await openEnabledDevice();
    await device.notifier.schedule(
      {
        id: 'monitor-watchdog',
        channel: 'alerts',
        title: '',
        body: '',
        target: { screen: 'monitor' },
      },
      parseTime('05-10 12:00'),
    );
    await device.updateSettings({ medOn: false });
    expect([...device.notifier.scheduled.keys()]).toEqual(['monitor-watchdog']);
  });

  test('an unchanged plan is not scheduled again', async () => {
    const device = await openEnabledDevice();
    const schedule = jest.spyOn(device.notifier, 'schedule');
    await device.advanceTo('05-10 08:05');
    expect(schedule).not.toHaveBeenCalled();
  });

  test('a failure to schedule is retried within a minute', async () => {
    const device = await openTestDevice({ events: FEEDS });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(device.notifier, 'schedule').mockRejectedValueOnce(new Error('Native failure'));
    await device.updateSettings({ feedOn: true });
    await device.advanceTo('05-10 08:01');
    expect(device.listScheduledTimes()).toEqual(['05-10 09:50']);
  });

  test('a dose that syncs in the background cancels the reminder without a timer', async () => {
    const device = await openEnabledDevice();
    device.lifecycle.setForeground(false);
    await flushPromises();
    device.setEvents(DOSES_WITH_TODAY);
    await flushPromises();
    expect(device.listScheduledTimes()).not.toContain('05-10 09:30');
  });

  test('leaving the app right after a save applies it without a timer', async () => {
    const device = await openEnabledDevice();
    device.setEvents(DOSES_WITH_TODAY);
    device.lifecycle.setForeground(false);
    await flushPromises();
    expect(device.listScheduledTimes()).not.toContain('05-10 09:30');
  });

  test('foregrounding restores alarms that the system has dropped', async () => {
    const device = await openEnabledDevice();
    device.notifier.scheduled.clear();
    device.lifecycle.setForeground(true);
    await flushPromises();
    expect(device.listScheduledTimes()).toEqual(['05-10 09:30', '05-11 09:30']);
  });

  test('a push syncs and recomputes', async () => {
    const pushGateway = createLocalPushGateway();
    const device = await openEnabledDevice({ pushGateway });
    device.receiveOnNextSync(DOSES_WITH_TODAY);
    await pushGateway.notifyRecompute('mina');
    await flushPromises();
    expect(device.listScheduledTimes()).not.toContain('05-10 09:30');
  });

  test('a baby gets at most the 15 earliest notifications', async () => {
    const events = ['05-08 09:00', '05-09 09:00'].flatMap((time) =>
      Array.from({ length: 15 }, (_, index) => buildDoses([time], `Medicine ${index}`)[0]),
    );
    const device = await openEnabledDevice({ events });
    expect(device.listScheduledTimes()).toEqual(Array(15).fill('05-10 09:30'));
  });
});

describe.each([
  ['a phone', true],
  ['a browser', false],
])('delivery in %s', (_, firesWhileClosed) => {
  async function openNotifiedDevice() {
    const device = await openEnabledDevice({ firesWhileClosed });
    await device.advanceTo('05-10 09:31');
    return device;
  }

  test('nothing is shown before the usual time plus 30 minutes', async () => {
    const device = await openEnabledDevice({ firesWhileClosed });
    await device.advanceTo('05-10 09:29');
    expect(device.notifier.history).toEqual([]);
  });

  test('an open app notifies once and lists the reminder as due', async () => {
    const device = await openNotifiedDevice();
    await device.advanceTo('05-10 09:40');
    expect(device.notifier.history).toMatchObject([
      { body: "Today's dose of Vitamin D not logged yet." },
    ]);
    expect(device.listDue()).toHaveLength(1);
  });

  test('the in-app banner is for the browser only', async () => {
    const device = await openNotifiedDevice();
    expect(device.service.bannerIds.getState()).toHaveLength(firesWhileClosed ? 0 : 1);
  });

  test('an app that was closed at the time notifies once in all', async () => {
    const device = await openEnabledDevice({ firesWhileClosed });
    await device.restartAt('05-10 09:31');
    await device.restartAt('05-10 11:00');
    expect(device.notifier.history).toHaveLength(1);
    expect(device.listDue()).toHaveLength(1);
  });

  test('the next day has a reminder of its own, which replaces the last', async () => {
    const device = await openNotifiedDevice();
    await device.restartAt('05-11 09:31');
    expect(device.notifier.history).toHaveLength(2);
    expect([...device.notifier.displayed.values()]).toEqual([device.notifier.history[1]]);
  });

  test('a dose removes the displayed notification and the due reminder', async () => {
    const device = await openNotifiedDevice();
    device.setEvents(DOSES_WITH_TODAY);
    await device.flushChanges();
    expect(device.notifier.displayed.size).toBe(0);
    expect(device.listDue()).toEqual([]);
  });

  test('deleting that dose makes the reminder due again without a second notification', async () => {
    const device = await openNotifiedDevice();
    for (const events of [DOSES_WITH_TODAY, DOSES]) {
      device.setEvents(events);
      await device.flushChanges();
    }
    expect(device.listDue()).toHaveLength(1);
    expect(device.notifier.history).toHaveLength(1);
  });

  test('setting the clock back repeats nothing', async () => {
    const device = await openNotifiedDevice();
    device.clock.setTime(parseTime('05-10 09:20'));
    await device.advanceTo('05-10 09:25');
    await device.advanceTo('05-10 09:35');
    expect(device.notifier.history).toHaveLength(1);
  });

  test('a dismissed reminder stays dismissed after a restart', async () => {
    const device = await openNotifiedDevice();
    await device.service.dismissReminder(device.listDue()[0]);
    await device.restartAt('05-10 10:00');
    expect(device.listDue()).toEqual([]);
    expect(device.notifier.displayed.size).toBe(0);
  });

  test('the due reminder ends at midnight', async () => {
    const device = await openEnabledDevice({ firesWhileClosed });
    await device.restartAt('05-10 23:59');
    await device.advanceTo('05-11 00:00');
    expect(device.listDue()).toEqual([]);
  });

  test('a full disk neither silences nor repeats the reminder', async () => {
    const device = await openEnabledDevice({ firesWhileClosed });
    device.keyValueStorage.isFull = true;
    await device.advanceTo('05-10 09:35');
    expect(device.notifier.history).toHaveLength(1);
  });
});

describe('an overdue reminder', () => {
  test('is not shown if the sync brings the dose', async () => {
    const device = await openEnabledDevice({ firesWhileClosed: false });
    device.receiveOnNextSync(DOSES_WITH_TODAY);
    await device.restartAt('05-10 09:31');
    expect(device.notifier.history).toEqual([]);
  });

  test('is shown only after the attempt to sync has timed out', async () => {
    const device = await openEnabledDevice({ firesWhileClosed: false });
    device.eventLog.confirmUpToDate.mockImplementation(
      () => new Promise((resolve) => device.clock.setTimer(() => resolve(false), 8000)),
    );
    await device.restartAt('05-10 09:31');
    await device.clock.advance(7999);
    expect(device.notifier.history).toEqual([]);

    await device.clock.advance(1);
    expect(device.notifier.history).toHaveLength(1);
  });

  test('replaces an alarm that the system is late with', async () => {
    const device = await openEnabledDevice();
    await device.clock.advance(91 * MINUTE_MS);
    expect(device.notifier.displayed.size).toBe(1);
    expect(device.listScheduledTimes()).toEqual(['05-11 09:30']);
  });
});

describe('permission', () => {
  test('is first requested when a reminder is turned on', async () => {
    const permission = createFakePermission('undetermined');
    const device = await openTestDevice({ events: FEEDS, permission });
    await device.updateSettings({ feedLeadMin: 0 });
    expect(permission.status).toBe('undetermined');

    await device.updateSettings({ feedOn: true });
    expect(device.listScheduledTimes()).toEqual(['05-10 10:00']);
  });

  test('when denied, leaves the in-app banner', async () => {
    const device = await openEnabledDevice({ permission: createFakePermission('denied') });
    await device.advanceTo('05-10 09:30');
    expect(device.service.bannerIds.getState()).toEqual([device.listDue()[0].id]);
  });

  test('when granted in the system settings, takes effect on foregrounding', async () => {
    const permission = createFakePermission('denied');
    const device = await openEnabledDevice({ permission });
    permission.status = 'granted';
    device.lifecycle.setForeground(true);
    await flushPromises();
    expect(device.listScheduledTimes()).toEqual(['05-10 09:30', '05-11 09:30']);
  });

  test('when granted, shows the reminder that fell due during the prompt', async () => {
    const permission = createFakePermission('undetermined', 'undetermined');
    const device = await openEnabledDevice({ permission });
    await device.advanceTo('05-10 09:30');
    permission.status = 'granted';
    await device.advanceTo('05-10 09:33');
    expect(device.notifier.history).toHaveLength(1);
  });
});

describe('several babies', () => {
  async function openTwinsDevice() {
    const device = await openTestDevice({ events: DOSES });
    device.babies.setState(({ babies }) => ({
      babies: [...babies, createTestBaby('Noah', DOSES)],
    }));
    await device.updateSettings({ medOn: true }, 'noah');
    await device.advanceTo('05-10 09:31');
    return device;
  }

  test('the baby not on screen gets its own reminder, by its own settings', async () => {
    const device = await openTwinsDevice();
    expect(device.notifier.history).toMatchObject([
      { title: 'Medicine for Noah', target: { screen: 'editor', babyId: 'noah' } },
    ]);
  });

  test('removing a baby removes its notifications and settings', async () => {
    const device = await openTwinsDevice();
    device.babies.setState(({ babies }) => ({ babies: babies.slice(0, 1) }));
    await device.flushChanges();
    expect([...device.notifier.scheduled, ...device.notifier.displayed]).toEqual([]);
    expect(device.service.getSettings('noah').medOn).toBe(false);
  });
});
