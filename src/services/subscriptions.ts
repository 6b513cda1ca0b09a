import type { Unsubscribe } from '../ports/subscription';

export interface Subscribable {
  subscribe(listener: () => void): Unsubscribe;
}

export function combineCleanups(cleanups: readonly Unsubscribe[]): Unsubscribe {
  return () => cleanups.forEach((cleanUp) => cleanUp());
}

export function subscribeToAll(
  sources: readonly Subscribable[],
  listener: () => void,
): Unsubscribe {
  return combineCleanups(sources.map((source) => source.subscribe(listener)));
}
