import { useStore } from 'zustand';

import type { Preferences } from '../domain/preferences/preferences';
import type { AccountServices } from '../services/composition/accountServices';
import { createRequiredContext } from './requiredContext';

export const [AccountContext, useAccount] =
  createRequiredContext<AccountServices>('AccountContext');

export function usePreferences(): Preferences {
  return useStore(useAccount().preferences);
}
