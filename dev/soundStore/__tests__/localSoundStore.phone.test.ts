import { File, Paths } from 'expo-file-system';

import { describeSoundStoreContract } from '../../../test/support/soundStoreContract';
import { createLocalSoundStore } from '../localSoundStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

describeSoundStoreContract({
  createStore: createLocalSoundStore,
  createTake(content) {
    const file = new File(Paths.cache, 'take.m4a');
    file.write(content);
    return file.uri;
  },
  removeTake: (uri) => new File(uri).delete(),
  readFile: (uri) => new File(uri).text(),
  failNextWrite: () =>
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device')),
});
