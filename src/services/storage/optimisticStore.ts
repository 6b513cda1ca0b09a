import { createStore } from 'zustand/vanilla';

import { runInBackground } from '../background';
import type { ReadonlyStore } from '../store';
import type { DocumentStorage } from './documentStorage';
import { openPersistedStore, type PersistedStoreOptions } from './persistedStore';

interface OptimisticStore<State> extends ReadonlyStore<State> {
  /** Publishes `changes` synchronously and then stores them. A failed write does not revert them. */
  applyChanges(changes: Partial<State>): void;
}

/** For settings, such as the volume, that must take effect even when the storage is full. */
export async function openOptimisticStore<State extends object>(
  storage: DocumentStorage,
  options: PersistedStoreOptions<State>,
): Promise<OptimisticStore<State>> {
  const persistedStore = await openPersistedStore(storage, options);
  const { setState, ...store } = createStore(() => persistedStore.getState());

  return {
    ...store,
    applyChanges(changes) {
      setState(changes);
      runInBackground(`store "${options.key}"`, persistedStore.update(store.getState));
    },
  };
}
