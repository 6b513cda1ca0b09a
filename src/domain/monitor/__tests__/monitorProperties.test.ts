import fc from 'fast-check';
import * as v from 'valibot';

import { HOUR_MS } from '../../time/units';
import { INPUT_TIMEOUT_MS, type MonitorAction } from '../monitorMachine';
import { monitorSessionSchema } from '../monitorSession';
import type { MonitorConditions } from '../monitorState';
import { createMonitorDriver, LULLABY, RAIN } from './monitorDriver';

const PARAMETERS = { seed: 4, numRuns: 300 };
const CLEAR_CONDITIONS: MonitorConditions = {
  isForeground: true,
  hasPermission: true,
  isRecorderOpen: false,
  sound: null,
};
const BLOCKING_CHANGES: Partial<MonitorConditions>[] = [
  { isForeground: false },
  { hasPermission: false },
  { isRecorderOpen: true },
  { sound: LULLABY },
  { sound: RAIN },
  { sound: { ...RAIN, isInterrupted: true } },
];

const actionArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant<MonitorAction>({ type: 'signal', isCrying: false }) },
  { weight: 4, arbitrary: fc.constant<MonitorAction>({ type: 'tick' }) },
  {
    weight: 3,
    arbitrary: fc.constant<MonitorAction>({ type: 'conditionsChanged', changes: CLEAR_CONDITIONS }),
  },
  {
    weight: 2,
    arbitrary: fc
      .constantFrom(...BLOCKING_CHANGES)
      .map((changes): MonitorAction => ({ type: 'conditionsChanged', changes })),
  },
  {
    weight: 1,
    arbitrary: fc.constantFrom<MonitorAction>(
      { type: 'signal', isCrying: true },
      { type: 'lullabyEnded' },
      { type: 'lullabyFailed' },
    ),
  },
);
const delayArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.nat(3000) },
  { weight: 1, arbitrary: fc.nat(HOUR_MS) },
);
const stepsArbitrary = fc.array(fc.record({ delayMs: delayArbitrary, action: actionArbitrary }), {
  minLength: 40,
  maxLength: 60,
});

it('never reports listening without recent input or while a condition blocks the microphone', () => {
  let listeningCount = 0;
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const driver = createMonitorDriver();
      let isBlocked = false;
      let lastSignalAt = -Infinity;
      return steps.every(({ delayMs, action }) => {
        driver.now += delayMs;
        driver.dispatch(action);
        if (action.type === 'conditionsChanged') isBlocked = action.changes !== CLEAR_CONDITIONS;
        if (action.type === 'signal') lastSignalAt = driver.now;
        if (isBlocked) lastSignalAt = -Infinity;
        if (driver.getStatus().kind !== 'listening') return true;
        listeningCount++;
        return driver.now - lastSignalAt < INPUT_TIMEOUT_MS.live;
      });
    }),
    PARAMETERS,
  );
  expect(listeningCount).toBeGreaterThan(1000);
});

it('has one open gap exactly while it is paused or another sound plays', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const driver = createMonitorDriver();
      return steps.every(({ delayMs, action }) => {
        driver.now += delayMs;
        driver.dispatch(action);
        const expectedCount = ['paused', 'sound'].includes(driver.getStatus().kind) ? 1 : 0;
        return (
          driver.state.session.gaps.filter((gap) => gap.endedAt === null).length === expectedCount
        );
      });
    }),
    PARAMETERS,
  );
});

it('ends with a storable session whose gaps are closed and do not overlap', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const driver = createMonitorDriver();
      for (const { delayMs, action } of steps) {
        driver.now += delayMs;
        driver.dispatch(action);
      }
      driver.dispatch({ type: 'stop' });
      const { session } = driver.state;
      const boundaries = [
        session.startedAt,
        ...session.gaps.flatMap((gap) => [gap.startedAt, gap.endedAt ?? -1]),
        driver.now,
      ];
      expect(boundaries).toEqual([...boundaries].sort((first, second) => first - second));
      expect(v.parse(monitorSessionSchema, JSON.parse(JSON.stringify(session)))).toEqual(session);
    }),
    PARAMETERS,
  );
});
