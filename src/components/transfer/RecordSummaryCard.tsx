import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { EVENT_KIND_LABELS } from '../../domain/events/eventKinds';
import type { RecordSummary } from '../../domain/import/recordSummary';
import { formatCount } from '../../domain/text/plural';
import { toDayKey } from '../../domain/time/calendarDay';
import { AppText } from '../../ui/AppText';
import { Card, Divider } from '../../ui/Card';
import { EventBadge } from '../events/EventBadge';

interface RecordSummaryCardProps {
  summary: RecordSummary;
  recordCount: number;
  skippedCount: number;
}

export function RecordSummaryCard({
  summary,
  recordCount,
  skippedCount,
}: RecordSummaryCardProps): ReactElement {
  const { formatDay } = useDateFormatter();
  const days = new Set([summary.span.startAt, summary.span.endAt - 1].map(toDayKey));

  return (
    <Card testID="import-summary" className="gap-3">
      <View accessible>
        <AppText variant="overline">Found</AppText>
        <AppText variant="title">{formatCount(recordCount, 'record')}</AppText>
        <AppText tone="muted">
          {[...days].map((day) => formatDay(day, 'withYear')).join(' to ')}
        </AppText>
        {skippedCount > 0 && (
          <AppText variant="small" tone="accent" className="pt-1">
            {formatCount(skippedCount, 'row')} skipped, listed below
          </AppText>
        )}
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-y-3">
        {summary.kindCounts.map(({ kind, count }) => (
          <View key={kind} accessible className="w-1/2 flex-row items-center gap-2 pr-1">
            <EventBadge kind={kind} size={36} />
            <View className="flex-1">
              <AppText variant="hint" maxFontSizeMultiplier={1.3}>
                {EVENT_KIND_LABELS[kind]}
              </AppText>
              <AppText variant="label">{count}</AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
