import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../constants/tokens';
import { AppText } from './AppText';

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
  return (
    <View accessible testID={testID} className="flex-1">
      <AppText variant="hint" tone={tone}>
        {label}
      </AppText>
      <AppText variant={isLarge ? 'heading' : 'label'}>{value}</AppText>
      {note !== undefined && <AppText variant="hint">{note}</AppText>}
    </View>
  );
}
