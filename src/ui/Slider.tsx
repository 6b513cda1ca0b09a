import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, Platform, View } from 'react-native';

import { COLORS, LAYOUT } from '../constants/tokens';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type RangeProps = Required<
  Pick<SliderProps, 'value' | 'minimumValue' | 'maximumValue' | 'step' | 'onValueChange'>
>;

interface LabelledSliderProps extends RangeProps {
  label: string;
  /** The value as a screen reader says it, such as "15 min". */
  valueText: string;
}

export function Slider({ label, valueText, ...rangeProps }: LabelledSliderProps): ReactElement {
  const { value, minimumValue, maximumValue, step, onValueChange } = rangeProps;
  const slider = (
    <NativeSlider
      aria-label={label}
      aria-valuetext={valueText}
      aria-valuenow={Math.round(value)}
      minimumTrackTintColor={COLORS.gold}
      maximumTrackTintColor={COLORS.outline}
      thumbTintColor={COLORS.accent}
      tapToSeek
      style={{ height: LAYOUT.touchTarget }}
      {...rangeProps}
    />
  );
  if (Platform.OS === 'web') return slider;

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    onValueChange(
      nativeEvent.actionName === 'increment'
        ? Math.min(value + step, maximumValue)
        : Math.max(value - step, minimumValue),
    );
  }

  // The native slider ignores `aria-*` props, so screen readers operate a View around it.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <View aria-hidden>{slider}</View>
    </View>
  );
}
