import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { IssuedInvite } from '../domain/family/family';
import type { BabiesState } from '../services/babies/openBaby';
import { useAccount } from './account';

export function useBabies(): BabiesState {
  return useStore(useAccount().babies.store);
}

/** Returns the baby's last invite for as long as nobody has used it. It may have expired. */
export function useUnusedInvite(babyId: string): IssuedInvite | undefined {
  const { invites } = useAccount().babies;
  const invite = useStore(invites.store, (invitesByBabyId) => invitesByBabyId[babyId]);
  useEffect(() => invite && invites.watchInvite(invite.code), [invites, invite]);
  return invite;
}
