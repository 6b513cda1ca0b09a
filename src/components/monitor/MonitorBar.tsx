import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDateFormatter } from '../../context/dateFormat';
import { useMonitorStatus } from '../../context/monitor';
import { describeStatus } from '../../domain/monitor/statusText';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { SlimBar } from '../../ui/SlimBar';
import { STATUS_APPEARANCES } from './statusAppearance';

export function MonitorBar(): ReactElement | null {
  const navigation = useNavigation();
  const status = useMonitorStatus();
  const { title } = describeStatus(status, useDateFormatter().formatTime);
  if (status.kind === 'stopped') return null;
  const appearance = STATUS_APPEARANCES[status.kind];

  return (
    <SlimBar
      label={`Cry monitor: ${title}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Monitor' })}
    >
      <Badge {...appearance} size={28} />
      <AppText variant="small" numberOfLines={1} className="flex-1">
        Cry monitor
      </AppText>
      <AppText variant="small" tone={appearance.tone}>
        {title}
      </AppText>
    </SlimBar>
  );
}
