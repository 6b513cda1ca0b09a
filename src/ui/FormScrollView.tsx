import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, TextInput, View } from 'react-native';

/** Leaves room for an error message below the input. */
const INPUT_MARGIN = 40;

/** Keeps the focused input visible when the keyboard shrinks the view. Only iOS needs the help. */
export function FormScrollView({
  contentClassName,
  children,
}: PropsWithChildren<{ contentClassName: string }>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const overflow = top + height + INPUT_MARGIN - nativeEvent.layout.height;
        if (overflow > 0) scrollViewRef.current?.scrollTo({ y: overflow });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      indicatorStyle="white"
      contentContainerClassName="grow"
      onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        {children}
      </View>
    </ScrollView>
  );
}
