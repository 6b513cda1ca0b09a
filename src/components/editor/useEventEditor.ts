import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { usePreferences } from '../../context/account';
import { usePorts } from '../../context/app';
import { createEditorSchema } from '../../domain/editor/editorSchema';
import type { EditorSource } from '../../domain/editor/editorSource';
import {
  type EditorContext,
  type EditorValues,
  fillFromStopwatch,
  toEditorValues,
} from '../../domain/editor/editorValues';
import type { EventContent } from '../../domain/events/careEvent';
import type { Stopwatch } from '../../domain/stopwatch/stopwatch';
import { getStopwatchContent } from '../../domain/stopwatch/stopwatchContent';

export interface EventEditor {
  source: EditorSource;
  isSaved: boolean;
  /** While there is one, it holds the start, and the end unless the form has a picked `endAt`. */
  stopwatch: Stopwatch | null;
  form: UseFormReturn<EditorValues, unknown, EventContent>;
  /** Reads the clock: call it in handlers, not while rendering. */
  getContext: () => EditorContext;
}

export function useEventEditor(source: EditorSource, stopwatch: Stopwatch | null): EventEditor {
  const { clock } = usePorts();
  const units = usePreferences();
  const isSaved = source.createdBy !== null;
  const [defaultValues] = useState(() =>
    toEditorValues({ ...source.content, note: (stopwatch ?? source.content).note }, units),
  );

  function getContext(): EditorContext {
    const now = clock.getTime();
    const base = stopwatch
      ? { ...getStopwatchContent(stopwatch, now), amountMl: source.content.amountMl }
      : source.content;
    return { kind: source.kind, base, isSaved, units, now };
  }

  const form = useForm<EditorValues, unknown, EventContent>({
    defaultValues,
    resolver: (values, formContext, options) => {
      const context = getContext();
      const resolveValues = valibotResolver(createEditorSchema(context));
      return resolveValues(
        stopwatch ? fillFromStopwatch(values, context.base) : values,
        formContext,
        options,
      );
    },
  });

  return { source, isSaved, stopwatch, form, getContext };
}
