import { createStore } from 'zustand/vanilla';

import type { CareEvent } from '../../domain/events/careEvent';
import { isNewerVersion } from '../../domain/events/eventVersion';
import { getSearchInterval, overlapsInterval } from '../../domain/sync/chunks';
import { createEventIndex, reuseEqualList } from '../../domain/sync/eventIndex';
import type { TimeInterval } from '../../domain/time/interval';
import type { Clock } from '../../ports/clock';
import type { ReadonlyStore } from '../store';
import type { EventLayer } from './eventLayer';
import type { EventLog } from './eventLog';
import { getRecentStart } from './syncContext';

/** What the user sees: the newest version of each event among the layers, unless it is deleted. */
export interface EventView extends Pick<
  EventLog,
  'recentEvents' | 'growthEvents' | 'firstEventAt' | 'findEvent'
> {
  /** Increases whenever a visible event changes. */
  revision: ReadonlyStore<number>;
  /** Also finds a deleted event. */
  findNewestVersion(eventId: string): CareEvent | undefined;
  listOverlapping(interval: TimeInterval): CareEvent[];
}

function isSameWrite(first: CareEvent | undefined, second: CareEvent | undefined): boolean {
  return (
    first?.opId === second?.opId &&
    first?.updatedAt === second?.updatedAt &&
    first?.createdBy === second?.createdBy
  );
}

/** Of two equal versions, the one from the earlier entry of `layers` is shown. */
export function createEventView(layers: readonly EventLayer[], clock: Clock): EventView {
  const visibleEvents = createEventIndex();
  const recentEvents = createStore<readonly CareEvent[]>(() => []);
  const growthEvents = createStore<readonly CareEvent[]>(() => []);
  const firstEventAt = createStore<number | null>(() => null);
  const revision = createStore(() => 0);

  function findNewestVersion(eventId: string): CareEvent | undefined {
    let newest: CareEvent | undefined;
    for (const layer of layers) {
      const event = layer.findEvent(eventId);
      if (event && (!newest || isNewerVersion(event, newest))) newest = event;
    }
    return newest;
  }

  /** Returns false when nothing changed, as when an edit passes from the queue to the cache. */
  function refreshEvent({ id }: CareEvent): boolean {
    const newest = findNewestVersion(id);
    const visible = newest?.deleted ? undefined : newest;
    if (isSameWrite(visible, visibleEvents.get(id))) return false;
    if (visible) visibleEvents.set(visible);
    else visibleEvents.delete(id);
    return true;
  }

  function refreshEvents(events: readonly CareEvent[]): void {
    if (events.filter(refreshEvent).length === 0) return;
    const recent = visibleEvents.listStartingIn({
      startAt: getRecentStart(clock),
      endAt: Infinity,
    });
    revision.setState((count) => count + 1);
    recentEvents.setState((previous) => reuseEqualList(previous, recent), true);
    growthEvents.setState(
      (previous) => reuseEqualList(previous, visibleEvents.listGrowthEvents()),
      true,
    );
    firstEventAt.setState(visibleEvents.findFirstEvent()?.startAt ?? null, true);
  }

  for (const layer of layers) {
    refreshEvents(layer.listEvents());
    layer.subscribe(refreshEvents);
  }

  return {
    recentEvents,
    growthEvents,
    firstEventAt,
    revision,
    findEvent: visibleEvents.get,
    findNewestVersion,
    listOverlapping: (interval) =>
      visibleEvents
        .listStartingIn(getSearchInterval(interval))
        .filter((event) => overlapsInterval(event, interval)),
  };
}
