import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { recordingNameSchema } from '../../domain/sounds/recordingRules';
import { listSounds, type Recording, resolveSound, type Sound } from '../../domain/sounds/sound';
import { createRecordSchema, finiteNumberSchema } from '../../domain/validation/baseSchemas';
import { parseValue } from '../../domain/validation/parseValue';
import type { AudioSource } from '../../ports/audioOutput';
import type { SoundStore } from '../../ports/soundStore';
import { runInBackground } from '../background';
import type { AccountScope } from '../scope';
import { createSerialQueue } from '../serialQueue';
import type { Service } from '../service';
import { openPersistedStore } from '../storage/persistedStore';
import type { ReadonlyStore } from '../store';

const metadataSchema = v.object({
  recordings: v.array(
    v.object({ id: v.string(), title: v.string(), durationSec: v.nullable(finiteNumberSchema) }),
  ),
  bedtimeSoundIds: createRecordSchema(v.nullable(v.string())),
});

export interface SoundLibraryState {
  /** The built-in sounds, then the recordings from oldest to newest. */
  sounds: readonly Sound[];
  /** The marked sound by baby id. It can name a recording that was since deleted. */
  bedtimeSoundIds: Readonly<Record<string, string | null | undefined>>;
}

export interface SoundLibrary extends Service {
  state: ReadonlyStore<SoundLibraryState>;
  /** False when the entry point provides no `SoundStore`. */
  canRecord: boolean;
  /** Falls back to a built-in lullaby when `soundId` is null or unknown. */
  getSound(soundId: string | null): Sound;
  /** The sound marked for `babyId`, with the same fallback. */
  getBedtimeSound(babyId: string): Sound;
  setBedtimeSound(babyId: string, soundId: string | null): Promise<void>;
  /** Rejects, storing nothing, when `title` is invalid or the disk is full. */
  saveRecording(take: { title: string; tempUri: string; durationSec: number }): Promise<Sound>;
  renameRecording(soundId: string, title: string): Promise<void>;
  removeRecording(soundId: string): Promise<void>;
  getAudioSource(sound: Sound): Promise<AudioSource>;
}

function toLibraryState(metadata: v.InferOutput<typeof metadataSchema>): SoundLibraryState {
  return { sounds: listSounds(metadata.recordings), bedtimeSoundIds: metadata.bedtimeSoundIds };
}

export async function openSoundLibrary({
  userId,
  storage,
  voiceRecorder,
  createSoundStore,
}: Pick<
  AccountScope,
  'userId' | 'storage' | 'voiceRecorder' | 'createSoundStore'
>): Promise<SoundLibrary> {
  const soundStore = createSoundStore?.(userId);
  const metadata = await openPersistedStore(storage, {
    key: 'soundLibrary',
    schema: metadataSchema,
    defaultState: { recordings: [], bedtimeSoundIds: {} },
  });
  const state = createStore(() => toLibraryState(metadata.getState()));
  metadata.subscribe((nextMetadata) => state.setState(toLibraryState(nextMetadata)));
  const enqueue = createSerialQueue();
  let isDisposed = false;

  function runWithStore<Result>(task: (store: SoundStore) => Promise<Result>): Promise<Result> {
    if (!soundStore) return Promise.reject(new Error('Ports.createSoundStore was not provided'));
    return enqueue(() => task(soundStore));
  }

  function updateRecordings(getNext: (recordings: Recording[]) => Recording[]): Promise<void> {
    return metadata.update((current) => ({ ...current, recordings: getNext(current.recordings) }));
  }

  /** The store decides which recordings exist; the app can be killed between the two writes. */
  async function reconcileMetadata(store: SoundStore): Promise<void> {
    const storedSounds = await store.list();
    const { recordings } = metadata.getState();
    const retained = recordings.filter(({ id }) => storedSounds.some((stored) => stored.id === id));
    const recovered = storedSounds
      .filter(({ id }) => !recordings.some((recording) => recording.id === id))
      .map(({ id, name }) => ({ id, title: name, durationSec: null }));
    if (isDisposed || (retained.length === recordings.length && recovered.length === 0)) return;
    await updateRecordings(() => [...retained, ...recovered]);
  }

  function getSound(soundId: string | null): Sound {
    return resolveSound(state.getState().sounds, soundId);
  }

  return {
    state,
    canRecord: soundStore !== undefined,
    getSound,
    getBedtimeSound: (babyId) => getSound(state.getState().bedtimeSoundIds[babyId] ?? null),
    setBedtimeSound: (babyId, soundId) =>
      metadata.update((current) => ({
        ...current,
        bedtimeSoundIds: { ...current.bedtimeSoundIds, [babyId]: soundId },
      })),
    saveRecording: ({ title, tempUri, durationSec }) =>
      runWithStore(async (store) => {
        const { id, name } = await store.save(parseValue(recordingNameSchema, title), tempUri);
        try {
          await updateRecordings((recordings) => [...recordings, { id, title: name, durationSec }]);
        } catch (error) {
          await store.remove(id);
          throw error;
        }
        return getSound(id);
      }),
    renameRecording: (soundId, title) =>
      updateRecordings((recordings) =>
        recordings.map((recording) =>
          recording.id === soundId
            ? { ...recording, title: parseValue(recordingNameSchema, title) }
            : recording,
        ),
      ),
    removeRecording: (soundId) =>
      runWithStore(async (store) => {
        await store.remove(soundId);
        await updateRecordings((recordings) => recordings.filter(({ id }) => id !== soundId));
      }),
    getAudioSource: async (sound) =>
      sound.kind === 'builtin'
        ? { kind: 'builtin', id: sound.id }
        : { kind: 'file', uri: await runWithStore((store) => store.uri(sound.id)) },
    start() {
      if (!soundStore) return;
      runInBackground('list the recordings', runWithStore(reconcileMetadata));
      runInBackground('remove takes of an earlier launch', voiceRecorder.removeTakes());
    },
    dispose() {
      isDisposed = true;
    },
  };
}
