import { getMembershipId, type Role } from '../../src/domain/family/membership';
import {
  addSchemaVersion,
  type BabyDocument,
  type DeletionRequestDocument,
  type InviteDocument,
  type MembershipDocument,
  type ReminderSettingsDocument,
  type UserDocument,
} from '../../src/domain/server/documents';
import { HOUR_MS } from '../../src/domain/time/units';

const CREATED_AT = Date.UTC(2024, 3, 1);

export const BABY_PROFILE = { name: 'Mina', birthDate: '2024-03-31', sex: null };

export function buildUserDocument(id: string): UserDocument {
  return addSchemaVersion({ id, authSubject: id, displayName: 'Sam', createdAt: CREATED_AT });
}

export function buildBabyDocument(id: string, ownerId: string): BabyDocument {
  return addSchemaVersion({ ...BABY_PROFILE, id, ownerId, createdAt: CREATED_AT });
}

export function buildMembershipDocument(
  babyId: string,
  userId: string,
  role: Role,
): MembershipDocument {
  const id = getMembershipId(babyId, userId);
  return addSchemaVersion({ id, babyId, userId, role, displayName: 'Sam', joinedAt: CREATED_AT });
}

export function buildInviteDocument(
  code: string,
  babyId: string,
  createdBy: string,
): InviteDocument {
  return addSchemaVersion({
    code,
    babyId,
    createdBy,
    expiresAt: Date.now() + HOUR_MS,
    usedBy: null,
  });
}

export function buildSettingsDocument(babyId: string, userId: string): ReminderSettingsDocument {
  return addSchemaVersion({
    userId,
    babyId,
    feedOn: true,
    feedLeadMin: 10,
    feedMethod: 'recentFeeds',
    medOn: true,
    mutedMedicines: [],
    pushToken: `token-${userId}`,
    updatedAt: CREATED_AT,
  });
}

export function buildDeletionRequestDocument(userId: string): DeletionRequestDocument {
  return addSchemaVersion({
    id: userId,
    userId,
    requestedAt: CREATED_AT,
    status: 'pending',
    orphanedBabyIds: [],
  });
}
