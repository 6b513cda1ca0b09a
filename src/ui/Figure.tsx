import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../constants/tokens';
import { AppText } from './AppText';
import { useIsNarrowWindow } from './windowSize';

/** Three figures share a row, which larger text would not fit. */
const MAX_TEXT_SCALE = 1.25;

interface FigureProps {
  label: string;
  value: string;
  tone: Tone;
  note?: string;
  isLarge?: boolean;
  testID?: string;
}

/** A value under a tinted label. Figures in one row share its width equally. */
export function Figure({
  label,
  value,
  tone,
  note,
  isLarge = false,
  testID,
}: FigureProps): ReactElement {
  const regularVariant = useIsNarrowWindow() ? 'small' : 'label';

  return (
    <View accessible testID={testID} className="flex-1">
      <AppText variant="hint" tone={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {label}
      </AppText>
      <AppText
        variant={isLarge ? 'heading' : regularVariant}
        weight="bold"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {value}
      </AppText>
      {note !== undefined && (
        <AppText variant="hint" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {note}
        </AppText>
      )}
    </View>
  );
}
