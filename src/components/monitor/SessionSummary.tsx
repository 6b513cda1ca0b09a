import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import type { MonitorSession } from '../../domain/monitor/monitorSession';
import { summariseSession } from '../../domain/monitor/sessionSummary';
import { formatDuration } from '../../domain/time/duration';
import { AppText } from '../../ui/AppText';
import { Card, Divider } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SessionEventList } from './SessionEventList';

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="grow items-center">
      <AppText variant="heading">{value}</AppText>
      <AppText variant="hint" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

export function SessionSummary({ session }: { session: MonitorSession }): ReactElement {
  const { formatTime } = useDateFormatter();
  const { durationMs, cryCount, lullabyCount, quietAfterwards } = summariseSession(session);
  const endTime = formatTime(session.updatedAt);

  return (
    <>
      {session.wasKilled && (
        <Notice
          severity="warning"
          message={`Hushwren was closed, so monitoring stopped at ${endTime}.`}
        />
      )}
      <Card className="gap-3">
        <View accessible className="items-center">
          <AppText variant="overline">Monitored for</AppText>
          <AppText variant="hero">{formatDuration(durationMs)}</AppText>
          <AppText tone="muted">
            {formatTime(session.startedAt)} to {endTime}
          </AppText>
          {session.pausedMs > 0 && (
            <AppText variant="small" tone="danger">
              Could not listen for {formatDuration(session.pausedMs)} of it
            </AppText>
          )}
        </View>
        <Divider />
        <View className="flex-row flex-wrap gap-2">
          <Figure value={String(cryCount)} label={cryCount === 1 ? 'Cry' : 'Cries'} />
          <Figure
            value={String(lullabyCount)}
            label={lullabyCount === 1 ? 'Lullaby' : 'Lullabies'}
          />
          {cryCount > 0 && <Figure value={quietAfterwards} label="Quiet afterwards" />}
        </View>
      </Card>
      <SessionEventList title="What happened" session={session} />
    </>
  );
}
