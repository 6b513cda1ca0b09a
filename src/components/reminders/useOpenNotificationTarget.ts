import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '../../context/account';
import type { NotificationTarget } from '../../ports/notifier';
import { requestConfirmation } from '../../ui/dialog';

function confirmSwitch(babyName: string): Promise<boolean> {
  return requestConfirmation({
    title: `Switch to ${babyName}?`,
    message: 'The record that you have open will close without being saved.',
    confirmLabel: 'Switch',
    cancelLabel: 'Keep editing',
  });
}

/** Returns a function that selects a target's baby and opens its screen. */
export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const { babies, reminders } = useAccount();
  const navigation = useNavigation();
  const [openedTarget, setOpenedTarget] = useState<NotificationTarget | null>(null);

  const navigateToTarget = useEffectEvent((target: NotificationTarget) => {
    navigation.dispatch(
      target.screen === 'monitor'
        ? StackActions.popTo('Tabs', { screen: 'Monitor' })
        : StackActions.push('EventEditor', {
            kind: target.kind,
            medicineName: target.medicineName,
          }),
    );
  });

  // Runs after the render in which the baby changed, since that render closes any open editor.
  useEffect(() => {
    if (openedTarget) navigateToTarget(openedTarget);
  }, [openedTarget]);

  return useCallback(
    async (target) => {
      if (target.screen === 'editor') {
        const { babies: openBabies, activeBabyId } = babies.store.getState();
        const targetBaby = openBabies.find(({ baby }) => baby.id === target.babyId)?.baby;
        if (!targetBaby) return;
        const isEditorOpen = navigation
          .getState()
          ?.routes.some(({ name }) => name === 'EventEditor');
        const closesEditor = isEditorOpen && targetBaby.id !== activeBabyId;
        if (closesEditor && !(await confirmSwitch(targetBaby.name))) return;
        babies.selectBaby(targetBaby.id);
        reminders.hideBanner();
      }
      setOpenedTarget({ ...target });
    },
    [babies, reminders, navigation],
  );
}
