import {
  BREAST_SIDES,
  type CareEvent,
  DIAPER_KINDS,
  EVENT_TYPES,
  NURSING_SIDES,
} from '../../src/domain/events/careEvent';
import { EVENT_LIMITS } from '../../src/domain/events/eventLimits';
import type { TimeInterval } from '../../src/domain/time/interval';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/time/units';
import { GROWTH_MEASURES } from '../../src/domain/units/growth';

/** A description, and the fields that replace those of a valid event. */
type EventFixture = [description: string, overrides: Record<string, unknown>];

const START_AT = Date.UTC(2024, 4, 1);
const MAX_SPAN_MS = EVENT_LIMITS.maxSpanDays * DAY_MS;

/** The content of the event that a fixture's overrides are applied to. */
export const FIXTURE_CONTENT = { type: 'memo', startAt: START_AT } as const;

const NUMBER_RANGES = Object.entries({
  ...GROWTH_MEASURES,
  amountMl: { minimum: EVENT_LIMITS.minAmountMl, maximum: EVENT_LIMITS.maxAmountMl },
  leftMs: { minimum: 0, maximum: MAX_SPAN_MS },
  rightMs: { minimum: 0, maximum: MAX_SPAN_MS },
  startAt: { minimum: EVENT_LIMITS.minInstant, maximum: EVENT_LIMITS.maxInstant },
});
const TEXT_LENGTHS = Object.entries({
  medicineName: EVENT_LIMITS.maxMedicineNameLength,
  dose: EVENT_LIMITS.maxDoseLength,
  note: EVENT_LIMITS.maxNoteLength,
});
const ENUM_VALUES = Object.entries<readonly string[]>({
  type: EVENT_TYPES,
  breastSide: BREAST_SIDES,
  lastSide: NURSING_SIDES,
  diaperKind: DIAPER_KINDS,
});

export function buildPauses(count: number): TimeInterval[] {
  return Array.from({ length: count }, (_, index) => ({
    startAt: START_AT + 2 * index * SECOND_MS,
    endAt: START_AT + (2 * index + 1) * SECOND_MS,
  }));
}

/** The content that costs the rules the most expressions to validate. */
export const LARGEST_CONTENT = {
  ...FIXTURE_CONTENT,
  endAt: START_AT + HOUR_MS,
  pauses: buildPauses(8),
  amountMl: 118.28,
  breastSide: 'both',
  leftMs: 1,
  rightMs: 1,
  lastSide: 'right',
  diaperKind: 'dry',
  medicineName: 'Vitamin D',
  dose: '1 drop',
  note: 'Settled quickly',
  weightKg: 4.2,
  lengthCm: 55,
  headCm: 38,
} satisfies Partial<CareEvent>;

export const VALID_EVENT_FIXTURES: EventFixture[] = [
  ['every field set', LARGEST_CONTENT],
  ['the longest span', { endAt: START_AT + MAX_SPAN_MS }],
  ['the deleted flag', { deleted: true }],
  ['a note of several lines', { note: 'First\nSecond\r\nThird' }],
  ['the lowest version', { updatedAt: EVENT_LIMITS.minInstant }],
  ...NUMBER_RANGES.flatMap(([field, { minimum, maximum }]): EventFixture[] => [
    [`the minimum ${field}`, { [field]: minimum }],
    [`the maximum ${field}`, { [field]: maximum }],
  ]),
  ...TEXT_LENGTHS.flatMap(([field, maxLength]): EventFixture[] => [
    [`a ${field} of ${maxLength} Korean letters`, { [field]: '한'.repeat(maxLength) }],
    [`a ${field} of ${maxLength} emoji`, { [field]: '🍼'.repeat(maxLength) }],
  ]),
  ...ENUM_VALUES.flatMap(([field, values]) =>
    values.map((value): EventFixture => [
      `${field} ${value}`,
      { [field]: value, endAt: START_AT + 1 },
    ]),
  ),
];

export const INVALID_EVENT_FIXTURES: EventFixture[] = [
  ['an unknown field', { plan: 'premium' }],
  ['a missing field', { note: undefined }],
  ['an unknown field in place of a known one', { note: undefined, plan: 'premium' }],
  ['a forged createdBy', { createdBy: 'another-user' }],
  ['an id with an underscore', { id: 'event_1' }],
  ['an empty opId', { opId: '' }],
  ['a numeric opId', { opId: 1 }],
  ['a fractional updatedAt', { updatedAt: START_AT + 0.5 }],
  ['an updatedAt below the minimum', { updatedAt: 0 }],
  ['a deleted flag that is text', { deleted: 'false' }],
  ['a null type', { type: null }],
  ['a null startAt', { startAt: null }],
  ['a fractional startAt', { startAt: START_AT + 0.5 }],
  ['an endAt equal to startAt', { endAt: START_AT }],
  ['an endAt before startAt', { endAt: START_AT - 1 }],
  ['a span over the maximum', { endAt: START_AT + MAX_SPAN_MS + 1 }],
  ['a sleep without endAt', { type: 'sleep' }],
  ['an amountMl that is NaN', { amountMl: NaN }],
  ['a fractional leftMs', { leftMs: 0.5 }],
  ['null pauses', { pauses: null }],
  ['pauses that are a map', { pauses: {} }],
  ['a pause that is text', { pauses: ['ab'] }],
  ['a pause with an unknown field', { pauses: [{ startAt: START_AT, endAt: START_AT, note: '' }] }],
  ['too many pauses', { pauses: buildPauses(EVENT_LIMITS.maxPauseCount + 1) }],
  ...Array.from({ length: 9 }, (_, index): EventFixture => [
    `a pause without endAt at index ${index}`,
    { pauses: [...buildPauses(index), { startAt: START_AT, endAt: null }] },
  ]),
  ...NUMBER_RANGES.flatMap(([field, { minimum, maximum }]): EventFixture[] => [
    [`${field} below the minimum`, { [field]: Math.ceil(minimum) - 1 }],
    [`${field} above the maximum`, { [field]: maximum + 1 }],
    [`${field} as text`, { [field]: String(maximum) }],
  ]),
  ...TEXT_LENGTHS.flatMap(([field, maxLength]): EventFixture[] => [
    [`an empty ${field}`, { [field]: '' }],
    [`a ${field} of ${maxLength + 1} letters`, { [field]: 'a'.repeat(maxLength + 1) }],
    [`a numeric ${field}`, { [field]: 1 }],
  ]),
  ...ENUM_VALUES.map(([field]): EventFixture => [`an unknown ${field}`, { [field]: 'other' }]),
];

/** Returns `fields` with `overrides` applied. An undefined override removes its field. */
export function applyOverrides(fields: object, overrides: object): Record<string, unknown> {
  const entries = Object.entries({ ...fields, ...overrides });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
