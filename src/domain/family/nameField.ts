import * as v from 'valibot';

import { MAX_NAME_LENGTH } from './baby';
import { toSingleLine } from '../text/singleLine';

/** The form field for the name of a person or a baby. */
export function createNameField(emptyMessage: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(toSingleLine),
    v.nonEmpty(emptyMessage),
    v.maxCodePoints(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  );
}
