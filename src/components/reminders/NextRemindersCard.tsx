import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useReminderSettings, useUpcomingReminders } from '../../context/reminders';
import { useNow } from '../../context/time';
import type { Reminder } from '../../domain/reminders/reminderPlan';
import { isAnyReminderOn } from '../../domain/reminders/reminderSettings';
import { toDayKey } from '../../domain/time/calendarDay';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { EventBadge } from '../events/EventBadge';

function getSubjectLabel({ subject }: Reminder): string {
  return subject.medicineName ?? 'Feed';
}

function NoReminder(): ReactElement {
  const isOn = isAnyReminderOn(useReminderSettings());
  return (
    <>
      <AppText variant="heading">No reminder scheduled</AppText>
      <AppText variant="hint">
        {isOn
          ? 'The next one follows from the feeds and doses that your family logs.'
          : 'Turn one on below. It follows what your family logs.'}
      </AppText>
    </>
  );
}

function NextReminder({ next, following }: { next: Reminder; following?: Reminder }): ReactElement {
  const { formatTime, formatRelativeDay, formatDayAndTime } = useDateFormatter();
  const now = useNow();
  return (
    <>
      <AppText variant="hero">{formatTime(next.fireAt)}</AppText>
      <AppText variant="label" tone={next.subject.kind === 'medication' ? 'health' : 'feed'}>
        {getSubjectLabel(next)} · {formatRelativeDay(toDayKey(next.fireAt), now)}
      </AppText>
      {following && (
        <AppText variant="hint">
          Then: {getSubjectLabel(following)} · {formatDayAndTime(following.fireAt, now)}
        </AppText>
      )}
    </>
  );
}

/** The minimum height keeps a switch below from moving when it changes this card. */
export function NextRemindersCard(): ReactElement {
  const upcoming = useUpcomingReminders();
  const next = upcoming.at(0);
  return (
    <Card accessible testID="next-reminder" className="min-h-[136px] flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="overline">Next reminder</AppText>
        {next ? <NextReminder next={next} following={upcoming.at(1)} /> : <NoReminder />}
      </View>
      {next ? (
        <EventBadge kind={next.subject.kind} size={56} />
      ) : (
        <Badge icon={BellOff} tone="sleep" size={56} />
      )}
    </Card>
  );
}
