import type { EventLog, ImportRecord } from '../sync/eventLog';

export interface ImportResult {
  /** The records that are in the log now, including those of an earlier import. */
  recordCount: number;
  /** The records that stay out because the family deleted them from the log. */
  deletedCount: number;
  /** The size of the import outbox at the start of the upload. */
  uploadCount: number;
}

export async function importRecords(
  eventLog: EventLog,
  records: readonly ImportRecord[],
): Promise<ImportResult> {
  await eventLog.importEvents(records);
  const recordCount = records.filter(({ id }) => eventLog.findEvent(id)).length;
  return {
    recordCount,
    deletedCount: records.length - recordCount,
    uploadCount: eventLog.status.getState().pendingImportCount,
  };
}
