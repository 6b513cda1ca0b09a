import type { ReactElement } from 'react';

import { MonitorSetup } from '../components/monitor/MonitorSetup';
import { RunningMonitor } from '../components/monitor/RunningMonitor';
import { StoppedMonitor } from '../components/monitor/StoppedMonitor';
import { useMonitorSnapshot } from '../context/monitor';

export function MonitorScreen(): ReactElement {
  const endedSession = useMonitorSnapshot(({ summary }) => summary);
  const runningSession = useMonitorSnapshot(({ current }) => {
    if (!current) return null;
    const { startedAt, cries, gaps } = current.session;
    return { startedAt, cries, gaps };
  });

  if (runningSession) return <RunningMonitor session={runningSession} />;
  return endedSession ? <StoppedMonitor session={endedSession} /> : <MonitorSetup />;
}
