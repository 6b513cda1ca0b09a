import type { Membership } from './membership';

/** Returns the longest-standing member other than `leavingUserId`, or null when none remains. */
export function findSuccessor<Member extends Pick<Membership, 'userId' | 'joinedAt'>>(
  members: readonly Member[],
  leavingUserId: string,
): Member | null {
  const candidates = members
    .filter(({ userId }) => userId !== leavingUserId)
    .sort(
      (first, second) =>
        first.joinedAt - second.joinedAt || (first.userId < second.userId ? -1 : 1),
    );
  return candidates.at(0) ?? null;
}
