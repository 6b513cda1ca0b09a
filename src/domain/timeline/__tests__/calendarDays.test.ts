import { buildEvent } from '../../../../test/support/buildEvent';
import { buildSleep, FORMAT, getInstant, TODAY } from '../../totals/__tests__/fixtures';
import {
  describeSelectedDay,
  getDayMark,
  getMonthStart,
  listMonthDays,
  listWeekDays,
  shiftWeek,
} from '../calendarDays';

test.each([
  [0, '2024-05-12'],
  [1, '2024-05-13'],
  [6, '2024-05-11'],
])('with first weekday %i, the week starts on %s', (firstWeekday, expectedDay) => {
  expect(listWeekDays(TODAY, firstWeekday)[0]).toBe(expectedDay);
});

test('February of a leap year ends on the 29th', () => {
  expect(listMonthDays('2024-02-10').at(-1)).toBe('2024-02-29');
});

test('the month after 31 January is February', () => {
  expect(getMonthStart('2024-01-31', 1)).toBe('2024-02-01');
});

test('moving a week forward from the past stops at today', () => {
  expect(shiftWeek('2024-05-12', 1, TODAY)).toBe(TODAY);
});

test('marks both days of a night’s sleep and the day of an appointment', () => {
  const events = [
    buildSleep(getInstant('22:00', -1), getInstant('06:00')),
    buildEvent({ type: 'doctor', startAt: getInstant('10:00', 2) }),
  ];
  expect(listWeekDays(TODAY, 1).map((day) => getDayMark(events, day))).toEqual([
    'none',
    'none',
    'records',
    'records',
    'none',
    'doctor',
    'none',
  ]);
});

test('a day of another year has the year in its subtitle', () => {
  expect(describeSelectedDay('2023-12-28', TODAY, FORMAT)).toEqual({
    title: '28 Dec',
    subtitle: expect.stringMatching(/28 December · 2023$/),
  });
});
