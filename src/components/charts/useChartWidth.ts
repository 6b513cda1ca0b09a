import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '../../constants/tokens';

/** The padding and border on one side of a `Card`. */
const CARD_INSET = 17;

/** The inner width of a card. It is computed, not measured, so a chart draws in its first render. */
export function useChartWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right - 2 * LAYOUT.gutter, LAYOUT.columnWidth) - 2 * CARD_INSET;
}
