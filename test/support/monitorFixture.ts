import { synthesiseCry } from '../../dev/cry/synthesiseCry';
import { synthesiseNoise } from '../../dev/cry/synthesiseNoise';
import {
  ANALYSIS_SAMPLE_RATE,
  FRAME_SAMPLE_COUNT,
  FRAMES_PER_SECOND,
} from '../../src/domain/cry/frames';
import { getStatus } from '../../src/domain/monitor/monitorState';
import { SECOND_MS } from '../../src/domain/time/units';
import type { DevicePorts } from '../../src/ports/ports';
import { openMonitorService } from '../../src/services/monitor/monitorService';
import { createFakeAudioOutput, openTestPlayback } from './fakeAudio';
import {
  createFakeClock,
  createFakeLifecycle,
  createFakeNotifier,
  createFakePermission,
  createIdSequence,
  createTestStorage,
  flushPromises,
} from './fakeDevice';
import { createFakeMicrophone, createFakeWakeLock } from './fakeMicrophone';
import { TEST_LOCALE } from './testLocale';

export const QUIET_ROOM = synthesiseNoise({
  durationSec: 1,
  sampleRate: ANALYSIS_SAMPLE_RATE,
  levelDb: -60,
});
export const CRY = synthesiseCry({ durationSec: 5, sampleRate: ANALYSIS_SAMPLE_RATE, seed: 1 }).map(
  (sample, index) => sample + QUIET_ROOM[index % QUIET_ROOM.length],
);

export function createMonitorDevice() {
  return {
    ...createTestStorage(),
    clock: createFakeClock(new Date(2025, 0, 7, 20).getTime()),
    lifecycle: createFakeLifecycle(),
    notifier: createFakeNotifier(),
    audioOutput: createFakeAudioOutput(),
    microphone: createFakeMicrophone(),
    microphonePermission: createFakePermission(),
    wakeLock: createFakeWakeLock(),
    createId: createIdSequence('session'),
    getLocale: () => TEST_LOCALE,
  };
}

type AudioPorts = Pick<DevicePorts, 'audioOutput' | 'microphone' | 'microphonePermission'> & {
  emitBuffer: (samples: Float32Array, sampleRate: number) => void;
};

/** Opens the real monitor, detector and playback services on `device`. */
export async function openMonitorFixture(
  device = createMonitorDevice(),
  audioPorts: AudioPorts = { ...device, emitBuffer: device.microphone.emitBuffer },
) {
  const ports = { ...device, ...audioPorts };
  const { soundLibrary, playback, soundStore, voiceRecorder } = await openTestPlayback(ports);
  const monitor = await openMonitorService({ ...ports, soundLibrary, playback });
  monitor.start();

  const getSession = () => monitor.store.getState().current?.session;

  /** Lets `durationMs` pass while the room sounds like `samples`, looped. */
  async function feedAudio(
    samples: Float32Array,
    durationMs: number,
    advanceClock = device.clock.advance,
  ) {
    const frameMs = SECOND_MS / FRAMES_PER_SECOND;
    for (let frameIndex = 0; frameIndex * frameMs < durationMs; frameIndex++) {
      await advanceClock(frameMs);
      const offset = (frameIndex * FRAME_SAMPLE_COUNT) % samples.length;
      audioPorts.emitBuffer(
        samples.subarray(offset, offset + FRAME_SAMPLE_COUNT),
        ANALYSIS_SAMPLE_RATE,
      );
    }
    await flushPromises();
  }

  async function startListening() {
    await monitor.startSession();
    await feedAudio(QUIET_ROOM, 3 * SECOND_MS);
  }

  return {
    ...device,
    soundLibrary,
    soundStore,
    voiceRecorder,
    playback,
    monitor,
    getSession,
    feedAudio,
    startListening,
    getStatus() {
      const { current } = monitor.store.getState();
      return current && getStatus(current);
    },
    async startLullaby() {
      await startListening();
      await feedAudio(CRY, 5 * SECOND_MS);
    },
  };
}

export type MonitorFixture = Awaited<ReturnType<typeof openMonitorFixture>>;
