import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './Button';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-[76px] flex-row items-center gap-3 pb-3 pt-4">
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View className="flex-1">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && <AppText tone="muted">{subtitle}</AppText>}
      </View>
      {Boolean(actions) && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
