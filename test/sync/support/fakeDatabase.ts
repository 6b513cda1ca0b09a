import * as v from 'valibot';

import type { CareEvent } from '../../../src/domain/events/careEvent';
import { careEventSchema } from '../../../src/domain/events/eventSchema';
import { isNewerVersion, MAX_CLOCK_LEAD_MS } from '../../../src/domain/events/eventVersion';
import type { EventChange } from '../../../src/domain/sync/checkpoint';
import { DAY_MS } from '../../../src/domain/time/units';
import type { Clock } from '../../../src/ports/clock';
import type { Edit, PageRequest } from '../../../src/ports/eventServer';
import { createEmitter } from '../../support/fakeDevice';

const MAX_PAUSES_IN_RULES = 8;

/** The documents and security rules behind the fake event server. Everybody is a member at first. */
export function createFakeDatabase(clock: Clock, maxPageSize: number) {
  const collections = new Map<string, Map<string, EventChange>>();
  const removedMembers = new Set<string>();
  const purgedIds = new Set<string>();
  const commits = createEmitter<void>();

  function getCollection(babyId: string) {
    const collection = collections.get(babyId) ?? new Map<string, EventChange>();
    collections.set(babyId, collection);
    return collection;
  }

  const createStamp = () => clock.getTime() * 1000;
  const listChanges = (babyId: string) => [...getCollection(babyId).values()];
  const findEvent = (babyId: string, eventId: string) => getCollection(babyId).get(eventId)?.event;
  const isMember = (babyId: string, userId: string) => !removedMembers.has(`${babyId}_${userId}`);
  const isPurgedReplay = ({ babyId, id, updatedAt }: CareEvent) =>
    purgedIds.has(id) && !findEvent(babyId, id) && updatedAt < clock.getTime() - 25 * DAY_MS;

  function allowsWrite({ operation, event }: Edit, userId: string) {
    const stored = findEvent(event.babyId, event.id);
    if (!isMember(event.babyId, userId) || event.createdBy !== userId) return false;
    if (event.updatedAt > clock.getTime() + MAX_CLOCK_LEAD_MS) return false;
    if (event.pauses.length > MAX_PAUSES_IN_RULES || !v.is(careEventSchema, event)) return false;
    if (stored) return stored.createdBy === userId && isNewerVersion(event, stored);
    return operation === 'create' && !isPurgedReplay(event);
  }

  function selectPage(
    { babyId, after, limit }: PageRequest,
    getValue: (change: EventChange) => number,
    direction: 1 | -1,
  ) {
    const compareIds = (first: string, second: string) =>
      first === second ? 0 : first < second ? -1 : 1;
    const compareTo = (change: EventChange, value: number, eventId: string | null) =>
      direction *
      (getValue(change) - value || (eventId === null ? 0 : compareIds(change.event.id, eventId)));
    return listChanges(babyId)
      .filter((change) => compareTo(change, after.value, after.eventId) > 0)
      .sort((first, second) => compareTo(first, getValue(second), second.event.id))
      .slice(0, Math.min(limit, maxPageSize));
  }

  return {
    createStamp,
    listChanges,
    findEvent,
    isMember,
    isPurgedReplay,
    allowsWrite,
    selectPage,
    subscribe: commits.subscribe,
    /** Writes `events` as one batch, bypassing the rules. */
    commit(events: readonly CareEvent[], syncedAt = createStamp()) {
      events.forEach((event) => getCollection(event.babyId).set(event.id, { event, syncedAt }));
      commits.emit();
    },
    removeMember: (babyId: string, userId: string) =>
      void removedMembers.add(`${babyId}_${userId}`),
    purgeEvent(babyId: string, eventId: string) {
      getCollection(babyId).delete(eventId);
      purgedIds.add(eventId);
    },
  };
}
