import fc from 'fast-check';

import { flushPromises } from '../../../../test/support/fakeDevice';
import { getActiveDuration, type NursingSide } from '../../../domain/events/careEvent';
import { getStopwatchContent } from '../../../domain/stopwatch/stopwatchContent';
import { MINUTE_MS } from '../../../domain/time/units';
import { openTestDevice } from './openTestDevice';

type Device = Awaited<ReturnType<typeof openTestDevice>>;

/** What an observer with a reliable clock has counted. */
interface Model {
  runningSide: NursingSide | null;
  minutes: Record<NursingSide, number>;
}

function countMinutes(model: Model, minutes: number) {
  if (model.runningSide) model.minutes[model.runningSide] += minutes;
}

const ACTIONS: Record<string, (device: Device, model: Model, minutes: number) => Promise<void>> = {
  async wait(device, model, minutes) {
    device.moveClock(minutes);
    countMinutes(model, minutes);
  },
  async pause(device, model) {
    await device.service.pauseTiming();
    model.runningSide = null;
  },
  async stop(device, model) {
    await device.service.stopTiming();
    model.runningSide = null;
  },
  async runLeft(device, model) {
    await device.service.resumeTiming('left');
    model.runningSide = 'left';
  },
  async runRight(device, model) {
    await device.service.resumeTiming('right');
    model.runningSide = 'right';
  },
  async moveStartEarlier(device, model, minutes) {
    await device.service.moveStart(getStopwatch(device).segments[0].startAt - minutes * MINUTE_MS);
    model.minutes.left += minutes;
  },
  async kill(device, model, minutes) {
    await device.restartApp(minutes);
    countMinutes(model, minutes);
  },
  async setClockBackInSettings(device, _model, minutes) {
    device.lifecycle.setForeground(false);
    await flushPromises();
    device.moveClock(-minutes);
    device.lifecycle.setForeground(true);
    await flushPromises();
  },
  /** The app has no clock reading to compare with, so it can lose time that it had not stored. */
  killAndSetClockBack: (device, _model, minutes) => device.restartApp(-minutes),
};

function getStopwatch(device: Device) {
  const stopwatch = device.service.store.getState();
  if (!stopwatch) throw new Error('The stopwatch was lost');
  return stopwatch;
}

async function runScenario(steps: [string, number][]) {
  const device = await openTestDevice();
  const model: Model = { runningSide: 'left', minutes: { left: 1, right: 0 } };
  await device.service.startTiming('nursing', { startAt: device.clock.getTime() - MINUTE_MS });
  for (const [name, minutes] of steps) await ACTIONS[name](device, model, minutes);
  const now = device.clock.getTime();
  await device.service.saveTiming(
    getStopwatch(device),
    getStopwatchContent(getStopwatch(device), now),
  );
  const leftMs = model.minutes.left * MINUTE_MS;
  const rightMs = model.minutes.right * MINUTE_MS;
  return { events: device.listEvents(), leftMs, rightMs, now };
}

function createStepsArbitrary(actionNames: string[]) {
  return fc.array(fc.tuple(fc.constantFrom(...actionNames), fc.nat(90)), {
    maxLength: 30,
    size: 'max',
  });
}

test('any actions, kills and observed clock changes save exactly the time on each side', async () => {
  const actionNames = Object.keys(ACTIONS).filter((name) => name !== 'killAndSetClockBack');
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(actionNames), async (steps) => {
      const { events, leftMs, rightMs } = await runScenario(steps);
      expect(events).toMatchObject([{ leftMs, rightMs }]);
      expect(getActiveDuration(events[0])).toBe(leftMs + rightMs);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('unobserved clock changes still save one valid past record that overstates no duration', async () => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(Object.keys(ACTIONS)), async (steps) => {
      const { events, leftMs, rightMs, now } = await runScenario(steps);
      expect(events).toHaveLength(1);
      expect(events[0].endAt).toBeLessThanOrEqual(now);
      expect(getActiveDuration(events[0])).toBeLessThanOrEqual(leftMs + rightMs);
    }),
    { seed: 2, numRuns: 150 },
  );
});
