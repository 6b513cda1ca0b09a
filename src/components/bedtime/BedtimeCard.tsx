import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsBedtimeRunning, useIsMonitorRunning } from '../../context/monitor';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { STATUS_APPEARANCES } from '../monitor/statusAppearance';
import { useEndBedtime } from './useEndBedtime';

export function BedtimeCard(): ReactElement | null {
  const isBedtimeRunning = useIsBedtimeRunning();
  const isMonitorRunning = useIsMonitorRunning();
  const endBedtime = useEndBedtime();
  if (!isBedtimeRunning) return null;

  return (
    <Card isHighlighted padding="compact" className="flex-row items-center gap-2.5">
      <Badge {...STATUS_APPEARANCES.sound} />
      <View accessible className="flex-1">
        <AppText variant="label">Bedtime</AppText>
        <AppText variant="hint" tone={isMonitorRunning ? 'muted' : 'accent'}>
          {isMonitorRunning ? 'Awake saves the sleep' : 'The monitor is off'}
        </AppText>
      </View>
      <Button isCompact variant="tinted" icon="sunny-outline" label="Awake" onPress={endBedtime} />
    </Card>
  );
}
