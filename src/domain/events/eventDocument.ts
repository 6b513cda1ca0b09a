import * as v from 'valibot';

import { addSchemaVersion, type Versioned } from '../server/documents';
import type { CareEvent } from './careEvent';
import { storedEventSchema } from './eventSchema';

/** `ServerTimestamp` is the type of the SDK in use: its sentinel in a write, its Timestamp in a read. */
interface WriteMetadata<ServerTimestamp> {
  /** The author of this version, whose own device needs no push message. */
  updatedBy: string;
  /** Server time of the last write. Sync cursors and the purge use it. */
  syncedAt: ServerTimestamp;
}

/** `babies/{babyId}/careEvents/{id}`. */
export type EventDocument<ServerTimestamp> = Versioned<CareEvent & WriteMetadata<ServerTimestamp>>;

export function toEventDocument<ServerTimestamp>(
  event: CareEvent,
  metadata: WriteMetadata<ServerTimestamp>,
): EventDocument<ServerTimestamp> {
  return addSchemaVersion({ ...event, ...metadata });
}

/** Returns null when `data` is missing or is not an event that this version of the app can read. */
export function fromEventDocument(data: unknown): CareEvent | null {
  const result = v.safeParse(storedEventSchema, data);
  return result.success ? result.output : null;
}
