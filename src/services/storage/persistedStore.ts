import type * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../serialQueue';
import type { ReadonlyStore } from '../store';
import type { DocumentStorage } from './documentStorage';

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /**
   * Stores the result of `getNextState`, then publishes it. Updates run in call order. When the
   * write fails, the promise rejects and the state is unchanged.
   */
  update(getNextState: (current: State) => State): Promise<void>;
}

export interface PersistedStoreOptions<State> {
  key: string;
  schema: v.GenericSchema<unknown, State>;
  defaultState: State;
}

export async function openPersistedStore<State>(
  storage: DocumentStorage,
  { key, schema, defaultState }: PersistedStoreOptions<State>,
): Promise<PersistedStore<State>> {
  const initialState = (await storage.read(key, schema)) ?? defaultState;
  const { setState, ...store } = createStore<State>(() => initialState);
  const enqueue = createSerialQueue();

  return {
    ...store,
    update: (getNextState) =>
      enqueue(async () => {
        const nextState = getNextState(store.getState());
        if (nextState === store.getState()) return;
        await storage.write(key, nextState);
        setState(nextState, true);
      }),
  };
}
