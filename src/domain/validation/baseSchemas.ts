import * as v from 'valibot';

/** `v.number()` alone accepts Infinity, which JSON stores as null. */
export const finiteNumberSchema = v.pipe(v.number(), v.finite());

export const integerSchema = v.pipe(v.number(), v.safeInteger());

/** A map by string keys. `v.record()` alone accepts an array. */
export function createRecordSchema<Value>(
  valueSchema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Record<string, Value>> {
  return v.pipe(
    v.unknown(),
    v.check((input) => !Array.isArray(input), 'Expected Object but received Array'),
    v.record(v.string(), valueSchema),
  );
}
