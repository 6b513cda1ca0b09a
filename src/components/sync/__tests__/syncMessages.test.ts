import { buildEvent } from '../../../../test/support/buildEvent';
import type { SyncStatus } from '../../../services/sync/eventLog';
import { describeRefusal, describeSyncStatus } from '../syncMessages';

const SYNCED: SyncStatus = {
  connection: 'online',
  hasRecentEvents: true,
  isBackfilling: false,
  pendingEditCount: 0,
  pendingImportCount: 0,
  wasImportInterrupted: false,
  refusedEdits: [],
};

test.each<[Partial<SyncStatus>, string | null]>([
  [{}, null],
  [{ connection: 'connecting', pendingEditCount: 1, isBackfilling: true }, null],
  [{ pendingImportCount: 150 }, 'Sending 150 imported records…'],
  [{ connection: 'offline' }, 'Offline · You can keep logging'],
  [
    { connection: 'offline', hasRecentEvents: false },
    'Offline · Your family’s records will load when you reconnect',
  ],
  [
    { connection: 'offline', pendingEditCount: 1 },
    'Offline · 1 change saved here, waiting to sync',
  ],
  [
    { connection: 'offline', pendingEditCount: 2, pendingImportCount: 30 },
    'Offline · 2 changes and 30 imported records saved here, waiting to sync',
  ],
])('the status %j reads %j', (fields, expected) => {
  expect(describeSyncStatus({ ...SYNCED, ...fields })).toBe(expected);
});

test('a refusal names the record and the reason', () => {
  const event = buildEvent({ type: 'formula', startAt: 0, amountMl: 120 });
  expect(describeRefusal({ event, reason: 'gone' }, 'Yesterday, 23:40')).toEqual({
    title: 'Formula (Yesterday, 23:40) was not saved',
    message: 'Someone in your family had already deleted this record.',
  });
});
