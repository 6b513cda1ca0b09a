import { useStore } from 'zustand';

import type { User } from '../domain/account/user';
import type { SessionService, SessionState } from '../services/account/session';
import { useAppServices } from './app';

export function useSession(): SessionService {
  return useAppServices().session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

/** For screens that are mounted only while an account is signed in. */
export function useUser(): User {
  const state = useSessionState();
  if (state.status !== 'signedIn') throw new Error('useUser requires a signed-in session');
  return state.user;
}
