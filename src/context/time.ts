import { useEffect, useState } from 'react';

import { type DayKey, toDayKey } from '../domain/time/calendarDay';
import { MINUTE_MS } from '../domain/time/units';
import type { Unsubscribe } from '../ports/subscription';
import { usePorts } from './app';

/** Re-renders when `select(now)` changes, checked every `intervalMs` and on foregrounding. */
function useClockValue<Value>(intervalMs: number, select: (now: number) => Value): Value {
  const { clock, lifecycle } = usePorts();
  const [, setValue] = useState(() => select(clock.getTime()));

  useEffect(() => {
    let cancelTimer: Unsubscribe;
    function scheduleTick(): void {
      cancelTimer = clock.setTimer(handleTick, intervalMs - (clock.getTime() % intervalMs));
    }
    function handleTick(): void {
      cancelTimer();
      setValue(select(clock.getTime()));
      scheduleTick();
    }
    scheduleTick();
    const unsubscribe = lifecycle.subscribe(handleTick);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs, select]);

  // Read at render time, so an event saved between two ticks is never in the future.
  return select(clock.getTime());
}

/** The current time. The caller re-renders at each multiple of `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  return useClockValue(intervalMs, Number);
}

/** Today's date. The caller re-renders at midnight. */
export function useToday(): DayKey {
  return useClockValue(MINUTE_MS, toDayKey);
}
