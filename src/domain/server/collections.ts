/** Firestore collection ids. `careEvents` is a subcollection of a baby; the others are top-level. */
export const COLLECTIONS = {
  users: 'users',
  babies: 'babies',
  careEvents: 'careEvents',
  memberships: 'memberships',
  invites: 'invites',
  reminderSettings: 'reminderSettings',
  deletionRequests: 'deletionRequests',
  babyDeletions: 'babyDeletions',
  rateLimits: 'rateLimits',
  purgeLogs: 'purgeLogs',
} as const;

export function getEventsPath(babyId: string): string {
  return `${COLLECTIONS.babies}/${babyId}/${COLLECTIONS.careEvents}`;
}
