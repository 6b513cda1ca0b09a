import type { SoundStore } from '../../src/ports/soundStore';
import { createIdSequence } from './fakeDevice';

interface SoundStoreHarness {
  createStore: (userId: string) => SoundStore;
  /** Returns the URI of a temporary file that holds `content`. */
  createTake: (content: string) => string;
  removeTake: (uri: string) => void;
  readFile: (uri: string) => Promise<string>;
  /** Makes the next write of audio fail as on a full disk. */
  failNextWrite: () => void;
}

/** Declares the tests that every `SoundStore` must pass. */
export function describeSoundStoreContract(harness: SoundStoreHarness) {
  const { createStore, createTake, removeTake, readFile, failNextWrite } = harness;
  const createUserId = createIdSequence('user');

  async function createStoreWithRecording(name = 'Dad') {
    const userId = createUserId();
    const store = createStore(userId);
    const takeUri = createTake('hush');
    const { id } = await store.save(name, takeUri);
    return { userId, store, takeUri, id };
  }

  describe('SoundStore contract', () => {
    it.each(['Dad', '../아빠/🌙 100%?#'])('lists "%s" after a restart', async (name) => {
      const { userId, id } = await createStoreWithRecording(name);
      expect(await createStore(userId).list()).toEqual([{ id, name }]);
    });

    it('serves the audio after a restart, without the temporary file', async () => {
      const { userId, takeUri, id } = await createStoreWithRecording();
      removeTake(takeUri);
      expect(await readFile(await createStore(userId).uri(id))).toBe('hush');
    });

    it('does not overwrite a recording of the same name', async () => {
      const { store, id } = await createStoreWithRecording();
      await store.save('Dad', createTake('hum'));
      expect(await readFile(await store.uri(id))).toBe('hush');
    });

    it('hides a recording from other accounts', async () => {
      const { id } = await createStoreWithRecording();
      const otherStore = createStore(createUserId());
      expect(await otherStore.list()).toEqual([]);
      await expect(otherStore.uri(id)).rejects.toThrow();
    });

    it('deletes the audio on remove', async () => {
      const { store, id } = await createStoreWithRecording();
      const uri = await store.uri(id);
      await store.remove(id);
      expect(await store.list()).toEqual([]);
      await expect(readFile(uri)).rejects.toThrow();
    });

    it('ignores the removal of an unknown id', async () => {
      const { store } = await createStoreWithRecording();
      await store.remove('unknown');
      expect(await store.list()).toHaveLength(1);
    });

    it('rejects on a full disk, storing nothing and keeping the take', async () => {
      const store = createStore(createUserId());
      const takeUri = createTake('hush');
      failNextWrite();
      await expect(store.save('Dad', takeUri)).rejects.toThrow();
      expect([await store.list(), await readFile(takeUri)]).toEqual([[], 'hush']);
    });
  });
}
