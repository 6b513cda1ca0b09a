import { useCallback } from 'react';

import { usePorts } from '../../context/app';
import { announceMessage } from '../../ui/announce';
import { reportFailure, showToast } from '../../ui/toast';

/** Returns a function that confirms a change to the log and offers to undo it. */
export function useUndoToast(): (message: string, undo: () => Promise<void>) => void {
  const { haptics } = usePorts();
  return useCallback(
    (message, undo) => {
      function handleUndo(): void {
        reportFailure(
          undo().then(() => announceMessage('Undone')),
          'That could not be undone.',
        );
      }
      haptics.playSuccess();
      showToast({ message, action: { label: 'Undo', onPress: handleUndo } });
    },
    [haptics],
  );
}
