import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { TimeInterval } from '../domain/time/interval';
import type { EventRange } from '../services/sync/eventLog';
import { useEventRange } from './events';

/**
 * Like `useEventRange`, but keeps its last result while the screen is unfocused. Tabs stay mounted,
 * and this lets them skip their memoised work when a record is saved elsewhere.
 */
export function useFocusedEventRange(interval: TimeInterval): EventRange {
  const range = useEventRange(interval);
  const isFocused = useIsFocused();
  const [lastFocusedRange, setLastFocusedRange] = useState(range);
  if (isFocused && range !== lastFocusedRange) setLastFocusedRange(range);
  return isFocused ? range : lastFocusedRange;
}
