import type { ReactElement } from 'react';

import { useNow } from '../../context/time';
import type { NursingSide } from '../../domain/events/careEvent';
import { getElapsedMs, type Stopwatch } from '../../domain/stopwatch/stopwatch';
import { formatTimer, toTimerDigits } from '../../domain/time/duration';
import { SECOND_MS } from '../../domain/time/units';

interface ElapsedTimeProps {
  stopwatch: Stopwatch;
  side?: NursingSide;
}

/** The caller re-renders every second, so call this in leaf components only. */
export function useElapsedMs(stopwatch: Stopwatch, side?: NursingSide): number {
  return getElapsedMs(stopwatch, useNow(SECOND_MS), side);
}

/** Ticking text for use inside `AppText`: "00:34:08" in total, or "08:10" for one `side`. */
export function ElapsedTime({ stopwatch, side }: ElapsedTimeProps): ReactElement {
  const elapsedMs = useElapsedMs(stopwatch, side);
  return <>{side ? formatTimer(elapsedMs) : toTimerDigits(elapsedMs).join(':')}</>;
}
