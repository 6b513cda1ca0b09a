import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { formatCount } from '../../domain/text/plural';
import { countPendingEdits } from '../../services/babies/unsentEdits';
import { requestConfirmation } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import { RequestButton } from '../request/RequestButton';
import { useServerAction } from '../request/useServerAction';

export function LeaveFamilyButton(): ReactElement {
  const { babies } = useAccount();
  const openBaby = useActiveBaby();
  const { baby } = openBaby;
  const action = useServerAction();

  async function leaveFamily(): Promise<void> {
    await babies.leaveBaby(baby.id);
    showToast({ message: `You left ${baby.name}’s family` });
  }

  async function confirmLeaving(): Promise<void> {
    const pendingEditCount = countPendingEdits(openBaby);
    const warning =
      pendingEditCount > 0
        ? ` ${formatCount(pendingEditCount, 'unsent change')} will be lost.`
        : '';
    const isConfirmed = await requestConfirmation({
      title: `Leave ${baby.name}’s family?`,
      message: `The records stay with the family and are taken off this phone. You need a new code to come back.${warning}`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) await action.runRequest(leaveFamily);
  }

  return (
    <RequestButton
      action={action}
      variant="danger"
      icon="exit-outline"
      label="Leave family"
      onPress={confirmLeaving}
    />
  );
}
