import type { CareEvent, EventContent } from '../events/careEvent';
import { type EventKind, getEventKind, isTimedKind, type TimedKind } from '../events/eventKinds';
import type { Stopwatch } from '../stopwatch/stopwatch';
import { toDayKey } from '../time/calendarDay';
import { createLikelyContent, type NewEventRequest } from './likelyContent';

/** What the editor was opened on. */
export interface EditorSource {
  eventId: string;
  kind: EventKind;
  content: EventContent;
  /** Null for a new event. */
  createdBy: string | null;
  /** The kind of stopwatch that this editor shows and starts; null when it has none. */
  stopwatchKind: TimedKind | null;
}

interface NewEventState {
  eventId: string;
  recentEvents: readonly CareEvent[];
  stopwatch: Stopwatch | null;
  now: number;
}

export function createSavedEventSource(event: CareEvent): EditorSource {
  const { id, babyId, createdBy, updatedAt, opId, deleted, ...content } = event;
  return { eventId: id, kind: getEventKind(content), content, createdBy, stopwatchKind: null };
}

export function createNewEventSource(
  request: NewEventRequest,
  { eventId, recentEvents, stopwatch, now }: NewEventState,
): EditorSource {
  const { kind, day } = request;
  // A request with a day adds a record of its own, such as a missed nap while the baby sleeps.
  const isSeparate = day !== undefined && (day !== toDayKey(now) || stopwatch?.kind === kind);
  return {
    eventId,
    kind,
    content: createLikelyContent(request, recentEvents, now),
    createdBy: null,
    stopwatchKind: isTimedKind(kind) && !isSeparate ? kind : null,
  };
}
