import type { CareEvent, EventContent } from '../events/careEvent';
import { EVENT_LIMITS } from '../events/eventLimits';

export interface ImportRecord {
  /** Derived from the content, so a repeated import produces the same ids. */
  id: string;
  content: EventContent;
}

/** Gives `record` the lowest possible version, so it can never replace a stored event. */
export function createImportedEvent(
  { id, content }: ImportRecord,
  { babyId, userId }: { babyId: string; userId: string },
): CareEvent {
  return {
    ...content,
    id,
    babyId,
    createdBy: userId,
    updatedAt: EVENT_LIMITS.minInstant,
    opId: 'import',
    deleted: false,
  };
}
