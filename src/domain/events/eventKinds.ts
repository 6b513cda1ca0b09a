import type { EventContent, EventType } from './careEvent';

/** The buttons on Home, in order. The `breastMilk` type has two: nursing and pumped milk. */
export const EVENT_KINDS = [
  'nursing',
  'formula',
  'pumpedMilk',
  'sleep',
  'diaper',
  'medication',
  'pumping',
  'weaning',
  'snack',
  'tummyTime',
  'play',
  'bath',
  'development',
  'doctor',
  'memo',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const TIMED_KINDS = [
  'nursing',
  'formula',
  'pumpedMilk',
  'pumping',
  'sleep',
  'play',
  'tummyTime',
  'bath',
] as const satisfies readonly EventKind[];
export type TimedKind = (typeof TIMED_KINDS)[number];

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  nursing: 'Nursing',
  formula: 'Formula',
  pumpedMilk: 'Pumped milk',
  sleep: 'Sleep',
  diaper: 'Diaper',
  medication: 'Medication',
  pumping: 'Pumping',
  weaning: 'Weaning',
  snack: 'Snack',
  tummyTime: 'Tummy time',
  play: 'Play',
  bath: 'Bath',
  development: 'Development',
  doctor: 'Doctor',
  memo: 'Memo',
};

export function isTimedKind(kind: EventKind): kind is TimedKind {
  return TIMED_KINDS.some((timedKind) => timedKind === kind);
}

export function getEventType(kind: EventKind): EventType {
  return kind === 'nursing' || kind === 'pumpedMilk' ? 'breastMilk' : kind;
}

export function getEventKind({
  type,
  amountMl,
}: Pick<EventContent, 'type' | 'amountMl'>): EventKind {
  if (type !== 'breastMilk') return type;
  return amountMl === null ? 'nursing' : 'pumpedMilk';
}
