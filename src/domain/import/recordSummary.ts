import { EVENT_KINDS, type EventKind, getEventKind } from '../events/eventKinds';
import type { ImportRecord } from '../sync/importRecord';
import type { TimeInterval } from '../time/interval';

export interface RecordSummary {
  /** The kinds that occur, in the order of Home's buttons. */
  kindCounts: { kind: EventKind; count: number }[];
  /** Contains the start of every record. */
  span: TimeInterval;
}

/** `records` must not be empty. */
export function summarizeRecords(records: readonly ImportRecord[]): RecordSummary {
  const counts = new Map<EventKind, number>();
  const span = { startAt: Infinity, endAt: -Infinity };
  for (const { content } of records) {
    const kind = getEventKind(content);
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
    span.startAt = Math.min(span.startAt, content.startAt);
    span.endAt = Math.max(span.endAt, content.startAt + 1);
  }
  const kindCounts = EVENT_KINDS.map((kind) => ({ kind, count: counts.get(kind) ?? 0 }));
  return { kindCounts: kindCounts.filter(({ count }) => count > 0), span };
}
