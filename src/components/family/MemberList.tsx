import { type ReactElement, useState } from 'react';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useDateFormatter } from '../../context/dateFormat';
import type { Membership, Role } from '../../domain/family/membership';
import { toDayKey } from '../../domain/time/calendarDay';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { requestConfirmation } from '../../ui/dialog';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/toast';
import { RequestFeedback } from '../request/RequestFeedback';
import { canRetry, useServerAction } from '../request/useServerAction';
import { Avatar } from './Avatar';

const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', member: 'Member' };

export function MemberList(): ReactElement {
  const { userId, babies } = useAccount();
  const { baby, role, members } = useActiveBaby();
  const { formatDay } = useDateFormatter();
  const action = useServerAction();
  const [removalTarget, setRemovalTarget] = useState<Membership | null>(null);

  function removeMember(member: Membership): Promise<void> {
    setRemovalTarget(member);
    return action.runRequest(async () => {
      await babies.removeMember(baby.id, member.userId);
      showToast({ message: `${member.displayName} was removed` });
    });
  }

  async function confirmRemoval(member: Membership): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.displayName}?`,
      message: `They will no longer see or log ${baby.name}’s care. What they already logged stays. Unused invite codes stop working.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removeMember(member);
  }

  function describeMember(member: Membership): string {
    if (action.state.status === 'pending' && member.id === removalTarget?.id) return 'Removing…';
    return `${ROLE_LABELS[member.role]} · joined ${formatDay(toDayKey(member.joinedAt), 'withYear')}`;
  }

  return (
    <>
      <RowGroup title="Members">
        {members.map((member, index) => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.displayName} index={index} />}
            title={member.userId === userId ? `${member.displayName} (you)` : member.displayName}
            subtitle={describeMember(member)}
            trailing={
              role === 'owner' &&
              member.userId !== userId && (
                <IconButton
                  variant="link"
                  icon="person-remove-outline"
                  label={`Remove ${member.displayName}`}
                  className="-mr-2"
                  onPress={() => void confirmRemoval(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <RequestFeedback action={action}>
        {removalTarget && canRetry(action.state) && (
          <Button isCompact label="Try again" onPress={() => void removeMember(removalTarget)} />
        )}
      </RequestFeedback>
    </>
  );
}
