import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import type { MonitorSession } from '../../domain/monitor/monitorSession';
import { summariseSession } from '../../domain/monitor/sessionSummary';
import { formatDuration } from '../../domain/time/duration';
import { AppText } from '../../ui/AppText';
import { Card, Divider } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { SessionEventList } from './SessionEventList';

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
        <View accessible>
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
        <View className="flex-row gap-1">
          <Figure tone="health" label="Cries" value={String(cryCount)} />
          <Figure tone="accent" label="Lullabies" value={String(lullabyCount)} />
          {cryCount > 0 && <Figure tone="diaper" label="Quiet after" value={quietAfterwards} />}
        </View>
      </Card>
      <SessionEventList title="What happened" session={session} />
    </>
  );
}
