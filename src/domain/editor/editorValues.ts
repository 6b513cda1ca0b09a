import * as v from 'valibot';

import { BREAST_SIDES, DIAPER_KINDS, type EventContent } from '../events/careEvent';
import type { EventKind } from '../events/eventKinds';
import type { Preferences } from '../preferences/preferences';
import type { GrowthField } from '../units/growth';
import { finiteNumberSchema } from '../validation/baseSchemas';
import {
  formatQuantity,
  getAmountQuantity,
  getGrowthQuantity,
  type ParsedQuantity,
  parseQuantity,
  type Quantity,
  WEIGHT_OUNCES,
} from './quantities';

/** What the form holds. Numbers are text as typed, in the user's units. */
export const editorValuesSchema = v.object({
  startAt: finiteNumberSchema,
  endAt: v.nullable(finiteNumberSchema),
  amount: v.string(),
  breastSide: v.nullable(v.picklist(BREAST_SIDES)),
  diaperKind: v.nullable(v.picklist(DIAPER_KINDS)),
  medicineName: v.string(),
  dose: v.string(),
  note: v.string(),
  weightKg: v.string(),
  weightOunces: v.string(),
  lengthCm: v.string(),
  headCm: v.string(),
});
export type EditorValues = v.InferOutput<typeof editorValuesSchema>;

export type QuantityField = 'amount' | 'weightOunces' | GrowthField;
export type EditorTextField = QuantityField | 'medicineName' | 'dose' | 'note';

export type EditorUnits = Pick<Preferences, 'volumeUnit' | 'growthSystem'>;

export interface EditorContext {
  kind: EventKind;
  /** What the form started from: a saved event, a stopwatch's event, or likely values. */
  base: EventContent;
  isSaved: boolean;
  units: EditorUnits;
  now: number;
}

export function toEditorValues(content: EventContent, units: EditorUnits): EditorValues {
  const formatGrowthField = (field: GrowthField): string =>
    formatQuantity(content[field], getGrowthQuantity(field, units.growthSystem));
  return {
    startAt: content.startAt,
    endAt: content.endAt,
    amount: formatQuantity(content.amountMl, getAmountQuantity(units.volumeUnit)),
    breastSide: content.breastSide,
    diaperKind: content.diaperKind,
    medicineName: content.medicineName ?? '',
    dose: content.dose ?? '',
    note: content.note ?? '',
    weightKg: formatGrowthField('weightKg'),
    weightOunces: '',
    lengthCm: formatGrowthField('lengthCm'),
    headCm: formatGrowthField('headCm'),
  };
}

/** Takes the times and the side from `timed`, a stopwatch's event. A picked end is kept. */
export function fillFromStopwatch(values: EditorValues, timed: EventContent): EditorValues {
  return {
    ...values,
    startAt: timed.startAt,
    endAt: values.endAt ?? timed.endAt,
    breastSide: timed.breastSide ?? values.breastSide,
  };
}

/** Untouched text keeps `storedValue`, which converting there and back would round. */
function parseEditedQuantity(
  text: string,
  storedValue: number | null,
  quantity: Quantity,
  addend = 0,
): ParsedQuantity {
  const isUntouched = addend === 0 && text === formatQuantity(storedValue, quantity);
  return isUntouched ? { value: storedValue } : parseQuantity(text, quantity, addend);
}

export function parseQuantities(
  values: EditorValues,
  { base, units }: EditorContext,
): Record<QuantityField, ParsedQuantity> {
  const parseGrowthField = (field: GrowthField, addend?: number): ParsedQuantity =>
    parseEditedQuantity(
      values[field],
      base[field],
      getGrowthQuantity(field, units.growthSystem),
      addend,
    );
  const weightOunces = parseQuantity(values.weightOunces, WEIGHT_OUNCES);
  return {
    amount: parseEditedQuantity(values.amount, base.amountMl, getAmountQuantity(units.volumeUnit)),
    weightKg: parseGrowthField('weightKg', weightOunces.value ?? 0),
    weightOunces,
    lengthCm: parseGrowthField('lengthCm'),
    headCm: parseGrowthField('headCm'),
  };
}
