import { subtractIntervals, sumDurations, type TimeInterval } from '../time/interval';

export const EVENT_TYPES = [
  'formula',
  'breastMilk',
  'pumping',
  'sleep',
  'diaper',
  'weaning',
  'snack',
  'medication',
  'development',
  'play',
  'tummyTime',
  'bath',
  'doctor',
  'memo',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const NURSING_SIDES = ['left', 'right'] as const;
export type NursingSide = (typeof NURSING_SIDES)[number];

export const BREAST_SIDES = [...NURSING_SIDES, 'both'] as const;
export type BreastSide = (typeof BREAST_SIDES)[number];

export const DIAPER_KINDS = ['wet', 'dirty', 'mixed', 'dry'] as const;
export type DiaperKind = (typeof DIAPER_KINDS)[number];

/** The fields of an event that a person enters. Instants are epoch milliseconds. */
export interface EventContent {
  type: EventType;
  startAt: number;
  endAt: number | null;
  pauses: TimeInterval[];
  amountMl: number | null;
  breastSide: BreastSide | null;
  leftMs: number | null;
  rightMs: number | null;
  /** The side on which a nursing session ended. */
  lastSide: NursingSide | null;
  diaperKind: DiaperKind | null;
  medicineName: string | null;
  dose: string | null;
  note: string | null;
  weightKg: number | null;
  lengthCm: number | null;
  headCm: number | null;
}

export interface CareEvent extends EventContent {
  id: string;
  babyId: string;
  createdBy: string;
  /** Versions of one event are ordered by (`updatedAt`, `opId`). */
  updatedAt: number;
  opId: string;
  deleted: boolean;
}

/** Returns complete content in which every field absent from `fields` is empty. */
export function createEventContent(
  fields: Pick<EventContent, 'type' | 'startAt'> & Partial<EventContent>,
): EventContent {
  return {
    endAt: null,
    pauses: [],
    amountMl: null,
    breastSide: null,
    leftMs: null,
    rightMs: null,
    lastSide: null,
    diaperKind: null,
    medicineName: null,
    dose: null,
    note: null,
    weightKg: null,
    lengthCm: null,
    headCm: null,
    ...fields,
  };
}

/** Milk that the baby drank. Pumping and solid food are not feeds. */
export function isFeed({ type }: Pick<EventContent, 'type'>): boolean {
  return type === 'formula' || type === 'breastMilk';
}

type EventTiming = Pick<EventContent, 'startAt' | 'endAt' | 'pauses'>;

/** Returns the event's span without its pauses; empty when `endAt` is null. */
export function getActiveIntervals({ startAt, endAt, pauses }: EventTiming): TimeInterval[] {
  return endAt === null ? [] : subtractIntervals({ startAt, endAt }, pauses);
}

export function getActiveDuration(timing: EventTiming): number {
  return sumDurations(getActiveIntervals(timing));
}
