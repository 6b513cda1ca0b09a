import { flushPromises } from '../../../../test/support/fakeDevice';
import {
  CRY,
  type MonitorFixture,
  openMonitorFixture,
  QUIET_ROOM,
} from '../../../../test/support/monitorFixture';
import { COOLDOWN_MS } from '../../../domain/monitor/monitorState';
import { getRoomVerdict } from '../../../domain/monitor/roomLevels';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/units';
import { NOTIFICATION_IDS } from '../monitorNotifications';

let fixture: MonitorFixture;
beforeEach(async () => {
  fixture = await openMonitorFixture();
  fixture.monitor.updateSettings({ playMin: 5 });
});
afterEach(() => jest.restoreAllMocks());

async function runFullCycle() {
  await fixture.startLullaby();
  await fixture.feedAudio(QUIET_ROOM, 5 * MINUTE_MS + COOLDOWN_MS);
}

async function chooseRecording() {
  const { id } = await fixture.soundLibrary.saveRecording({
    title: 'Dad',
    tempUri: 'file:///take',
    durationSec: 10,
  });
  fixture.monitor.updateSettings({ soundId: id });
  return id;
}

describe('starting', () => {
  it('asks for the microphone before notifications', async () => {
    const microphoneRequest = jest.spyOn(fixture.microphonePermission, 'request');
    const notificationRequest = jest.spyOn(fixture.notifier.permission, 'request');
    await fixture.monitor.startSession();
    expect(microphoneRequest.mock.invocationCallOrder[0]).toBeLessThan(
      notificationRequest.mock.invocationCallOrder[0],
    );
  });

  it('starts no session when the microphone is denied', async () => {
    fixture.microphonePermission.status = 'denied';
    await fixture.startListening();
    expect(fixture.monitor.store.getState()).toMatchObject({
      current: null,
      isMicrophoneDenied: true,
    });
    expect(fixture.microphone.openCount).toBe(0);
  });

  it('withdraws the explanation once the microphone is allowed in the settings', async () => {
    fixture.microphonePermission.status = 'denied';
    await fixture.monitor.startSession();
    fixture.microphonePermission.status = 'granted';
    fixture.lifecycle.setForeground(true);
    await flushPromises();
    expect(fixture.monitor.store.getState().isMicrophoneDenied).toBe(false);
  });

  it('runs when notifications are denied', async () => {
    fixture.notifier.permission.status = 'denied';
    await fixture.startListening();
    expect(fixture.getStatus()?.kind).toBe('listening');
    expect(fixture.monitor.store.getState().areNotificationsDenied).toBe(true);
  });

  it('runs and reports it when the wake lock is refused', async () => {
    fixture.wakeLock.isAvailable = false;
    await fixture.startListening();
    expect(fixture.getStatus()?.kind).toBe('listening');
    expect(fixture.monitor.store.getState().isWakeLockRefused).toBe(true);
  });

  it('starts one session for a double tap', async () => {
    await Promise.all([fixture.monitor.startSession(), fixture.monitor.startSession()]);
    await flushPromises();
    expect(fixture.microphone.openCount).toBe(1);
    expect(fixture.monitor.history.getState()).toEqual([]);
  });

  it('starts nothing after a sign-out during the permission prompt', async () => {
    const pendingStart = fixture.monitor.startSession();
    await fixture.monitor.dispose();
    await pendingStart;
    expect(fixture.getStatus()).toBeNull();
  });

  it('remembers the settings', async () => {
    const settings = {
      soundId: 'rain',
      sensitivity: 'high',
      playMin: 22,
      isRecogniserOn: false,
    } as const;
    fixture.monitor.updateSettings(settings);
    await flushPromises();
    expect((await openMonitorFixture(fixture)).monitor.settings.getState()).toEqual(settings);
  });
});

