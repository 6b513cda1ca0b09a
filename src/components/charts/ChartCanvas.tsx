import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { COLORS, FONT_FAMILIES, TEXT_SIZES } from '../../constants/tokens';
import type { Point } from './paths';

export interface ChartLabel extends Point {
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  isEmphasized?: boolean;
}

interface ChartCanvasProps extends PropsWithChildren {
  width: number;
  height: number;
  labels: readonly ChartLabel[];
}

/** Draws `children` and `labels`. It is hidden from screen readers, so its parent describes it. */
export function ChartCanvas({ width, height, labels, children }: ChartCanvasProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {children}
        {labels.map(({ x, y, text, anchor = 'middle', isEmphasized }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fill={isEmphasized ? COLORS.ink : COLORS.muted}
            fontFamily={isEmphasized ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
            fontSize={TEXT_SIZES.tiny[0]}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
