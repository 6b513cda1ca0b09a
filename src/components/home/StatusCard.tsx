import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useRecentEvents, useSyncStatus } from '../../context/events';
import { useStopwatch } from '../../context/stopwatch';
import { useNow } from '../../context/time';
import { toRhythmHistory } from '../../domain/estimates/rhythmHistory';
import { isFeed } from '../../domain/events/careEvent';
import { getEventType } from '../../domain/events/eventKinds';
import { findLastCare } from '../../domain/home/lastCare';
import { formatElapsed } from '../../domain/time/duration';
import { Card, Divider } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { LoadingState } from '../../ui/LoadingState';
import { NextFeed } from './NextFeed';
import { NextSleep } from './NextSleep';

function formatTimeSince(instant: number | null, now: number): string {
  return instant === null ? 'None yet' : (formatElapsed(now - instant) ?? 'Just now');
}

/** What is due next, and the time since the last feed, sleep and diaper. */
export function StatusCard(): ReactElement {
  const now = useNow();
  const events = useRecentEvents();
  const { hasRecentEvents, connection } = useSyncStatus();
  const stopwatch = useStopwatch();
  const history = useMemo(() => toRhythmHistory(events), [events]);
  const { feedStartAt, sleepEndAt, diaperAt } = useMemo(() => findLastCare(events), [events]);

  if (!hasRecentEvents && connection !== 'offline' && events.length === 0) {
    return (
      <Card padding="none">
        <LoadingState message="Loading the latest records…" />
      </Card>
    );
  }

  const isAsleep = stopwatch?.kind === 'sleep' && stopwatch.state === 'running';
  const isFeeding =
    stopwatch?.state === 'running' && isFeed({ type: getEventType(stopwatch.kind) });

  return (
    <Card padding="horizontal" className="gap-2 py-3">
      <NextFeed history={history} now={now} />
      {!isAsleep && <NextSleep history={history} now={now} />}
      <Divider />
      <View className="flex-row gap-1">
        <Figure
          testID="last-feed"
          label="Last feed"
          tone="feed"
          value={isFeeding ? 'Feeding' : formatTimeSince(feedStartAt, now)}
        />
        <Figure
          testID="last-sleep"
          label="Last sleep"
          tone="sleep"
          value={isAsleep ? 'Asleep' : formatTimeSince(sleepEndAt, now)}
        />
        <Figure
          testID="last-diaper"
          label="Last diaper"
          tone="diaper"
          value={formatTimeSince(diaperAt, now)}
        />
      </View>
    </Card>
  );
}
