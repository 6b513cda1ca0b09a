import { type BreastSide, type EventContent, getActiveDuration } from '../events/careEvent';
import { createSideFields, type SideFields } from '../stopwatch/nursingSides';
import { clipIntervals } from '../time/interval';
import { type EditorContext, type EditorValues, parseQuantities } from './editorValues';
import { toSingleLine } from '../text/singleLine';

/** Returns `text` as it is stored, which is also how its length is counted. */
export function cleanText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Fits the side times of `base` to an edited `breastSide` and `durationMs`. */
export function getEditedSides(
  base: EventContent,
  breastSide: BreastSide | null,
  durationMs: number,
): SideFields {
  const untimedSides = { breastSide, leftMs: null, rightMs: null, lastSide: null };
  if (breastSide !== base.breastSide) return untimedSides;
  const { leftMs, rightMs } = base;
  if (durationMs === getActiveDuration(base) || (leftMs === null && rightMs === null)) {
    return { breastSide, leftMs, rightMs, lastSide: base.lastSide };
  }
  if (durationMs === 0) return { ...untimedSides, lastSide: base.lastSide };
  // The last side absorbs a changed duration: it is the one that a forgotten stopwatch inflates.
  const lastSide = base.lastSide ?? (rightMs ? 'right' : 'left');
  const otherSideMs = Math.min((lastSide === 'left' ? rightMs : leftMs) ?? 0, durationMs);
  return createSideFields(lastSide, durationMs - otherSideMs, otherSideMs);
}

/** Applies valid `values` to the content that the form started from. */
export function toEditedContent(values: EditorValues, context: EditorContext): EventContent {
  const { base } = context;
  const { startAt, endAt } = values;
  const timing = {
    startAt,
    endAt,
    pauses: endAt === null ? [] : clipIntervals(base.pauses, { startAt, endAt }),
  };
  const quantities = parseQuantities(values, context);
  return {
    type: base.type,
    ...timing,
    ...getEditedSides(base, values.breastSide, getActiveDuration(timing)),
    amountMl: quantities.amount.value,
    diaperKind: values.diaperKind,
    medicineName: toSingleLine(values.medicineName) || null,
    dose: toSingleLine(values.dose) || null,
    note: cleanText(values.note) || null,
    weightKg: quantities.weightKg.value,
    lengthCm: quantities.lengthCm.value,
    headCm: quantities.headCm.value,
  };
}
