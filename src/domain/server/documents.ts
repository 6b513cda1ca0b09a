import type { Baby } from '../family/baby';
import type { Membership } from '../family/membership';

const SCHEMA_VERSION = 1;

/** Every Firestore document names its format. Instants are epoch milliseconds. */
export type Versioned<Fields> = Fields & { schemaVersion: typeof SCHEMA_VERSION };

export function addSchemaVersion<Fields extends object>(fields: Fields): Versioned<Fields> {
  return { ...fields, schemaVersion: SCHEMA_VERSION };
}

/** `users/{userId}`. `id` and `authSubject` both hold the Auth uid. */
export type UserDocument = Versioned<{
  id: string;
  authSubject: string;
  displayName: string;
  createdAt: number;
}>;

/** `babies/{babyId}`. */
export type BabyDocument = Versioned<Baby>;

/** `memberships/{babyId}_{userId}`. */
export type MembershipDocument = Versioned<Membership>;

/** `invites/{code}`. */
export type InviteDocument = Versioned<{
  code: string;
  babyId: string;
  createdBy: string;
  expiresAt: number;
  usedBy: string | null;
}>;

/** `reminderSettings/{babyId}_{userId}`. */
export type ReminderSettingsDocument = Versioned<{
  userId: string;
  babyId: string;
  feedOn: boolean;
  feedLeadMin: number;
  feedMethod: 'recentFeeds' | 'dailyPattern';
  medOn: boolean;
  mutedMedicines: string[];
  pushToken: string | null;
  updatedAt: number;
}>;

/** `deletionRequests/{userId}`. It outlives the account, so that a remaining token is refused. */
export type DeletionRequestDocument = Versioned<{
  id: string;
  userId: string;
  requestedAt: number;
  status: 'pending' | 'done';
  /** Babies that the deletion left without members and that the purge has yet to remove. */
  orphanedBabyIds: string[];
}>;

/** `babyDeletions/{babyId}`: a baby that its owner deleted and the purge has yet to remove. */
export type BabyDeletionDocument = Versioned<{ requestedAt: number }>;

/** `rateLimits/{userId}`: the account's failed attempts to join with an invite code. */
export type RateLimitDocument = Versioned<{ failureCount: number; windowEndAt: number }>;

/** `purgeLogs/{babyId}`: the ids, oldest first, of the baby's most recently purged events. */
export type PurgeLogDocument = Versioned<{ eventIds: string[] }>;
