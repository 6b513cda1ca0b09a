import { buildEvent } from '../../../../test/support/buildEvent';
import type { CareEvent } from '../../events/careEvent';
import { shiftDay } from '../../time/calendarDay';
import { createDateFormatter } from '../../time/dateFormatter';
import type { DisplayFormat } from '../displayFormat';
import { TEST_LOCALE } from '../../../../test/support/testLocale';

/** A Thursday. */
export const TODAY = '2024-05-16';
export const YESTERDAY = '2024-05-15';

export const FORMAT: DisplayFormat = {
  ...createDateFormatter(TEST_LOCALE),
  volumeUnit: 'ml',
  growthSystem: 'metric',
};

/** Returns the instant of the local `time` ("14:00") on the day `dayOffset` days from `TODAY`. */
export const getInstant = (time: string, dayOffset = 0) =>
  Date.parse(`${shiftDay(TODAY, dayOffset)}T${time}`);

export const buildSleep = (startAt: number, endAt: number, fields: Partial<CareEvent> = {}) =>
  buildEvent({ type: 'sleep', startAt, endAt, ...fields });

export const buildBottle = (startAt: number, amountMl = 100) =>
  buildEvent({ type: 'formula', startAt, amountMl });
