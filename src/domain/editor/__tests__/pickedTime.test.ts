import { runInTimeZone } from '../../../../test/support/timeZone';
import { getActiveDuration } from '../../events/careEvent';
import { MINUTE_MS } from '../../time/units';
import { resolvePickedEnd, resolvePickedTime, suggestEnd } from '../pickedTime';
import { submitForm } from './submitForm';

const toInstant = (dayOfMonth: number, time: string) =>
  Date.parse(`2026-01-0${dayOfMonth}T${time}`);

describe('a picked start', () => {
  const pickStart = (pickedAt: number, now: number) =>
    resolvePickedTime({ pickedAt, shownAt: now, now });

  test('23:40 picked at 00:20 is yesterday’s', () => {
    expect(pickStart(toInstant(7, '23:40'), toInstant(7, '00:20'))).toBe(toInstant(6, '23:40'));
  });

  test('a time slightly ahead is left for validation to refuse', () => {
    expect(pickStart(toInstant(7, '15:00'), toInstant(7, '14:00'))).toBe(toInstant(7, '15:00'));
  });

  test('a day that was chosen on purpose is kept', () => {
    const pickedAt = toInstant(7, '23:40');
    expect(
      resolvePickedTime({ pickedAt, shownAt: toInstant(6, '23:40'), now: toInstant(7, '00:20') }),
    ).toBe(pickedAt);
  });

  test.each([
    ['01:10', '01:10-05:00'],
    ['01:50', '01:50-04:00'],
  ])('%s picked at 01:20 EST, after clocks went back, is %s', (pickedTime, expectedTime) => {
    runInTimeZone('America/New_York', () => {
      const now = Date.parse('2024-11-03T01:20-05:00');
      expect(pickStart(Date.parse(`2024-11-03T${pickedTime}`), now)).toBe(
        Date.parse(`2024-11-03T${expectedTime}`),
      );
    });
  });

  test('confirming the shown minute keeps its seconds', () => {
    expect(pickStart(toInstant(7, '14:00'), toInstant(7, '14:00:40'))).toBe(
      toInstant(7, '14:00:40'),
    );
  });
});

describe('a picked end', () => {
  const now = toInstant(7, '12:00');

  test('06:00 after a start at 22:00 is the next morning', () => {
    const startAt = toInstant(5, '22:00');
    expect(
      resolvePickedEnd({ pickedAt: toInstant(5, '06:00'), shownAt: startAt, now }, startAt),
    ).toBe(toInstant(6, '06:00'));
  });

  test('an hour before the start is left for validation to refuse', () => {
    const startAt = toInstant(5, '14:00');
    const pickedAt = toInstant(5, '13:00');
    expect(resolvePickedEnd({ pickedAt, shownAt: startAt, now }, startAt)).toBe(pickedAt);
  });

  test('01:50 EDT to 01:10 EST saves as 20 min', () => {
    runInTimeZone('America/New_York', () => {
      const morning = Date.parse('2024-11-03T07:00');
      const startAt = Date.parse('2024-11-03T01:50');
      const endAt = resolvePickedEnd(
        { pickedAt: Date.parse('2024-11-03T01:10'), shownAt: morning, now: morning },
        startAt,
      );
      const { content } = submitForm('sleep', { startAt, endAt }, { now: morning });
      expect(content && getActiveDuration(content)).toBe(20 * MINUTE_MS);
    });
  });

  test('the picker opens on now for last night’s start', () => {
    expect(suggestEnd(toInstant(6, '22:00'), toInstant(7, '06:00'))).toBe(toInstant(7, '06:00'));
  });

  test('the picker opens on the start for an earlier day', () => {
    expect(suggestEnd(toInstant(5, '14:00'), now)).toBe(toInstant(5, '14:00'));
  });
});
