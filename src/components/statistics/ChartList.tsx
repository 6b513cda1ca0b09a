import { memo, type ReactElement, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { useDisplayFormat } from '../../context/displayFormat';
import { useFirstEventAt } from '../../context/events';
import { useFocusedEventRange } from '../../context/focusedEvents';
import { type ChartId, listLoggedCharts } from '../../domain/statistics/loggedCharts';
import {
  computePeriodStatistics,
  describeAveraging,
  getPeriodInterval,
  type Period,
  type PeriodStatistics,
} from '../../domain/statistics/periodStatistics';
import type { EventRange } from '../../services/sync/eventLog';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { EmptyPeriod } from './EmptyPeriod';
import { GrowthCard } from './GrowthCard';
import { MetricCard } from './MetricCard';
import { RhythmCard } from './RhythmCard';
import { WeekSummaryCard } from './WeekSummaryCard';

function renderCard(cardId: ChartId | 'growth', statistics: PeriodStatistics): ReactElement {
  if (cardId === 'growth') return <GrowthCard />;
  if (cardId === 'rhythm') return <RhythmCard days={statistics.days} />;
  return <MetricCard metricId={cardId} statistics={statistics} />;
}

const ChartListContent = memo(function ChartListContent({
  events,
  status,
  today,
  dayCount,
}: Period & EventRange): ReactElement {
  const format = useDisplayFormat();
  const firstEventAt = useFirstEventAt();
  const statistics = useMemo(() => {
    const { days, averagedDays } = computePeriodStatistics(
      events,
      { today, dayCount },
      firstEventAt,
    );
    // Days that are missing from the device would count as zero.
    return { days, averagedDays: status === 'complete' ? averagedDays : [] };
  }, [events, status, today, dayCount, firstEventAt]);
  const chartIds = status === 'loading' ? [] : listLoggedCharts(statistics.days, format);

  return (
    <FlatList
      data={status === 'loading' ? [] : [...chartIds, 'growth' as const]}
      keyExtractor={(cardId) => cardId}
      renderItem={({ item }) => <View className="pb-3">{renderCard(item, statistics)}</View>}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        chartIds.length === 0 ? (
          <EmptyPeriod today={today} dayCount={dayCount} status={status} />
        ) : (
          <View className="gap-3 pb-3">
            <WeekSummaryCard today={today} />
            {status === 'incomplete' && (
              <Notice
                icon="cloud-offline-outline"
                message="Some of these days are not on this device. They and the averages will appear once you are back online."
              />
            )}
            {statistics.averagedDays.length > 0 && (
              <AppText variant="hint" className="px-1">
                {describeAveraging(statistics.averagedDays)}
              </AppText>
            )}
          </View>
        )
      }
    />
  );
});

export function ChartList(period: Period): ReactElement {
  const range = useFocusedEventRange(getPeriodInterval(period));
  return <ChartListContent {...period} {...range} />;
}
