import { usePorts } from '../../context/app';
import { useStopwatchService } from '../../context/stopwatch';
import { BREAST_SIDE_LABELS } from '../../domain/editor/choiceLabels';
import type { NursingSide } from '../../domain/events/careEvent';
import { announceMessage } from '../../ui/announce';
import { reportFailure } from '../../ui/toast';

interface StopwatchControls {
  pauseTiming: () => void;
  resumeTiming: (side?: NursingSide) => void;
  stopTiming: () => void;
}

/** Stopwatch actions with their haptic, announcement and error toast. */
export function useStopwatchControls(): StopwatchControls {
  const { haptics } = usePorts();
  const service = useStopwatchService();

  function reportTransition(change: Promise<void>, announcement: string): void {
    haptics.playTap();
    reportFailure(change.then(() => announceMessage(announcement)));
  }

  return {
    pauseTiming: () => reportTransition(service.pauseTiming(), 'Stopwatch paused'),
    resumeTiming: (side) =>
      reportTransition(
        service.resumeTiming(side),
        side ? `${BREAST_SIDE_LABELS[side]} side running` : 'Stopwatch running',
      ),
    stopTiming: () => reportTransition(service.stopTiming(), 'Stopwatch stopped'),
  };
}
