import { EVENT_KIND_LABELS, getEventKind } from '../../domain/events/eventKinds';
import { formatCount } from '../../domain/text/plural';
import type { RefusedEdit, SyncStatus } from '../../services/sync/eventLog';

const REFUSAL_REASONS: Record<RefusedEdit['reason'], string> = {
  gone: 'Someone in your family had already deleted this record.',
  'not-member': 'You are no longer a member of this family.',
  invalid: 'Its details could not be accepted. Please enter it again.',
};

/** Returns null when no status needs to be shown, as while an edit is sent online. */
export function describeSyncStatus(status: SyncStatus): string | null {
  const { connection, hasRecentEvents, pendingEditCount, pendingImportCount } = status;
  const imports = formatCount(pendingImportCount, 'imported record');
  if (connection !== 'offline') return pendingImportCount > 0 ? `Sending ${imports}…` : null;

  const waiting = [
    ...(pendingEditCount > 0 ? [formatCount(pendingEditCount, 'change')] : []),
    ...(pendingImportCount > 0 ? [imports] : []),
  ];
  if (waiting.length > 0) return `Offline · ${waiting.join(' and ')} saved here, waiting to sync`;
  return hasRecentEvents
    ? 'Offline · You can keep logging'
    : 'Offline · Your family’s records will load when you reconnect';
}

/** `startText` is the record's start as the user reads it: "Yesterday, 23:40". */
export function describeRefusal(
  { event, reason }: RefusedEdit,
  startText: string,
): { title: string; message: string } {
  const record = `${EVENT_KIND_LABELS[getEventKind(event)]} (${startText})`;
  return {
    title: `${record} was not ${event.deleted ? 'deleted' : 'saved'}`,
    message: REFUSAL_REASONS[reason],
  };
}
