import { type CareEvent, isFeed } from '../events/careEvent';

interface LastCare {
  feedStartAt: number | null;
  sleepEndAt: number | null;
  diaperAt: number | null;
}

function findLatest(instants: number[]): number | null {
  return instants.length > 0 ? Math.max(...instants) : null;
}

/** Time since a feed counts from its start; time since a sleep counts from its end. */
export function findLastCare(events: readonly CareEvent[]): LastCare {
  const sleeps = events.filter(({ type }) => type === 'sleep');
  const diapers = events.filter(({ type }) => type === 'diaper');
  return {
    feedStartAt: findLatest(events.filter(isFeed).map(({ startAt }) => startAt)),
    sleepEndAt: findLatest(sleeps.map(({ startAt, endAt }) => endAt ?? startAt)),
    diaperAt: findLatest(diapers.map(({ startAt }) => startAt)),
  };
}

/** `events` must be sorted by `startAt`. */
export function findNextAppointment(
  events: readonly CareEvent[],
  now: number,
): CareEvent | undefined {
  return events.find(({ type, startAt }) => type === 'doctor' && startAt > now);
}
