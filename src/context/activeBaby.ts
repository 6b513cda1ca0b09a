import { useCallback } from 'react';

import type { OpenBaby } from '../services/babies/openBaby';
import { useAccount } from './account';
import { createRequiredContext } from './requiredContext';

export const [ActiveBabyContext, useActiveBaby] =
  createRequiredContext<OpenBaby>('ActiveBabyContext');

/** Returns a function that names an event's author as it reads after "by": "you", "Dad". */
export function useAuthorNames(): (authorId: string) => string {
  const { userId } = useAccount();
  const { members } = useActiveBaby();
  return useCallback(
    (authorId) => {
      if (authorId === userId) return 'you';
      return members.find((member) => member.userId === authorId)?.displayName ?? 'a former member';
    },
    [members, userId],
  );
}
