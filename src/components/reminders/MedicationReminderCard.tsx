import type { ReactElement } from 'react';

import { useAccount } from '../../context/account';
import { useActiveBaby } from '../../context/activeBaby';
import { useDateFormatter } from '../../context/dateFormat';
import { useRecentEvents } from '../../context/events';
import { useReminderSettings } from '../../context/reminders';
import { useNow } from '../../context/time';
import { type ExpectedDose, listRecurringMedicines } from '../../domain/reminders/expectedDoses';
import { DOSE_DELAY_MIN } from '../../domain/reminders/reminderPlan';
import { isMedicineMuted } from '../../domain/reminders/reminderSettings';
import { IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { reportFailure } from '../../ui/toast';
import { EventBadge } from '../events/EventBadge';
import { ReminderSwitch } from './ReminderSwitch';

function formatDoseStatus({ interval, isLogged }: ExpectedDose, now: number): string {
  if (interval.startAt > now) return 'from tomorrow';
  return isLogged ? 'logged today' : 'not logged yet';
}

function MedicineRow({ dose, now }: { dose: ExpectedDose; now: number }): ReactElement {
  const { reminders } = useAccount();
  const { baby } = useActiveBaby();
  const { formatTime } = useDateFormatter();
  const settings = useReminderSettings();
  const isMuted = isMedicineMuted(settings, dose.medicineName);

  return (
    <ListRow
      leading={<EventBadge kind="medication" />}
      title={dose.medicineName}
      subtitle={`Usually ${formatTime(dose.usualAt)} · ${isMuted ? 'muted' : formatDoseStatus(dose, now)}`}
      trailing={
        <IconButton
          role="switch"
          aria-checked={isMuted}
          label={`Mute ${dose.medicineName}`}
          icon={isMuted ? 'notifications-off-outline' : 'notifications-outline'}
          variant={isMuted || !settings.medOn ? 'outlined' : 'tinted'}
          onPress={() => reportFailure(reminders.toggleMute(baby.id, dose.medicineName))}
        />
      }
    />
  );
}

export function MedicationReminderCard(): ReactElement {
  const now = useNow();
  const doses = listRecurringMedicines(useRecentEvents(), now);

  return (
    <RowGroup title="Medicines">
      <ReminderSwitch
        setting="medOn"
        label="Medication reminder"
        hint={`When a dose is ${DOSE_DELAY_MIN} min late`}
      />
      {doses.map((dose) => (
        <MedicineRow key={dose.medicineName} dose={dose} now={now} />
      ))}
      {doses.length === 0 && (
        <ListRow
          leading={<EventBadge kind="medication" />}
          title="No recurring medicines"
          subtitle="Shown once logged on two of the last three days"
        />
      )}
    </RowGroup>
  );
}
