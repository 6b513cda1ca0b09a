import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useIsBedtimeRunning, useMonitorStatus } from '../../context/monitor';
import { useCurrentPlayback } from '../../context/playback';
import { describeStatus } from '../../domain/monitor/statusText';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { STATUS_APPEARANCES } from '../monitor/statusAppearance';
import { useEndBedtime } from './useEndBedtime';

export function BedtimeCard(): ReactElement | null {
  const status = useMonitorStatus();
  const playback = useCurrentPlayback();
  const { formatTime } = useDateFormatter();
  const endBedtime = useEndBedtime();
  if (!useIsBedtimeRunning()) return null;

  return (
    <Card isHighlighted padding="compact" className="flex-row items-center gap-3">
      <Badge {...STATUS_APPEARANCES[status.kind]} />
      <View accessible className="flex-1">
        <AppText variant="label">Bedtime</AppText>
        {playback?.status === 'playing' && (
          <AppText variant="hint">Playing {playback.sound.title}</AppText>
        )}
        <AppText variant="hint">
          Monitor:{' '}
          {status.kind === 'stopped'
            ? 'off'
            : describeStatus(status, formatTime).title.toLowerCase()}
        </AppText>
      </View>
      <Button isCompact variant="tinted" icon="sunny-outline" label="Awake" onPress={endBedtime} />
    </Card>
  );
}
