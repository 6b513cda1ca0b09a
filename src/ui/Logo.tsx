import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE } from '../constants/logoArtwork';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}>
        {Object.entries(LOGO_SHAPES).map(([name, { path, color, strokeWidth }]) =>
          strokeWidth ? (
            <Path
              key={name}
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            />
          ) : (
            <Path key={name} d={path} fill={color} />
          ),
        )}
      </Svg>
    </View>
  );
}
