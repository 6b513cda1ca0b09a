import { createFakeClock, flushPromises } from '../../../../test/support/fakeDevice';
import {
  CRY,
  type MonitorFixture,
  openMonitorFixture,
  QUIET_ROOM,
} from '../../../../test/support/monitorFixture';
import { FRAME_SAMPLE_COUNT } from '../../../domain/cry/frames';
import { INTERRUPTION_TIMEOUT_MS } from '../../../domain/monitor/monitorState';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/units';
import { NOTIFICATION_IDS } from '../monitorNotifications';

const DIGITAL_SILENCE = new Float32Array(FRAME_SAMPLE_COUNT);

let fixture: MonitorFixture;
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  fixture = await openMonitorFixture();
  await fixture.startListening();
});
afterEach(() => jest.restoreAllMocks());

const getAlert = () => fixture.notifier.displayed.get(NOTIFICATION_IDS.alert);
const getWatchdog = () => fixture.notifier.scheduled.get(NOTIFICATION_IDS.watchdog);

describe('lost input', () => {
  it('pauses on all-zero buffers', async () => {
    await fixture.feedAudio(DIGITAL_SILENCE, 2.5 * SECOND_MS);
    expect(fixture.getStatus()).toEqual({ kind: 'paused', reason: 'noInput' });
    expect(fixture.notifier.displayed.get(NOTIFICATION_IDS.status)?.title).toBe(
      'Cry monitor: Paused',
    );
  });

  it('alerts once during a long outage', async () => {
    await fixture.clock.advance(5 * MINUTE_MS);
    expect(fixture.notifier.history.filter(({ channel }) => channel === 'alerts')).toHaveLength(1);
  });

  it('recovers after a call and lists the gap', async () => {
    fixture.microphone.isAvailable = false;
    await fixture.clock.advance(MINUTE_MS);
    expect(fixture.microphone.isOpen()).toBe(false);
    fixture.microphone.isAvailable = true;
    await fixture.feedAudio(QUIET_ROOM, 6 * SECOND_MS);
    expect([fixture.getStatus()?.kind, getAlert()]).toEqual(['listening', undefined]);
    expect(fixture.getSession()?.gaps).toMatchObject([
      { reason: 'noInput', endedAt: expect.any(Number) },
    ]);
  });

  it('still detects a cry after an outage', async () => {
    await fixture.feedAudio(DIGITAL_SILENCE, MINUTE_MS);
    await fixture.feedAudio(CRY, 5 * SECOND_MS);
    expect(fixture.getSession()?.triggers).toBe(1);
  });

  it('names a revoked permission and recovers when it returns', async () => {
    fixture.microphonePermission.status = 'denied';
    await fixture.clock.advance(3 * SECOND_MS);
    expect(fixture.getStatus()).toEqual({ kind: 'paused', reason: 'permission' });
    expect(getAlert()?.body).toContain('Microphone access');
    fixture.microphonePermission.status = 'granted';
    await fixture.feedAudio(QUIET_ROOM, 6 * SECOND_MS);
    expect(fixture.getStatus()?.kind).toBe('listening');
  });
});

describe('leaving the app', () => {
  beforeEach(async () => {
    fixture.lifecycle.setForeground(false);
    await flushPromises();
  });

  it('alerts and frees the microphone without waiting for a timer', () => {
    expect(getAlert()).toMatchObject({ channel: 'alerts', title: 'Cry monitor: Paused' });
    expect(fixture.microphone.isOpen()).toBe(false);
  });

  it('cancels the watchdog, which it could not postpone', () => {
    expect(getWatchdog()).toBeUndefined();
  });

  it('listens again with the screen held on after the return', async () => {
    fixture.clock.setTime(fixture.clock.getTime() + HOUR_MS);
    fixture.lifecycle.setForeground(true);
    await fixture.feedAudio(QUIET_ROOM, SECOND_MS);
    expect([fixture.getStatus()?.kind, fixture.wakeLock.isHeld]).toEqual(['listening', true]);
    expect(fixture.getSession()).toMatchObject({
      pausedMs: HOUR_MS,
      gaps: [{ reason: 'background' }],
    });
  });
});

