import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../context/account';
import { formatCount } from '../../domain/text/plural';
import type { Removal } from '../../services/babies/babiesService';
import { Notice } from '../../ui/Notice';
import { reportFailure } from '../../ui/toast';

function describeRemoval({ unsentEditCount }: Removal): string {
  const lostEdits =
    unsentEditCount > 0 ? ` ${formatCount(unsentEditCount, 'change')} could not be sent.` : '';
  return `The records have been taken off this phone.${lostEdits} Unless the profile was deleted, a new invite code lets you join again.`;
}

export function RemovalNotice(): ReactElement {
  const { babies } = useAccount();
  const removals = useStore(babies.removals);
  return (
    <>
      {removals.map((removal) => (
        <Notice
          key={removal.babyId}
          icon="people-outline"
          title={`You are no longer in ${removal.babyName}’s family`}
          message={describeRemoval(removal)}
          onDismiss={() => reportFailure(babies.dismissRemoval(removal.babyId))}
        />
      ))}
    </>
  );
}
