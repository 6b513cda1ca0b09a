export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];

export interface Membership {
  id: string;
  babyId: string;
  userId: string;
  role: Role;
  displayName: string;
  joinedAt: number;
}

/** The document id of a membership, and of the same user's reminder settings for that baby. */
export function getMembershipId(babyId: string, userId: string): string {
  return `${babyId}_${userId}`;
}
