import { createEventContent } from '../../events/careEvent';
import { formatSavedMessage } from '../savedMessage';

test.each([
  [{ type: 'formula', amountMl: 118.28 }, 'Formula saved · 4 oz'],
  [{ type: 'doctor' }, 'Doctor’s visit saved'],
] as const)('the message for %j is "%s"', (fields, expected) => {
  expect(formatSavedMessage(createEventContent({ ...fields, startAt: 0 }), 'oz')).toBe(expected);
});
