import type { KeyValueStorage } from '../../../src/ports/keyValueStorage';

/** A device's storage. It has a quota, and outlives the app processes that mount it. */
export function createFakeDisk() {
  const items = new Map<string, string>();
  const disk = {
    items,
    quota: Infinity,
    readKeys: [] as string[],
    writtenKeys: [] as string[],
    getSize: () => [...items.values()].reduce((size, value) => size + value.length, 0),
    listKeys: (pattern: RegExp) => [...items.keys()].filter((key) => pattern.test(key)).sort(),
    mount,
  };

  function mount() {
    let shouldFreeze = (_key: string) => false;
    let isFrozen = false;

    async function beginWrite(key: string) {
      isFrozen ||= shouldFreeze(key);
      if (isFrozen) await new Promise(() => {});
      disk.writtenKeys.push(key);
    }

    const keyValueStorage: KeyValueStorage = {
      async getItem(key) {
        disk.readKeys.push(key);
        return items.get(key) ?? null;
      },
      async setItem(key, value) {
        await beginWrite(key);
        const growth = value.length - (items.get(key)?.length ?? 0);
        if (growth > 0 && disk.getSize() + growth > disk.quota) throw new Error('disk is full');
        items.set(key, value);
      },
      async removeItem(key) {
        await beginWrite(key);
        items.delete(key);
      },
      getAllKeys: async () => [...items.keys()],
    };

    return {
      keyValueStorage,
      /** From the first write that matches, no write happens or returns, as in a killed process. */
      freezeBefore(predicate: (key: string) => boolean) {
        shouldFreeze = predicate;
      },
    };
  }

  return disk;
}
