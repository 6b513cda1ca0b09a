import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDateFormatter } from '../../context/dateFormat';
import { useStopwatch } from '../../context/stopwatch';
import { formatStopwatchCaption } from '../../domain/stopwatch/stopwatchCaption';
import { SlimBar, SlimBarText } from '../../ui/SlimBar';
import { EventBadge } from '../events/EventBadge';
import { ElapsedTime } from './ElapsedTime';
import { PauseToggle } from './PauseToggle';

export function StopwatchBar(): ReactElement | null {
  const stopwatch = useStopwatch();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  if (!stopwatch) return null;

  return (
    <SlimBar
      hint="Opens the stopwatch"
      onPress={() => navigation.navigate('EventEditor', { kind: stopwatch.kind })}
      actions={<PauseToggle variant="link" isRunning={stopwatch.state === 'running'} />}
    >
      <EventBadge kind={stopwatch.kind} size={28} />
      <SlimBarText className="flex-1">{formatStopwatchCaption(stopwatch, formatter)}</SlimBarText>
      <SlimBarText variant="label" className="tabular-nums">
        <ElapsedTime stopwatch={stopwatch} />
      </SlimBarText>
    </SlimBar>
  );
}
