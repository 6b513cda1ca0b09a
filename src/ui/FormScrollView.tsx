import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, TextInput, View } from 'react-native';

/** Leaves room for an error message below the input. */
const INPUT_MARGIN = 40;

/**
 * Keeps the focused input visible when the keyboard shrinks the view or a multi-line input grows.
 * Only iOS needs the help.
 */
export function FormScrollView({
  contentClassName,
  children,
}: PropsWithChildren<{ contentClassName: string }>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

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

  const iosHandlers: ScrollViewProps = {
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      revealFocusedInput();
    },
    onContentSizeChange: revealFocusedInput,
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      indicatorStyle="white"
      contentContainerClassName="grow"
      {...(Platform.OS === 'ios' && iosHandlers)}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        {children}
      </View>
    </ScrollView>
  );
}
