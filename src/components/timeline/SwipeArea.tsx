import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MIN_SWIPE_DISTANCE = 40;
const MAX_VERTICAL_DRIFT = 24;

interface SwipeAreaProps extends PropsWithChildren {
  /** `step` is 1 for the next page and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

/** Reports horizontal swipes and leaves vertical ones to the enclosing list. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const swipe = Gesture.Pan()
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
    .runOnJS(true)
    .onStart(({ velocityX }) => onSwipe(velocityX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
