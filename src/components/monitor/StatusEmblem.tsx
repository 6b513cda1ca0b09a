import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';
import type { Appearance } from './statusAppearance';

/** A decorative glyph inside three concentric discs. It does not move, so it cannot wake a baby. */
export function StatusEmblem({
  icon: Glyph,
  tone,
  size,
}: Appearance & { size: number }): ReactElement {
  const color = COLORS[tone];
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <Svg viewBox="-100 -100 200 200" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle r={100} fill={color} fillOpacity={0.035} />
        <Circle r={77} fill={color} fillOpacity={0.05} />
        <Circle r={53} fill={color} fillOpacity={0.1} stroke={color} strokeOpacity={0.35} />
      </Svg>
      <Glyph size={Math.round(size * 0.24)} color={color} />
    </View>
  );
}
