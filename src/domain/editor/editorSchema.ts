import * as v from 'valibot';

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
): v.GenericSchema<EditorValues, EventContent> {
  return v.pipe(
    editorValuesSchema,
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const input: Record<string, unknown> = dataset.value;
      for (const [key, message] of listFieldErrors(dataset.value, context)) {
        if (!message) continue;
        addIssue({
          message,
          path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
        });
      }
    }),
    v.transform((values) => toEditedContent(values, context)),
  );
}
