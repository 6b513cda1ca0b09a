import { useEffect, useState } from 'react';

import { usePorts } from '../../context/app';

/** A hint for wording only: it can be wrong, so it must not disable a control. */
export function useIsOffline(): boolean {
  const { connectivity } = usePorts();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(
    () => connectivity.subscribe((isConnected) => setIsOffline(!isConnected)),
    [connectivity],
  );
  return isOffline;
}
