import { useRef } from 'react';

import { useActiveBaby } from '../../context/activeBaby';
import { formatSavedMessage } from '../../domain/editor/savedMessage';
import { needsDurationConfirmation } from '../../domain/editor/timeRules';
import { type EventContent, getActiveDuration } from '../../domain/events/careEvent';
import { EVENT_KIND_LABELS } from '../../domain/events/eventKinds';
import { formatDuration } from '../../domain/time/duration';
import { announceMessage } from '../../ui/announce';
import { requestConfirmation } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import type { EventEditor } from './useEventEditor';
import { useLeaveGuard } from './useLeaveGuard';
import { useUndoToast } from './useUndoToast';

/** Each closes the editor when it succeeds, and shows an error and keeps the form when it fails. */
interface EditorActions {
  saveEvent: () => Promise<void>;
  deleteEvent: () => Promise<void>;
  discardStopwatch: () => Promise<void>;
}

export function useEditorActions(
  editor: EventEditor,
  onClosingChange: (isClosing: boolean) => void,
): EditorActions {
  const { source, isSaved, stopwatch, form, getContext } = editor;
  const { eventLog, stopwatch: stopwatchService } = useActiveBaby().services;
  const closeEditor = useLeaveGuard(editor);
  const showUndoToast = useUndoToast();
  const hasCommittedRef = useRef(false);
  const label = EVENT_KIND_LABELS[source.kind];

  async function commitAndClose(commitChange: () => Promise<void>): Promise<void> {
    if (hasCommittedRef.current) return;
    hasCommittedRef.current = true;
    onClosingChange(true);
    try {
      await commitChange();
      closeEditor();
    } catch {
      hasCommittedRef.current = false;
      onClosingChange(false);
      showToast({
        message: 'That could not be saved. Nothing is lost, so please try again.',
        isError: true,
      });
    }
  }

  function restoreSource(): Promise<void> {
    return isSaved
      ? eventLog.saveEvent(source.eventId, source.content)
      : eventLog.deleteEvent(source.eventId);
  }

  async function writeContent(content: EventContent): Promise<void> {
    const message = formatSavedMessage(content, getContext().units.volumeUnit);
    if (stopwatch) {
      showUndoToast(message, await stopwatchService.saveTiming(stopwatch, content));
    } else {
      await eventLog.saveEvent(source.eventId, content);
      showUndoToast(message, restoreSource);
    }
  }

  async function saveContent(content: EventContent): Promise<void> {
    const isConfirmed =
      !needsDurationConfirmation(content, getContext()) ||
      (await requestConfirmation({
        title: `Save ${formatDuration(getActiveDuration(content))} of ${label.toLowerCase()}?`,
        message:
          source.kind === 'sleep'
            ? 'This sleep is longer than 24 hours.'
            : 'Its start and end are unusually far apart.',
        confirmLabel: 'Save anyway',
        cancelLabel: 'Change the times',
      }));
    if (isConfirmed) await commitAndClose(() => writeContent(content));
  }

  async function deleteEvent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this record?',
      message: 'It will be removed for the whole family.',
      confirmLabel: 'Delete record',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commitAndClose(async () => {
      await eventLog.deleteEvent(source.eventId);
      showUndoToast(`${label} deleted`, restoreSource);
    });
  }

  async function discardStopwatch(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this stopwatch?',
      message: 'Its time will not be saved.',
      confirmLabel: 'Discard stopwatch',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commitAndClose(async () => {
      await stopwatchService.discardTiming();
      announceMessage('Stopwatch discarded');
    });
  }

  return { saveEvent: () => form.handleSubmit(saveContent)(), deleteEvent, discardStopwatch };
}
