import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { SoundStore, StoredSound } from '../../src/ports/soundStore';

const NAME_FILE = 'name.txt';
const AUDIO_FILE_STEM = 'audio';

async function readSound(directory: Directory): Promise<StoredSound> {
  return { id: directory.name, name: await new File(directory, NAME_FILE).text() };
}

/**
 * Keeps each recording in `<documents>/recordings/<userId>/<id>/`. Paths are derived on every call,
 * because the location of the document directory can change when iOS updates the app.
 */
export function createLocalSoundStore(userId: string): SoundStore {
  function getDirectory(...segments: string[]): Directory {
    return new Directory(Paths.document, 'recordings', userId, ...segments);
  }

  async function removeSound(id: string): Promise<void> {
    const directory = getDirectory(id);
    if (directory.exists) directory.delete();
  }

  return {
    async save(name, tempUri) {
      const id = randomUUID();
      const directory = getDirectory(id);
      const take = new File(tempUri);
      try {
        directory.create({ intermediates: true });
        // The name comes first, so that no audio file exists that `list` does not report.
        new File(directory, NAME_FILE).write(name);
        await take.copy(new File(directory, AUDIO_FILE_STEM + take.extension));
      } catch (error) {
        await removeSound(id);
        throw error;
      }
      return { id, name };
    },
    async list() {
      if (!getDirectory().exists) return [];
      const soundDirectories = getDirectory()
        .list()
        .filter((entry) => entry instanceof Directory)
        .filter((directory) => new File(directory, NAME_FILE).exists);
      return Promise.all(soundDirectories.map(readSound));
    },
    async uri(id) {
      const files = getDirectory(id).list();
      const audioFile = files.find((file) => file.name.startsWith(AUDIO_FILE_STEM));
      if (!audioFile) throw new Error(`Recording "${id}" has no audio file`);
      return audioFile.uri;
    },
    remove: removeSound,
  };
}
