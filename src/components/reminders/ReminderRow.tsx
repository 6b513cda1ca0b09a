import type { ReactElement, ReactNode } from 'react';

import type { Reminder } from '../../domain/reminders/reminderPlan';
import type { NotificationTarget } from '../../ports/notifier';
import { ListRow } from '../../ui/ListRow';
import { EventBadge } from '../events/EventBadge';

interface ReminderRowProps {
  reminder: Reminder;
  trailing?: ReactNode;
  onOpen: (target: NotificationTarget) => void;
}

export function ReminderRow({
  reminder: { title, body, subject },
  trailing,
  onOpen,
}: ReminderRowProps): ReactElement {
  return (
    <ListRow
      leading={<EventBadge kind={subject.kind} />}
      title={title}
      subtitle={body}
      trailing={trailing}
      onPress={() => onOpen({ screen: 'editor', ...subject })}
    />
  );
}
