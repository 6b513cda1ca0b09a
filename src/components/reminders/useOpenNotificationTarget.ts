import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '../../context/account';
import type { NotificationTarget } from '../../ports/notifier';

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
    (target) => {
      if (target.screen === 'editor') {
        if (!babies.store.getState().babies.some(({ baby }) => baby.id === target.babyId)) return;
        babies.selectBaby(target.babyId);
        reminders.hideBanner();
      }
      setOpenedTarget({ ...target });
    },
    [babies, reminders],
  );
}
