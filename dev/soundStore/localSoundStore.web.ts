import { randomUUID } from 'expo-crypto';

import type { SoundStore, StoredSound } from '../../src/ports/soundStore';

const FORMAT_VERSION = 1;
const OBJECT_STORE_NAME = 'recordings';

interface SoundRecord extends StoredSound {
  audio: Blob;
}

function openDatabase(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name, FORMAT_VERSION);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: 'id' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps the recordings of `userId` in an IndexedDB database of their own. */
export function createLocalSoundStore(userId: string): SoundStore {
  const objectUrls = new Map<string, string>();

  /** Settles with the transaction, because a full disk aborts it after the request has succeeded. */
  async function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (objectStore: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const database = await openDatabase(`hushwren-recordings-${userId}`);
    return new Promise<Result>((resolve, reject) => {
      const transaction = database.transaction(OBJECT_STORE_NAME, mode);
      const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    }).finally(() => database.close());
  }

  async function createObjectUrl(id: string): Promise<string> {
    const record = await runRequest<SoundRecord | undefined>('readonly', (records) =>
      records.get(id),
    );
    if (!record) throw new Error(`No recording has the id "${id}"`);
    const objectUrl = URL.createObjectURL(record.audio);
    objectUrls.set(id, objectUrl);
    return objectUrl;
  }

  return {
    async save(name, tempUri) {
      const id = randomUUID();
      const audio = await (await fetch(tempUri)).blob();
      await runRequest('readwrite', (records) =>
        records.add({ id, name, audio } satisfies SoundRecord),
      );
      return { id, name };
    },
    async list() {
      const allRecords = await runRequest<SoundRecord[]>('readonly', (records) => records.getAll());
      return allRecords.map(({ id, name }) => ({ id, name }));
    },
    uri: async (id) => objectUrls.get(id) ?? createObjectUrl(id),
    async remove(id) {
      await runRequest('readwrite', (records) => records.delete(id));
      const objectUrl = objectUrls.get(id);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrls.delete(id);
    },
  };
}
