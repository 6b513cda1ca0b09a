import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Logo } from '../../ui/Logo';

const MIN_STACKED_WINDOW_HEIGHT = 740;

export function BrandHeader({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View className="items-center pb-2 pt-4">
      <View className={`items-center ${isStacked ? 'flex-col gap-1' : 'flex-row gap-2'}`}>
        <Logo size={isStacked ? 96 : 52} />
        <AppText variant="hero" role="heading">
          {title}
        </AppText>
      </View>
      <AppText tone="muted" className="text-center">
        {subtitle}
      </AppText>
    </View>
  );
}
