import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useActiveBaby } from '../../context/activeBaby';
import { useSyncStatus } from '../../context/events';
import { formatCount } from '../../domain/text/plural';
import type { ImportResult } from '../../services/transfer/importRecords';
import { announceMessage } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { ImportFrame } from './ImportFrame';

const STAGES = {
  sending: {
    icon: CloudUpload,
    title: 'Sharing with your family',
    hint: 'You can leave this screen and keep logging.',
  },
  offline: {
    icon: CloudOff,
    title: 'Waiting for a connection',
    hint: 'Sharing with your family continues when you are back online.',
  },
  done: { icon: Check, title: 'Import complete', hint: 'Have a look in Timeline and Statistics.' },
};

function UploadProgress({
  sentCount,
  totalCount,
}: {
  sentCount: number;
  totalCount: number;
}): ReactElement {
  const percentage = Math.floor((100 * sentCount) / totalCount);
  return (
    <Card className="gap-3">
      <View className="flex-row justify-between gap-3">
        <AppText variant="label" className="shrink">
          {sentCount} of {totalCount} sent
        </AppText>
        <AppText tone="muted">{percentage}%</AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Records sent"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={sentCount}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <View className="h-full rounded-full bg-sleep" style={{ width: `${percentage}%` }} />
      </View>
    </Card>
  );
}

interface ProgressStepProps {
  result: ImportResult;
  onImportMore: () => void;
}

export function ProgressStep({ result, onImportMore }: ProgressStepProps): ReactElement {
  const navigation = useNavigation();
  const { baby } = useActiveBaby();
  const { connection, pendingImportCount, refusedEdits } = useSyncStatus();
  const { recordCount, deletedCount, uploadCount } = result;
  const isSending = pendingImportCount > 0;
  const pendingStage = connection === 'offline' ? STAGES.offline : STAGES.sending;
  const { icon, title, hint } = isSending ? pendingStage : STAGES.done;
  useEffect(() => announceMessage(title), [title]);

  return (
    <ImportFrame
      footer={
        <>
          <Button
            variant="filled"
            label={isSending ? 'Close' : 'Done'}
            onPress={() => navigation.goBack()}
          />
          {!isSending && <Button variant="link" label="Import more files" onPress={onImportMore} />}
        </>
      }
    >
      <View className="grow justify-center gap-3">
        <EmptyState
          icon={icon}
          title={title}
          message={`${formatCount(recordCount, 'record is', 'records are')} in ${baby.name}’s log. ${hint}`}
        />
        {isSending && (
          <UploadProgress sentCount={uploadCount - pendingImportCount} totalCount={uploadCount} />
        )}
        {deletedCount > 0 && (
          <Notice
            message={`Left out: ${formatCount(deletedCount, 'record')} that your family deleted earlier.`}
          />
        )}
        {refusedEdits.length > 0 && <SyncStatusLine />}
      </View>
    </ImportFrame>
  );
}
