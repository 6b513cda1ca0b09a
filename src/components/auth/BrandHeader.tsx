import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { APP_NAME } from '../../constants/branding';
import { AppText } from '../../ui/AppText';
import { Logo } from '../../ui/Logo';

const MIN_STACKED_WINDOW_HEIGHT = 740;

export function BrandHeader(): ReactElement {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View className="items-center pb-2 pt-4">
      <View className={`items-center ${isStacked ? 'flex-col gap-1' : 'flex-row gap-2'}`}>
        <Logo size={isStacked ? 104 : 52} />
        <AppText variant="hero" role="heading">
          {APP_NAME}
        </AppText>
      </View>
      <AppText tone="muted" className="text-center">
        Shared baby care. Quieter nights.
      </AppText>
    </View>
  );
}
