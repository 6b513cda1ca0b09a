import { buildEvent } from '../../../../test/support/buildEvent';
import { findLastCare, findNextAppointment } from '../lastCare';

const startAt = Date.parse('2026-03-10T16:00Z');
const endAt = Date.parse('2026-03-10T16:30Z');

test('the last feed counts from its start', () => {
  expect(findLastCare([buildEvent({ type: 'breastMilk', startAt, endAt })]).feedStartAt).toBe(
    startAt,
  );
});

test('pumping is not a feed', () => {
  expect(findLastCare([buildEvent({ type: 'pumping', startAt, endAt })]).feedStartAt).toBeNull();
});

test('the last sleep counts from the latest end, also when sleeps overlap', () => {
  const sleeps = [
    buildEvent({ type: 'sleep', startAt, endAt }),
    buildEvent({ type: 'sleep', startAt: startAt + 1000, endAt: endAt - 1000 }),
  ];
  expect(findLastCare(sleeps).sleepEndAt).toBe(endAt);
});

test('an appointment that has begun is no longer upcoming', () => {
  const appointments = [
    buildEvent({ type: 'doctor', startAt }),
    buildEvent({ type: 'doctor', startAt: endAt }),
  ];
  expect(findNextAppointment(appointments, startAt)).toBe(appointments[1]);
});
