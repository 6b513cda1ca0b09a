import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '../../context/time';
import { formatTimer } from '../../domain/time/duration';
import { SECOND_MS } from '../../domain/time/units';
import { AppText } from '../../ui/AppText';

export function Countdown({ endsAt }: { endsAt: number }): ReactElement {
  const now = useNow(SECOND_MS);
  return (
    <View accessible role="timer" className="flex-row items-baseline justify-center gap-2">
      <AppText variant="hero" weight="semibold" tone="muted" className="tabular-nums">
        {formatTimer(endsAt - now)}
      </AppText>
      <AppText tone="muted">left</AppText>
    </View>
  );
}
