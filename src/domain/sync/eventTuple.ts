import * as v from 'valibot';

import { type CareEvent, EVENT_TYPES, type EventContent } from '../events/careEvent';
import type { ImportRecord } from './importRecord';

/** The stored form of content, common fields first. Trailing nulls are left out. */
type ContentTuple = [
  type: EventContent['type'],
  startAt: number,
  endAt?: number | null,
  amountMl?: number | null,
  diaperKind?: EventContent['diaperKind'],
  note?: string | null,
  breastSide?: EventContent['breastSide'],
  leftMs?: number | null,
  rightMs?: number | null,
  lastSide?: EventContent['lastSide'],
  pauses?: EventContent['pauses'] | null,
  medicineName?: string | null,
  dose?: string | null,
  weightKg?: number | null,
  lengthCm?: number | null,
  headCm?: number | null,
];

type RecordTuple = [id: string, content: ContentTuple];

type EventTuple = [
  ...record: RecordTuple,
  createdBy: string,
  updatedAt: number,
  opId: string,
  deleted: 0 | 1,
];

const KNOWN_TYPES = new Set<unknown>(EVENT_TYPES);

// Tuples were validated before they were stored, and thousands are read at start-up, so these
// checks only recognise a damaged structure.
function isRecordTuple(value: unknown): value is unknown[] {
  if (!Array.isArray(value) || !Array.isArray(value[1])) return false;
  return (
    typeof value[0] === 'string' && KNOWN_TYPES.has(value[1][0]) && typeof value[1][1] === 'number'
  );
}

function isEventTuple(value: unknown): boolean {
  return isRecordTuple(value) && typeof value[3] === 'number' && typeof value[4] === 'string';
}

export const eventTupleSchema = v.custom<EventTuple>(isEventTuple);

export const eventTuplesSchema = v.custom<EventTuple[]>(
  (value) => Array.isArray(value) && value.every(isEventTuple),
);

export const recordTuplesSchema = v.custom<RecordTuple[]>(
  (value) => Array.isArray(value) && value.every(isRecordTuple),
);

function encodeContent(content: EventContent): ContentTuple {
  const tuple: ContentTuple = [
    content.type,
    content.startAt,
    content.endAt,
    content.amountMl,
    content.diaperKind,
    content.note,
    content.breastSide,
    content.leftMs,
    content.rightMs,
    content.lastSide,
    content.pauses.length > 0 ? content.pauses : null,
    content.medicineName,
    content.dose,
    content.weightKg,
    content.lengthCm,
    content.headCm,
  ];
  while (tuple.at(-1) === null) tuple.pop();
  return tuple;
}

function decodeContent(tuple: ContentTuple): EventContent {
  return {
    type: tuple[0],
    startAt: tuple[1],
    endAt: tuple[2] ?? null,
    amountMl: tuple[3] ?? null,
    diaperKind: tuple[4] ?? null,
    note: tuple[5] ?? null,
    breastSide: tuple[6] ?? null,
    leftMs: tuple[7] ?? null,
    rightMs: tuple[8] ?? null,
    lastSide: tuple[9] ?? null,
    pauses: tuple[10] ?? [],
    medicineName: tuple[11] ?? null,
    dose: tuple[12] ?? null,
    weightKg: tuple[13] ?? null,
    lengthCm: tuple[14] ?? null,
    headCm: tuple[15] ?? null,
  };
}

export function encodeRecord(event: CareEvent): RecordTuple {
  return [event.id, encodeContent(event)];
}

export function decodeRecord(tuple: RecordTuple): ImportRecord {
  return { id: tuple[0], content: decodeContent(tuple[1]) };
}

export function encodeEvent(event: CareEvent): EventTuple {
  return [
    ...encodeRecord(event),
    event.createdBy,
    event.updatedAt,
    event.opId,
    event.deleted ? 1 : 0,
  ];
}

export function decodeEvent(tuple: EventTuple, babyId: string): CareEvent {
  return Object.assign(decodeContent(tuple[1]), {
    id: tuple[0],
    babyId,
    createdBy: tuple[2],
    updatedAt: tuple[3],
    opId: tuple[4],
    deleted: tuple[5] === 1,
  });
}
