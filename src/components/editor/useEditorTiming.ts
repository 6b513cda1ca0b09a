import { useController } from 'react-hook-form';

import { useStopwatchService } from '../../context/stopwatch';
import { EDITOR_LAYOUTS } from '../../domain/editor/editorLayouts';
import { resolvePickedEnd, resolvePickedTime } from '../../domain/editor/pickedTime';
import { findStopwatchStartError } from '../../domain/editor/timeRules';
import type { NursingSide } from '../../domain/events/careEvent';
import { getStoredSpan, type Stopwatch } from '../../domain/stopwatch/stopwatch';
import { floorToMinute } from '../../domain/time/minutes';
import { reportFailure } from '../../ui/toast';
import { useStartStopwatch } from '../stopwatch/useStartStopwatch';
import { useStopwatchControls } from '../stopwatch/useStopwatchControls';
import type { EventEditor } from './useEventEditor';

export interface EditorTiming {
  /** A picked end makes a stopwatch count as stopped here, without stopping it. */
  state: Stopwatch['state'] | 'idle';
  startAt: number;
  endAt: number | null;
  hasPickedEnd: boolean;
  startError?: string;
  endError?: string;
  changeStart: (startAt: number) => void;
  changeEnd: (endAt: number | null) => void;
  /** Like `changeStart` and `changeEnd`, for a picker's result, whose day may need correcting. */
  pickStart: (pickedAt: number) => void;
  pickEnd: (pickedAt: number, shownAt: number) => void;
  /** Starts the stopwatch, or resumes it. */
  runStopwatch: (side?: NursingSide) => void;
}

/** Joins the form's times with those of the stopwatch. */
export function useEditorTiming({
  source,
  isSaved,
  stopwatch,
  form,
  getContext,
}: EventEditor): EditorTiming {
  const stopwatchService = useStopwatchService();
  const startStopwatch = useStartStopwatch();
  const { resumeTiming } = useStopwatchControls();
  const start = useController({ control: form.control, name: 'startAt' });
  const end = useController({ control: form.control, name: 'endAt' });

  const startAt = stopwatch ? getStoredSpan(stopwatch).startAt : start.field.value;
  const endAt =
    end.field.value ?? (stopwatch?.state === 'stopped' ? getStoredSpan(stopwatch).endAt : null);

  function validateTimes(): void {
    // A missing end is an error only once Save has been pressed.
    const isEndChecked = form.getValues('endAt') !== null || end.fieldState.invalid;
    void form.trigger(isEndChecked ? ['startAt', 'endAt'] : 'startAt');
  }

  async function moveStopwatchStart(nextStartAt: number): Promise<void> {
    const message = findStopwatchStartError(nextStartAt, getContext());
    if (message) return form.setError('startAt', { message });
    await stopwatchService.moveStart(nextStartAt);
    form.clearErrors(['startAt', 'endAt']);
  }

  function changeStart(nextStartAt: number): void {
    if (stopwatch) return reportFailure(moveStopwatchStart(nextStartAt));
    // Without seconds, the duration of a new event matches the times that its rows show.
    start.field.onChange(isSaved ? nextStartAt : floorToMinute(nextStartAt));
    validateTimes();
  }

  function changeEnd(nextEndAt: number | null): void {
    end.field.onChange(nextEndAt);
    validateTimes();
  }

  function pickStart(pickedAt: number): void {
    const pick = { pickedAt, shownAt: startAt, now: getContext().now };
    changeStart(EDITOR_LAYOUTS[source.kind].mayStartInFuture ? pickedAt : resolvePickedTime(pick));
  }

  function pickEnd(pickedAt: number, shownAt: number): void {
    changeEnd(resolvePickedEnd({ pickedAt, shownAt, now: getContext().now }, startAt));
  }

  function resetTimedFields(): void {
    form.resetField('startAt');
    form.resetField('endAt');
    if (source.kind === 'nursing') form.resetField('breastSide');
  }

  function runStopwatch(side?: NursingSide): void {
    if (stopwatch) {
      resumeTiming(side);
      resetTimedFields();
    } else if (source.stopwatchKind) {
      const hasChosenStart = startAt !== source.content.startAt && !start.fieldState.invalid;
      const options = { side, startAt: hasChosenStart ? startAt : undefined };
      void startStopwatch(source.stopwatchKind, options).then(
        (isRunning) => isRunning && resetTimedFields(),
      );
    }
  }

  return {
    state: stopwatch && endAt !== null ? 'stopped' : (stopwatch?.state ?? 'idle'),
    startAt,
    endAt,
    hasPickedEnd: end.field.value !== null,
    startError: start.fieldState.error?.message,
    endError: end.fieldState.error?.message,
    changeStart,
    changeEnd,
    pickStart,
    pickEnd,
    runStopwatch,
  };
}
