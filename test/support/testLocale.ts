import type { LocaleSettings } from '../../src/domain/time/dateFormatter';

export const TEST_LOCALE: LocaleSettings = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
};
