import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Slider } from './Slider';

/** A slider under its visible label and value. */
export function SliderRow(sliderProps: ComponentProps<typeof Slider>): ReactElement {
  return (
    <View className="pt-3">
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">{sliderProps.label}</AppText>
        <AppText>{sliderProps.valueText}</AppText>
      </View>
      <Slider {...sliderProps} />
    </View>
  );
}
