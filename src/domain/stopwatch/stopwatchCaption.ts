import { EVENT_KIND_LABELS } from '../events/eventKinds';
import type { DateFormatter } from '../time/dateFormatter';
import { getStoredSpan, type Stopwatch } from './stopwatch';

/** "Sleep since 15:14", "Sleep paused" or "Sleep not saved yet". */
export function formatStopwatchCaption(
  stopwatch: Stopwatch,
  { formatTime }: DateFormatter,
): string {
  const label = EVENT_KIND_LABELS[stopwatch.kind];
  if (stopwatch.state === 'paused') return `${label} paused`;
  if (stopwatch.state === 'stopped') return `${label} not saved yet`;
  return `${label} since ${formatTime(getStoredSpan(stopwatch).startAt)}`;
}
