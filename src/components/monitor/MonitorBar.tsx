import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDateFormatter } from '../../context/dateFormat';
import { useMonitorStatus } from '../../context/monitor';
import { describeStatus } from '../../domain/monitor/statusText';
import { Badge } from '../../ui/Badge';
import { SlimBar, SlimBarText } from '../../ui/SlimBar';
import { STATUS_APPEARANCES } from './statusAppearance';

export function MonitorBar(): ReactElement | null {
  const navigation = useNavigation();
  const status = useMonitorStatus();
  const { title } = describeStatus(status, useDateFormatter().formatTime);
  if (status.kind === 'stopped') return null;
  const appearance = STATUS_APPEARANCES[status.kind];

  return (
    <SlimBar
      hint="Opens the cry monitor"
      onPress={() => navigation.navigate('Tabs', { screen: 'Monitor' })}
    >
      <Badge {...appearance} size={28} />
      <SlimBarText className="flex-1">Cry monitor</SlimBarText>
      <SlimBarText tone={appearance.tone}>{title}</SlimBarText>
    </SlimBar>
  );
}
