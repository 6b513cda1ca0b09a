import type { CareEvent } from '../events/careEvent';
import { containsInstant, type TimeInterval } from '../time/interval';
import { getChunkIndex } from './chunks';

/** Events by id and by start. Lists are sorted by (`startAt`, `id`). */
export interface EventIndex {
  get(eventId: string): CareEvent | undefined;
  set(event: CareEvent): void;
  delete(eventId: string): void;
  listChunk(chunkIndex: number): readonly CareEvent[];
  listStartingIn(interval: TimeInterval): CareEvent[];
  /** Lists the development records that are not deleted. */
  listGrowthEvents(): CareEvent[];
  /** Returns the earliest event for which `isFirstEventCandidate` holds. */
  findFirstEvent(): CareEvent | undefined;
}

interface Chunk {
  events: Set<CareEvent>;
  sortedEvents: CareEvent[] | null;
}

/** Development records are often backdated to the birth, so they do not show when logging began. */
export function isFirstEventCandidate({ deleted, type }: CareEvent): boolean {
  return !deleted && type !== 'development';
}

/** Returns `previous` when `next` has the same items, so subscribers see no change. */
export function reuseEqualList<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): readonly Item[] {
  const isEqual =
    previous.length === next.length && previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}

export function compareByStart(first: CareEvent, second: CareEvent): number {
  return first.startAt - second.startAt || (first.id < second.id ? -1 : 1);
}

export function createEventIndex(): EventIndex {
  const eventsById = new Map<string, CareEvent>();
  const chunks = new Map<number, Chunk>();
  const growthEvents = new Set<CareEvent>();

  function getChunkForUpdate({ startAt }: CareEvent): Chunk {
    const chunkIndex = getChunkIndex(startAt);
    const chunk = chunks.get(chunkIndex) ?? { events: new Set(), sortedEvents: null };
    chunk.sortedEvents = null;
    chunks.set(chunkIndex, chunk);
    return chunk;
  }

  function deleteEvent(eventId: string): void {
    const event = eventsById.get(eventId);
    if (!event) return;
    eventsById.delete(eventId);
    growthEvents.delete(event);
    getChunkForUpdate(event).events.delete(event);
  }

  function listChunk(chunkIndex: number): readonly CareEvent[] {
    const chunk = chunks.get(chunkIndex);
    if (!chunk) return [];
    chunk.sortedEvents ??= [...chunk.events].sort(compareByStart);
    return chunk.sortedEvents;
  }

  function listChunkIndexes(): number[] {
    return [...chunks.keys()].sort((first, second) => first - second);
  }

  return {
    get: (eventId) => eventsById.get(eventId),
    set(event) {
      deleteEvent(event.id);
      eventsById.set(event.id, event);
      getChunkForUpdate(event).events.add(event);
      if (event.type === 'development' && !event.deleted) growthEvents.add(event);
    },
    delete: deleteEvent,
    listChunk,
    listStartingIn: (interval) =>
      listChunkIndexes()
        .filter(
          (index) =>
            index >= getChunkIndex(interval.startAt) && index <= getChunkIndex(interval.endAt),
        )
        .flatMap(listChunk)
        .filter(({ startAt }) => containsInstant(interval, startAt)),
    listGrowthEvents: () => [...growthEvents].sort(compareByStart),
    findFirstEvent() {
      for (const chunkIndex of listChunkIndexes()) {
        const event = listChunk(chunkIndex).find(isFirstEventCandidate);
        if (event) return event;
      }
      return undefined;
    },
  };
}
