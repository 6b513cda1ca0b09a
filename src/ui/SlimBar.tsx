import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

interface SlimBarProps extends PropsWithChildren {
  /** What a press does, for screen readers. */
  label: string;
  onPress: () => void;
  /** Buttons at the end of the bar. */
  actions?: ReactNode;
}

/** Shows an ongoing activity above the tab bar. `children` are laid out in a row. */
export function SlimBar({ label, onPress, actions, children }: SlimBarProps): ReactElement {
  return (
    <View className="border-t border-line bg-dusk">
      <View className="w-full max-w-column flex-row items-center self-center pr-2">
        <Touchable
          accessibilityHint={label}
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
