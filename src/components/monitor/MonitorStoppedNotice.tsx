import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import { usePorts } from '../../context/app';
import { useDateFormatter } from '../../context/dateFormat';
import { useMonitorSnapshot } from '../../context/monitor';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useStartMonitor } from './useStartMonitor';

/** Says when monitoring ended, on the first launch after the app was killed during a session. */
export function MonitorStoppedNotice(): ReactElement | null {
  const { monitor } = useAccount();
  const { clock } = usePorts();
  const { formatDayAndTime } = useDateFormatter();
  const session = useMonitorSnapshot((snapshot) => snapshot.summary);
  const startMonitor = useStartMonitor();
  if (!session?.wasKilled) return null;

  return (
    <Notice
      severity="warning"
      title="Monitoring stopped"
      message={`${formatDayAndTime(session.updatedAt, clock.getTime())}, when Hushwren was closed. It has not listened since.`}
      onDismiss={monitor.dismissSummary}
    >
      <Button isCompact label="Start again" onPress={startMonitor} />
    </Notice>
  );
}
