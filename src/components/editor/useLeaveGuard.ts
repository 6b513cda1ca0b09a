import { useStopwatchService } from '../../context/stopwatch';
import { cleanText } from '../../domain/editor/editedContent';
import { confirmDiscardingChanges, useDiscardGuard } from '../common/useDiscardGuard';
import type { EventEditor } from './useEventEditor';

/** Like `useDiscardGuard`, except that a note typed for a stopwatch is kept with it. */
export function useLeaveGuard({ form, stopwatch }: EventEditor): () => void {
  const stopwatchService = useStopwatchService();
  const { isDirty, dirtyFields } = form.formState;

  async function confirmLeaving(): Promise<boolean> {
    if (!stopwatch) return confirmDiscardingChanges();
    const isOnlyNoteChanged = Object.entries(dirtyFields).every(
      ([field, isChanged]) => field === 'note' || !isChanged,
    );
    if (!isOnlyNoteChanged || !(await form.trigger('note'))) {
      return confirmDiscardingChanges('The stopwatch is kept, but not what you entered here.');
    }
    await stopwatchService.setNote(cleanText(form.getValues('note')) || null);
    return true;
  }

  return useDiscardGuard(isDirty, confirmLeaving);
}
