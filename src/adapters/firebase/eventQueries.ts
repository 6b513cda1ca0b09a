import {
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as extendQuery,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  startAfter,
  Timestamp,
  waitForPendingWrites,
} from 'firebase/firestore';

import type { CareEvent } from '../../domain/events/careEvent';
import { fromEventDocument } from '../../domain/events/eventDocument';
import type { EventChange } from '../../domain/sync/checkpoint';
import type { ChangeObserver, PageRequest } from '../../ports/eventServer';
import type { Unsubscribe } from '../../ports/subscription';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

export function toTimestamp(microseconds: number): Timestamp {
  return new Timestamp(
    Math.floor(microseconds / MICROSECONDS_PER_SECOND),
    (microseconds % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND,
  );
}

export function getSyncedAt(document: QueryDocumentSnapshot): number {
  const { seconds, nanoseconds } = document.get('syncedAt') as Timestamp;
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND);
}

/** Orders by `field` and then by id, because the events of one batch share their `syncedAt`. */
export function selectPage(
  field: 'syncedAt' | 'startAt',
  direction: 'asc' | 'desc',
  { after, limit: pageSize }: PageRequest,
): QueryConstraint[] {
  const value = field === 'syncedAt' ? toTimestamp(after.value) : after.value;
  return [
    orderBy(field, direction),
    orderBy(documentId(), direction),
    after.eventId === null ? startAfter(value) : startAfter(value, after.eventId),
    limit(pageSize),
  ];
}

/** The SDK applies this client's pending writes to every result, even one from the server. */
function listConfirmedDocuments({ docs }: QuerySnapshot): QueryDocumentSnapshot[] {
  return docs.filter(({ metadata }) => !metadata.hasPendingWrites);
}

function toChanges(documents: readonly QueryDocumentSnapshot[]): EventChange[] {
  return documents.flatMap((document) => {
    const event = fromEventDocument(document.data());
    if (event) return [{ event, syncedAt: getSyncedAt(document) }];
    console.warn(`Skipped the unreadable event document ${document.ref.path}`);
    return [];
  });
}

export async function fetchDocuments(query: Query): Promise<QueryDocumentSnapshot[]> {
  const snapshot = await getDocsFromServer(query);
  const documents = listConfirmedDocuments(snapshot);
  if (documents.length > 0 || snapshot.empty) return documents;
  // Pending writes fill the page, and an empty result would be taken for the end of the list.
  await waitForPendingWrites(query.firestore);
  return fetchDocuments(query);
}

/** Reads past pages that hold only unreadable documents, so an empty result is the end of the list. */
export async function fetchReadableChanges(query: Query): Promise<EventChange[]> {
  const documents = await fetchDocuments(query);
  const changes = toChanges(documents);
  const last = documents.at(-1);
  if (changes.length > 0 || !last) return changes;
  return fetchReadableChanges(extendQuery(query, startAfter(last)));
}

export async function fetchEvents(query: Query): Promise<CareEvent[]> {
  return (await fetchReadableChanges(query)).map(({ event }) => event);
}

export function watchPage(query: Query, pageSize: number, observer: ChangeObserver): Unsubscribe {
  const deliveredOpIds = new Map<string, unknown>();

  function handleSnapshot(snapshot: QuerySnapshot): void {
    if (snapshot.metadata.fromCache) return observer.onInterrupted();
    const documents = listConfirmedDocuments(snapshot);
    const changed = documents.filter(
      (document) => deliveredOpIds.get(document.id) !== document.get('opId'),
    );
    changed.forEach((document) => deliveredOpIds.set(document.id, document.get('opId')));
    const last = changed.at(-1);
    const lastCursor = last && { value: getSyncedAt(last), eventId: last.id };
    observer.onChanges(toChanges(changed), documents.length >= pageSize, lastCursor);
  }

  return onSnapshot(query, { includeMetadataChanges: true }, handleSnapshot, observer.onError);
}
