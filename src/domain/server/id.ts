import * as z from 'zod/mini';

/** An identifier that is safe as a Firestore path segment and as half of a `{babyId}_{userId}` key. */
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9-]{1,128}$/));
