import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { useAccount } from '../../context/account';
import { useBannerReminders, useDueReminders } from '../../context/reminders';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { reportFailure } from '../../ui/toast';
import { ReminderRow } from './ReminderRow';
import { useOpenNotificationTarget } from './useOpenNotificationTarget';

/** The due reminders of all babies. While its screen has the focus, it replaces the banner. */
export function DueRemindersCard(): ReactElement | null {
  const { reminders } = useAccount();
  const dueReminders = useDueReminders();
  const openTarget = useOpenNotificationTarget();
  const hasBanner = useBannerReminders().length > 0;
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (hasBanner && isFocused) reminders.hideBanner();
  }, [hasBanner, isFocused, reminders]);

  if (dueReminders.length === 0) return null;
  return (
    <Card
      isHighlighted
      padding="none"
      role="group"
      aria-label="Due reminders"
      className="py-0.5 pl-3"
    >
      {dueReminders.map((reminder) => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          onOpen={openTarget}
          trailing={
            <IconButton
              variant="link"
              icon="close"
              label={`Dismiss reminder: ${reminder.subject.medicineName ?? reminder.title}`}
              onPress={() => reportFailure(reminders.dismissReminder(reminder))}
            />
          }
        />
      ))}
    </Card>
  );
}
