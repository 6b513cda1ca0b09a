import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { MonitorStatus } from '../../domain/monitor/monitorState';
import { formatCount } from '../../domain/text/plural';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusEmblem } from './StatusEmblem';
import { StatusHeadline } from './StatusHeadline';
import { StatusReadout } from './StatusReadout';

const FADE_IN_MS = 1500;

interface DimOverlayProps {
  status: MonitorStatus;
  cryCount: number;
  onPress: () => void;
}

/**
 * Covers the untouched screen with the status alone, as dim as a text contrast of 4.5:1 allows. It
 * takes the first touch, so that a hand in the dark presses nothing.
 */
export function DimOverlay({ status, cryCount, onPress }: DimOverlayProps): ReactElement {
  return (
    <Animated.View entering={FadeIn.duration(FADE_IN_MS)} style={StyleSheet.absoluteFill}>
      <View aria-hidden className="flex-1 justify-center bg-abyss">
        <View className="w-full max-w-column gap-4 self-center px-4 opacity-70">
          <StatusEmblem {...STATUS_APPEARANCES[status.kind]} size={120} />
          <StatusHeadline status={status} />
          <StatusReadout status={status} isVisible />
          <AppText tone="muted" className="pt-6 text-center">
            {cryCount > 0 && `${formatCount(cryCount, 'cry', 'cries')} so far · `}Tap to brighten
          </AppText>
        </View>
      </View>
      <Touchable aria-label="Brighten the screen" className="absolute inset-0" onPress={onPress} />
    </Animated.View>
  );
}
