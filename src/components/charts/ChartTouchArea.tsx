import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { Touchable } from '../../ui/Touchable';
import type { Point } from './paths';

interface ChartTouchAreaProps extends PropsWithChildren {
  /** What a screen reader says in place of the drawing. */
  label: string;
  /** `point` is relative to the chart. */
  onPress: (point: Point) => void;
}

/** One target for a whole chart: 30 bars are each too narrow for a thumb and slow to mount. */
export function ChartTouchArea({ label, onPress, children }: ChartTouchAreaProps): ReactElement {
  const areaRef = useRef<View>(null);

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    // A press from a keyboard or a screen reader has no position.
    const { pageX = 0, pageY = 0 } = nativeEvent;
    areaRef.current?.measure((_x, _y, _width, _height, left, top) =>
      onPress({ x: pageX - left, y: pageY - top }),
    );
  }

  return (
    <View ref={areaRef} collapsable={false}>
      {children}
      <Touchable
        aria-label={label}
        accessibilityHint="Shows the figures one by one below"
        onPress={handlePress}
        className="absolute inset-0"
      />
    </View>
  );
}
