import * as v from 'valibot';

import { createTextSchema } from '../text/textLength';
import { SECOND_MS } from '../time/units';

export const MIN_RECORDING_MS = SECOND_MS;
export const MAX_RECORDING_MS = 120 * SECOND_MS;
const MAX_NAME_LENGTH = 20;

export const recordingNameSchema = v.pipe(
  v.string(),
  v.normalize(),
  v.trim(),
  createTextSchema(MAX_NAME_LENGTH, `Enter a name of 1 to ${MAX_NAME_LENGTH} characters.`),
);
