import type { Clock } from '../../ports/clock';

export function createClock(): Clock {
  return {
    getTime: () => Date.now(),
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
