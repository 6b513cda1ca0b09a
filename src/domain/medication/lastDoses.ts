import type { CareEvent } from '../events/careEvent';
import { normalizeMedicineName } from './medicineName';

export type DoseEvent = CareEvent & { medicineName: string };

export function isDoseEvent(event: CareEvent): event is DoseEvent {
  return event.type === 'medication' && event.medicineName !== null;
}

/** Returns the latest dose of each medicine in `events` (oldest first), newest first. */
export function listLastDoses(events: readonly CareEvent[]): DoseEvent[] {
  const doseByName = new Map(
    events.filter(isDoseEvent).map((dose) => [normalizeMedicineName(dose.medicineName), dose]),
  );
  return [...doseByName.values()].sort((first, second) => second.startAt - first.startAt);
}

export function findDoseByName(doses: readonly DoseEvent[], name: string): DoseEvent | undefined {
  const normalizedName = normalizeMedicineName(name);
  return doses.find((dose) => normalizeMedicineName(dose.medicineName) === normalizedName);
}

/** Returns the doses whose medicine name contains `query`; all of them for an empty `query`. */
export function filterDosesByName(doses: readonly DoseEvent[], query: string): DoseEvent[] {
  const normalizedQuery = normalizeMedicineName(query);
  return doses.filter((dose) => normalizeMedicineName(dose.medicineName).includes(normalizedQuery));
}
