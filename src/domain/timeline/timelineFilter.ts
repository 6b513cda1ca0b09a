import { isFeed } from '../events/careEvent';
import { EVENT_KINDS, type EventKind, getEventKind, getEventType } from '../events/eventKinds';
import type { TimelineEntry } from './dayTimeline';

export type FilterGroup = 'all' | 'feed' | 'sleep' | 'diaper' | 'other';

export interface TimelineFilter {
  group: FilterGroup;
  /** Narrows `group` to one kind. */
  kind: EventKind | null;
}

export const DEFAULT_FILTER: TimelineFilter = { group: 'all', kind: null };

function getFilterGroup(kind: EventKind): FilterGroup {
  if (kind === 'sleep' || kind === 'diaper') return kind;
  return isFeed({ type: getEventType(kind) }) ? 'feed' : 'other';
}

export function filterEntries(
  entries: readonly TimelineEntry[],
  { group, kind }: TimelineFilter,
): readonly TimelineEntry[] {
  if (group === 'all') return entries;
  return entries.filter(({ event }) =>
    kind === null ? getFilterGroup(getEventKind(event)) === group : getEventKind(event) === kind,
  );
}

/** Returns the kinds that can narrow the group. The selected kind stays even without entries. */
export function listFilterKinds(
  entries: readonly TimelineEntry[],
  filter: TimelineFilter,
): EventKind[] {
  const availableKinds = new Set([filter.kind, ...entries.map(({ event }) => getEventKind(event))]);
  const kinds = EVENT_KINDS.filter(
    (kind) => availableKinds.has(kind) && getFilterGroup(kind) === filter.group,
  );
  return kinds.length > 1 || filter.kind !== null ? kinds : [];
}
