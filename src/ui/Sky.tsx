import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { COLORS } from '../constants/tokens';

/** Each star is a minimal stroke with a round cap, so a layer is a single path. */
const STAR_LAYERS = [
  {
    size: 2.2,
    opacity: 0.4,
    path: 'M272 22h.01M372 96h.01M166 128h.01M22 214h.01M301 268h.01M88 372h.01',
  },
  {
    size: 1.4,
    opacity: 0.3,
    path: 'M34 12h.01M128 30h.01M214 58h.01M330 44h.01M250 116h.01M62 142h.01M348 188h.01M196 204h.01M118 252h.01M380 312h.01M232 338h.01M8 330h.01M318 410h.01M152 446h.01M46 488h.01',
  },
];

const FAR_CLOUDS =
  'M0 612a64 64 0 0 1 84 36a50 50 0 0 1 64 42a42 42 0 0 1 62 22a52 52 0 0 1 70 -38a66 66 0 0 1 50 -42a60 60 0 0 1 60 -36V844H0Z';
const NEAR_CLOUDS =
  'M0 700a58 58 0 0 1 70 30a48 48 0 0 1 68 28a44 44 0 0 1 66 14a50 50 0 0 1 76 -22a56 56 0 0 1 58 -36a54 54 0 0 1 52 -26V844H0Z';

/** The one backdrop behind all navigators. */
export function Sky(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={COLORS.night} />
            <Stop offset="1" stopColor={COLORS.dusk} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height="844" fill="url(#sky)" />
        {STAR_LAYERS.map(({ size, opacity, path }) => (
          <Path
            key={size}
            d={path}
            stroke={COLORS.ink}
            strokeWidth={size}
            strokeOpacity={opacity}
            strokeLinecap="round"
          />
        ))}
        <Path d={FAR_CLOUDS} fill={COLORS.cloud} fillOpacity={0.4} />
        <Path d={NEAR_CLOUDS} fill={COLORS.cloud} fillOpacity={0.7} />
      </Svg>
    </View>
  );
}
