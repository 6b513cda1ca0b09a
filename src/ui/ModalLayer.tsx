import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { FocusScope } from '@gluestack-ui/utils/aria';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { COLORS, MOTION_MS } from '../constants/tokens';
import { useModalCount } from './modalCount';

interface ModalLayerProps extends PropsWithChildren {
  justifyContent: 'center' | 'flex-end';
  /** Called for a press on the scrim and for Android's back button. */
  onClose: () => void;
}

/**
 * A scrim and its content, drawn through a portal. Native modals are avoided because iOS cannot
 * present one while another is open or closing.
 */
export function ModalLayer({ justifyContent, onClose, children }: ModalLayerProps): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    useModalCount.setState((count) => count + 1);
    return () => useModalCount.setState((count) => count - 1);
  }, []);

  return (
    <Overlay isOpen onRequestClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(MOTION_MS.scrim)}
        exiting={FadeOut.duration(MOTION_MS.fadeOut)}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={{ flex: 1, overflow: 'hidden', backgroundColor: COLORS.scrim }}
      >
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <FocusScope contain restoreFocus>
            {children}
          </FocusScope>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}
