import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Reminder } from '../domain/reminders/reminderPlan';
import type { ReminderSettings } from '../domain/reminders/reminderSettings';
import type { PermissionStatus } from '../ports/permission';
import { useAccount } from './account';
import { useActiveBaby } from './activeBaby';

/** The user's settings for the active baby. */
export function useReminderSettings(): ReminderSettings {
  const { reminders } = useAccount();
  const { baby } = useActiveBaby();
  return useSyncExternalStore(reminders.subscribeToSettings, () => reminders.getSettings(baby.id));
}

/** The active baby's coming reminders, earliest first. */
export function useUpcomingReminders(): readonly Reminder[] {
  const { baby } = useActiveBaby();
  return useStore(useAccount().reminders.store, (state) => state[baby.id]?.upcoming) ?? [];
}

/** The due reminders of all babies, earliest first. */
export function useDueReminders(): readonly Reminder[] {
  const listsByBabyId = useStore(useAccount().reminders.store);
  return useMemo(
    () =>
      Object.values(listsByBabyId)
        .flatMap((lists) => lists?.due ?? [])
        .sort((first, second) => first.fireAt - second.fireAt),
    [listsByBabyId],
  );
}

/** The due reminders that need an in-app banner. */
export function useBannerReminders(): readonly Reminder[] {
  const dueReminders = useDueReminders();
  const bannerIds = useStore(useAccount().reminders.bannerIds);
  return dueReminders.filter(({ id }) => bannerIds.includes(id));
}

export function useNotificationPermission(): PermissionStatus | null {
  return useStore(useAccount().reminders.permission);
}
