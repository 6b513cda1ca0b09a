import { useEffect, useState } from 'react';

import { usePorts } from '../../context/app';
import { SECOND_MS } from '../../domain/time/units';

const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

interface IdleTimeout {
  isIdle: boolean;
  reportTouch: () => void;
}

/** Becomes idle once `isEnabled` has been true for the idle timeout without a touch. */
export function useIdleTimeout(isEnabled: boolean): IdleTimeout {
  const { clock } = usePorts();
  const [isIdle, setIsIdle] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const cancelTimer = clock.setTimer(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    return () => {
      cancelTimer();
      setIsIdle(false);
    };
  }, [isEnabled, clock, touchCount]);

  return { isIdle, reportTouch: () => setTouchCount((count) => count + 1) };
}
