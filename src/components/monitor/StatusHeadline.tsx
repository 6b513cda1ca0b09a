import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useRoomVerdict } from '../../context/monitor';
import type { MonitorStatus } from '../../domain/monitor/monitorState';
import { describeStatus, VERDICT_LABELS } from '../../domain/monitor/statusText';
import { AppText } from '../../ui/AppText';

/** Names `status` and, while listening, says what the room sounds like. */
export function StatusHeadline({ status }: { status: MonitorStatus }): ReactElement {
  const { title, detail } = describeStatus(status, useDateFormatter().formatTime);
  const verdict = useRoomVerdict();

  return (
    <View>
      <AppText
        variant="title"
        role="heading"
        aria-level={2}
        tone={status.kind === 'paused' ? 'danger' : 'ink'}
        className="text-center"
      >
        {title}
      </AppText>
      <AppText tone="muted" className="text-center">
        {status.kind === 'listening' ? VERDICT_LABELS[verdict] : detail}
      </AppText>
    </View>
  );
}
