import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import { reportFailure } from '../../ui/toast';

/** Returns a function that changes the active baby's settings and shows a failure to save. */
export function useUpdateReminderSettings(): (changes: Partial<ReminderSettings>) => void {
  const { reminders } = useAccount();
  const { baby } = useActiveBaby();
  return (changes) => reportFailure(reminders.updateSettings(baby.id, changes));
}
