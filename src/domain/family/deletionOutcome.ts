import type { Family } from './family';
import { findSuccessor } from './succession';

/** Tells the user `userId` what becomes of `family` when they delete their account. */
export function describeDeletionOutcome({ baby, members }: Family, userId: string): string {
  const successor = findSuccessor(members, userId);
  if (!successor) {
    return `You are the only member, so ${baby.name}’s profile and all records are deleted within 30 days.`;
  }
  const recordsOutcome = `${baby.name}’s records stay with the family, without your name.`;
  return baby.ownerId === userId
    ? `${successor.displayName} becomes the owner. ${recordsOutcome}`
    : recordsOutcome;
}

/** Tells the owner what deleting the baby removes, and for whom. */
export function describeBabyDeletion({ baby, members }: Family): string {
  const otherNames = members
    .filter(({ userId }) => userId !== baby.ownerId)
    .map(({ displayName }) => displayName);
  const people = otherNames.length > 0 ? `${otherNames.join(', ')} and you` : 'you';
  return `The profile, every record and the reminders are deleted for ${people}, on every phone. Invite codes stop working.`;
}
