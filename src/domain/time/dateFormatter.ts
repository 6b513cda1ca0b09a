import { type DayKey, getDayStart, shiftDay, toDayKey } from './calendarDay';
import { MINUTE_MS } from './units';

export interface LocaleSettings {
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
}

const NO_BREAK_SPACE = '\u00a0';

const DAY_STYLES = {
  weekday: { weekday: 'short' },
  short: { day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface DateFormatter {
  locale: LocaleSettings;
  /** "17:00" or "5:00 PM", with a no-break space. */
  formatTime: (instant: number) => string;
  formatDay: (day: DayKey, style: keyof typeof DAY_STYLES) => string;
  /** "Today", "Yesterday", "Tomorrow", "7 Jan", or with the year when it is not that of `now`. */
  formatRelativeDay: (day: DayKey, now: number) => string;
  /** "Yesterday, 23:40". */
  formatDayAndTime: (instant: number, now: number) => string;
}

export function createDateFormatter(locale: LocaleSettings): DateFormatter {
  const formats = new Map<string, Intl.DateTimeFormat>();

  // Intl.DateTimeFormat is slow to construct and captures the time zone. Cached instances
  // therefore use UTC, and `instant` is shifted by the device's current offset for it.
  function formatInstant(
    instant: number,
    style: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const format =
      formats.get(style) ??
      new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' });
    formats.set(style, format);
    return format.format(instant - new Date(instant).getTimezoneOffset() * MINUTE_MS);
  }

  function formatTime(instant: number): string {
    return formatInstant(
      instant,
      'time',
      locale.uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    ).replace(/\s/g, NO_BREAK_SPACE);
  }

  function formatDay(day: DayKey, style: keyof typeof DAY_STYLES): string {
    return formatInstant(getDayStart(day), style, DAY_STYLES[style]);
  }

  function formatRelativeDay(day: DayKey, now: number): string {
    const today = toDayKey(now);
    if (day === today) return 'Today';
    if (day === shiftDay(today, -1)) return 'Yesterday';
    if (day === shiftDay(today, 1)) return 'Tomorrow';
    return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
  }

  function formatDayAndTime(instant: number, now: number): string {
    return `${formatRelativeDay(toDayKey(instant), now)}, ${formatTime(instant)}`;
  }

  return { locale, formatTime, formatDay, formatRelativeDay, formatDayAndTime };
}
