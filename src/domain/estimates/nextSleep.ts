import { estimateGapDuration, MAX_GAP_MS } from './dailyPattern';
import type { RhythmHistory } from './rhythmHistory';

interface SleepEstimate {
  expectedAt: number;
  awakeSince: number;
}

/** Returns null with too little history, or when sleep has gone unlogged for over 12 hours. */
export function estimateNextSleep({ sleeps }: RhythmHistory, now: number): SleepEstimate | null {
  const awakeSince = sleeps.at(-1)?.endAt;
  if (awakeSince === undefined || now - awakeSince > MAX_GAP_MS) return null;

  const wakeWindows = sleeps
    .slice(1)
    .map((sleep, index) => ({ startAt: sleeps[index].endAt, endAt: sleep.startAt }));
  const awakeMs = estimateGapDuration(wakeWindows, awakeSince);
  return awakeMs === null ? null : { expectedAt: awakeSince + awakeMs, awakeSince };
}
