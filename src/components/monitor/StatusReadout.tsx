import type { ReactElement } from 'react';

import type { MonitorStatus } from '../../domain/monitor/monitorState';
import { Countdown } from './Countdown';
import { LevelMeter } from './LevelMeter';

interface StatusReadoutProps {
  status: MonitorStatus;
  isVisible: boolean;
}

/** The live level while the room is analysed, or the time left in a timed state. */
export function StatusReadout({ status, isVisible }: StatusReadoutProps): ReactElement | null {
  if ('endsAt' in status)
    return status.endsAt === null ? null : <Countdown endsAt={status.endsAt} />;
  return status.kind === 'paused' ? null : <LevelMeter isVisible={isVisible} />;
}
