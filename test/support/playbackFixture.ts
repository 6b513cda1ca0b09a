import { createFakeAudioOutput, createMemorySoundStore, openTestPlayback } from './fakeAudio';
import {
  createFakeClock,
  createFakeLifecycle,
  createMemoryStorage,
  createTestStorage,
  flushPromises,
} from './fakeDevice';

/** The real playback services on fake ports. Pass an earlier fixture to simulate a restart. */
export async function openPlaybackFixture({
  keyValueStorage = createMemoryStorage(),
  soundStore = createMemorySoundStore(),
} = {}) {
  const ports = {
    ...createTestStorage(keyValueStorage),
    clock: createFakeClock(Date.UTC(2025, 0, 8, 20)),
    lifecycle: createFakeLifecycle(),
    audioOutput: createFakeAudioOutput(),
  };
  const services = await openTestPlayback(ports, soundStore);
  await flushPromises();
  return { ...ports, ...services };
}
