import * as v from 'valibot';

/** An identifier that is safe as a Firestore path segment and as half of a `{babyId}_{userId}` key. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,128}$/));
