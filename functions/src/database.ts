import type {
  CollectionReference,
  DocumentData,
  Firestore,
  FirestoreDataConverter,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';

import type { EventDocument } from '../../src/domain/events/eventDocument';
import { COLLECTIONS, getEventsPath } from '../../src/domain/server/collections';
import type {
  BabyDeletionDocument,
  BabyDocument,
  DeletionRequestDocument,
  InviteDocument,
  MembershipDocument,
  PurgeLogDocument,
  RateLimitDocument,
  ReminderSettingsDocument,
  UserDocument,
} from '../../src/domain/server/documents';

export type StoredEvent = EventDocument<Timestamp>;

/** Firestore with its collections typed. */
export interface Database {
  firestore: Firestore;
  users: CollectionReference<UserDocument>;
  babies: CollectionReference<BabyDocument>;
  memberships: CollectionReference<MembershipDocument>;
  invites: CollectionReference<InviteDocument>;
  reminderSettings: CollectionReference<ReminderSettingsDocument>;
  deletionRequests: CollectionReference<DeletionRequestDocument>;
  babyDeletions: CollectionReference<BabyDeletionDocument>;
  rateLimits: CollectionReference<RateLimitDocument>;
  purgeLogs: CollectionReference<PurgeLogDocument>;
  /** The events of every baby. */
  allEvents: Query<StoredEvent>;
  getEvents: (babyId: string) => CollectionReference<StoredEvent>;
}

/** Reads are not validated again: the rules or a callable validated each document on write. */
function createConverter<Document extends DocumentData>(): FirestoreDataConverter<Document> {
  return {
    toFirestore: (document: DocumentData) => document,
    fromFirestore: (snapshot) => snapshot.data() as Document,
  };
}

export function createDatabase(firestore: Firestore): Database {
  function getCollection<Document extends DocumentData>(
    path: string,
  ): CollectionReference<Document> {
    return firestore.collection(path).withConverter(createConverter<Document>());
  }

  return {
    firestore,
    users: getCollection(COLLECTIONS.users),
    babies: getCollection(COLLECTIONS.babies),
    memberships: getCollection(COLLECTIONS.memberships),
    invites: getCollection(COLLECTIONS.invites),
    reminderSettings: getCollection(COLLECTIONS.reminderSettings),
    deletionRequests: getCollection(COLLECTIONS.deletionRequests),
    babyDeletions: getCollection(COLLECTIONS.babyDeletions),
    rateLimits: getCollection(COLLECTIONS.rateLimits),
    purgeLogs: getCollection(COLLECTIONS.purgeLogs),
    allEvents: firestore
      .collectionGroup(COLLECTIONS.careEvents)
      .withConverter(createConverter<StoredEvent>()),
    getEvents: (babyId) => getCollection(getEventsPath(babyId)),
  };
}
