import type { CareEvent } from '../../domain/events/careEvent';
import {
  type ExportNames,
  formatExportHeader,
  formatExportRows,
  getExportFileName,
} from '../../domain/export/exportCsv';
import type { DevicePorts } from '../../ports/ports';
import type { EventLog } from '../sync/eventLog';
import { mapInBatches } from './mapInBatches';

export type ExportOutcome = 'shared' | 'empty' | 'unreachable';

/** Returns null when the server cannot confirm that no event is missing. */
async function fetchCompleteLog(eventLog: EventLog): Promise<CareEvent[] | null> {
  if (eventLog.status.getState().connection === 'offline') return null;
  try {
    return await eventLog.fetchAllEvents();
  } catch (error) {
    console.warn('Failed to fetch the events to export:', error);
    return null;
  }
}

/** Shares all events of `eventLog` as one CSV file, or shares nothing. */
export async function exportRecords(
  eventLog: EventLog,
  names: ExportNames,
  { fileExchange, clock }: Pick<DevicePorts, 'fileExchange' | 'clock'>,
): Promise<ExportOutcome> {
  const events = await fetchCompleteLog(eventLog);
  if (!events) return 'unreachable';
  if (events.length === 0) return 'empty';
  const parts = await mapInBatches(events, (batch) => formatExportRows(batch, names), clock);
  const fileName = getExportFileName(names.babyName, clock.getTime());
  await fileExchange.shareCsvFile(fileName, formatExportHeader() + parts.join(''));
  return 'shared';
}
