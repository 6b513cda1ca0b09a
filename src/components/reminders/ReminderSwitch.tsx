import type { ReactElement } from 'react';

import { useNotificationPermission, useReminderSettings } from '../../context/reminders';
import { SwitchRow } from '../../ui/SwitchRow';
import { useUpdateReminderSettings } from './useUpdateReminderSettings';

interface ReminderSwitchProps {
  setting: 'feedOn' | 'medOn';
  label: string;
  hint: string;
}

/** Also reports a missing permission, since the notice about it can be scrolled out of view. */
export function ReminderSwitch({ setting, label, hint }: ReminderSwitchProps): ReactElement {
  const isOn = useReminderSettings()[setting];
  const updateSettings = useUpdateReminderSettings();
  const permission = useNotificationPermission();
  const isInAppOnly = isOn && permission !== null && permission !== 'granted';

  return (
    <SwitchRow
      label={label}
      hint={isInAppOnly ? `${hint}\nNotifications are off: in the app only` : hint}
      value={isOn}
      onChange={(value) => updateSettings({ [setting]: value })}
    />
  );
}
