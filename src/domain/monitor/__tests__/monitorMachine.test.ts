import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/units';
import { MAX_GAP_COUNT } from '../gaps';
import { QUIET_PERIOD_MS } from '../monitorMachine';
import { COOLDOWN_MS, needsAlert, needsMicrophone } from '../monitorState';
import { describeSession, listSessionEntries, summariseSession } from '../sessionSummary';
import { createMonitorDriver, LULLABY, RAIN, START_TIME } from './monitorDriver';

let driver: ReturnType<typeof createMonitorDriver>;
beforeEach(() => {
  driver = createMonitorDriver();
});

describe('the cycle', () => {
  it('reports listening only after the first signal', () => {
    expect(driver.getStatus().kind).toBe('starting');
    driver.feedSignal();
    expect(driver.getStatus().kind).toBe('listening');
  });

  it('enters detected on a cry', () => {
    driver.feedSignal(0, true);
    expect(driver.state.session).toMatchObject({ state: 'detected', triggers: 1 });
  });

  it('plays for playMin minutes with the microphone closed', () => {
    driver.startLullaby();
    driver.skipTime(15 * MINUTE_MS - 1);
    expect(driver.getStatus().kind).toBe('playing');
    expect(needsMicrophone(driver.state)).toBe(false);
    driver.skipTime(1);
    expect(driver.getStatus()).toEqual({ kind: 'cooldown', endsAt: driver.now + 2 * MINUTE_MS });
  });

  it('keeps the microphone closed while the lullaby fades into the cooldown', () => {
    driver.startLullaby();
    driver.skipTime(15 * MINUTE_MS);
    expect(needsMicrophone(driver.state)).toBe(false);
  });

  it('ignores crying during the cooldown and triggers again after it', () => {
    driver.startLullaby();
    driver.endLullaby();
    driver.feedSignal(COOLDOWN_MS - 500, true);
    expect(driver.state.session.triggers).toBe(1);
    driver.feedSignal(500, true);
    expect(driver.state.session.triggers).toBe(2);
  });

  it('records how long a lullaby played when it is ended early', () => {
    driver.startLullaby();
    driver.skipTime(3 * MINUTE_MS);
    driver.endLullaby();
    expect(driver.state.session).toMatchObject({
      state: 'cooldown',
      cries: [{ playedMs: 3 * MINUTE_MS }],
    });
  });

  it('passes several deadlines in one step', () => {
    driver.startLullaby();
    driver.skipTime(HOUR_MS);
    expect(driver.state.session).toMatchObject({
      state: 'listening',
      cries: [{ playedMs: 15 * MINUTE_MS }],
    });
  });

  it('starts no lullaby for a cry that was detected an hour ago', () => {
    driver.feedSignal(0, true);
    driver.skipTime(HOUR_MS);
    expect(driver.state.session).toMatchObject({ state: 'listening', cries: [{ playedMs: 0 }] });
  });

  it('keeps the remaining play time when the clock is set back', () => {
    driver.startLullaby();
    driver.skipTime(5 * MINUTE_MS);
    driver.skipTime(-HOUR_MS);
    expect(driver.getStatus()).toMatchObject({
      kind: 'playing',
      endsAt: driver.now + 10 * MINUTE_MS,
    });
  });

  it('ignores every action after stop', () => {
    driver.dispatch({ type: 'stop' });
    driver.feedSignal(SECOND_MS, true);
    expect(driver.state.session).toMatchObject({
      state: 'stopped',
      endedAt: START_TIME,
      triggers: 0,
    });
  });
});

