import { runInTimeZone } from '../../../../test/support/timeZone';
import { createDateFormatter } from '../dateFormatter';
import { formatDuration, formatTimeAgo, formatTimer } from '../duration';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units';
import { TEST_LOCALE } from '../../../../test/support/testLocale';

const instant = Date.parse('2026-03-10T17:05Z');

test.each([
  [true, /^17:05$/],
  [false, /^5:05\spm$/],
])('uses24HourClock %s overrides the convention of the locale', (uses24HourClock, expected) =>
  runInTimeZone('UTC', () => {
    expect(createDateFormatter({ ...TEST_LOCALE, uses24HourClock }).formatTime(instant)).toMatch(
      expected,
    );
  }),
);

test('a formatter follows a change of time zone', () => {
  const { formatTime } = createDateFormatter(TEST_LOCALE);
  const times = ['UTC', 'Asia/Seoul'].map((zone) => runInTimeZone(zone, () => formatTime(instant)));
  expect(times).toEqual(['17:05', '02:05']);
});

test.each([
  ['2026-03-09', 'Yesterday'],
  ['2026-03-01', '1 Mar'],
  ['2025-03-01', '1 Mar 2025'],
])('on 2026-03-10, %s is "%s"', (day, expected) =>
  runInTimeZone('UTC', () => {
    expect(createDateFormatter(TEST_LOCALE).formatRelativeDay(day, instant)).toBe(expected);
  }),
);

test.each([
  [45_000, '45 s'],
  [3 * HOUR_MS, '3 h'],
  [108 * MINUTE_MS + 59_000, '1 h 48 min'],
])('a duration of %d ms is "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [30 * MINUTE_MS, '30 min ago'],
  [3 * DAY_MS, '3 days ago'],
])('%d ms in the past is "%s"', (elapsedMs, expected) => {
  expect(formatTimeAgo(elapsedMs)).toBe(expected);
});

test('a timer never shows a negative time', () => {
  expect(formatTimer(-5000)).toBe('00:00');
});

test('a 12-hour time has a no-break space before its day period', () => {
  const locale = { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0 };
  expect(createDateFormatter(locale).formatTime(Date.parse('2026-03-10T16:05'))).toBe(
    '4:05\u00a0PM',
  );
});
