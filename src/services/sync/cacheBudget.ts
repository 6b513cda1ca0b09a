import type { Unsubscribe } from '../../ports/subscription';

/** In characters of JSON. A browser stores about 5 million, and imports and edits need room too. */
const CACHE_CAPACITY = 2_500_000;

export interface EvictableCache {
  getSize(): number;
  /** Resolves to false when no chunk is stored. */
  evictOldestChunk(): Promise<boolean>;
}

/** Divides one account's storage among its babies' caches. */
export interface CacheBudget {
  register(cache: EvictableCache): Unsubscribe;
  /** Returns the size that each cache may reach. */
  getShare(): number;
  /** Evicts one chunk of the largest cache. Resolves to false when all caches are empty. */
  releaseSpace(): Promise<boolean>;
}

export function createCacheBudget(capacity: number = CACHE_CAPACITY): CacheBudget {
  const caches = new Set<EvictableCache>();
  return {
    register(cache) {
      caches.add(cache);
      return () => void caches.delete(cache);
    },
    getShare: () => capacity / Math.max(caches.size, 1),
    async releaseSpace() {
      const largest = [...caches]
        .sort((first, second) => first.getSize() - second.getSize())
        .at(-1);
      return largest !== undefined && largest.evictOldestChunk();
    },
  };
}
