import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { InviteCard } from '../components/family/InviteCard';
import { LeaveFamilyButton } from '../components/family/LeaveFamilyButton';
import { MemberList } from '../components/family/MemberList';
import { OfflineNotice } from '../components/request/OfflineNotice';
import { useActiveBaby } from '../context/activeBaby';
import { Footnote } from '../ui/Footnote';

export function FamilyScreen(): ReactElement {
  const { baby, role } = useActiveBaby();
  const isOwner = role === 'owner';
  return (
    <Screen
      title="Family"
      subtitle={`Caring for ${baby.name}`}
      footer={!isOwner && <LeaveFamilyButton />}
    >
      <OfflineNotice purpose={isOwner ? 'invite or remove someone' : 'leave the family'} />
      <MemberList />
      {isOwner && <InviteCard />}
      <Footnote icon="information-circle-outline">
        {isOwner
          ? 'You cannot leave, because you are the only owner and every baby needs one.'
          : 'Everyone here can see, add and edit records. Only the owner can invite or remove people.'}
      </Footnote>
    </Screen>
  );
}
