import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDateFormatter } from '../../context/dateFormat';
import { useRecentEvents } from '../../context/events';
import { useNow } from '../../context/time';
import { findNextAppointment } from '../../domain/home/lastCare';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { EventBadge } from '../events/EventBadge';

export function AppointmentCard(): ReactElement | null {
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const now = useNow();
  const appointment = findNextAppointment(useRecentEvents(), now);
  if (!appointment) return null;

  return (
    <Card padding="horizontal">
      <ListRow
        hasChevron
        leading={<EventBadge kind="doctor" />}
        title="Upcoming doctor’s visit"
        subtitle={formatDayAndTime(appointment.startAt, now)}
        onPress={() => navigation.navigate('EventEditor', { eventId: appointment.id })}
      />
    </Card>
  );
}
