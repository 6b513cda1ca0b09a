import type { ReactElement } from 'react';

import { useIsMonitorRunning } from '../../context/monitor';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { StopwatchCard } from '../stopwatch/StopwatchCard';
import { useEndBedtime } from './useEndBedtime';

/** The sleep stopwatch during bedtime, when finishing it also stops the sound and the monitor. */
export function BedtimeCard(): ReactElement {
  const isMonitorRunning = useIsMonitorRunning();
  const endBedtime = useEndBedtime();

  return (
    <StopwatchCard
      finishButton={<Button isCompact variant="tinted" label="Awake" onPress={endBedtime} />}
    >
      <AppText variant="hint" tone={isMonitorRunning ? 'muted' : 'accent'}>
        {isMonitorRunning ? 'Awake ends bedtime and saves the sleep.' : 'The cry monitor is off.'}
      </AppText>
    </StopwatchCard>
  );
}
