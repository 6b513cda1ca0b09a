import * as v from 'valibot';

import { createRecordSchema, finiteNumberSchema, integerSchema } from '../baseSchemas';

test.each([Infinity, -Infinity, NaN])('finiteNumberSchema rejects %d', (value) => {
  expect(v.is(finiteNumberSchema, value)).toBe(false);
});

test.each([1.5, 2 ** 53, Infinity])('integerSchema rejects %d', (value) => {
  expect(v.is(integerSchema, value)).toBe(false);
});

test('a record schema accepts an object', () => {
  expect(v.parse(createRecordSchema(v.string()), { key: 'value' })).toEqual({ key: 'value' });
});

test('a record schema rejects an array', () => {
  expect(v.is(createRecordSchema(v.string()), [])).toBe(false);
});
