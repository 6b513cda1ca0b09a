import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';

/** Leaves room for an error message below the input. */
const INPUT_MARGIN = 40;
const IS_IOS = Platform.OS === 'ios';

interface FormScrollViewProps extends PropsWithChildren {
  contentClassName: string;
  /** Reports whether the content is taller than the view. */
  onOverflowChange?: (isOverflowing: boolean) => void;
}

/**
 * Keeps the focused input visible when the keyboard shrinks the view or a multi-line input grows.
 * Android and browsers do this natively, so it applies to iOS only.
 */
export function FormScrollView({
  contentClassName,
  onOverflowChange,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity, contentHeight: 0 });

  function revealFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_MARGIN - viewportRef.current.height;
        if (minOffset > viewportRef.current.offset) {
          scrollViewRef.current?.scrollTo({ y: minOffset });
        }
      },
    );
  }

  function handleResize(size: { height: number } | { contentHeight: number }): void {
    viewportRef.current = { ...viewportRef.current, ...size };
    const { height, contentHeight } = viewportRef.current;
    onOverflowChange?.(Math.round(contentHeight) > Math.round(height));
    if (IS_IOS) revealFocusedInput();
  }

  function storeOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      indicatorStyle="white"
      contentContainerClassName="grow"
      onLayout={({ nativeEvent }) => handleResize({ height: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => handleResize({ contentHeight })}
      onScroll={IS_IOS ? storeOffset : undefined}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        {children}
      </View>
    </ScrollView>
  );
}
