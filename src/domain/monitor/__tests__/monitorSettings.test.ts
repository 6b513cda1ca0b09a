import * as v from 'valibot';

import { DEFAULT_MONITOR_SETTINGS, monitorSettingsSchema } from '../monitorSettings';

test('the recogniser is on by default, at medium sensitivity', () => {
  expect(DEFAULT_MONITOR_SETTINGS).toMatchObject({ isRecogniserOn: true, sensitivity: 'medium' });
});

test.each([
  [4, false],
  [5, true],
  [30, true],
  [31, false],
])('a playMin of %i is valid: %s', (playMin, expected) => {
  expect(v.is(monitorSettingsSchema, { ...DEFAULT_MONITOR_SETTINGS, playMin })).toBe(expected);
});
