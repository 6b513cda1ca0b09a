import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { useReminderSettings } from '../../context/reminders';
import { estimateNextFeed, type FeedMethod } from '../../domain/estimates/nextFeed';
import type { RhythmHistory } from '../../domain/estimates/rhythmHistory';
import { formatDuration } from '../../domain/time/duration';
import { MINUTE_MS } from '../../domain/time/units';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const GAP_LABELS: Record<FeedMethod, string> = {
  recentFeeds: 'about every',
  dailyPattern: 'usual gap now',
};

const ROW_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** Compares whole clock minutes, so the text agrees with the time shown beside it. */
function formatCountdown(expectedAt: number, now: number): string {
  const minuteCount = Math.floor(expectedAt / MINUTE_MS) - Math.floor(now / MINUTE_MS);
  if (minuteCount === 0) return 'due now';
  const duration = formatDuration(Math.abs(minuteCount) * MINUTE_MS);
  return minuteCount > 0 ? `in ${duration}` : `due ${duration} ago`;
}

export function NextFeed({ history, now }: { history: RhythmHistory; now: number }): ReactElement {
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const { feedMethod, feedOn } = useReminderSettings();
  const estimate = estimateNextFeed(feedMethod, history, now);

  return (
    <Touchable
      testID="next-feed"
      accessibilityHint="Opens Reminders"
      onPress={() => navigation.navigate('Reminders')}
    >
      <View className={ROW_CLASSES}>
        <View className="flex-row items-center gap-1.5">
          <AppText variant="overline">Next feed</AppText>
          <Icon
            name={feedOn ? 'notifications' : 'notifications-off-outline'}
            size={14}
            tone={feedOn ? 'accent' : 'muted'}
          />
        </View>
        {estimate && (
          <AppText variant="hint">
            {GAP_LABELS[feedMethod]} {formatDuration(estimate.gapMs)}
          </AppText>
        )}
      </View>
      {estimate ? (
        <View className={ROW_CLASSES}>
          <AppText variant="hero">{formatTime(estimate.expectedAt)}</AppText>
          <AppText variant="label" tone="accent">
            {formatCountdown(estimate.expectedAt, now)}
          </AppText>
        </View>
      ) : (
        <>
          <AppText variant="heading">Not enough data</AppText>
          <AppText variant="hint">Log three feeds to see an estimate.</AppText>
        </>
      )}
    </Touchable>
  );
}
