import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAuthorNames } from '../../context/activeBaby';
import { useDateFormatter } from '../../context/dateFormat';
import { useNow } from '../../context/time';
import type { DoseEvent } from '../../domain/medication/lastDoses';
import { formatTimeAgo } from '../../domain/time/duration';
import { DAY_MS } from '../../domain/time/units';
import { joinDetails } from '../../domain/totals/displayFormat';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { EventBadge } from '../events/EventBadge';

const MAX_ROW_COUNT = 5;

export function LastDoseNotice({ lastDose }: { lastDose: DoseEvent }): ReactElement {
  const now = useNow();
  const getAuthorName = useAuthorNames();
  const { formatDayAndTime } = useDateFormatter();
  const { startAt, createdBy, dose } = lastDose;
  return (
    <Notice
      severity={now - startAt < DAY_MS ? 'warning' : 'info'}
      icon="time-outline"
      title={`Given ${formatTimeAgo(now - startAt)} by ${getAuthorName(createdBy)}`}
      message={joinDetails([formatDayAndTime(startAt, now), dose])}
    />
  );
}

interface RecentMedicinesProps {
  lastDoses: readonly DoseEvent[];
  onSelect: (medicineName: string) => void;
}

export function RecentMedicines({
  lastDoses,
  onSelect,
}: RecentMedicinesProps): ReactElement | null {
  const now = useNow();
  const getAuthorName = useAuthorNames();
  if (lastDoses.length === 0) return null;
  return (
    <View>
      <AppText variant="overline">Recently given</AppText>
      {lastDoses.slice(0, MAX_ROW_COUNT).map(({ id, medicineName, dose, startAt, createdBy }) => (
        <ListRow
          hasChevron
          key={id}
          leading={<EventBadge kind="medication" />}
          title={medicineName}
          subtitle={joinDetails([
            dose,
            `${formatTimeAgo(now - startAt)} by ${getAuthorName(createdBy)}`,
          ])}
          onPress={() => onSelect(medicineName)}
        />
      ))}
    </View>
  );
}
