import { useStore } from 'zustand';

import type { Stopwatch } from '../domain/stopwatch/stopwatch';
import type { StopwatchService } from '../services/stopwatch/stopwatchService';
import { useActiveBaby } from './activeBaby';

export function useStopwatchService(): StopwatchService {
  return useActiveBaby().services.stopwatch;
}

/** The active baby's stopwatch. It changes on actions, not on ticks. */
export function useStopwatch(): Stopwatch | null {
  return useStore(useStopwatchService().store);
}
