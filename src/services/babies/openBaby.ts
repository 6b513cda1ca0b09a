import type { Baby } from '../../domain/family/baby';
import type { Membership, Role } from '../../domain/family/membership';
import type { BabyServices } from '../composition/babyServices';

/** A baby of the signed-in account, with its running services. */
export interface OpenBaby {
  baby: Baby;
  /** The role of the signed-in user. */
  role: Role;
  members: readonly Membership[];
  services: BabyServices;
}

export interface BabiesState {
  /** False on a new device until the server has said which babies the account has. */
  isKnown: boolean;
  babies: readonly OpenBaby[];
  activeBabyId: string | null;
}
