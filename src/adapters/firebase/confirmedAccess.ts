import {
  type DocumentReference,
  onSnapshot,
  type Query,
  runTransaction,
  type SnapshotMetadata,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import type { ServerObserver } from '../../ports/serverObserver';
import type { Unsubscribe } from '../../ports/subscription';
import { throwRequestError } from './requestErrors';

// Without metadata changes, no snapshot follows when the server confirms the cached content.
const LISTEN_OPTIONS = { includeMetadataChanges: true };
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

function isConfirmed({ fromCache, hasPendingWrites }: SnapshotMetadata): boolean {
  return !fromCache && !hasPendingWrites;
}

/** Delivers null for a document that the server confirms to be missing. */
export function observeDocument<Fields>(
  reference: DocumentReference,
  { onValue, onError }: ServerObserver<Fields | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (isConfirmed(snapshot.metadata)) onValue((snapshot.data() ?? null) as Fields | null);
    },
    error: onError,
  });
}

export function observeQuery<Fields>(
  query: Query,
  { onValue, onError }: ServerObserver<Fields[]>,
): Unsubscribe {
  return onSnapshot(query, LISTEN_OPTIONS, {
    next({ metadata, docs }) {
      if (isConfirmed(metadata)) onValue(docs.map((snapshot) => snapshot.data() as Fields));
    },
    error: onError,
  });
}

/** Unlike a plain write, which stays pending offline and lands unseen later, this one rejects. */
export function commitWhileOnline(
  firestore: Firestore,
  write: (transaction: Transaction) => unknown,
): Promise<void> {
  return runTransaction(
    firestore,
    async (transaction) => {
      await write(transaction);
    },
    TRANSACTION_OPTIONS,
  ).catch(throwRequestError);
}
