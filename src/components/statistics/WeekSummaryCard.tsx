import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFirstEventAt } from '../../context/events';
import { useFocusedEventRange } from '../../context/focusedEvents';
import type { CareEvent } from '../../domain/events/careEvent';
import { getPeriodInterval } from '../../domain/statistics/periodStatistics';
import { formatSignedNumber } from '../../domain/statistics/signedNumber';
import {
  computeWeekSummary,
  getComparisonPeriod,
  type WeekFigure,
} from '../../domain/statistics/weekSummary';
import type { DayKey } from '../../domain/time/calendarDay';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { NO_TRENDS_TITLE } from './EmptyPeriod';

function describeFigure(
  { average, change }: WeekFigure,
  suffix = '',
): { value: string; note?: string } {
  const value = `${average.toFixed(1)}${suffix}`;
  if (change === null) return { value };
  return { value, note: change === 0 ? 'No change' : `${formatSignedNumber(change)}${suffix}` };
}

const WeekFigures = memo(function WeekFigures({
  events,
  today,
}: {
  events: readonly CareEvent[];
  today: DayKey;
}): ReactElement {
  const summary = computeWeekSummary(events, today, useFirstEventAt());
  if (!summary)
    return (
      <Notice title={NO_TRENDS_TITLE} message="Averages leave out today, so they begin tomorrow." />
    );
  const { feeds, sleepHours, diapers } = summary;
  const hasComparison = [feeds, sleepHours, diapers].some(({ change }) => change !== null);

  return (
    <Card testID="week-summary" padding="horizontal" className="gap-1.5 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="overline" role="heading" aria-level={2}>
          Last 7 days
        </AppText>
        {hasComparison && <AppText variant="hint">against the week before</AppText>}
      </View>
      <View className="flex-row gap-0.5">
        <Figure isLarge tone="feed" label="Feeds a day" {...describeFigure(feeds)} />
        <Figure isLarge tone="sleep" label="Sleep a day" {...describeFigure(sleepHours, ' h')} />
        <Figure isLarge tone="diaper" label="Diapers a day" {...describeFigure(diapers)} />
      </View>
    </Card>
  );
});

/** Renders nothing until both weeks are on the device, since part of them gives wrong averages. */
export function WeekSummaryCard({ today }: { today: DayKey }): ReactElement | null {
  const { events, status } = useFocusedEventRange(getPeriodInterval(getComparisonPeriod(today)));
  return status === 'complete' ? <WeekFigures events={events} today={today} /> : null;
}
