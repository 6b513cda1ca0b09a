import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';
import { MAX_RECORDING_MS } from '../../domain/sounds/recordingRules';
import { formatTimer } from '../../domain/time/duration';
import { SECOND_MS } from '../../domain/time/units';
import { AppText } from '../../ui/AppText';

const SIZE = 196;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 6;
const RADIUS = CENTER - STROKE_WIDTH;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };

/** Shows how much of the recording limit is left after `elapsedMs`. */
export function CountdownRing({ elapsedMs }: { elapsedMs: number }): ReactElement {
  const remainingSec = Math.ceil((MAX_RECORDING_MS - elapsedMs) / SECOND_MS);
  return (
    <View className="self-center">
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle {...RING} fill={COLORS.card} stroke={COLORS.cloud} />
        <Circle
          {...RING}
          fill="none"
          stroke={COLORS.gold}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * elapsedMs) / MAX_RECORDING_MS, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <View accessible role="timer" className="absolute inset-0 items-center justify-center">
        <AppText variant="digits">{formatTimer(remainingSec * SECOND_MS)}</AppText>
        <AppText variant="overline">Time left</AppText>
      </View>
    </View>
  );
}
