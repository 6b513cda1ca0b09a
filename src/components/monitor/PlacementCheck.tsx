import { type ReactElement, useEffect, useState } from 'react';

import { useAccount } from '../../context/account';
import { useDateFormatter } from '../../context/dateFormat';
import { useMonitorSettings, useMonitorSnapshot, useRoomVerdict } from '../../context/monitor';
import type { Sensitivity } from '../../domain/cry/sensitivity';
import { getStatus, type MonitorStatus } from '../../domain/monitor/monitorState';
import { hasSustainedSound } from '../../domain/monitor/roomLevels';
import { describeStatus, VERDICT_LABELS } from '../../domain/monitor/statusText';
import { announceMessage } from '../../ui/announce';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Footnote } from '../../ui/Footnote';
import { reportFailure } from '../../ui/toast';
import { LevelMeter } from './LevelMeter';
import { SensitivitySlider } from './SensitivitySlider';

/** True once a sound has passed the threshold at the current sensitivity. */
function useWasSoundDetected(): boolean {
  const { monitor } = useAccount();
  const { sensitivity } = useMonitorSettings();
  const [confirmedSensitivity, setConfirmedSensitivity] = useState<Sensitivity | null>(null);
  useEffect(
    () =>
      monitor.levels.subscribe((levels) => {
        if (hasSustainedSound(levels)) setConfirmedSensitivity(sensitivity);
      }),
    [monitor, sensitivity],
  );
  return confirmedSensitivity === sensitivity;
}

function useRoomTestText(): string {
  const status = useMonitorSnapshot<MonitorStatus>(({ roomTest }) =>
    roomTest ? getStatus(roomTest) : { kind: 'starting' },
  );
  const verdict = useRoomVerdict();
  const { formatTime } = useDateFormatter();
  if (status.kind === 'listening') return VERDICT_LABELS[verdict];
  return status.kind === 'sound'
    ? 'Not listening while a sound plays'
    : describeStatus(status, formatTime).detail;
}

/** Runs the room test while it is mounted. */
export function PlacementCheck(): ReactElement {
  const { monitor } = useAccount();
  const wasSoundDetected = useWasSoundDetected();
  const statusText = useRoomTestText();

  useEffect(() => {
    reportFailure(monitor.startRoomTest(), 'The microphone could not be turned on.');
    return monitor.stopRoomTest;
  }, [monitor]);

  useEffect(() => {
    if (wasSoundDetected) announceMessage('The monitor heard that');
  }, [wasSoundDetected]);

  return (
    <Card padding="horizontal" className="gap-2 pb-1 pt-4">
      <AppText variant="overline" role="heading" aria-level={2}>
        1 · Placement
      </AppText>
      <AppText variant="small" weight="regular">
        Put the phone about 2 m (7 ft) from the crib, with its cable out of reach. Then talk from
        beside the crib.
      </AppText>
      <AppText variant="value" tone="sleep" className="pt-1 text-center">
        {statusText}
      </AppText>
      <LevelMeter isVisible />
      {wasSoundDetected ? (
        <Footnote icon="checkmark-circle" tone="diaper">
          Heard it. Sound from there is loud enough.
        </Footnote>
      ) : (
        <Footnote icon="ellipse-outline">Not reaching the line? Raise the sensitivity.</Footnote>
      )}
      <SensitivitySlider />
    </Card>
  );
}
