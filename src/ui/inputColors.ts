import { Platform, type TextInputProps } from 'react-native';

import { COLORS } from '../constants/tokens';

export const INPUT_COLORS: TextInputProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: COLORS.muted,
  // iOS makes the selection translucent by itself; Android paints it as given.
  selectionColor: Platform.OS === 'android' ? COLORS.outline : COLORS.gold,
  selectionHandleColor: COLORS.gold,
  cursorColor: COLORS.gold,
};
