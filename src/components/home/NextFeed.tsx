import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useReminderSettings } from '../../context/reminders';
import { estimateNextFeed, type FeedMethod } from '../../domain/estimates/nextFeed';
import type { RhythmHistory } from '../../domain/estimates/rhythmHistory';
import { formatDuration } from '../../domain/time/duration';
import { MINUTE_MS } from '../../domain/time/units';
import { AppText } from '../../ui/AppText';

const GAP_LABELS: Record<FeedMethod, string> = {
  recentFeeds: 'about every',
  dailyPattern: 'usual gap now',
};

/** Compares whole clock minutes, so the text agrees with the time shown beside it. */
function formatCountdown(expectedAt: number, now: number): string {
  const minuteCount = Math.floor(expectedAt / MINUTE_MS) - Math.floor(now / MINUTE_MS);
  if (minuteCount === 0) return 'due now';
  const duration = formatDuration(Math.abs(minuteCount) * MINUTE_MS);
  return minuteCount > 0 ? `in ${duration}` : `due ${duration} ago`;
}

export function NextFeed({ history, now }: { history: RhythmHistory; now: number }): ReactElement {
  const { formatTime } = useDateFormatter();
  const { feedMethod } = useReminderSettings();
  const estimate = estimateNextFeed(feedMethod, history, now);

  return (
    <View accessible testID="next-feed">
      <AppText variant="overline">Next feed</AppText>
      {estimate ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="hero">{formatTime(estimate.expectedAt)}</AppText>
          <View className="items-end">
            <AppText variant="label" tone="accent">
              {formatCountdown(estimate.expectedAt, now)}
            </AppText>
            <AppText variant="hint">
              {GAP_LABELS[feedMethod]} {formatDuration(estimate.gapMs)}
            </AppText>
          </View>
        </View>
      ) : (
        <>
          <AppText variant="heading">Not enough data</AppText>
          <AppText variant="hint">Log three feeds to see an estimate.</AppText>
        </>
      )}
    </View>
  );
}
