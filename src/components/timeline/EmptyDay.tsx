import CloudOff from 'lucide-react-native/icons/cloud-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';

import type { DayKey } from '../../domain/time/calendarDay';
import type { EventRange } from '../../services/sync/eventLog';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { AddRecordButton } from './AddRecordButton';

/** Calls a day empty only when `status` shows that the device has all of its records. */
export function EmptyDay({
  day,
  status,
}: {
  day: DayKey;
  status: EventRange['status'];
}): ReactElement {
  if (status === 'loading') return <LoadingState message="Loading this day…" />;
  if (status === 'incomplete') {
    return (
      <EmptyState
        icon={CloudOff}
        title="This day is not on this device"
        message="Its records will appear once you are back online."
      >
        <AddRecordButton day={day} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={MoonStar} title="No records for this day">
      <AddRecordButton day={day} />
    </EmptyState>
  );
}
