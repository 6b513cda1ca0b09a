import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAccount } from '../context/account';
import { usePorts } from '../context/app';
import type { NotificationTarget } from '../ports/notifier';

/** Opens the screen, and selects the baby, that a tapped notification refers to. */
export function useNotificationTaps(): void {
  const { notifier } = usePorts();
  const { babies } = useAccount();
  const { dispatch } = useNavigation();
  const [target, setTarget] = useState<NotificationTarget | null>(null);

  useEffect(
    () =>
      notifier.subscribeToTaps((tappedTarget) => {
        if (tappedTarget.screen === 'editor') {
          const isKnownBaby = babies.store
            .getState()
            .babies.some(({ baby }) => baby.id === tappedTarget.babyId);
          if (!isKnownBaby) return;
          babies.selectBaby(tappedTarget.babyId);
        }
        setTarget({ ...tappedTarget });
      }),
    [notifier, babies],
  );

  // Runs after the render in which the baby changed, since that render closes any open editor.
  useEffect(() => {
    if (target?.screen === 'monitor') dispatch(StackActions.popTo('Tabs', { screen: 'Monitor' }));
    if (target?.screen === 'editor') {
      dispatch(
        StackActions.push('EventEditor', { kind: target.kind, medicineName: target.medicineName }),
      );
    }
  }, [target, dispatch]);
}