describe('answering a cry', () => {
  it('plays the chosen sound', async () => {
    fixture.monitor.updateSettings({ soundId: 'ocean' });
    await fixture.startLullaby();
    expect(fixture.audioOutput).toMatchObject({ isPlaying: true, track: { title: 'Ocean' } });
  });

  it('fades the lullaby in', async () => {
    await fixture.startListening();
    await fixture.feedAudio(CRY, 4 * SECOND_MS);
    const earlyGain = fixture.audioOutput.gain;
    await fixture.clock.advance(5 * SECOND_MS);
    expect(earlyGain).toBeGreaterThan(0);
    expect(earlyGain).toBeLessThan(0.6 * fixture.audioOutput.gain);
  });

  it('follows the whole cycle in one silent notification', async () => {
    await runFullCycle();
    const { history } = fixture.notifier;
    expect(history.map(({ title }) => title.replace('Cry monitor: ', ''))).toEqual([
      'Starting',
      'Listening',
      'Crying detected',
      'Playing',
      'Cooldown',
      'Listening',
    ]);
    expect(
      history.filter(({ id, channel }) => id !== NOTIFICATION_IDS.status || channel !== 'status'),
    ).toEqual([]);
  });

  it('completes the cycle when no timer ever fires', async () => {
    async function advanceWithoutTimers(durationMs: number) {
      fixture.clock.setTime(fixture.clock.getTime() + durationMs);
      if (fixture.audioOutput.isPlaying) fixture.audioOutput.emitStatus('playing');
      await flushPromises();
    }
    await fixture.startListening();
    await fixture.feedAudio(CRY, 5 * SECOND_MS, advanceWithoutTimers);
    expect(fixture.audioOutput.isPlaying).toBe(true);
    await fixture.feedAudio(QUIET_ROOM, 5 * MINUTE_MS, advanceWithoutTimers);
    expect([fixture.getStatus()?.kind, fixture.audioOutput.isPlaying]).toEqual(['cooldown', false]);
    await fixture.feedAudio(QUIET_ROOM, COOLDOWN_MS, advanceWithoutTimers);
    expect(fixture.getStatus()?.kind).toBe('listening');
  });

  it('keeps monitoring when a parent ends the lullaby', async () => {
    await fixture.startLullaby();
    void fixture.playback.stop();
    await fixture.feedAudio(QUIET_ROOM, SECOND_MS);
    expect([fixture.getStatus()?.kind, fixture.microphone.isOpen()]).toEqual(['cooldown', true]);
  });

  it.each([true, false])(
    'triggers again on crying that lasts through the cooldown (recogniser %s)',
    async (isRecogniserOn) => {
      fixture.monitor.updateSettings({ isRecogniserOn });
      await fixture.startLullaby();
      void fixture.playback.stop();
      await fixture.feedAudio(CRY, COOLDOWN_MS + 5 * SECOND_MS);
      expect(fixture.getSession()?.cries.map((cry) => cry.outcome)).toEqual([
        'criedAgain',
        'unknown',
      ]);
    },
  );

  it('falls back to a built-in lullaby when the recording was deleted', async () => {
    await fixture.soundLibrary.removeRecording(await chooseRecording());
    await fixture.startLullaby();
    expect(fixture.audioOutput).toMatchObject({ isPlaying: true, track: { title: 'Cradle Song' } });
  });

  it('falls back to a built-in lullaby when the recording cannot be decoded', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await chooseRecording();
    fixture.audioOutput.readFile = async ({ source }) => {
      if (source.kind === 'file') throw new Error('Unsupported format');
    };
    await fixture.startLullaby();
    expect(fixture.audioOutput.isPlaying).toBe(true);
    expect(fixture.getStatus()).toMatchObject({ kind: 'playing', title: 'Cradle Song' });
  });
});

describe('stopping', () => {
  it.each(['stopSession', 'dispose'] as const)(
    '%s releases the microphone, the wake lock and the notifications',
    async (method) => {
      const { microphone, wakeLock, notifier } = fixture;
      const getHeldResources = () => [
        microphone.isOpen(),
        wakeLock.isHeld,
        notifier.displayed.size,
        notifier.scheduled.size,
      ];
      await fixture.startListening();
      expect(getHeldResources()).toEqual([true, true, 1, 1]);
      await fixture.monitor[method]();
      await fixture.clock.advance(MINUTE_MS);
      expect(getHeldResources()).toEqual([false, false, 0, 0]);
    },
  );

  it('stops its lullaby', async () => {
    await fixture.startLullaby();
    fixture.monitor.stopSession();
    await fixture.clock.advance(SECOND_MS);
    expect([fixture.audioOutput.isPlaying, fixture.microphone.isOpen()]).toEqual([false, false]);
  });

  it('keeps the session for the next launch, without reporting a kill', async () => {
    await fixture.startLullaby();
    fixture.monitor.stopSession();
    await flushPromises();
    const { monitor } = await openMonitorFixture(fixture);
    expect(monitor.history.getState()).toMatchObject([
      { state: 'stopped', triggers: 1, wasKilled: false },
    ]);
    expect(monitor.store.getState().summary).toBeNull();
  });

  it('stores no audio and sends none in a whole session', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Unexpected request'));
    const setItem = jest.spyOn(fixture.keyValueStorage, 'setItem');
    const startRecorder = jest.spyOn(fixture.voiceRecorder, 'start');
    await runFullCycle();
    fixture.monitor.stopSession();
    await flushPromises();

    // One 100 ms frame alone has 1,600 samples.
    expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(500);
    expect([...fixture.keyValueStorage.items.keys()].sort()).toEqual([
      'hushwren/monitorHistory',
      'hushwren/monitorSettings',
    ]);
    expect(await fixture.soundStore.list()).toEqual([]);
    expect(startRecorder).not.toHaveBeenCalled();
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('the room test', () => {
  it('recognises a cry without playing, notifying or recording a session', async () => {
    await fixture.monitor.startRoomTest();
    await fixture.feedAudio(QUIET_ROOM, 3 * SECOND_MS);
    await fixture.feedAudio(CRY, 5 * SECOND_MS);
    expect(getRoomVerdict(fixture.monitor.levels.getState())).toBe('crying');
    fixture.monitor.stopRoomTest();
    await flushPromises();
    expect([
      fixture.audioOutput.track,
      fixture.notifier.history,
      fixture.monitor.history.getState(),
    ]).toEqual([null, [], []]);
  });

  it('does not cancel a pending session start when it stops', async () => {
    const pendingStart = fixture.monitor.startSession();
    fixture.monitor.stopRoomTest();
    await pendingStart;
    expect(fixture.getSession()?.state).toBe('listening');
  });

  it('applies a new sensitivity at once', async () => {
    const getThresholdDb = () => fixture.monitor.levels.getState().at(-1)?.thresholdDb;
    await fixture.monitor.startRoomTest();
    fixture.monitor.updateSettings({ sensitivity: 'high' });
    await fixture.feedAudio(QUIET_ROOM, SECOND_MS);
    expect(getThresholdDb()).toBeCloseTo(-50, 0);
  });

  it('releases the microphone when it stops', async () => {
    await fixture.monitor.startRoomTest();
    await fixture.feedAudio(QUIET_ROOM, SECOND_MS);
    fixture.monitor.stopRoomTest();
    await flushPromises();
    expect([fixture.microphone.openCount, fixture.microphone.isOpen()]).toEqual([1, false]);
  });
});
