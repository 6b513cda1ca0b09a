import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { Touchable } from './Touchable';

interface SlimBarProps extends PropsWithChildren {
  /** Tells a screen reader what a press does, after it has read `children`. */
  hint: string;
  onPress: () => void;
  /** Buttons at the end of the bar. */
  actions?: ReactNode;
}

/** Shows an ongoing activity above the tab bar. `children` are laid out in a row. */
export function SlimBar({ hint, onPress, actions, children }: SlimBarProps): ReactElement {
  return (
    <View className="border-t border-line bg-dusk">
      <View className="w-full max-w-column flex-row items-center self-center pr-2">
        <Touchable
          accessibilityHint={hint}
          onPress={onPress}
          className="min-h-touch flex-1 flex-row items-center gap-3 pl-4 pr-2"
        >
          {children}
        </Touchable>
        {actions}
      </View>
    </View>
  );
}

/** Limits text enlargement, because up to three bars are stacked over the content. */
export function SlimBarText(props: AppTextProps): ReactElement {
  return <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={1.25} {...props} />;
}
