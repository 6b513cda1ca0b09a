import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { CareEvent } from '../domain/events/careEvent';
import type { TimeInterval } from '../domain/time/interval';
import type { EventLog, EventRange, SyncStatus } from '../services/sync/eventLog';
import { useActiveBaby } from './activeBaby';

function useEventLog(): EventLog {
  return useActiveBaby().services.eventLog;
}

export function useRecentEvents(): readonly CareEvent[] {
  return useStore(useEventLog().recentEvents);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useEventLog().status);
}

/** The events that overlap the interval, from memory, disk or the server. */
export function useEventRange({ startAt, endAt }: TimeInterval): EventRange {
  const eventLog = useEventLog();
  const query = useMemo(() => eventLog.queryRange({ startAt, endAt }), [eventLog, startAt, endAt]);
  return useSyncExternalStore(query.subscribe, query.getState);
}

export function useGrowthEvents(): readonly CareEvent[] {
  return useStore(useEventLog().growthEvents);
}

export function useFirstEventAt(): number | null {
  return useStore(useEventLog().firstEventAt);
}
