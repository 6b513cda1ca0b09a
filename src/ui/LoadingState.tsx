import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '../constants/tokens';
import { AppText } from './AppText';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View role="status" className="items-center gap-3 py-10">
      <ActivityIndicator size="large" color={COLORS.sleep} aria-hidden />
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
