import deviceDocuments from '../fixtures/format-1/device.json';
import firestoreDocuments from '../fixtures/format-1/firestore.json';

/** Both fixtures show one family at this instant. */
export const FIXTURE_TIME = Date.UTC(2025, 5, 15, 12);

/** By storage key. The device holds each value as JSON text. */
export const DEVICE_DOCUMENTS: Record<string, { data: unknown }> = deviceDocuments;

/** By document path. `syncedAt` is a Timestamp in Firestore and ISO 8601 text here. */
export const FIRESTORE_DOCUMENTS: Record<string, Record<string, unknown>> = firestoreDocuments;

const SERVER_FIELDS = ['schemaVersion', 'updatedBy', 'syncedAt'];

/** The event documents, oldest first, as the app should read them. */
export const EXPECTED_EVENTS = Object.entries(FIRESTORE_DOCUMENTS)
  .filter(([path]) => path.includes('/careEvents/'))
  .map(([, document]) =>
    Object.fromEntries(Object.entries(document).filter(([name]) => !SERVER_FIELDS.includes(name))),
  );
