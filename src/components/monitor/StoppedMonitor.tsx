import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import type { MonitorSession } from '../../domain/monitor/monitorSession';
import { Button } from '../../ui/Button';
import { Screen } from '../common/Screen';
import { SessionSummary } from './SessionSummary';

export function StoppedMonitor({ session }: { session: MonitorSession }): ReactElement {
  const { monitor } = useAccount();
  return (
    <Screen
      title="Monitor stopped"
      subtitle="Here is how it went"
      footer={<Button variant="tinted" label="Done" onPress={monitor.dismissSummary} />}
    >
      <SessionSummary session={session} />
    </Screen>
  );
}
