import { Platform } from 'react-native';

import { resetFakeExpoAudio } from '../../../../test/support/fakeExpoAudio';
import {
  createMonitorDevice,
  CRY,
  type MonitorFixture,
  openMonitorFixture,
  QUIET_ROOM,
} from '../../../../test/support/monitorFixture';
import { createAudioOutput } from '../../../adapters/device/audioOutput';
import { createMicrophone } from '../../../adapters/device/microphone';
import { createMicrophonePermission } from '../../../adapters/device/microphonePermission';
import { COOLDOWN_MS } from '../../../domain/monitor/monitorState';
import { SECOND_MS } from '../../../domain/time/units';

jest.mock(
  'expo-audio',
  () => jest.requireActual('../../../../test/support/fakeExpoAudio').expoAudioModule,
);

let phone: ReturnType<typeof resetFakeExpoAudio>;
let fixture: MonitorFixture;

beforeEach(async () => {
  phone = resetFakeExpoAudio(Platform.OS);
  fixture = await openMonitorFixture(createMonitorDevice(), {
    audioOutput: createAudioOutput(),
    microphone: createMicrophone(),
    microphonePermission: createMicrophonePermission(),
    emitBuffer: (samples, sampleRate) => phone.emitMicrophoneBuffer(samples, sampleRate),
  });
});
afterEach(() => jest.restoreAllMocks());

it('streams 16 kHz mono floats and never creates a file recorder', async () => {
  await fixture.startLullaby();
  expect(phone.streams.map((stream) => stream.options)).toEqual([
    { sampleRate: 16_000, channels: 1, encoding: 'float32' },
  ]);
  expect(phone.recorders).toEqual([]);
});

it('models an open stream as silencing playback on iOS only', async () => {
  await fixture.startLullaby();
  await createMicrophone().open(() => undefined);
  expect(phone.getAudibleGain() === 0).toBe(Platform.OS === 'ios');
});

it('closes the stream, resets the audio mode, plays and reopens, for every lullaby', async () => {
  await fixture.startLullaby();
  expect(phone.isMicrophoneOpen()).toBe(false);
  expect(phone.getAudibleGain()).toBeGreaterThan(0);

  void fixture.playback.stop();
  await fixture.feedAudio(QUIET_ROOM, SECOND_MS);
  phone.advance(SECOND_MS);
  await fixture.feedAudio(QUIET_ROOM, COOLDOWN_MS);
  expect([fixture.getStatus()?.kind, fixture.getSession()?.gaps]).toEqual(['listening', []]);

  await fixture.feedAudio(CRY, 5 * SECOND_MS);
  expect(phone.getAudibleGain()).toBeGreaterThan(0);
});

it('keeps a sound from the Sounds screen audible', async () => {
  await fixture.startListening();
  await fixture.playback.playWithTimer(fixture.soundLibrary.getSound('rain'));
  await fixture.feedAudio(QUIET_ROOM, 10 * SECOND_MS);
  expect(phone.getAudibleGain()).toBeGreaterThan(0);
});

it('pauses during a call and listens again after it', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await fixture.startListening();
  phone.beginCall();
  await fixture.clock.advance(20 * SECOND_MS);
  expect(fixture.getStatus()?.kind).toBe('paused');
  phone.endCall();
  await fixture.feedAudio(QUIET_ROOM, 6 * SECOND_MS);
  expect(fixture.getStatus()?.kind).toBe('listening');
});

it('releases every native stream when it stops', async () => {
  await fixture.startListening();
  await fixture.clock.advance(3 * SECOND_MS);
  fixture.monitor.stopSession();
  await fixture.clock.advance(SECOND_MS);
  expect(phone.streams.map((stream) => stream.isReleased)).toEqual([true, true]);
});

it('starts no stream when the permission prompt is declined', async () => {
  phone.permissionStatus = 'undetermined';
  phone.permissionPromptAnswer = 'denied';
  await fixture.startListening();
  expect([fixture.monitor.store.getState().isMicrophoneDenied, phone.streams]).toEqual([true, []]);
});
