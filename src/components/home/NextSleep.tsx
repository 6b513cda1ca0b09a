import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../context/dateFormat';
import { estimateNextSleep } from '../../domain/estimates/nextSleep';
import type { RhythmHistory } from '../../domain/estimates/rhythmHistory';
import { formatDuration } from '../../domain/time/duration';
import { MINUTE_MS } from '../../domain/time/units';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

export function NextSleep({
  history,
  now,
}: {
  history: RhythmHistory;
  now: number;
}): ReactElement | null {
  const { formatTime } = useDateFormatter();
  const estimate = estimateNextSleep(history, now);
  if (!estimate) return null;

  const awakeMs = now - estimate.awakeSince;
  const awakeText = awakeMs < MINUTE_MS ? 'Just woke' : `Awake ${formatDuration(awakeMs)}`;
  const timeText = estimate.expectedAt > now ? `around ${formatTime(estimate.expectedAt)}` : 'soon';

  return (
    <View accessible className="flex-row items-center gap-1.5">
      <Icon name="moon-outline" size={14} tone="sleep" />
      <AppText variant="hint" className="flex-1">
        {awakeText} · sleep likely {timeText}
      </AppText>
    </View>
  );
}
