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

export function listDosesOfMedicine(events: readonly CareEvent[], name: string): DoseEvent[] {
  const normalizedName = normalizeMedicineName(name);
  return events
    .filter(isDoseEvent)
    .filter((dose) => normalizeMedicineName(dose.medicineName) === normalizedName);
}

export function findDoseByName(doses: readonly DoseEvent[], name: string): DoseEvent | undefined {
  return listDosesOfMedicine(doses, name).at(0);
}

/** Returns the doses whose medicine name contains `query`; all of them for an empty `query`. */
export function filterDosesByName(doses: readonly DoseEvent[], query: string): DoseEvent[] {
  const normalizedQuery = normalizeMedicineName(query);
  return doses.filter((dose) => normalizeMedicineName(dose.medicineName).includes(normalizedQuery));
}
