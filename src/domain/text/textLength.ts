import * as v from 'valibot';

/** Counts Unicode code points, the unit that forms, functions and security rules all use. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A string of 1 to `maxLength` code points. `message` is the error for any other length. */
export function createTextSchema(maxLength: number, message?: string): v.GenericSchema<string> {
  return v.pipe(v.string(), v.nonEmpty(message), v.maxCodePoints(maxLength, message));
}
