import {
  collection,
  count,
  disableNetwork,
  doc,
  documentId,
  type DocumentReference,
  enableNetwork,
  type FieldValue,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  serverTimestamp,
  setDoc,
  sum,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { getErrorCode } from '../../domain/account/requestError';
import type { CareEvent } from '../../domain/events/careEvent';
import { type EventDocument, toEventDocument } from '../../domain/events/eventDocument';
import { getEventsPath } from '../../domain/server/collections';
import { splitIntoBatches } from '../../domain/sync/batches';
import type { EventServer, WriteResult } from '../../ports/eventServer';
import type { BackendContext } from './backendContext';
import { callFunction } from './callFunction';
import {
  fetchDocuments,
  fetchEvents,
  fetchReadableChanges,
  getSyncedAt,
  selectPage,
  toTimestamp,
  watchPage,
} from './eventQueries';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_SIZE = 30;

async function toWriteResult(write: Promise<void>): Promise<WriteResult> {
  try {
    await write;
    return 'written';
  } catch (error) {
    if (['permission-denied', 'not-found', 'invalid-argument'].includes(getErrorCode(error)))
      return 'refused';
    throw error;
  }
}

function createConnectionReset({ getFirestore }: BackendContext): EventServer['resetConnection'] {
  let currentReset: Promise<void> | null = null;
  let lastResetAt = -Infinity;

  async function restartNetwork(): Promise<void> {
    lastResetAt = performance.now();
    const firestore = getFirestore();
    // The SDK runs both in order. Queuing them together leaves no gap in which reads would fail.
    await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
  }

  return async (minGapMs) => {
    if (performance.now() - lastResetAt < minGapMs) return;
    currentReset ??= restartNetwork().finally(() => (currentReset = null));
    await currentReset;
  };
}

export function createEventServer(context: BackendContext): EventServer {
  const { userId, getFirestore, getFunctions } = context;

  function queryEvents(babyId: string, ...constraints: QueryConstraint[]): Query {
    return query(collection(getFirestore(), getEventsPath(babyId)), ...constraints);
  }

  function getReference({ babyId, id }: CareEvent): DocumentReference {
    return doc(getFirestore(), getEventsPath(babyId), id);
  }

  function toDocument(event: CareEvent): EventDocument<FieldValue> {
    return toEventDocument(event, { updatedBy: userId, syncedAt: serverTimestamp() });
  }

  return {
    async writeEdit({ operation, event }) {
      const reference = getReference(event);
      const document = { ...toDocument(event) };
      // `setDoc` would recreate an event that the server has purged.
      return toWriteResult(
        operation === 'create' ? setDoc(reference, document) : updateDoc(reference, document),
      );
    },
    async createEvents(events) {
      const batch = writeBatch(getFirestore());
      events.forEach((event) => batch.set(getReference(event), toDocument(event)));
      return toWriteResult(batch.commit());
    },
    applyEdit: async (edit) => callFunction(getFunctions(), 'applyEdit', edit),

    watchChanges: (request, observer) =>
      watchPage(
        queryEvents(request.babyId, ...selectPage('syncedAt', 'asc', request)),
        request.limit,
        observer,
      ),
    async fetchChanges(request) {
      const bound = where('syncedAt', '<=', toTimestamp(request.maxSyncedAt));
      const page = queryEvents(request.babyId, bound, ...selectPage('syncedAt', 'asc', request));
      return fetchReadableChanges(page);
    },
    async fetchDigest({ babyId, afterSyncedAt, maxSyncedAt }) {
      const changes = queryEvents(
        babyId,
        where('syncedAt', '>', toTimestamp(afterSyncedAt)),
        where('syncedAt', '<=', toTimestamp(maxSyncedAt)),
      );
      const totals = (
        await getAggregateFromServer(changes, { count: count(), sum: sum('updatedAt') })
      ).data();
      return { count: totals.count, updatedAtSum: String(BigInt(totals.sum)) };
    },
    async fetchLatestSyncedAt(babyId) {
      // The filter excludes pending writes, and a pending edit can hide one of the two documents.
      const documents = await fetchDocuments(
        queryEvents(
          babyId,
          where('syncedAt', '>', toTimestamp(0)),
          orderBy('syncedAt', 'desc'),
          limit(2),
        ),
      );
      return Math.max(0, ...documents.map(getSyncedAt));
    },

    fetchHistory: async (request) =>
      fetchEvents(
        queryEvents(
          request.babyId,
          where('startAt', '>=', request.minStartAt),
          ...selectPage('startAt', 'desc', request),
        ),
      ),
    fetchOldestEvents: async (request) =>
      fetchEvents(queryEvents(request.babyId, ...selectPage('startAt', 'asc', request))),
    fetchGrowthEvents: async (babyId) =>
      fetchEvents(queryEvents(babyId, where('type', '==', 'development'))),
    async fetchEventsById(babyId, eventIds) {
      const pages = splitIntoBatches(eventIds, MAX_IN_FILTER_SIZE).map((ids) =>
        fetchEvents(queryEvents(babyId, where(documentId(), 'in', ids))),
      );
      return (await Promise.all(pages)).flat();
    },

    resetConnection: createConnectionReset(context),
  };
}
