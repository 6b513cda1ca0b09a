import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useRoomVerdict } from '../../context/monitor';
import type { MonitorStatus } from '../../domain/monitor/monitorState';
import { describeStatus, VERDICT_LABELS } from '../../domain/monitor/statusText';
import { announceMessage } from '../../ui/announce';
import { AppText } from '../../ui/AppText';

/** Names `status`, says what the room sounds like while listening, and announces each change. */
export function StatusHeadline({ status }: { status: MonitorStatus }): ReactElement {
  const { title, detail } = describeStatus(status, useDateFormatter().formatTime);
  const verdict = useRoomVerdict();
  useEffect(() => announceMessage(`Cry monitor: ${title}`), [title]);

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
