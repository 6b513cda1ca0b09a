import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useMonitorSnapshot, useMonitorStatus } from '../../context/monitor';
import { useNow } from '../../context/time';
import type { MonitorSession } from '../../domain/monitor/monitorSession';
import { formatDuration } from '../../domain/time/duration';
import { MINUTE_MS } from '../../domain/time/units';
import { Footnote } from '../../ui/Footnote';
import { Screen } from '../common/Screen';
import { DimOverlay } from './DimOverlay';
import { SessionControls } from './SessionControls';
import { SessionEventList } from './SessionEventList';
import { StatusPanel } from './StatusPanel';
import { SupervisionFootnote } from './SupervisionFootnote';
import { useIdleTimeout } from './useIdleTimeout';

interface RunningMonitorProps {
  session: Pick<MonitorSession, 'startedAt' | 'cries' | 'gaps'>;
}

export function RunningMonitor({ session }: RunningMonitorProps): ReactElement {
  const status = useMonitorStatus();
  const areNotificationsDenied = useMonitorSnapshot((snapshot) => snapshot.areNotificationsDenied);
  const isWakeLockRefused = useMonitorSnapshot((snapshot) => snapshot.isWakeLockRefused);
  const isFocused = useIsFocused();
  const { isIdle, reportTouch } = useIdleTimeout(isFocused);
  const isDimmed = isIdle && status.kind !== 'paused';
  const elapsedMs = useNow() - session.startedAt;
  const startText = `Since ${useDateFormatter().formatTime(session.startedAt)}`;

  /** Runs in the capture phase of every touch, and never becomes the responder. */
  function observeTouch(): boolean {
    reportTouch();
    return false;
  }

  return (
    <View className="flex-1 bg-abyss">
      <View className="flex-1 opacity-80" onStartShouldSetResponderCapture={observeTouch}>
        <Screen
          isDimmed
          title="Cry monitor"
          subtitle={
            elapsedMs < MINUTE_MS ? startText : `${startText} · ${formatDuration(elapsedMs)}`
          }
          footer={<SessionControls />}
        >
          <StatusPanel status={status} isVisible={isFocused && !isDimmed} />
          {isWakeLockRefused ? (
            <Footnote icon="warning-outline" tone="accent">
              Leave the screen on. This device would not keep it awake, so turn off its auto-lock.
            </Footnote>
          ) : (
            <Footnote icon="phone-portrait-outline">
              Leave the screen on and the phone charging.
            </Footnote>
          )}
          {areNotificationsDenied && (
            <Footnote icon="notifications-off-outline">
              Notifications are off: status shows in the app only.
            </Footnote>
          )}
          <SessionEventList title="This session" session={session} />
          <SupervisionFootnote />
        </Screen>
      </View>
      {isDimmed && (
        <DimOverlay status={status} cryCount={session.cries.length} onPress={reportTouch} />
      )}
    </View>
  );
}
