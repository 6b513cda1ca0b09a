import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useActiveBaby } from '../../context/activeBaby';
import { useDateFormatter } from '../../context/dateFormat';
import { useSyncStatus } from '../../context/events';
import { useNow } from '../../context/time';
import { runInBackground } from '../../services/background';
import type { RefusedEdit } from '../../services/sync/eventLog';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { describeRefusal, describeSyncStatus } from './syncMessages';

/** Further refusals appear as these are dismissed. */
const MAX_VISIBLE_REFUSALS = 3;

function RefusalNotice({ refusal }: { refusal: RefusedEdit }): ReactElement {
  const { eventLog } = useActiveBaby().services;
  const { formatDayAndTime } = useDateFormatter();
  const now = useNow();
  return (
    <Notice
      severity="error"
      {...describeRefusal(refusal, formatDayAndTime(refusal.event.startAt, now))}
      onDismiss={() =>
        runInBackground('dismiss a refusal', eventLog.dismissRefusal(refusal.event.id))
      }
    />
  );
}

/** The active baby's sync state. Renders nothing while all is well. */
export function SyncStatusLine(): ReactElement | null {
  const { eventLog } = useActiveBaby().services;
  const status = useSyncStatus();
  const { connection, refusedEdits, wasImportInterrupted } = status;
  const isOffline = connection === 'offline';
  const summary = describeSyncStatus(status);
  if (summary === null && refusedEdits.length === 0 && !wasImportInterrupted) return null;

  return (
    <View className="gap-2">
      {summary !== null && (
        // An upload's count changes too often to be announced.
        <View aria-live={isOffline ? 'polite' : 'off'} className="flex-row items-center gap-2 px-1">
          <Icon
            name={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
            size={16}
            tone="muted"
          />
          <AppText variant="hint" className="flex-1">
            {summary}
          </AppText>
        </View>
      )}
      {refusedEdits.slice(0, MAX_VISIBLE_REFUSALS).map((refusal) => (
        <RefusalNotice key={refusal.event.id} refusal={refusal} />
      ))}
      {wasImportInterrupted && (
        <Notice
          severity="warning"
          title="An import did not finish"
          message="Import the same files again to add the rest. Nothing will be doubled."
          onDismiss={() =>
            runInBackground('dismiss the import notice', eventLog.dismissImportInterruption())
          }
        />
      )}
    </View>
  );
}
