import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import { useNotificationPermission, useReminderSettings } from '../../context/reminders';
import { isAnyReminderOn } from '../../domain/reminders/reminderSettings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { reportFailure } from '../../ui/toast';
import { PermissionNotice } from '../common/PermissionNotice';

const MESSAGE = 'Until you allow them, reminders appear only while this app is on screen.';

/** Explains a missing permission once a reminder is on. */
export function NotificationNotice(): ReactElement | null {
  const { reminders } = useAccount();
  const permission = useNotificationPermission();
  const isNeeded = isAnyReminderOn(useReminderSettings());
  if (!isNeeded || permission === null || permission === 'granted') return null;

  if (permission === 'denied') {
    return (
      <PermissionNotice
        icon="notifications-off-outline"
        title="Notifications are blocked"
        message={MESSAGE}
      />
    );
  }
  return (
    <Notice
      severity="warning"
      icon="notifications-outline"
      title="Notifications are off"
      message={MESSAGE}
    >
      <Button
        isCompact
        label="Allow notifications"
        onPress={() =>
          reportFailure(reminders.requestPermission(), 'Notifications could not be turned on.')
        }
      />
    </Notice>
  );
}
