import type { LocaleSettings } from '../../domain/time/dateFormatter';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Browsers expose no clock setting, so the conventions of the locale apply. */
export function getLocale(): LocaleSettings {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const weekInfo = (new Intl.Locale(locale) as LocaleWithWeekInfo).getWeekInfo?.();
  return {
    languageTag: locale,
    uses24HourClock: !hour12,
    firstWeekday: (weekInfo?.firstDay ?? 1) % 7,
  };
}
