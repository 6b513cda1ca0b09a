import * as v from 'valibot';

import { createEventContent, type EventContent } from '../../events/careEvent';
import { type EventKind, getEventType } from '../../events/eventKinds';
import { createEditorSchema } from '../editorSchema';
import {
  type EditorContext,
  type EditorUnits,
  type EditorValues,
  toEditorValues,
} from '../editorValues';

export const NOW = Date.UTC(2026, 0, 7, 15);

interface FormOptions extends Partial<EditorUnits> {
  /** Opens the form on a saved event with these fields. */
  saved?: Partial<EventContent>;
  now?: number;
}

export function buildContext(
  kind: EventKind,
  { saved, now = NOW, ...units }: FormOptions = {},
): EditorContext {
  return {
    kind,
    base: createEventContent({ type: getEventType(kind), startAt: now, ...saved }),
    isSaved: saved !== undefined,
    units: { volumeUnit: 'ml', growthSystem: 'metric', ...units },
    now,
  };
}

/** Opens the form of `kind`, applies `changes` and validates it. */
export function submitForm(kind: EventKind, changes: Partial<EditorValues>, options?: FormOptions) {
  const context = buildContext(kind, options);
  const result = v.safeParse(createEditorSchema(context), {
    ...toEditorValues(context.base, context.units),
    ...changes,
  });
  const issues = result.issues ?? [];
  return {
    content: result.success ? result.output : undefined,
    errors: Object.fromEntries(issues.map((issue) => [String(v.getDotPath(issue)), issue.message])),
  };
}
