import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { EVENT_KIND_LABELS, type EventKind } from '../../domain/events/eventKinds';
import { AppText } from '../../ui/AppText';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { EventBadge } from '../events/EventBadge';

const LONG_PRESS_MS = 450;
const STOPWATCH_ACTION = { name: 'startStopwatch', label: 'Start stopwatch' };

export function EventButton({
  kind,
  ...touchableProps
}: { kind: EventKind } & TouchableProps): ReactElement {
  return (
    <Touchable
      className="grow items-center justify-center gap-1 rounded-card border border-line bg-card py-1.5"
      {...touchableProps}
    >
      <EventBadge kind={kind} size={32} />
      <AppText variant="small" maxFontSizeMultiplier={1.2} className="text-center">
        {EVENT_KIND_LABELS[kind]}
      </AppText>
    </Touchable>
  );
}

interface TimedEventButtonProps {
  kind: EventKind;
  onPress: () => void;
  onLongPress: () => void;
}

export function TimedEventButton({
  kind,
  onPress,
  onLongPress,
}: TimedEventButtonProps): ReactElement {
  // The release that ends a long press must not also count as a press.
  const [isLongPressActive, setIsLongPressActive] = useState(false);
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(() => {
      setIsLongPressActive(true);
      onLongPress();
    })
    .onEnd(() => requestAnimationFrame(() => setIsLongPressActive(false)));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false} className="grow">
        <EventButton
          kind={kind}
          onPress={isLongPressActive ? undefined : onPress}
          accessibilityActions={[STOPWATCH_ACTION]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === STOPWATCH_ACTION.name) onLongPress();
          }}
        />
      </View>
    </GestureDetector>
  );
}