describe('sharing the audio hardware', () => {
  it('closes the microphone before any other sound of the app loads', async () => {
    const microphoneStates: boolean[] = [];
    fixture.audioOutput.readFile = async () =>
      void microphoneStates.push(fixture.microphone.isOpen());
    await fixture.playback.playWithTimer(fixture.soundLibrary.getSound('rain'));
    expect(microphoneStates).toEqual([false]);
    expect(fixture.getStatus()).toMatchObject({ kind: 'sound', title: 'Rain' });
  });

  it('leaves the microphone to the voice recorder', async () => {
    fixture.monitor.setRecorderOpen(true);
    await fixture.clock.advance(MINUTE_MS);
    expect(fixture.microphone.isOpen()).toBe(false);
    fixture.monitor.setRecorderOpen(false);
    await fixture.feedAudio(QUIET_ROOM, SECOND_MS);
    expect(fixture.getStatus()?.kind).toBe('listening');
  });

  it('stops an interrupted lullaby after the timeout', async () => {
    await fixture.feedAudio(CRY, 5 * SECOND_MS);
    fixture.audioOutput.emitStatus('paused');
    expect(fixture.getStatus()).toEqual({ kind: 'paused', reason: 'interruption' });
    await fixture.feedAudio(QUIET_ROOM, INTERRUPTION_TIMEOUT_MS + 2 * SECOND_MS);
    expect([fixture.getStatus()?.kind, fixture.microphone.isOpen()]).toEqual(['cooldown', true]);
  });

  it('alerts when no lullaby can be played', async () => {
    fixture.audioOutput.readFile = () => Promise.reject(new Error('No audio output'));
    await fixture.feedAudio(CRY, 5 * SECOND_MS);
    expect(getAlert()).toMatchObject({
      title: 'Crying detected',
      body: 'The lullaby could not play.',
    });
    expect(fixture.getStatus()?.kind).toBe('cooldown');
  });
});

describe('a killed process', () => {
  async function relaunchApp() {
    const relaunched = await openMonitorFixture({
      ...fixture,
      clock: createFakeClock(fixture.clock.getTime() + HOUR_MS),
    });
    await flushPromises();
    return relaunched.monitor;
  }

  it('leaves a scheduled alert that a running process keeps postponing', async () => {
    await fixture.feedAudio(QUIET_ROOM, 2 * MINUTE_MS);
    const delayMs = (getWatchdog()?.fireAt ?? 0) - fixture.clock.getTime();
    expect(delayMs).toBeGreaterThanOrEqual(60 * SECOND_MS);
    expect(delayMs).toBeLessThanOrEqual(90 * SECOND_MS);
  });

  it('is reported at the next launch with the time at which monitoring stopped', async () => {
    await fixture.feedAudio(QUIET_ROOM, MINUTE_MS);
    const { summary } = (await relaunchApp()).store.getState();
    expect(summary).toMatchObject({ state: 'stopped', wasKilled: true });
    expect(fixture.clock.getTime() - (summary?.endedAt ?? 0)).toBeLessThanOrEqual(15 * SECOND_MS);
  });

  it('has its stale notifications cleared at the next launch', async () => {
    await relaunchApp();
    expect([fixture.notifier.displayed.size, fixture.notifier.scheduled.size]).toEqual([0, 0]);
  });

  it('is reported once and then stays in the history', async () => {
    await relaunchApp();
    const monitor = await relaunchApp();
    expect(monitor.store.getState().summary).toBeNull();
    expect(monitor.history.getState()).toMatchObject([{ wasKilled: true }]);
  });
});

it('keeps monitoring and reports it when storage is full', async () => {
  fixture.keyValueStorage.isFull = true;
  await fixture.feedAudio(CRY, 5 * SECOND_MS);
  expect(fixture.audioOutput.isPlaying).toBe(true);
  expect(fixture.problems).toContain('full');
});