describe('gaps', () => {
  it('pauses when the input is missing for 2 s', () => {
    driver.feedSignal();
    driver.skipTime(2 * SECOND_MS);
    expect(driver.getStatus()).toEqual({ kind: 'paused', reason: 'noInput' });
  });

  it('pauses when no input arrives within 5 s of opening', () => {
    driver.skipTime(5 * SECOND_MS);
    expect(driver.getStatus()).toEqual({ kind: 'paused', reason: 'noInput' });
  });

  it('records a gap from the last signal to the next one, although no tick fell between them', () => {
    driver.feedSignal();
    driver.now += MINUTE_MS;
    driver.feedSignal();
    expect(driver.state.session.gaps).toEqual([
      { reason: 'noInput', startedAt: START_TIME, endedAt: driver.now },
    ]);
  });

  it.each([
    ['background', { isForeground: false }],
    ['permission', { hasPermission: false }],
    ['recorder', { isRecorderOpen: true }],
    ['interruption', { sound: { ...LULLABY, isInterrupted: true } }],
  ])('pauses at once with the reason %s', (reason, changes) => {
    driver.feedSignal();
    driver.setConditions(changes);
    expect(driver.getStatus()).toEqual({ kind: 'paused', reason });
  });

  it('lists one gap when missing input turns out to be a revoked permission', () => {
    driver.skipTime(5 * SECOND_MS);
    driver.setConditions({ hasPermission: false });
    expect(driver.state.session.gaps).toEqual([
      { reason: 'permission', startedAt: START_TIME, endedAt: null },
    ]);
  });

  it('says until when another sound of the app keeps it from listening', () => {
    driver.setConditions({ sound: RAIN });
    driver.feedSignal(5 * SECOND_MS, true);
    expect(driver.getStatus()).toEqual({ kind: 'sound', title: 'Rain', endsAt: RAIN.endsAt });
  });

  it('alerts about missing input only once it has lasted 10 s', () => {
    driver.feedSignal();
    driver.skipTime(9 * SECOND_MS);
    expect(needsAlert(driver.state)).toBe(false);
    driver.skipTime(SECOND_MS);
    expect(needsAlert(driver.state)).toBe(true);
  });

  it('bounds the list of gaps and keeps their total', () => {
    for (let index = 0; index < 200; index++) {
      driver.feedSignal();
      driver.skipTime(3 * SECOND_MS);
    }
    driver.feedSignal();
    expect(driver.state.session.gaps).toHaveLength(MAX_GAP_COUNT);
    expect(driver.state.session.pausedMs).toBe(600 * SECOND_MS);
  });
});

describe('the summary', () => {
  function runNight() {
    driver.startLullaby();
    driver.skipTime(15 * MINUTE_MS);
    driver.endLullaby();
    driver.feedSignal(COOLDOWN_MS + 10 * SECOND_MS);
    driver.startLullaby();
    driver.skipTime(4 * MINUTE_MS);
    driver.endLullaby();
    driver.feedSignal(COOLDOWN_MS + QUIET_PERIOD_MS);
    driver.setConditions({ isForeground: false });
    driver.skipTime(6 * MINUTE_MS);
    driver.dispatch({ type: 'stop' });
    return driver.state.session;
  }

  it('counts cries, lullabies and quiet outcomes', () => {
    expect(summariseSession(runNight())).toMatchObject({
      cryCount: 2,
      lullabyCount: 2,
      quietAfterwards: '1 of 2',
    });
  });

  it('lists cries and gaps, newest first', () => {
    expect(listSessionEntries(runNight()).map((entry) => entry.detail)).toEqual([
      'App not on screen for 6 min',
      'Played 4 min · quiet afterwards',
      'Played 15 min · cried again',
    ]);
  });

  it('describes a session in one line', () => {
    expect(describeSession(runNight())).toBe('30 min · 2 cries');
  });

  it('reports no quiet outcome without microphone input', () => {
    driver.startLullaby();
    driver.endLullaby();
    driver.feedSignal(COOLDOWN_MS + SECOND_MS);
    driver.now += HOUR_MS;
    driver.feedSignal();
    expect(summariseSession(driver.state.session).quietAfterwards).toBe('Unknown');
  });

  it('does not count a lullaby that failed to play', () => {
    driver.startLullaby();
    driver.skipTime(SECOND_MS);
    driver.dispatch({ type: 'lullabyFailed' });
    expect(summariseSession(driver.state.session)).toMatchObject({ cryCount: 1, lullabyCount: 0 });
  });
});
