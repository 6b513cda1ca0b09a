import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { DeliveryNotes } from '../components/reminders/DeliveryNotes';
import { FeedReminderCard } from '../components/reminders/FeedReminderCard';
import { MedicationReminderCard } from '../components/reminders/MedicationReminderCard';
import { NextRemindersCard } from '../components/reminders/NextRemindersCard';
import { NotificationNotice } from '../components/reminders/NotificationNotice';
import { useActiveBaby } from '../context/activeBaby';
import { useSyncStatus } from '../context/events';
import { Notice } from '../ui/Notice';

export function RemindersScreen(): ReactElement {
  const { baby } = useActiveBaby();
  const { connection } = useSyncStatus();
  return (
    <Screen title="Reminders" subtitle={`For ${baby.name}`}>
      <NotificationNotice />
      {connection === 'offline' && (
        <Notice
          icon="cloud-offline-outline"
          message="You are offline. Reminders still work, from the records on this device."
        />
      )}
      <NextRemindersCard />
      <FeedReminderCard />
      <MedicationReminderCard />
      <DeliveryNotes />
    </Screen>
  );
}
