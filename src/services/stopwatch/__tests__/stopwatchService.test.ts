import { flushPromises } from '../../../../test/support/fakeDevice';
import { runInTimeZone } from '../../../../test/support/timeZone';
import { getActiveDuration } from '../../../domain/events/careEvent';
import type { TimedKind } from '../../../domain/events/eventKinds';
import { formatStopwatchCaption } from '../../../domain/stopwatch/stopwatchCaption';
import { createDateFormatter } from '../../../domain/time/dateFormatter';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/units';
import { openTestDevice, START_AT } from './openTestDevice';

async function runStopwatch(kind: TimedKind, minutes: number) {
  const device = await openTestDevice();
  await device.service.startTiming(kind);
  device.moveClock(minutes);
  return device;
}

describe('timing', () => {
  test('saving while running at 12 min gives 12 min', async () => {
    const device = await runStopwatch('sleep', 12);
    await device.service.finishTiming();
    expect(device.listEvents()).toMatchObject([
      { type: 'sleep', startAt: START_AT, endAt: START_AT + 12 * MINUTE_MS },
    ]);
  });

  test('stopping while paused ends where the pause began', async () => {
    const device = await runStopwatch('sleep', 10);
    await device.service.pauseTiming();
    device.moveClock(30);
    await device.service.finishTiming();
    expect(device.listEvents()).toMatchObject([{ endAt: START_AT + 10 * MINUTE_MS, pauses: [] }]);
  });

  test('a start moved 10 min earlier shows 10 min more', async () => {
    const device = await runStopwatch('sleep', 3);
    await device.service.moveStart(START_AT - 10 * MINUTE_MS);
    expect(device.getElapsedMs()).toBe(13 * MINUTE_MS);
  });

  test('a start moved into a pause counts none of that pause', async () => {
    const device = await runStopwatch('play', 10);
    await device.service.pauseTiming();
    device.moveClock(10);
    await device.service.resumeTiming();
    device.moveClock(7);
    await device.service.moveStart(START_AT + 15 * MINUTE_MS);
    expect(device.getElapsedMs()).toBe(7 * MINUTE_MS);
  });

  test('a second stopwatch is refused', async () => {
    const device = await runStopwatch('sleep', 1);
    expect(await device.service.startTiming('bath')).toBe(false);
    expect(device.service.store.getState()?.kind).toBe('sleep');
  });

  test('a stopwatch stopped at once still saves', async () => {
    const device = await runStopwatch('sleep', 0);
    expect(await device.service.finishTiming()).toMatchObject({ status: 'saved' });
  });

  test('more pauses than an event holds keep the duration', async () => {
    const device = await runStopwatch('sleep', 1);
    for (let index = 0; index < 120; index++) {
      await device.service.pauseTiming();
      device.moveClock(1);
      await device.service.resumeTiming();
      device.moveClock(1);
    }
    await device.service.finishTiming();
    expect(device.listEvents().map(getActiveDuration)).toEqual([121 * MINUTE_MS]);
  });
});

describe('nursing', () => {
  test('left 10 min, pause 2, right 10 is one feed of 20 min on both sides', async () => {
    const device = await runStopwatch('nursing', 10);
    await device.service.pauseTiming();
    device.moveClock(2);
    await device.service.resumeTiming('right');
    device.moveClock(10);
    await device.service.finishTiming();
    expect(device.listEvents().map(getActiveDuration)).toEqual([20 * MINUTE_MS]);
    expect(device.listEvents()).toMatchObject([
      { breastSide: 'both', leftMs: 10 * MINUTE_MS, rightMs: 10 * MINUTE_MS, lastSide: 'right' },
    ]);
  });

  test('the next session starts on the other side', async () => {
    const device = await runStopwatch('nursing', 10);
    await device.service.finishTiming();
    await device.service.startTiming('nursing');
    expect(device.service.store.getState()?.segments).toMatchObject([{ side: 'right' }]);
  });
});

