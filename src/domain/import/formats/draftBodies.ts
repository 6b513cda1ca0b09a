import type { DiaperKind, EventType } from '../../events/careEvent';
import { getSum } from '../../math/statistics';
import { createSideFields, type SideFields } from '../../stopwatch/nursingSides';
import { roundDecimal } from '../../text/decimal';
import { formatVolume } from '../../units/volume';
import { cleanCellText, findByKeyword, toSentenceCase } from '../cellText';
import { isAmountInRange, isMedicationTooLong } from '../contentLimits';
import type { DraftBody, MilkType } from '../importFormat';
import { normalizeQuantityText } from '../quantities';
import { toSingleLine } from '../../text/singleLine';

const MILK_TYPES_BY_KEYWORD: Record<string, MilkType> = {
  formula: 'formula',
  breastmilk: 'breastMilk',
};

const DIAPER_KINDS_BY_KEYWORD: Record<string, DiaperKind> = {
  wet: 'wet',
  pee: 'wet',
  dirty: 'dirty',
  poo: 'dirty',
  mixed: 'mixed',
  both: 'mixed',
  peeandpoo: 'mixed',
  dry: 'dry',
  clean: 'dry',
};

const ACTIVITY_TYPES_BY_KEYWORD: Record<string, EventType> = {
  tummytime: 'tummyTime',
  bath: 'bath',
  bathtime: 'bath',
  play: 'play',
  playtime: 'play',
  snack: 'snack',
  doctor: 'doctor',
  doctorvisit: 'doctor',
};

/** An activity for which the app has no type becomes a memo that starts with `name`. */
export function createActivityBody(name: string, details: readonly string[]): DraftBody {
  const type = findByKeyword(ACTIVITY_TYPES_BY_KEYWORD, name);
  return type
    ? { fields: { type }, details }
    : { fields: { type: 'memo' }, details: [toSentenceCase(name), ...details] };
}

export function createBottleBody(milkName: string, amountMl: number | null): DraftBody {
  const type = findByKeyword(MILK_TYPES_BY_KEYWORD, milkName);
  if (type) return { fields: { type, amountMl }, details: amountMl === null ? ['Bottle'] : [] };
  return {
    fields: { type: 'memo' },
    details: ['Bottle', milkName.toLowerCase(), amountMl ? formatVolume(amountMl, 'ml') : ''],
    warning: 'Kept as a memo, because the bottle is not marked as formula or breast milk.',
  };
}

export function createDiaperBody(status: string, details: readonly string[]): DraftBody {
  const diaperKind = findByKeyword(DIAPER_KINDS_BY_KEYWORD, status) ?? null;
  return {
    fields: { type: 'diaper', diaperKind },
    details: (diaperKind ? details : [status, ...details]).map(toSentenceCase),
  };
}

export function createMedicationBody(name: string, doseText: string): DraftBody {
  const medicineName = toSingleLine(cleanCellText(name));
  const dose = normalizeQuantityText(doseText);
  if (isMedicationTooLong(medicineName, dose)) {
    return {
      fields: { type: 'medication' },
      details: [medicineName, dose],
      warning: 'The medicine and dose are kept in the note, because one of them is too long.',
    };
  }
  return {
    fields: { type: 'medication', medicineName: medicineName || null, dose: dose || null },
    details: [],
  };
}

/** `totalMl` defaults to the sum of `sideAmounts`. */
export function createPumpingBody(
  sideAmounts: readonly { label: string; amountMl: number | null }[],
  totalMl: number | null = null,
): DraftBody {
  const amountMl =
    totalMl || roundDecimal(getSum(sideAmounts.map((side) => side.amountMl ?? 0)), 3);
  const sideDetails = sideAmounts.flatMap((side) =>
    side.amountMl ? [`${side.label} ${formatVolume(side.amountMl, 'ml')}`] : [],
  );
  const details = sideDetails.length > 1 ? sideDetails : [];
  if (amountMl === 0) return { fields: { type: 'pumping' }, details };
  if (isAmountInRange(amountMl)) return { fields: { type: 'pumping', amountMl }, details };
  return {
    fields: { type: 'pumping' },
    details: [formatVolume(amountMl, 'ml'), ...details],
    warning: 'The amount is kept in the note, because it is out of range.',
  };
}

/** No export says on which side a session with both sides ended. */
export function toSideFields(leftMs: number | null, rightMs: number | null): SideFields {
  if (leftMs && rightMs) return { breastSide: 'both', leftMs, rightMs, lastSide: null };
  if (leftMs) return createSideFields('left', leftMs, 0);
  if (rightMs) return createSideFields('right', rightMs, 0);
  return { breastSide: null, leftMs: null, rightMs: null, lastSide: null };
}

export function addDetails(body: DraftBody, details: readonly string[]): DraftBody {
  return { ...body, details: body.details.concat(details) };
}
