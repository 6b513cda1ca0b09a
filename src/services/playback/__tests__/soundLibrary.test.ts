import { openPlaybackFixture } from '../../../../test/support/playbackFixture';
import { openSoundLibrary, type SoundLibrary } from '../soundLibrary';

const TAKE = { title: 'Dad', tempUri: 'file:///cache/take', durationSec: 10 };

function listRecordings(soundLibrary: SoundLibrary) {
  return soundLibrary.state.getState().sounds.filter(({ kind }) => kind === 'voice');
}

async function openFixtureWithRecording() {
  const fixture = await openPlaybackFixture();
  const { id } = await fixture.soundLibrary.saveRecording(TAKE);
  return { ...fixture, id };
}

it('offers no recording without a sound store', async () => {
  const soundLibrary = await openSoundLibrary({
    ...(await openPlaybackFixture()),
    userId: 'user-1',
  });
  expect(soundLibrary.canRecord).toBe(false);
});

it('keeps a new title after a restart', async () => {
  const fixture = await openFixtureWithRecording();
  await fixture.soundLibrary.renameRecording(fixture.id, ' Papa ');
  const { soundLibrary } = await openPlaybackFixture(fixture);
  expect(listRecordings(soundLibrary)).toMatchObject([{ title: 'Papa', durationSec: 10 }]);
});

it('rejects an empty title', async () => {
  const { soundLibrary, id } = await openFixtureWithRecording();
  await expect(soundLibrary.renameRecording(id, ' ')).rejects.toThrow('1 to 20');
});

it('leaves no stored file when the metadata cannot be written', async () => {
  const { soundLibrary, soundStore, keyValueStorage } = await openPlaybackFixture();
  keyValueStorage.isFull = true;
  await expect(soundLibrary.saveRecording(TAKE)).rejects.toThrow('full');
  expect(await soundStore.list()).toEqual([]);
});

it('recovers a stored recording whose metadata is missing', async () => {
  const { soundStore } = await openFixtureWithRecording();
  const { soundLibrary } = await openPlaybackFixture({ soundStore });
  expect(listRecordings(soundLibrary)).toMatchObject([{ title: 'Dad', durationSec: null }]);
});

it('drops a recording that the store no longer has', async () => {
  const { keyValueStorage } = await openFixtureWithRecording();
  const { soundLibrary } = await openPlaybackFixture({ keyValueStorage });
  expect(listRecordings(soundLibrary)).toEqual([]);
});

it('keeps a bedtime sound for each baby', async () => {
  const { soundLibrary } = await openPlaybackFixture();
  await soundLibrary.setBedtimeSound('mina', 'rain');
  await soundLibrary.setBedtimeSound('theo', 'womb');
  expect(['mina', 'theo'].map((babyId) => soundLibrary.getBedtimeSound(babyId).id)).toEqual([
    'rain',
    'womb',
  ]);
});

it('falls back to a built-in lullaby when the bedtime sound is deleted', async () => {
  const { soundLibrary, id } = await openFixtureWithRecording();
  await soundLibrary.setBedtimeSound('mina', id);
  await soundLibrary.removeRecording(id);
  expect(soundLibrary.getBedtimeSound('mina')).toMatchObject({
    kind: 'builtin',
    category: 'lullaby',
  });
});

it('removes a take that an earlier launch left behind', async () => {
  const { storage, soundStore, voiceRecorder } = await openPlaybackFixture();
  voiceRecorder.takeUris.add(TAKE.tempUri);
  const soundLibrary = await openSoundLibrary({
    userId: 'user-1',
    storage,
    voiceRecorder,
    createSoundStore: () => soundStore,
  });
  soundLibrary.start();
  expect(voiceRecorder.takeUris.size).toBe(0);
});
