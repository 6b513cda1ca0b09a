import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';

export interface ScreenLayoutProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Drawn over the bottom of the content, so it never covers `footer`. */
  overlay?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Covers the sky with a nearly black background. */
  isDimmed?: boolean;
  hasBottomInset?: boolean;
}

const COLUMN_CLASSES = 'w-full max-w-column self-center px-4';

export function ScreenLayout({
  header,
  footer,
  overlay,
  isScrollable = true,
  isDimmed = false,
  hasBottomInset = true,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isOverflowing, setIsOverflowing] = useState(false);
  const hasFooter = Boolean(footer);
  return (
    <View
      className={`flex-1 ${isDimmed ? 'bg-abyss' : 'bg-transparent'}`}
      style={{
        paddingTop: insets.top,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={COLUMN_CLASSES}>{header}</View>
        <View className="flex-1">
          {isScrollable ? (
            <FormScrollView
              contentClassName={`grow gap-3 pb-3 ${COLUMN_CLASSES}`}
              onOverflowChange={hasFooter ? setIsOverflowing : undefined}
            >
              {children}
            </FormScrollView>
          ) : (
            <View className={`flex-1 gap-3 ${COLUMN_CLASSES}`}>{children}</View>
          )}
          {overlay}
        </View>
        {hasFooter && (
          // The line marks the edge under which the content scrolls.
          <View className={`border-t ${isOverflowing ? 'border-line' : 'border-transparent'}`}>
            <View className={`gap-2 pb-3 pt-2 ${COLUMN_CLASSES}`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
