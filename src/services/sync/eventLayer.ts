import type { CareEvent } from '../../domain/events/careEvent';
import type { Unsubscribe } from '../../ports/subscription';

/** Receives the events that were added, replaced or removed; none when only metadata changed. */
type ChangeListener = (events: readonly CareEvent[]) => void;

/** One source of event versions: the cache, the edit queue or the import outbox. */
export interface EventLayer {
  findEvent(eventId: string): CareEvent | undefined;
  listEvents(): readonly CareEvent[];
  subscribe(listener: ChangeListener): Unsubscribe;
}

export function createChangeEmitter(): Pick<EventLayer, 'subscribe'> & { emit: ChangeListener } {
  const listeners = new Set<ChangeListener>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (events) => listeners.forEach((listener) => listener(events)),
  };
}
