import type { StoreApi } from 'zustand/vanilla';

/** The read side of a service's state. Components subscribe with zustand's `useStore`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
