import type { OpenBaby } from './openBaby';

/** Counts the edits and imported records of a baby that wait to be sent. */
export function countPendingEdits({ services }: OpenBaby): number {
  const { pendingEditCount, pendingImportCount } = services.eventLog.status.getState();
  return pendingEditCount + pendingImportCount;
}

/** Also counts the edits that the server refused before this device learned of the removal. */
export function countEditsLostByRemoval(openBaby: OpenBaby): number {
  const { refusedEdits } = openBaby.services.eventLog.status.getState();
  return (
    countPendingEdits(openBaby) +
    refusedEdits.filter(({ reason }) => reason === 'not-member').length
  );
}
