import type { EventContent, EventType } from '../events/careEvent';

const MAX_NOTE_COUNT = 6;
const MAX_NOTE_LENGTH = 30;

/** Returns the distinct short notes of `type` in `events` (oldest first), newest first. */
export function listRecentNotes(events: readonly EventContent[], type: EventType): string[] {
  const notes = events.flatMap((event) =>
    event.type === type && event.note && event.note.length <= MAX_NOTE_LENGTH ? [event.note] : [],
  );
  return [...new Set(notes.reverse())].slice(0, MAX_NOTE_COUNT);
}