describe('finishing', () => {
  test.each([
    ['a bottle', 'formula', 10],
    ['forgotten nursing', 'nursing', 5 * 60],
    ['a sleep over 24 h', 'sleep', 25 * 60],
  ] as const)('%s stops and waits for input', async (_description, kind, minutes) => {
    const device = await runStopwatch(kind, minutes);
    expect(await device.service.finishTiming()).toEqual({ status: 'needsInput', kind });
    expect(device.service.store.getState()?.state).toBe('stopped');
  });

  test('three taps make one record', async () => {
    const { service } = await runStopwatch('sleep', 5);
    const results = await Promise.all([
      service.finishTiming(),
      service.finishTiming(),
      service.finishTiming(),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['saved', 'idle', 'idle']);
  });

  test('undo brings back the stopwatch as if it had never stopped', async () => {
    const device = await runStopwatch('sleep', 5);
    const result = await device.service.finishTiming();
    device.moveClock(1);
    if (result.status === 'saved') await result.undo();
    expect(device.listEvents()).toEqual([]);
    expect(device.getElapsedMs()).toBe(6 * MINUTE_MS);
  });
});

test('undo keeps the eventId, by which a bedtime refers to its stopwatch', async () => {
  const device = await runStopwatch('sleep', 5);
  const eventId = device.service.store.getState()?.eventId;
  const result = await device.service.finishTiming();
  if (result.status === 'saved') await result.undo();
  expect(device.service.store.getState()).toMatchObject({ eventId });
});

test('a kill during undo leaves one record and no stopwatch', async () => {
  const device = await runStopwatch('sleep', 5);
  const result = await device.service.finishTiming();
  jest.spyOn(device.eventLog, 'deleteEvent').mockRejectedValueOnce(new Error('killed'));
  await expect(result.status === 'saved' && result.undo()).rejects.toThrow('killed');
  await device.restartApp();
  expect([device.listEvents().length, device.service.store.getState()]).toEqual([1, null]);
});

test('undo after switching stopwatches restores the first one', async () => {
  const device = await runStopwatch('nursing', 12);
  const result = await device.service.finishTiming();
  await device.service.startTiming('sleep');
  if (result.status === 'saved') await result.undo();
  expect(device.service.store.getState()).toMatchObject({ kind: 'nursing', state: 'running' });
});

describe('faults', () => {
  test('a running stopwatch counts the time while the app is closed', async () => {
    const device = await runStopwatch('sleep', 0);
    await device.restartApp(5);
    expect(device.getElapsedMs()).toBe(5 * MINUTE_MS);
  });

  test('a kill between stop and save keeps the end', async () => {
    const device = await runStopwatch('sleep', 5);
    jest.spyOn(device.eventLog, 'saveEvent').mockRejectedValueOnce(new Error('killed'));
    await expect(device.service.finishTiming()).rejects.toThrow('killed');
    await device.restartApp(60);
    await device.service.finishTiming();
    expect(device.listEvents().map(getActiveDuration)).toEqual([5 * MINUTE_MS]);
  });

  test('a kill between save and clear leaves one record and no stopwatch', async () => {
    const device = await runStopwatch('sleep', 5);
    device.eventLog.recentEvents.subscribe(() => (device.keyValueStorage.isFull = true));
    await expect(device.service.finishTiming()).rejects.toThrow();
    device.keyValueStorage.isFull = false;
    await device.restartApp();
    expect(device.listEvents()).toHaveLength(1);
    expect(device.service.store.getState()).toBeNull();
  });

  test('a pause that cannot be stored is rejected and not shown', async () => {
    const device = await runStopwatch('sleep', 5);
    device.keyValueStorage.isFull = true;
    await expect(device.service.pauseTiming()).rejects.toThrow();
    expect(device.service.store.getState()?.state).toBe('running');
  });

  test.each([
    ['Asia/Seoul', 'Sleep since 21:00'],
    ['America/New_York', 'Sleep since 07:00'],
  ])(
    'a change of zone to %s moves the shown start and not the elapsed time',
    async (timeZone, expectedCaption) => {
      const device = await openTestDevice();
      device.clock.setTime(Date.UTC(2026, 0, 7, 12));
      await device.service.startTiming('sleep');
      await device.restartApp(30);
      const stopwatch = device.service.store.getState();
      runInTimeZone(timeZone, () => {
        expect(
          stopwatch && formatStopwatchCaption(stopwatch, createDateFormatter(device.getLocale())),
        ).toBe(expectedCaption);
        expect(device.getElapsedMs()).toBe(30 * MINUTE_MS);
      });
    },
  );

  test('a clock set back in the foreground keeps the elapsed time', async () => {
    const device = await runStopwatch('sleep', 0);
    await device.clock.advance(MINUTE_MS);
    device.moveClock(-60);
    await device.clock.advance(MINUTE_MS);
    expect(device.getElapsedMs()).toBeGreaterThanOrEqual(2 * MINUTE_MS - 2 * SECOND_MS);
    expect(device.getElapsedMs()).toBeLessThanOrEqual(2 * MINUTE_MS);
  });

  test('a clock set back while the app is closed leaves no end in the future', async () => {
    const device = await runStopwatch('sleep', 30);
    device.lifecycle.setForeground(false);
    await flushPromises();
    await device.restartApp(-120);
    await device.service.finishTiming();
    const now = device.clock.getTime();
    expect(device.listEvents()).toMatchObject([{ startAt: now - 30 * MINUTE_MS, endAt: now }]);
  });
});

describe('the notification', () => {
  test('is silent and names the baby', async () => {
    const device = await runStopwatch('sleep', 0);
    await flushPromises();
    expect([...device.notifier.displayed.values()]).toMatchObject([
      { channel: 'status', title: 'Stopwatch for Mina', body: 'Sleep since 15:14' },
    ]);
  });

  test('is not shown again when its text is unchanged', async () => {
    const device = await runStopwatch('sleep', 5);
    device.lifecycle.setForeground(false);
    await flushPromises();
    expect(device.notifier.history).toHaveLength(1);
  });

  test('is removed with the stopwatch', async () => {
    const device = await runStopwatch('sleep', 5);
    await device.service.discardTiming();
    await flushPromises();
    expect(device.notifier.displayed.size).toBe(0);
  });
});
