import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Touchable } from '../../ui/Touchable';

const FADE_IN_MS = 1500;

/** Darkens the screen and takes the first touch, so that a hand in the dark presses nothing. */
export function DimOverlay({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Animated.View entering={FadeIn.duration(FADE_IN_MS)} style={StyleSheet.absoluteFill}>
      <Touchable aria-label="Brighten the screen" className="flex-1 bg-scrim" onPress={onPress} />
    </Animated.View>
  );
}
