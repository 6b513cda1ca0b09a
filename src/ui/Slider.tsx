import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { COLORS, LAYOUT } from '../constants/tokens';

interface LabelledSliderProps extends Omit<SliderProps, 'ref' | 'style'> {
  label: string;
  /** The value as a screen reader says it, such as "15 min". */
  valueText: string;
}

export function Slider({ label, valueText, ...sliderProps }: LabelledSliderProps): ReactElement {
  return (
    <NativeSlider
      aria-label={label}
      aria-valuetext={valueText}
      aria-valuenow={Math.round(sliderProps.value ?? 0)}
      minimumTrackTintColor={COLORS.gold}
      maximumTrackTintColor={COLORS.outline}
      thumbTintColor={COLORS.accent}
      tapToSeek
      style={{ height: LAYOUT.touchTarget, flexGrow: 1 }}
      {...sliderProps}
    />
  );
}
