import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePreferences } from '../../context/account';
import { useStopwatchService } from '../../context/stopwatch';
import { formatSavedMessage } from '../../domain/editor/savedMessage';
import { showToast } from '../../ui/toast';
import { useUndoToast } from '../editor/useUndoToast';

/**
 * Returns a function that stops the stopwatch and saves it, or opens the editor when an amount or
 * the real end is needed. It resolves to true when no stopwatch remains, and never rejects.
 */
export function useFinishStopwatch(): () => Promise<boolean> {
  const service = useStopwatchService();
  const navigation = useNavigation();
  const { volumeUnit } = usePreferences();
  const showUndoToast = useUndoToast();

  return useCallback(async () => {
    try {
      const result = await service.finishTiming();
      if (result.status === 'saved')
        showUndoToast(formatSavedMessage(result.content, volumeUnit), result.undo);
      if (result.status === 'needsInput') navigation.navigate('EventEditor', { kind: result.kind });
      return result.status !== 'needsInput';
    } catch {
      showToast({
        message: 'That could not be saved. The stopwatch is kept, so please try again.',
        isError: true,
      });
      return false;
    }
  }, [service, navigation, volumeUnit, showUndoToast]);
}
