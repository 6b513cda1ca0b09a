import type { EventContent } from '../events/careEvent';
import { EVENT_LIMITS } from '../events/eventLimits';
import { countCharacters } from '../text/textLength';
import { DAY_MS } from '../time/units';
import { GROWTH_FIELDS, GROWTH_MEASURES, type GrowthField } from '../units/growth';

const { minAmountMl, maxAmountMl, maxSpanDays, maxPauseCount } = EVENT_LIMITS;

export function isAmountInRange(amountMl: number | null): boolean {
  return amountMl === null || (amountMl >= minAmountMl && amountMl <= maxAmountMl);
}

export function isGrowthInRange(field: GrowthField, value: number | null): boolean {
  const { minimum, maximum } = GROWTH_MEASURES[field];
  return value === null || (value >= minimum && value <= maximum);
}

export function exceedsLength(text: string | null, maxLength: number): boolean {
  return text !== null && text.length > maxLength && countCharacters(text) > maxLength;
}

export function isMedicationTooLong(medicineName: string | null, dose: string | null): boolean {
  return (
    exceedsLength(medicineName, EVENT_LIMITS.maxMedicineNameLength) ||
    exceedsLength(dose, EVENT_LIMITS.maxDoseLength)
  );
}

function isSpanInRange({ startAt, endAt }: Pick<EventContent, 'startAt' | 'endAt'>): boolean {
  return (
    Math.min(startAt, endAt ?? startAt) >= EVENT_LIMITS.minInstant &&
    Math.max(startAt, endAt ?? startAt) <= EVENT_LIMITS.maxInstant
  );
}

/**
 * Says, for the user, which limit of `careEventSchema` the `content` exceeds. Running the schema
 * itself on each row would take a third of the preview's time; the event log runs it on import.
 */
export function findLimitViolation(content: EventContent): string | undefined {
  const { startAt, endAt, pauses, leftMs, rightMs } = content;
  if (!isSpanInRange(content) || !pauses.every(isSpanInRange))
    return 'The date is not between 2000 and 2099. Check the year.';
  if (Math.max((endAt ?? startAt) - startAt, leftMs ?? 0, rightMs ?? 0) > maxSpanDays * DAY_MS)
    return `It lasts more than ${maxSpanDays} days.`;
  if (pauses.length > maxPauseCount) return `It has more than ${maxPauseCount} pauses.`;
  if (!isAmountInRange(content.amountMl))
    return `The amount, ${content.amountMl} ml, is not between ${minAmountMl} and ${maxAmountMl} ml.`;
  if (isMedicationTooLong(content.medicineName, content.dose))
    return 'The name of the medicine or its dose is too long.';
  const growthField = GROWTH_FIELDS.find((field) => !isGrowthInRange(field, content[field]));
  return growthField && `${GROWTH_MEASURES[growthField].label} is out of range.`;
}
