import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useStopwatch } from '../../context/stopwatch';
import { useNow } from '../../context/time';
import { NURSING_SIDES } from '../../domain/events/careEvent';
import { isForgotten } from '../../domain/stopwatch/plausibleDuration';
import type { Stopwatch } from '../../domain/stopwatch/stopwatch';
import { formatStopwatchCaption } from '../../domain/stopwatch/stopwatchCaption';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { EventBadge } from '../events/EventBadge';
import { ElapsedTime } from './ElapsedTime';
import { PauseToggle } from './PauseToggle';
import { SideButton } from './SideButton';
import { useFinishStopwatch } from './useFinishStopwatch';
import { useStopwatchControls } from './useStopwatchControls';

function ForgottenHint({ stopwatch }: { stopwatch: Stopwatch }): ReactElement | null {
  if (!isForgotten(stopwatch, useNow())) return null;
  return (
    <AppText variant="hint" tone="accent">
      Left running? Stop it to enter the real end.
    </AppText>
  );
}

interface StopwatchCardProps extends PropsWithChildren {
  /** Replaces the button that stops and saves. */
  finishButton?: ReactElement;
}

export function StopwatchCard({ finishButton, children }: StopwatchCardProps): ReactElement | null {
  const stopwatch = useStopwatch();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const finishStopwatch = useFinishStopwatch();
  const { resumeTiming } = useStopwatchControls();
  const isNarrowWindow = useIsNarrowWindow();
  if (!stopwatch) return null;
  const { kind, state } = stopwatch;

  return (
    <Card isHighlighted padding="compact" role="group" aria-label="Stopwatch" className="gap-2">
      <View className="flex-row items-center gap-2">
        <Touchable
          accessibilityHint="Opens the stopwatch"
          className="min-h-touch flex-1 flex-row items-center gap-2.5"
          onPress={() => navigation.navigate('EventEditor', { kind })}
        >
          {!isNarrowWindow && <EventBadge kind={kind} />}
          <View className="flex-1">
            <AppText variant="hint" maxFontSizeMultiplier={1.4}>
              {formatStopwatchCaption(stopwatch, formatter)}
            </AppText>
            <AppText
              variant="heading"
              tone={state === 'running' ? 'ink' : 'muted'}
              numberOfLines={1}
              // Not `adjustsFontSizeToFit`: with a line height, iOS can shrink the text to 4 pt.
              maxFontSizeMultiplier={1.2}
              className="tabular-nums"
            >
              <ElapsedTime stopwatch={stopwatch} />
            </AppText>
          </View>
        </Touchable>
        <PauseToggle isRunning={state === 'running'} />
        {finishButton ?? (
          <IconButton
            variant="filled"
            icon={state === 'stopped' ? 'checkmark' : 'stop'}
            label={state === 'stopped' ? 'Save stopwatch' : 'Stop and save'}
            onPress={() => void finishStopwatch()}
          />
        )}
      </View>
      {kind === 'nursing' && (
        <View className="flex-row gap-2">
          {NURSING_SIDES.map((side) => (
            <SideButton
              key={side}
              shape="pill"
              side={side}
              stopwatch={stopwatch}
              onRun={resumeTiming}
            />
          ))}
        </View>
      )}
      {state !== 'stopped' && <ForgottenHint stopwatch={stopwatch} />}
      {children}
    </Card>
  );
}
