import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useFinishStopwatch } from '../stopwatch/useFinishStopwatch';

/** Returns a function that stops the bedtime sound and the monitor, and saves the sleep. */
export function useEndBedtime(): () => void {
  const { bedtime } = useAccount();
  const { baby } = useActiveBaby();
  const finishStopwatch = useFinishStopwatch();
  return () => {
    bedtime.endBedtime(baby.id);
    void finishStopwatch();
  };
}
