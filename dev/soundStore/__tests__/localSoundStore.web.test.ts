import 'fake-indexeddb/auto';

import { describeSoundStoreContract } from '../../../test/support/soundStoreContract';
import { createLocalSoundStore } from '../localSoundStore.web';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

describeSoundStoreContract({
  createStore: createLocalSoundStore,
  createTake: (content) => URL.createObjectURL(new Blob([content])),
  removeTake: (uri) => URL.revokeObjectURL(uri),
  readFile: async (uri) => (await fetch(uri)).text(),
  failNextWrite: () =>
    jest.spyOn(IDBObjectStore.prototype, 'add').mockImplementationOnce(() => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    }),
});
