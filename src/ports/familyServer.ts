import type { BabyProfile } from '../domain/family/baby';
import type { Family, IssuedInvite } from '../domain/family/family';
import type { ServerObserver } from './serverObserver';
import type { Unsubscribe } from './subscription';

/**
 * Babies, members and invites. Requests are never queued: they reject with a `RefusalError` or a
 * `RequestError`.
 */
export interface FamilyServer {
  /** Reports the ids of the babies that the signed-in user is a member of. */
  subscribeToBabyIds(observer: ServerObserver<readonly string[]>): Unsubscribe;
  subscribeToFamily(babyId: string, observer: ServerObserver<Family>): Unsubscribe;
  /** Reports whether the invite `code`, which the signed-in user created, is still unused. */
  subscribeToInvite(code: string, observer: ServerObserver<{ isUnused: boolean }>): Unsubscribe;
  /** Idempotent by `babyId`. */
  createBaby(babyId: string, profile: BabyProfile, displayName: string): Promise<Family>;
  updateBaby(babyId: string, profile: BabyProfile): Promise<void>;
  createInvite(babyId: string): Promise<IssuedInvite>;
  /** Of the members, the result has only the signed-in user; the subscription delivers the rest. */
  joinWithInvite(code: string, displayName: string): Promise<Family>;
  removeMember(babyId: string, userId: string): Promise<void>;
  leaveBaby(babyId: string): Promise<void>;
  /** Ends every membership at once. The server removes the baby and its events later. */
  deleteBaby(babyId: string): Promise<void>;
}
