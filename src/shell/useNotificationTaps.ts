import { useEffect } from 'react';

import { useOpenNotificationTarget } from '../components/reminders/useOpenNotificationTarget';
import { usePorts } from '../context/app';

/** Opens the screen, and selects the baby, that a tapped notification refers to. */
export function useNotificationTaps(): void {
  const { notifier } = usePorts();
  const openTarget = useOpenNotificationTarget();
  useEffect(() => notifier.subscribeToTaps(openTarget), [notifier, openTarget]);
}
