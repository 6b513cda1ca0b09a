import * as v from 'valibot';

/** Like `v.parse`, but the error message names every invalid field. */
export function parseValue<Value>(schema: v.GenericSchema<unknown, Value>, input: unknown): Value {
  const result = v.safeParse(schema, input);
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}
