import * as v from 'valibot';

import { buildEvent } from '../../../../test/support/buildEvent';
import type { CareEvent } from '../../events/careEvent';
import { decodeEvent, encodeEvent, eventTupleSchema } from '../eventTuple';

const START_AT = Date.UTC(2025, 0, 1);

const OPTIONAL_FIELDS = {
  endAt: START_AT + 9,
  pauses: [{ startAt: START_AT + 1, endAt: START_AT + 2 }],
  amountMl: 118.28,
  breastSide: 'both',
  leftMs: 0,
  rightMs: 7,
  lastSide: 'right',
  diaperKind: 'mixed',
  medicineName: 'Vitamin D',
  dose: '1 drop',
  note: '"첫" laugh\n😄',
  weightKg: 5.35,
  lengthCm: 58,
  headCm: 39.5,
  deleted: true,
} satisfies Partial<CareEvent>;

test.each(Object.entries(OPTIONAL_FIELDS))('%s survives storage', (field, value) => {
  const event = buildEvent({ type: 'memo', startAt: START_AT, [field]: value });
  const tuple = v.parse(eventTupleSchema, JSON.parse(JSON.stringify(encodeEvent(event))));
  expect(decodeEvent(tuple, event.babyId)).toEqual(event);
});

test('format 1 leaves out trailing empty fields', () => {
  const event = buildEvent({ id: 'a', type: 'formula', startAt: START_AT, amountMl: 120 });
  expect(encodeEvent(event)).toEqual([
    'a',
    ['formula', START_AT, null, 120],
    'user-1',
    START_AT,
    'op-1',
    0,
  ]);
});
