import type { ReactElement } from 'react';

import { Notice } from '../../ui/Notice';
import { useIsOffline } from './useIsOffline';

/** Shown while offline. `purpose` completes "Connect to the internet to …". */
export function OfflineNotice({ purpose }: { purpose: string }): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      message={`You are offline. Connect to the internet to ${purpose}.`}
    />
  );
}
