import { useEffect, useState } from 'react';

import { usePorts } from '../../context/app';
import { SECOND_MS } from '../../domain/time/units';

const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

interface IdleDimming {
  isDimmed: boolean;
  reportTouch: () => void;
}

/** Dims once `canDim` has been true for the idle timeout without a touch. */
export function useIdleDimming(canDim: boolean): IdleDimming {
  const { clock } = usePorts();
  const [isDimmed, setIsDimmed] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (!canDim) return undefined;
    const cancelTimer = clock.setTimer(() => setIsDimmed(true), IDLE_TIMEOUT_MS);
    return () => {
      cancelTimer();
      setIsDimmed(false);
    };
  }, [canDim, clock, touchCount]);

  return { isDimmed, reportTouch: () => setTouchCount((count) => count + 1) };
}
