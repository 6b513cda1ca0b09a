import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_MS } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { hideToast, useVisibleToast } from './toast';
import { Touchable } from './Touchable';

/** Draws the current toast just above its own position in the layout. */
export function ToastHost(): ReactElement | null {
  const toast = useVisibleToast();
  // Deferred, so the screen shows the result of a save before the toast's animation loads.
  const isReady = useDeferredValue(toast !== null, false);
  if (!toast || !isReady) return null;
  const { message, isError, action } = toast;

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_MS.fadeIn)}
      exiting={FadeOut.duration(MOTION_MS.fadeOut)}
      style={{
        position: 'absolute',
        bottom: 0,
        left: 0,
        right: 0,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View className="w-full max-w-column self-center px-4 pb-2">
        <View
          role="status"
          className="min-h-touch flex-row items-center gap-3 rounded-card border border-outline bg-cloud pl-4"
        >
          <Icon
            name={isError ? 'warning-outline' : 'checkmark-circle-outline'}
            tone={isError ? 'danger' : 'diaper'}
          />
          <AppText className="flex-1 py-2 pr-2">{message}</AppText>
          {action && (
            <Touchable
              className="min-h-touch justify-center px-4"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <AppText variant="label" tone="accent">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
    </Animated.View>
  );
}
