import { useCallback } from 'react';

import { usePorts } from '../../context/app';
import { useStopwatchService } from '../../context/stopwatch';
import { EVENT_KIND_LABELS, type TimedKind } from '../../domain/events/eventKinds';
import { getElapsedMs, type Stopwatch } from '../../domain/stopwatch/stopwatch';
import { formatDuration } from '../../domain/time/duration';
import type { TimingOptions } from '../../services/stopwatch/stopwatchService';
import { announceMessage } from '../../ui/announce';
import { requestChoice } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import { useFinishStopwatch } from './useFinishStopwatch';

function requestReplacement(current: Stopwatch, now: number): Promise<'save' | 'discard' | null> {
  const currentName = EVENT_KIND_LABELS[current.kind].toLowerCase();
  const duration = formatDuration(getElapsedMs(current, now));
  return requestChoice({
    title: `Save ${currentName} first?`,
    message: `The ${currentName} stopwatch is at ${duration}. Only one can run at a time.`,
    choices: [
      { value: 'save', label: `Save ${currentName}`, variant: 'filled' },
      { value: 'discard', label: `Discard ${currentName}`, variant: 'danger' },
    ],
  });
}

/**
 * Returns a function that starts the stopwatch of `kind`, or resumes it, and offers to save any
 * other one first. It resolves to whether that stopwatch now runs, and never rejects.
 */
export function useStartStopwatch(): (
  kind: TimedKind,
  options?: TimingOptions,
) => Promise<boolean> {
  const { clock, haptics } = usePorts();
  const service = useStopwatchService();
  const finishStopwatch = useFinishStopwatch();

  return useCallback(
    async (kind, options) => {
      async function endCurrent(current: Stopwatch): Promise<boolean> {
        const choice = await requestReplacement(current, clock.getTime());
        if (choice === 'save') return finishStopwatch();
        if (choice === 'discard') await service.discardTiming();
        return choice !== null;
      }

      haptics.playTap();
      const current = service.store.getState();
      try {
        if (current?.kind === kind && current.state !== 'stopped')
          await service.resumeTiming(options?.side);
        else if (!current || (await endCurrent(current))) await service.startTiming(kind, options);
        else return false;
        announceMessage(`${EVENT_KIND_LABELS[kind]} stopwatch running`);
        return true;
      } catch {
        showToast({
          message: 'The stopwatch could not be started. Please try again.',
          isError: true,
        });
        return false;
      }
    },
    [clock, haptics, service, finishStopwatch],
  );
}
