import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '../../domain/time/dateFormatter';

export function getLocale(): LocaleSettings {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // expo-localization numbers weekdays from 1, for Sunday.
  return {
    languageTag,
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
