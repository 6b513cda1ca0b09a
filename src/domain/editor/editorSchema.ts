import * as z from 'zod/mini';

import type { EventContent } from '../events/careEvent';
import { EVENT_LIMITS } from '../events/eventLimits';
import { countCharacters } from '../text/textLength';
import { cleanText, toEditedContent } from './editedContent';
import { EDITOR_LAYOUTS } from './editorLayouts';
import {
  type EditorContext,
  type EditorValues,
  editorValuesSchema,
  parseQuantities,
  toEditorValues,
} from './editorValues';
import { findEndError, findStartError } from './timeRules';

type FieldError = [field: string, message: string | undefined];

function findLengthError(text: string, maxLength: number): string | undefined {
  const length = countCharacters(cleanText(text));
  return length > maxLength
    ? `Use ${maxLength} characters at most. This has ${length}.`
    : undefined;
}

function listRequiredErrors(
  values: EditorValues,
  { kind, base, isSaved, units }: EditorContext,
): FieldError[] {
  const { required } = EDITOR_LAYOUTS[kind];
  if (!required) return [];
  const isMissingIn = (candidate: EditorValues): boolean =>
    required.fields.every((field) => candidate[field].trim() === '');
  // An imported event can lack a required value. Editing it must not force an invented one.
  const wasMissing = isSaved && isMissingIn(toEditorValues(base, units));
  return isMissingIn(values) && !wasMissing ? [[required.fields[0], required.message]] : [];
}

function listFieldErrors(values: EditorValues, context: EditorContext): FieldError[] {
  return [
    ['startAt', findStartError(values.startAt, context)],
    ['endAt', findEndError(values, context)],
    ['medicineName', findLengthError(values.medicineName, EVENT_LIMITS.maxMedicineNameLength)],
    ['dose', findLengthError(values.dose, EVENT_LIMITS.maxDoseLength)],
    ['note', findLengthError(values.note, EVENT_LIMITS.maxNoteLength)],
    ...Object.entries(parseQuantities(values, context)).map(([field, { error }]): FieldError => [
      field,
      error,
    ]),
    ...listRequiredErrors(values, context),
  ];
}

/** Validates the form's values and turns them into the content to save. */
export function createEditorSchema(
  context: EditorContext,
): z.ZodMiniType<EventContent, EditorValues> {
  const fieldCheck = z.superRefine<EditorValues>((values, refinement) => {
    for (const [field, message] of listFieldErrors(values, context)) {
      if (message) refinement.addIssue({ code: 'custom', path: [field], message });
    }
  });
  return z.pipe(
    editorValuesSchema.check(fieldCheck),
    z.transform((values: EditorValues) => toEditedContent(values, context)),
  );
}
