import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { describeBabyDeletion } from '../../domain/family/deletionOutcome';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/Card';
import { requestConfirmation } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import { RequestButton } from '../request/RequestButton';
import { useServerAction } from '../request/useServerAction';
import { ExportRow } from '../transfer/ExportRow';

export function DeleteBabyCard(): ReactElement {
  const { babies } = useAccount();
  const openBaby = useActiveBaby();
  const { baby } = openBaby;
  const action = useServerAction();

  async function deleteBaby(): Promise<void> {
    await babies.deleteBaby(baby.id);
    showToast({ message: `${baby.name}’s profile was deleted` });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${baby.name}’s profile and records?`,
      message: `${describeBabyDeletion(openBaby)}\n\nThis cannot be undone. To keep a copy, export the records first.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep everything',
      isDestructive: true,
    });
    if (isConfirmed) await action.runRequest(deleteBaby);
  }

  return (
    <RowGroup title="Delete profile">
      <ExportRow openBaby={openBaby} label="Export records first" />
      <View className="gap-3 py-3">
        <AppText variant="hint">
          Removes the profile and every record, for everyone in the family. Your account stays.
        </AppText>
        <RequestButton
          action={action}
          variant="danger"
          icon="trash-outline"
          label={`Delete ${baby.name}`}
          onPress={confirmDeletion}
        />
      </View>
    </RowGroup>
  );
}
