import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '../components/common/Screen';
import { SessionSummary } from '../components/monitor/SessionSummary';
import { STATUS_APPEARANCES } from '../components/monitor/statusAppearance';
import { useAccount } from '../context/account';
import { useDateFormatter } from '../context/dateFormat';
import { useNow } from '../context/time';
import type { MonitorSession } from '../domain/monitor/monitorSession';
import { describeSession } from '../domain/monitor/sessionSummary';
import { MAXIMUM_SESSION_COUNT } from '../services/monitor/sessionArchive';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { requestConfirmation } from '../ui/dialog';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { reportFailure } from '../ui/toast';

export function MonitorHistoryScreen(): ReactElement {
  const { monitor } = useAccount();
  const sessions = useStore(monitor.history);
  const { formatDayAndTime } = useDateFormatter();
  const now = useNow();
  const [selectedSession, setSelectedSession] = useState<MonitorSession | null>(null);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear past sessions?',
      message: 'Sleep records in the log are not affected.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await monitor.clearHistory();
  }

  if (sessions.length === 0) {
    return (
      <Screen title="Past sessions">
        <EmptyState
          icon={STATUS_APPEARANCES.listening.icon}
          title="No sessions yet"
          message="Start the monitor for a nap or a night. Its summary is kept here, on this phone only."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Past sessions">
      <RowGroup>
        {sessions.map((session) => (
          <ListRow
            hasChevron
            key={session.id}
            leading={
              <Badge {...STATUS_APPEARANCES[session.triggers > 0 ? 'playing' : 'listening']} />
            }
            title={formatDayAndTime(session.startedAt, now)}
            subtitle={describeSession(session)}
            onPress={() => setSelectedSession(session)}
          />
        ))}
      </RowGroup>
      <Footnote icon="shield-checkmark-outline" tone="diaper">
        {`The last ${MAXIMUM_SESSION_COUNT} sessions stay on this phone only.`}
      </Footnote>
      <Button
        variant="link"
        label="Clear past sessions"
        onPress={() => reportFailure(confirmClear())}
      />
      {selectedSession && (
        <Sheet
          isOpen
          title={formatDayAndTime(selectedSession.startedAt, now)}
          onClose={() => setSelectedSession(null)}
        >
          <SessionSummary session={selectedSession} />
        </Sheet>
      )}
    </Screen>
  );
}
