import type { AudioOutputStatus, AudioTrack } from '../../src/ports/audioOutput';
import type { Clock } from '../../src/ports/clock';
import type { StoredSound } from '../../src/ports/soundStore';
import { openPlaybackService } from '../../src/services/playback/playbackService';
import { openSoundLibrary } from '../../src/services/playback/soundLibrary';
import type { AccountScope } from '../../src/services/scope';
import { createEmitter, createIdSequence } from './fakeDevice';

export function createFakeAudioOutput() {
  const statuses = createEmitter<AudioOutputStatus>();
  const output = {
    track: null as AudioTrack | null,
    isPlaying: false,
    gain: 0,
    /** Replace it to make loading slow or fail. */
    readFile: async (_track: AudioTrack): Promise<void> => undefined,
    async load(track: AudioTrack) {
      output.isPlaying = false;
      output.track = track;
      await output.readFile(track);
    },
    play() {
      output.isPlaying = true;
    },
    setGain(gain: number) {
      output.gain = gain;
    },
    stop() {
      output.isPlaying = false;
      output.track = null;
    },
    subscribe: statuses.subscribe,
    /** A status change from outside the app, such as a call. */
    emitStatus(status: AudioOutputStatus) {
      output.isPlaying = status === 'playing';
      statuses.emit(status);
    },
  };
  return output;
}

export function createFakeVoiceRecorder(clock: Clock) {
  const createUri = createIdSequence('file:///cache/take');
  const recorder = {
    takeUris: new Set<string>(),
    isMicrophoneOpen: false,
    isInterrupted: false,
    levelDb: -20,
    async start() {
      const startedAt = clock.getTime();
      recorder.isMicrophoneOpen = true;
      return {
        getStatus: () => ({
          isRecording: !recorder.isInterrupted,
          durationMs: clock.getTime() - startedAt,
          levelDb: recorder.levelDb,
        }),
        async stop() {
          const uri = createUri();
          recorder.isMicrophoneOpen = false;
          recorder.takeUris.add(uri);
          return uri;
        },
      };
    },
    removeTakes: async () => recorder.takeUris.clear(),
  };
  return recorder;
}

export function createMemorySoundStore() {
  const createId = createIdSequence('recording');
  const sounds = new Map<string, StoredSound>();
  const store = {
    isFull: false,
    async save(name: string, _tempUri: string) {
      if (store.isFull) throw new Error('No space left on device');
      const sound = { id: createId(), name };
      sounds.set(sound.id, sound);
      return sound;
    },
    list: async () => [...sounds.values()],
    async uri(id: string) {
      if (!sounds.has(id)) throw new Error(`No recording has the id "${id}"`);
      return `file:///documents/${id}`;
    },
    remove: async (id: string) => void sounds.delete(id),
  };
  return store;
}

/** Opens and starts the real sound library and playback service on top of `ports.audioOutput`. */
export async function openTestPlayback(
  ports: Pick<AccountScope, 'storage' | 'clock' | 'lifecycle' | 'audioOutput'>,
  soundStore = createMemorySoundStore(),
) {
  const voiceRecorder = createFakeVoiceRecorder(ports.clock);
  const soundLibrary = await openSoundLibrary({
    ...ports,
    userId: 'user-1',
    voiceRecorder,
    createSoundStore: () => soundStore,
  });
  const playback = await openPlaybackService({ ...ports, soundLibrary });
  soundLibrary.start();
  playback.start();
  return { soundLibrary, playback, soundStore, voiceRecorder };
}
