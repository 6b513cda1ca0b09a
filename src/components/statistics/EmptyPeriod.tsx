import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import type { Period } from '../../domain/statistics/periodStatistics';
import type { EventRange } from '../../services/sync/eventLog';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { AddRecordButton } from '../timeline/AddRecordButton';

export const NO_TRENDS_TITLE = 'Log a few days to see trends.';

/** Calls a period empty only when `status` shows that the device has all of its records. */
export function EmptyPeriod({
  today,
  dayCount,
  status,
}: Period & Pick<EventRange, 'status'>): ReactElement {
  if (status === 'loading') return <LoadingState message={`Loading ${dayCount} days…`} />;
  if (status === 'incomplete') {
    return (
      <EmptyState
        icon={CloudOff}
        title="These days are not on this device"
        message="The charts will appear once you are back online."
      />
    );
  }
  return (
    <EmptyState
      icon={ChartColumn}
      title={NO_TRENDS_TITLE}
      message={`Feeds, sleep and diapers of the last ${dayCount} days will be charted here.`}
    >
      <AddRecordButton day={today} />
    </EmptyState>
  );
}
