import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { openTestPlayback } from '../../../../test/support/fakeAudio';
import {
  createFakeClock,
  createFakeLifecycle,
  createTestStorage,
  flushPromises,
} from '../../../../test/support/fakeDevice';
import { resetFakeExpoAudio } from '../../../../test/support/fakeExpoAudio';
import { getVolumeGain } from '../../../domain/sounds/gain';
import { DEFAULT_PLAYER_SETTINGS } from '../../../domain/sounds/playerSettings';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/units';
import { createAudioOutput } from '../audioOutput';
import { createVoiceRecorder } from '../voiceRecorder';

jest.mock(
  'expo-audio',
  () => jest.requireActual('../../../../test/support/fakeExpoAudio').expoAudioModule,
);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const DEFAULT_GAIN = getVolumeGain(DEFAULT_PLAYER_SETTINGS.volume);

/** No JavaScript timer ever fires here: only the native player's status events drive the service. */
async function openPhone() {
  const device = resetFakeExpoAudio(Platform.OS);
  const clock = createFakeClock(0);
  const { playback, soundLibrary } = await openTestPlayback({
    ...createTestStorage(),
    clock,
    lifecycle: createFakeLifecycle(),
    audioOutput: createAudioOutput(),
  });

  async function advanceTime(durationMs: number) {
    const intervalMs = device.players[0].options.updateInterval ?? 500;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
      clock.setTime(clock.getTime() + intervalMs);
      device.advance(intervalMs);
      await flushPromises();
    }
  }

  async function playSound(soundId: string) {
    const result = playback.playWithTimer(soundLibrary.getSound(soundId));
    await flushPromises();
    await advanceTime(2 * SECOND_MS);
    return result;
  }

  playback.setTimer(15);
  return {
    device,
    playback,
    advanceTime,
    playSound,
    getStatus: () => playback.state.getState().current?.status,
  };
}

async function openPlayingPhone() {
  const phone = await openPhone();
  await phone.playSound('rain');
  phone.device.lockScreen();
  return phone;
}

