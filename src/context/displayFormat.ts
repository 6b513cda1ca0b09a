import { useMemo } from 'react';

import type { DisplayFormat } from '../domain/totals/displayFormat';
import { usePreferences } from './account';
import { useDateFormatter } from './dateFormat';

export function useDisplayFormat(): DisplayFormat {
  const formatter = useDateFormatter();
  const { volumeUnit, growthSystem } = usePreferences();
  return useMemo(
    () => ({ ...formatter, volumeUnit, growthSystem }),
    [formatter, volumeUnit, growthSystem],
  );
}