describe('audio output with timers frozen', () => {
  it('loops with the screen locked and the ringer off', async () => {
    const { device, advanceTime } = await openPlayingPhone();
    device.isRingerOff = true;
    await advanceTime(4 * MINUTE_MS);
    expect([device.getAudibleGain(), device.players[0].loop]).toEqual([DEFAULT_GAIN, true]);
  });

  it('fades out and ends on time', async () => {
    const { device, advanceTime } = await openPlayingPhone();
    await advanceTime(15 * MINUTE_MS - 17 * SECOND_MS);
    expect(device.getAudibleGain()).toBeCloseTo(DEFAULT_GAIN / 2);
    await advanceTime(15 * SECOND_MS);
    expect(device.players).toMatchObject([{ playing: false, lockScreenMetadata: null }]);
  });

  it('reuses the player and its lock-screen controls for the next sound', async () => {
    const { device, playSound } = await openPlayingPhone();
    await playSound('ocean');
    expect(device.players).toMatchObject([
      { playing: true, lockScreenActivationCount: 1, lockScreenMetadata: { title: 'Ocean' } },
    ]);
  });

  it('is audible after a microphone stream has left a record-only session', async () => {
    const { device, playSound } = await openPlayingPhone();
    device.sessionCategory = 'record';
    await playSound('cradle-song');
    expect(device.getAudibleGain()).toBe(DEFAULT_GAIN);
  });

  it('leaves the session active for the microphone after stopping', async () => {
    const { device, playback, advanceTime } = await openPlayingPhone();
    void playback.stop();
    await advanceTime(2 * SECOND_MS);
    expect(device.isSessionActive).toBe(true);
  });

  it('does not report a pause while the next copy of a loop is queued', async () => {
    const { device, getStatus } = await openPlayingPhone();
    device.players[0].emitStatus({
      playing: false,
      timeControlStatus: 'waitingToPlayAtSpecifiedRate',
    });
    await flushPromises();
    expect(getStatus()).toBe('playing');
  });

  it('ignores a late pause event from the previous track', async () => {
    const { device, getStatus } = await openPlayingPhone();
    device.players[0].emitStatus({ playing: false, timeControlStatus: 'paused' });
    await flushPromises();
    expect(getStatus()).toBe('playing');
  });

  it('stays paused after the headphones are unplugged', async () => {
    const { device, advanceTime, getStatus } = await openPlayingPhone();
    device.pausePlayers();
    await advanceTime(MINUTE_MS);
    expect([getStatus(), device.getAudibleGain()]).toEqual(['paused', 0]);
  });

  it("follows the lock screen's play button", async () => {
    const { device, advanceTime, getStatus } = await openPlayingPhone();
    device.pausePlayers();
    device.pressLockScreenPlay();
    await advanceTime(3 * SECOND_MS);
    expect([getStatus(), device.getAudibleGain()]).toEqual(['playing', DEFAULT_GAIN]);
  });

  it('fades back in after a call', async () => {
    const { device, advanceTime } = await openPlayingPhone();
    device.beginCall();
    await advanceTime(MINUTE_MS);
    device.endCall();
    expect(device.getAudibleGain()).toBe(0);
    await advanceTime(3 * SECOND_MS);
    expect(device.getAudibleGain()).toBe(DEFAULT_GAIN);
  });

  it('stays stopped when the system resumes it after a call', async () => {
    const { device, playback } = await openPlayingPhone();
    device.beginCall();
    await playback.stop();
    device.endCall();
    await flushPromises();
    expect(device.players[0].playing).toBe(false);
  });

  it('stays silent when the timer ended during a call', async () => {
    const { device, advanceTime, getStatus } = await openPlayingPhone();
    device.beginCall();
    await advanceTime(16 * MINUTE_MS);
    device.endCall();
    await flushPromises();
    expect([getStatus(), device.players[0].playing]).toEqual([undefined, false]);
  });

  it('reports a file that fails to load', async () => {
    const { device, playSound } = await openPlayingPhone();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    device.loadError = 'Source error';
    expect(await playSound('ocean')).toBe('failed');
  });
});

describe('voice recorder', () => {
  function openRecorder() {
    jest.clearAllMocks();
    Paths.cache.list().forEach((entry) => entry.delete());
    const device = resetFakeExpoAudio(Platform.OS);
    device.createRecordingFile = () => {
      const file = new File(Paths.cache, 'recording.m4a');
      file.write('audio');
      return file.uri;
    };
    return { device, recorder: createVoiceRecorder() };
  }

  function listFileUris(directory: Directory): string[] {
    return directory
      .list()
      .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : [entry.uri]));
  }

  it('reports the duration and the level', async () => {
    const { device, recorder } = openRecorder();
    const recording = await recorder.start();
    device.advance(1500);
    expect(recording.getStatus()).toEqual({ isRecording: true, durationMs: 1500, levelDb: -20 });
  });

  it('keeps the screen on until the recording stops', async () => {
    const recording = await openRecorder().recorder.start();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await recording.stop();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(
      jest.mocked(activateKeepAwakeAsync).mock.calls[0][0],
    );
  });

  it('releases the microphone and leaves recording mode on stop', async () => {
    const { device, recorder } = openRecorder();
    await (await recorder.start()).stop();
    expect(device).toMatchObject({
      mode: { allowsRecording: false },
      recorders: [{ isRecording: false, isReleased: true }],
    });
  });

  it('removes a take that an earlier launch left behind', async () => {
    const uri = await (await openRecorder().recorder.start()).stop();
    expect(listFileUris(Paths.cache)).toEqual([uri]);
    await createVoiceRecorder().removeTakes();
    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  it('leaves no file when the microphone is in use', async () => {
    const { device, recorder } = openRecorder();
    device.beginCall();
    await expect(recorder.start()).rejects.toThrow('in use');
    expect(listFileUris(Paths.cache)).toEqual([]);
  });
});
